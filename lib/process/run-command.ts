import nextEnvironment from '@next/env';

import { OperatorError } from './operator-error';

/** Loads `.env`, runs `main`, and exits with status 1 if it throws. */
export async function runCommand(main: () => Promise<void>): Promise<void> {
  nextEnvironment.loadEnvConfig(process.cwd());
  try {
    await main();
  } catch (error) {
    // The API and the worker redirect the console to their log.
    if (error instanceof OperatorError) process.stderr.write(`${error.message}\n`);
    else console.error(error);
    // Rethrowing would not exit, because Next.js installs an `uncaughtException` listener.
    process.exit(1);
  }
}

/** The listeners stay installed because npm forwards a terminal's signal a second time. */
export function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}
