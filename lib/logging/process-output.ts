import { stripVTControlCharacters } from 'node:util';

import type { Logger } from './logger';
import { redactEmailAddresses } from './serialise-error';

const LEVELS_BY_CONSOLE_METHOD = [
  ['log', 'info'],
  ['info', 'info'],
  ['warn', 'warn'],
  ['error', 'error'],
] as const;

/** Sends console calls and process warnings to `logger`. Next.js logs only through the console. */
export function redirectProcessOutput(logger: Logger): void {
  for (const [method, level] of LEVELS_BY_CONSOLE_METHOD) {
    console[method] = (...values: unknown[]) => {
      const error = values.find((value) => value instanceof Error);
      logger[level](error ? { error } : {}, formatMessage(values));
    };
  }
  // Node's own listener prints plain text.
  process.removeAllListeners('warning');
  process.on('warning', (error) => logger.warn({ error }, 'process warning'));
}

/** Replaces Node's default report, which prints the error with any query parameters that it holds. */
export function exitOnUncaughtException(logger: Logger): void {
  process.on('uncaughtException', (error) => {
    logger.fatal({ error }, 'uncaught exception');
    process.exit(1);
  });
}

/** Keeps only the strings of `values`, because an object can hold personal data. */
function formatMessage(values: unknown[]): string {
  const text = values.filter((value) => typeof value === 'string').join(' ');
  return redactEmailAddresses(stripVTControlCharacters(text)).trim();
}
