import { migrateDatabase } from '@/lib/db/migrate';
import { runCommand } from '@/lib/process/run-command';
import { parseDatabaseSettings } from '@/lib/settings/settings';

await runCommand(async () => {
  await migrateDatabase(parseDatabaseSettings(process.env).DATABASE_URL);
  console.log('The database is up to date.');
});
