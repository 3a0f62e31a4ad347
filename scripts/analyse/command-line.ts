import path from 'node:path';
import { parseArgs, type ParseArgsConfig } from 'node:util';

import { OperatorError } from '@/lib/process/operator-error';

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Parses `process.argv`. Prints `usage` and exits on `--help`; rejects unknown options. */
export function parseCommandLine<const Options extends ParseArgsConfig['options']>(
  usage: string,
  options: Options,
) {
  if (process.argv.includes('--help')) {
    console.log(usage);
    process.exit(0);
  }
  try {
    return parseArgs({ options, allowPositionals: true });
  } catch (error) {
    throw new OperatorError(`${getErrorMessage(error)}\n${usage}`);
  }
}

/** npm runs scripts in the repository root and passes the caller's directory as INIT_CWD. */
export function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', argument);
}
