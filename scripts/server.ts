import { parseArgs } from 'node:util';

import { createLogger } from '@/lib/logging/logger';
import { redirectProcessOutput } from '@/lib/logging/process-output';
import { runCommand, waitForShutdownSignal } from '@/lib/process/run-command';
import { startApiServer } from '@/lib/server/api-server';
import { parseApiSettings } from '@/lib/settings/settings';

await runCommand(async () => {
  const { values } = parseArgs({ options: { dev: { type: 'boolean', default: false } } });
  const settings = parseApiSettings(process.env);
  if (!values.dev) redirectProcessOutput(createLogger(settings.LOG_LEVEL));
  const server = await startApiServer(settings, { isDevelopment: values.dev });
  await waitForShutdownSignal();
  await server.stop();
  // Next.js leaves handles open after `close`.
  process.exit(0);
});
