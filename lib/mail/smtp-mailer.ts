import { createTransport } from 'nodemailer';

import type { Mailer } from './mailer';

const SMTP_TIMEOUT_MS = 8_000;
const LOOPBACK_HOST_PATTERN = /^(127(\.\d+){3}|::1)$/;

/** Nodemailer's own URL parser would let query parameters switch TLS off. */
export function buildTransportOptions(smtpUrl: string) {
  const url = new URL(smtpUrl);
  const hasImplicitTls = url.protocol === 'smtps:';
  // Nodemailer asks DNS servers before /etc/hosts, so unencrypted mail must not rely on the name.
  const isPlainLocalhost = url.hostname === 'localhost' && !hasImplicitTls;
  const host = isPlainLocalhost ? '127.0.0.1' : url.hostname.replace(/^\[|\]$/g, '');
  const defaultPort = hasImplicitTls ? 465 : 587;
  const isLoopback = LOOPBACK_HOST_PATTERN.test(host);
  const credentials = {
    user: decodeURIComponent(url.username),
    pass: decodeURIComponent(url.password),
  };
  return {
    host,
    port: url.port ? Number(url.port) : defaultPort,
    secure: hasImplicitTls,
    requireTLS: !isLoopback,
    ignoreTLS: isLoopback,
    auth: url.username ? credentials : undefined,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  };
}

export function createSmtpMailer(smtpUrl: string, senderAddress: string): Mailer {
  const transport = createTransport(buildTransportOptions(smtpUrl));
  return {
    async sendMail(message) {
      await transport.sendMail({ ...message, from: senderAddress });
    },
  };
}
