import { randomUUID } from 'node:crypto';

import { sql, type SQL } from 'drizzle-orm';
import { expect } from 'vitest';

import { requestSignInCode } from '@/dev/sign-in-code';
import { withUserTransaction } from '@/lib/db/transaction';

import type { TestBackend } from '../support/test-backend';
import { createTestEmail } from '../support/test-user';
import { createBackendTest } from './fixtures';

const test = createBackendTest();

const INSUFFICIENT_PRIVILEGE_ERROR = { cause: { code: '42501' } };
const FOREIGN_KEY_VIOLATION_ERROR = { cause: { code: '23503' } };
const USER_TABLE_NAMES = [
  'users',
  'entitlements',
  'sessions',
  'vehicles',
  'inspections',
  'photos',
  'findings',
  'tyre_markings',
];

function executeAsUser({ database }: TestBackend, userId: string, statement: SQL) {
  return withUserTransaction({ database: database.client, userId }, (transaction) =>
    transaction.execute(statement),
  );
}

test('every table has row-level security enabled', async ({ backend }) => {
  const unprotectedTables = await backend.database.query(
    `select tablename from pg_tables where schemaname = 'public' and not rowsecurity`,
  );
  expect(unprotectedTables).toEqual([]);
});

test('every permissive policy compares the owner column for reads and writes', async ({
  backend,
}) => {
  const conditions = await backend.database.query(
    `select distinct qual, with_check from pg_policies
     where schemaname = 'public' and permissive = 'PERMISSIVE' order by qual`,
  );
  expect(conditions).toEqual([
    { qual: '(id = current_user_id())', with_check: '(id = current_user_id())' },
    { qual: '(user_id = current_user_id())', with_check: '(user_id = current_user_id())' },
  ]);
});

test('a user transaction runs under a role that cannot bypass policies', async ({ backend }) => {
  const { rows } = await executeAsUser(
    backend,
    randomUUID(),
    sql`select rolname, rolsuper, rolbypassrls from pg_roles where rolname = current_user`,
  );
  expect(rows).toEqual([{ rolname: 'treadlight_user', rolsuper: false, rolbypassrls: false }]);
});

test('the user id does not stay on the pooled connection', async ({ backend }) => {
  const { rows } = await executeAsUser(backend, randomUUID(), sql`select pg_backend_pid() as pid`);
  const laterRows = await backend.database.query(
    'select pg_backend_pid() as pid, current_user_id()',
  );
  expect(laterRows).toEqual([{ pid: rows[0].pid, current_user_id: null }]);
});

test.for(USER_TABLE_NAMES)(
  'an unfiltered select on %s returns rows only to their owner',
  async (tableName, { backend, user, vehicle }) => {
    await user.completeInspection(vehicle.id);
    const statement = sql`select * from ${sql.identifier(tableName)}`;
    expect((await executeAsUser(backend, user.id, statement)).rowCount).toBeGreaterThan(0);
    expect((await executeAsUser(backend, randomUUID(), statement)).rowCount).toBe(0);
  },
);

test.for([`update vehicles set nickname = 'Changed'`, 'delete from vehicles'])(
  '"%s" leaves the rows of other users unchanged',
  async (statement, { backend, user, vehicle }) => {
    const otherUser = await backend.signIn();
    await executeAsUser(backend, otherUser.id, sql.raw(statement));
    expect((await user.get(`/vehicles/${vehicle.id}`)).body).toEqual(vehicle);
  },
);

test("a row cannot be inserted under another user's id", async ({ backend, user }) => {
  const otherUser = await backend.signIn();
  const statement = sql`insert into vehicles (user_id, nickname) values (${user.id}, 'Van')`;
  await expect(executeAsUser(backend, otherUser.id, statement)).rejects.toMatchObject(
    INSUFFICIENT_PRIVILEGE_ERROR,
  );
});

test("an inspection cannot reference another user's vehicle", async ({ backend, vehicle }) => {
  const otherUser = await backend.signIn();
  const statement = sql`
    insert into inspections (id, vehicle_id, position, status, captured_at, deadline_at)
    values (gen_random_uuid(), ${vehicle.id}, 'FL', 'analysing', now(), now())`;
  await expect(executeAsUser(backend, otherUser.id, statement)).rejects.toMatchObject(
    FOREIGN_KEY_VIOLATION_ERROR,
  );
});

test('a user transaction cannot read sign-in codes', async ({ backend, user }) => {
  await requestSignInCode(backend, createTestEmail());
  expect((await executeAsUser(backend, user.id, sql`select * from sign_in_codes`)).rowCount).toBe(
    0,
  );
});

test('a user transaction cannot read the job queue', async ({ backend, user }) => {
  await expect(
    executeAsUser(backend, user.id, sql`select * from graphile_worker.jobs`),
  ).rejects.toMatchObject(INSUFFICIENT_PRIVILEGE_ERROR);
});
