import { createPublicKey } from 'node:crypto';

import proxyAddress from 'proxy-addr';
import { z } from 'zod';

export function createUrlSchema(protocol: RegExp, example: string) {
  return z
    .string('is not set')
    .pipe(z.url({ protocol, error: `must be a URL such as ${example}` }));
}

export function createCountSchema(defaultValue: number) {
  const error = 'must be a positive integer';
  return z.coerce.number(error).int(error).positive(error).default(defaultValue);
}

/** Converts text with `parseText`, and reports `errorMessage` if that throws. */
function createParsedSchema<Value>(parseText: (text: string) => Value, errorMessage: string) {
  return z.string().transform((text, context) => {
    try {
      return parseText(text);
    } catch {
      context.addIssue(errorMessage);
      return z.NEVER;
    }
  });
}

function splitList(text: string): string[] {
  return text.split(/[\s,]+/).filter((item) => item !== '');
}

function parseOrigin(text: string): string {
  return new URL(z.url({ protocol: /^https?$/ }).parse(text)).origin;
}

function parseBillingKey(pem: string) {
  // Single-line environment files write line breaks as the two characters \n.
  const key = createPublicKey(pem.replaceAll('\\n', '\n'));
  const curve = key.asymmetricKeyDetails?.namedCurve;
  if (curve !== 'prime256v1') throw new Error(`Expected curve prime256v1, got ${curve}`);
  return key;
}

const PORT_ERROR = 'must be a port number from 1 to 65535';
export const portSchema = z.coerce
  .number(PORT_ERROR)
  .int(PORT_ERROR)
  .min(1, PORT_ERROR)
  .max(65_535, PORT_ERROR);

export const smtpUrlSchema = createUrlSchema(/^smtps?$/, 'smtps://USER:PASSWORD@HOST:465').refine(
  (url) => !/%(?![\da-f]{2})/i.test(url),
  'must have percent-encoded credentials',
);

export const originListSchema = createParsedSchema(
  (text) => splitList(text).map(parseOrigin),
  'must be a comma-separated list of origins such as https://app.example.com',
);

export const trustedProxySchema = createParsedSchema(
  (text) => proxyAddress.compile(splitList(text)),
  'must be a comma-separated list of IP addresses, CIDR ranges or "loopback"',
);

export const billingKeySchema = createParsedSchema(
  parseBillingKey,
  'must be a P-256 public key in SPKI PEM format',
);
