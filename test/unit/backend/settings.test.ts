import { generateKeyPairSync } from 'node:crypto';

import { expect, test } from 'vitest';

import { openPhotoStore } from '@/lib/photos/open-photo-store';
import { parseApiSettings } from '@/lib/settings/settings';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgresql://db.example.com/treadlight',
  PUBLIC_URL: 'https://api.example.com',
  AUTH_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'no-reply@example.com',
};

function parseWithOverrides(overrides: object) {
  return parseApiSettings({ ...REQUIRED_SETTINGS, ...overrides });
}

function generatePublicKeyPem(namedCurve: string): string {
  return generateKeyPairSync('ec', { namedCurve })
    .publicKey.export({ type: 'spki', format: 'pem' })
    .toString();
}

test.for(Object.keys(REQUIRED_SETTINGS))('%s has no default', (name) => {
  expect(() => parseWithOverrides({ [name]: '' })).toThrow(`${name} is not set`);
});

test.for([
  ['DATABASE_URL', 'mysql://db.example.com'],
  ['AUTH_SECRET', 'too-short'],
  ['SMTP_URL', 'mail.example.com:587'],
  ['SMTP_URL', 'smtps://user:100%@mail.example.com'],
  ['PORT', '70000'],
  ['ALLOWED_ORIGINS', '*'],
  ['TRUSTED_PROXY', 'true'],
  ['BILLING_PUBLIC_KEY', generatePublicKeyPem('P-384')],
  ['RATE_LIMIT_CODES_PER_EMAIL', 'many'],
])('an invalid %s is named without its value', ([name, value]) => {
  expect(() => parseWithOverrides({ [name]: value })).toThrow(`${name} must`);
  expect(() => parseWithOverrides({ [name]: value })).not.toThrow(value);
});

test('ALLOWED_ORIGINS accepts spaces and trailing slashes', () => {
  const settings = parseWithOverrides({
    ALLOWED_ORIGINS: 'https://App.example.com/, http://localhost:8081',
  });
  expect(settings.ALLOWED_ORIGINS).toEqual(['https://app.example.com', 'http://localhost:8081']);
});

test('BILLING_PUBLIC_KEY accepts escaped line breaks', () => {
  const settings = parseWithOverrides({
    BILLING_PUBLIC_KEY: generatePublicKeyPem('P-256').replaceAll('\n', '\\n'),
  });
  expect(settings.BILLING_PUBLIC_KEY?.type).toBe('public');
});

test('no proxy is trusted by default', () => {
  expect(parseWithOverrides({}).TRUSTED_PROXY('127.0.0.1', 0)).toBe(false);
});

test.for([{}, { PHOTO_DIR: 'photos', S3_BUCKET: 'photos' }])(
  'photo store settings %j are ambiguous',
  async (overrides) => {
    await expect(openPhotoStore(parseWithOverrides(overrides))).rejects.toThrow(
      'exactly one of PHOTO_DIR and S3_BUCKET',
    );
  },
);

test('S3_BUCKET requires S3_ENDPOINT', async () => {
  await expect(openPhotoStore(parseWithOverrides({ S3_BUCKET: 'photos' }))).rejects.toThrow(
    'S3_ENDPOINT is required',
  );
});
