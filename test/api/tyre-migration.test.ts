import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { POSITIONS } from '@treadlight/domain/position';
import {
  buildVehicleTyres,
  EMPTY_TYRE_RECORDS,
} from '@treadlight/domain/tyres/build-vehicle-tyres';
import { ROTATION_PATTERNS } from '@treadlight/domain/tyres/rotation-patterns';
import { findFittedTyre } from '@treadlight/domain/tyres/tyre';
import { createTyreId } from '@treadlight/domain/tyres/tyre-id';
import { selectTyreInspections } from '@treadlight/domain/tyres/tyre-status';
import { desc } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { migrateDatabase } from '@/lib/db/migrate';
import { inspections } from '@/lib/db/schema/inspections';
import { withUserTransaction, type UserDatabase } from '@/lib/db/transaction';
import { findInspections } from '@/lib/inspections/inspection-queries';
import { createTyreChange } from '@/lib/tyres/change-mutations';
import { getVehicleTyres, listTyreInspections } from '@/lib/tyres/tyre-queries';
import { getVehicle } from '@/lib/vehicles/vehicle-queries';
import { createTestDatabase, type TestDatabase } from '@/test/support/test-database';

const USER_ID = randomUUID();
const VEHICLE_ID = randomUUID();
const INSPECTION_COUNT = 200;
const INSPECTION_TABLE_NAMES = ['inspections', 'findings', 'photos', 'tyre_markings'];

// Raw SQL, because the Drizzle schema describes the newest migration. One inspection a day.
const SEED_SQL = `
  select set_config('app.user_id', '${USER_ID}', true);
  insert into users (id, email) values ('${USER_ID}', 'driver@example.com');
  insert into entitlements (plan, period_start, period_end) values ('premium', '2026-01-01', '2026-01-31');
  insert into vehicles (id, nickname) values ('${VEHICLE_ID}', 'Family car');
  insert into inspections (id, vehicle_id, position, status, overall, notes, captured_at, deadline_at)
  select gen_random_uuid(), '${VEHICLE_ID}', (array['FL', 'FR', 'RL', 'RR'])[1 + day % 4],
    case when day % 9 = 0 then 'failed' else 'done' end,
    case when day % 9 = 0 then null when day % 23 = 0 then 'seek_professional' else 'good' end,
    'Note ' || day, '2026-01-01T12:00Z'::timestamptz + make_interval(days => day), now()
  from generate_series(1, ${INSPECTION_COUNT}) as day;
  insert into findings (inspection_id, area, severity, summary, confidence)
  select id, area, case overall when 'good' then 'none' else 'severe' end, 'Summary', 0.9
  from inspections, unnest(array['tread', 'sidewall', 'wheel', 'markings']) as area
  where status = 'done';
  insert into tyre_markings (inspection_id, brand, typed_size_code)
  select id, 'Brand ' || position, '205/55R16' from inspections where status = 'done';
  insert into photo_tombstones (storage_id, delete_after)
  select md5(id || step)::uuid, 'infinity' from inspections, unnest(array['tread', 'sidewall', 'wheel']) as step;
  insert into photos (inspection_id, step, storage_id, width, height)
  select id, step, md5(id || step)::uuid, 1200, 1600
  from inspections, unnest(array['tread', 'sidewall', 'wheel']) as step;`;

let database: TestDatabase;
let context: UserDatabase;
let rowsBeforeMigration;
let allInspections;

async function applyMigrationsBefore(migrationTag: string) {
  const directory = await mkdtemp(path.join(tmpdir(), 'treadlight-migrations-'));
  await cp(path.join(import.meta.dirname, '../../drizzle'), directory, { recursive: true });
  const journalPath = path.join(directory, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(journalPath, 'utf8'));
  const entries = journal.entries.filter(({ tag }) => tag < migrationTag);
  await writeFile(journalPath, JSON.stringify({ ...journal, entries }));
  await migrate(database.client, { migrationsFolder: directory });
  await rm(directory, { recursive: true });
}

function dumpInspectionTables() {
  return Promise.all(
    INSPECTION_TABLE_NAMES.map((tableName) =>
      database.query(`select * from ${tableName} order by 1`),
    ),
  );
}

async function listAllTyreInspectionIds(tyreId: string, cursor?: string) {
  const page = await listTyreInspections(context, { vehicleId: VEHICLE_ID, tyreId, cursor });
  const remainingIds = page.nextCursor
    ? await listAllTyreInspectionIds(tyreId, page.nextCursor)
    : [];
  return [...page.items.map(({ id }) => id), ...remainingIds];
}

beforeAll(async () => {
  database = await createTestDatabase({ isMigrated: false });
  context = { database: database.client, userId: USER_ID };
  await applyMigrationsBefore('0003_tyre_records');
  await database.query(SEED_SQL);
  rowsBeforeMigration = await dumpInspectionTables();
  await migrateDatabase(database.url);
  allInspections = await withUserTransaction(context, (transaction) =>
    findInspections(transaction, undefined, [desc(inspections.capturedAt)]),
  );
});
afterAll(() => database.drop());

describe('a database filled before the tyre_records migration', () => {
  it('keeps every inspection, finding, photo and marking row', async () => {
    expect(allInspections).toHaveLength(INSPECTION_COUNT);
    expect(await dumpInspectionTables()).toMatchObject(rowsBeforeMigration);
  });

  it.each(POSITIONS)('assigns every inspection at %s to the initial tyre', async (position) => {
    const expectedIds = allInspections
      .filter((inspection) => inspection.position === position)
      .map(({ id }) => id);

    expect(await listAllTyreInspectionIds(createTyreId(VEHICLE_ID, position))).toEqual(expectedIds);
  });
});

describe('the migrated database with backdated changes', () => {
  let expectedTyres;

  beforeAll(async () => {
    const operationsByDate = {
      '2026-02-01': { kind: 'rotation', moves: ROTATION_PATTERNS[1].moves },
      '2026-03-15': { kind: 'replacement', positions: ['RL', 'RR'], setName: null },
      '2026-05-01': {
        kind: 'refit',
        fittings: [{ tyreId: createTyreId(VEHICLE_ID, 'FR'), position: 'FL' }],
      },
      '2026-07-18': { kind: 'rotation', moves: ROTATION_PATTERNS[2].moves },
    };
    const changes = [];
    for (const [date, operation] of Object.entries(operationsByDate)) {
      const { record } = await createTyreChange(context, VEHICLE_ID, {
        operation,
        changedAt: `${date}T12:00:00Z`,
      });
      changes.push(record);
    }
    expectedTyres = buildVehicleTyres(
      VEHICLE_ID,
      { ...EMPTY_TYRE_RECORDS, changes },
      allInspections,
    );
  });

  it('gives the same tyres from the bounded query as from the full history', async () => {
    expect(await getVehicleTyres(context, VEHICLE_ID)).toEqual(expectedTyres);
  });

  it.each(POSITIONS)('gives the status of the tyre fitted at %s', async (position) => {
    const { positions } = await getVehicle(context, VEHICLE_ID);

    expect(findFittedTyre(expectedTyres.tyres, position)).toMatchObject(positions[position]);
  });

  it("paginates each tyre's history across its positions", async () => {
    for (const tyre of expectedTyres.tyres) {
      const expectedIds = selectTyreInspections(tyre, allInspections).map(({ id }) => id);

      expect(await listAllTyreInspectionIds(tyre.id)).toEqual(expectedIds);
    }
  });
});
