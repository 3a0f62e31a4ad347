import type { IncomingMessage } from 'node:http';

import ipAddress from 'ipaddr.js';
import proxyAddress from 'proxy-addr';

import type { ApiSettings } from '../settings/settings';

/** Follows X-Forwarded-For only through trusted proxies. An IPv6 client is its whole /64 network. */
export function getClientAddress(
  request: IncomingMessage,
  isTrustedProxy: ApiSettings['TRUSTED_PROXY'],
): string {
  const addressText = proxyAddress(request, isTrustedProxy);
  if (!ipAddress.isValid(addressText)) return 'unknown';

  const address = ipAddress.process(addressText);
  if (address.kind() === 'ipv4') return address.toString();
  return `${ipAddress.IPv6.networkAddressFromCIDR(`${address}/64`)}/64`;
}
