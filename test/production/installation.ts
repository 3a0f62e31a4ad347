import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { execa } from 'execa';

import { PROJECT_DIRECTORY } from '../support/server-process';

const INSTALL_ARGUMENTS = ['ci', '--omit=dev', '--workspace=domain', '--include-workspace-root'];

// Test runners and `npm run` set variables, and PATH entries, that a server would not have.
const SERVER_ENVIRONMENT = {
  HOME: process.env.HOME,
  PATH: (process.env.PATH ?? '')
    .split(path.delimiter)
    .filter((directory) => !directory.includes('node_modules'))
    .join(path.delimiter),
  NEXT_TELEMETRY_DISABLED: '1',
};

export type Installation = Awaited<ReturnType<typeof cloneRepository>>;

/** Clones the checked-out commit to a temporary directory and deletes dev/ and test/. */
export async function cloneRepository() {
  const directory = await mkdtemp(path.join(tmpdir(), 'treadlight-production-'));
  await execa`git clone --quiet ${PROJECT_DIRECTORY} ${directory}`;
  for (const name of ['dev', 'test']) await rm(path.join(directory, name), { recursive: true });

  return {
    directory,
    runCommand: execa({ cwd: directory, env: SERVER_ENVIRONMENT, extendEnv: false, all: true }),
    /** Keeps the caller's environment, which may configure the registry. */
    installDependencies: () =>
      execa('npm', [...INSTALL_ARGUMENTS, '--prefer-offline'], { cwd: directory }),
    remove: () => rm(directory, { recursive: true, force: true }),
  };
}
