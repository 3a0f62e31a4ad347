import { expect, test } from 'vitest';

import { buildTransportOptions } from '@/lib/mail/smtp-mailer';

test.for([
  'smtp://mail.example.com',
  'smtp://mail.example.com?requireTLS=false&ignoreTLS=true',
  'smtp://127.0.0.1.example.com',
])('%s requires STARTTLS', (smtpUrl) => {
  expect(buildTransportOptions(smtpUrl)).toMatchObject({
    port: 587,
    requireTLS: true,
    ignoreTLS: false,
  });
});

test('smtps uses implicit TLS on port 465', () => {
  expect(buildTransportOptions('smtps://mail.example.com')).toMatchObject({
    port: 465,
    secure: true,
  });
});

test.for(['localhost', '127.0.0.1', '[::1]'])('loopback host %s does not require TLS', (host) => {
  expect(buildTransportOptions(`smtp://${host}:1025`)).toMatchObject({
    port: 1025,
    requireTLS: false,
  });
});

test('localhost without TLS is not resolved through DNS', () => {
  expect(buildTransportOptions('smtp://localhost').host).toBe('127.0.0.1');
});

test('credentials are percent-decoded', () => {
  const { auth } = buildTransportOptions('smtps://sam%40example.com:p%2Fw@mail.example.com');
  expect(auth).toEqual({ user: 'sam@example.com', pass: 'p/w' });
});
