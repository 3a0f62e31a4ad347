import { parseArgs } from 'node:util';

import { runCommand, waitForShutdownSignal } from '@/lib/process/run-command';
import { startApiServer } from '@/lib/server/api-server';
import { parseApiSettings } from '@/lib/settings/settings';

await runCommand(async () => {
  const { values } = parseArgs({ options: { dev: { type: 'boolean', default: false } } });
  const server = await startApiServer(parseApiSettings(process.env), { isDevelopment: values.dev });
  await waitForShutdownSignal();
  await server.stop();
  // Next.js leaves handles open after `close`.
  process.exit(0);
});
