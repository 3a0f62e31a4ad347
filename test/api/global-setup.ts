import { existsSync } from 'node:fs';
import path from 'node:path';

import { getDevDatabaseUrl, runMaintenanceStatement } from '@/dev/database';

import { PROJECT_DIRECTORY } from '../support/server-process';

/** Fails once, with instructions, if a prerequisite of every API test is missing. */
export async function setup() {
  await runMaintenanceStatement(getDevDatabaseUrl(), 'select 1');
  if (!existsSync(path.join(PROJECT_DIRECTORY, '.next/BUILD_ID'))) {
    throw new Error('The API tests need the production build. Run "npm run build" first.');
  }
}
