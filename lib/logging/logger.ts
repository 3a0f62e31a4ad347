import { pino, type LevelWithSilent, type Logger } from 'pino';

import { serialiseError } from './serialise-error';

export type { Logger };

/** Writes JSON lines to stdout. Pass errors under the key `error`, which removes personal data. */
export function createLogger(level: LevelWithSilent): Logger {
  return pino({
    level,
    timestamp: pino.stdTimeFunctions.isoTime,
    formatters: { level: (label) => ({ level: label }) },
    serializers: { error: serialiseError },
  });
}
