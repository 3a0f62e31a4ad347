import { DrizzleQueryError } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { serialiseError } from '@/lib/logging/serialise-error';

test("a Drizzle error is logged without the query's parameters", () => {
  const error = new DrizzleQueryError('select $1', ['private-value'], new Error('connection lost'));
  expect(serialiseError(error).message).toBe('connection lost');
  expect(JSON.stringify(serialiseError(error))).not.toContain('private-value');
});

test('an SMTP reply is logged without the recipient', () => {
  const error = new Error('550 <sam@example.com>: Recipient address rejected');
  expect(serialiseError(error).message).toBe('550 <[address]>: Recipient address rejected');
});

test('a PostgreSQL data exception is logged without the offending value', () => {
  const error = Object.assign(new Error('invalid input syntax for type uuid: "private-value"'), {
    code: '22P02',
  });
  expect(serialiseError(error).code).toBe('22P02');
  expect(JSON.stringify(serialiseError(error))).not.toContain('private-value');
});
