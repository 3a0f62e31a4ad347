import { createDatabase, type Database } from '../db/database';
import { assertDatabaseReady } from '../db/migrate';
import { createLogger } from '../logging/logger';
import { parseDatabaseSettings } from '../settings/settings';
import { runCommand } from './run-command';

/** Runs an operator command that needs only `DATABASE_URL`. */
export function runDatabaseCommand(main: (database: Database) => Promise<void>): Promise<void> {
  return runCommand(async () => {
    const connectionString = parseDatabaseSettings(process.env).DATABASE_URL;
    const database = createDatabase({ connectionString }, createLogger('warn'));
    try {
      await assertDatabaseReady(database);
      await main(database);
    } finally {
      await database.$client.end();
    }
  });
}
