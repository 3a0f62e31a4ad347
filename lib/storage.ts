import type { StorageContext } from './context';
import { createDatabase } from './db/database';
import { assertDatabaseReady } from './db/migrate';
import { createLogger } from './logging/logger';
import { openPhotoStore } from './photos/open-photo-store';
import type { CommonSettings } from './settings/settings';

/** Frees the row locks of a process that froze or lost its network inside a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

export async function openStorage(settings: CommonSettings): Promise<StorageContext> {
  const logger = createLogger(settings.LOG_LEVEL);
  const photoStore = await openPhotoStore(settings);
  const database = createDatabase(
    {
      connectionString: settings.DATABASE_URL,
      max: settings.DATABASE_POOL_SIZE,
      idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    },
    logger,
  );
  await assertDatabaseReady(database);
  return { database, photoStore, logger };
}

export function closeStorage({ database }: StorageContext): Promise<void> {
  return database.$client.end();
}
