import { FRONT_TO_REAR_MOVES } from '@treadlight/domain/tyres/rotation-patterns';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { getSuccessBody } from '@/dev/api-client';
import { withUserTransaction } from '@/lib/db/transaction';
import { startTestBackend, type TestBackend } from '@/test/support/test-backend';
import type { TestUser } from '@/test/support/test-user';

const TABLE_NAMES = ['tyre_changes', 'depth_readings', 'checklists', 'confirmations'];

/** Each entry maps the ids from `createRecords` to the arguments of `user.sendRequest`. */
const REQUESTS = {
  getTyres: ({ vehicleId }) => ['GET', `/vehicles/${vehicleId}/tyres`],
  getTyreHistory: ({ vehicleId }) => [
    'GET',
    `/vehicles/${vehicleId}/tyres/${vehicleId}_RL/inspections`,
  ],
  postRotation: ({ vehicleId }) => [
    'POST',
    `/vehicles/${vehicleId}/tyre-changes`,
    { operation: { kind: 'rotation', moves: FRONT_TO_REAR_MOVES } },
  ],
  postReplacement: ({ vehicleId }) => [
    'POST',
    `/vehicles/${vehicleId}/tyre-changes`,
    { operation: { kind: 'replacement', positions: ['RR'] } },
  ],
  deleteReplacement: ({ vehicleId, changeId }) => [
    'DELETE',
    `/vehicles/${vehicleId}/tyre-changes/${changeId}`,
  ],
  postDepthReading: ({ vehicleId }) => [
    'POST',
    `/vehicles/${vehicleId}/depth-readings`,
    { position: 'RL', depth: 4 },
  ],
  deleteDepthReading: ({ vehicleId, readingId }) => [
    'DELETE',
    `/vehicles/${vehicleId}/depth-readings/${readingId}`,
  ],
  postChecklist: ({ vehicleId }) => [
    'POST',
    `/vehicles/${vehicleId}/checklists`,
    { answers: { positions: { RL: { nails: 'ok' } } } },
  ],
  putConfirmation: ({ warningId }) => ['PUT', `/inspections/${warningId}/confirmations/same_tyre`],
  deleteConfirmation: ({ warningId }) => [
    'DELETE',
    `/inspections/${warningId}/confirmations/same_tyre`,
  ],
};

let backend: TestBackend;

beforeAll(async () => {
  backend = await startTestBackend();
});
afterAll(() => backend.stop());

function sendRequest(user: TestUser, requestName, ids) {
  return user.sendRequest(...REQUESTS[requestName](ids));
}

/** Creates a vehicle with a standing warning at RL and one row in each of `TABLE_NAMES`. */
async function createRecords(user: TestUser) {
  const { id: vehicleId } = await user.createVehicle();
  backend.analyser.setOutcome('severe_sidewall');
  const { id: warningId } = await user.completeInspection(vehicleId, { position: 'RL' });
  backend.analyser.setOutcome('done');
  await user.completeInspection(vehicleId, { position: 'RL' });

  const ids = { vehicleId, warningId };
  const change = getSuccessBody(await sendRequest(user, 'postReplacement', ids));
  const reading = getSuccessBody(await sendRequest(user, 'postDepthReading', ids));
  getSuccessBody(await sendRequest(user, 'postChecklist', ids));
  getSuccessBody(await sendRequest(user, 'putConfirmation', ids));
  return { ...ids, changeId: change.id, readingId: reading.id };
}

function countOwnedRows(user: TestUser) {
  return Promise.all(
    TABLE_NAMES.map(async (tableName) => {
      const rows = await backend.database.query(`select from ${tableName} where user_id = $1`, [
        user.id,
      ]);
      return rows.length;
    }),
  );
}

describe("another user's tyre records", () => {
  let owner: TestUser;
  let otherUser: TestUser;
  let ids;

  beforeAll(async () => {
    owner = await backend.signInWithPremium();
    otherUser = await backend.signInWithPremium();
    ids = await createRecords(owner);
  });

  async function countVisibleRows(user: TestUser, tableName: string) {
    const { rowCount } = await withUserTransaction(
      { database: backend.database.client, userId: user.id },
      (transaction) => transaction.execute(sql`select from ${sql.identifier(tableName)}`),
    );
    return rowCount;
  }

  it.each(Object.keys(REQUESTS))('respond 404 to %s', async (requestName) => {
    expect((await sendRequest(otherUser, requestName, ids)).status).toBe(404);
  });

  it.each(TABLE_NAMES)('are hidden by row-level security in %s', async (tableName) => {
    expect(await countVisibleRows(owner, tableName)).toBe(1);
    expect(await countVisibleRows(otherUser, tableName)).toBe(0);
  });
});

describe('tyre records', () => {
  it.each([
    ['vehicle', (vehicleId) => `/vehicles/${vehicleId}`],
    ['account', () => '/me'],
  ])('are deleted with the %s', async (_resourceName, getPath) => {
    const user = await backend.signInWithPremium();
    const { vehicleId } = await createRecords(user);
    expect(await countOwnedRows(user)).toEqual([1, 1, 1, 1]);

    await user.delete(getPath(vehicleId));

    expect(await countOwnedRows(user)).toEqual([0, 0, 0, 0]);
  });
});

describe('after a downgrade', () => {
  let user: TestUser;
  let activeIds;
  let readOnlyIds;

  beforeAll(async () => {
    user = await backend.signInWithPremium();
    activeIds = await createRecords(user);
    readOnlyIds = await createRecords(user);
    await backend.database.query(
      `update entitlements set premium_expires_at = now() - interval '1 day' where user_id = $1`,
      [user.id],
    );
  });

  it('a read-only vehicle still reports its standing warning', async () => {
    const { body } = await user.get(`/vehicles/${readOnlyIds.vehicleId}`);
    const warningIds = Object.values(body.positions).map((status) => status.standingWarning?.id);

    expect(warningIds).toContain(readOnlyIds.warningId);
  });

  it.each([
    'postReplacement',
    'deleteReplacement',
    'postDepthReading',
    'postChecklist',
    'putConfirmation',
    'deleteConfirmation',
  ])('a read-only vehicle rejects %s', async (requestName) => {
    expect((await sendRequest(user, requestName, readOnlyIds)).body.code).toBe('vehicle_read_only');
  });

  it.each([
    ['getTyres', 200],
    ['getTyreHistory', 200],
    ['postRotation', 201],
    ['deleteDepthReading', 204],
  ])('a read-only vehicle accepts %s', async (requestName, expectedStatus) => {
    expect((await sendRequest(user, requestName, readOnlyIds)).status).toBe(expectedStatus);
  });

  it('a locked position rejects postDepthReading', async () => {
    expect((await sendRequest(user, 'postDepthReading', activeIds)).body.code).toBe(
      'position_locked',
    );
  });

  it.each([
    ['postChecklist', 201],
    ['postReplacement', 201],
    ['postRotation', 201],
    ['putConfirmation', 204],
  ])('a locked position accepts %s', async (requestName, expectedStatus) => {
    expect((await sendRequest(user, requestName, activeIds)).status).toBe(expectedStatus);
  });
});
