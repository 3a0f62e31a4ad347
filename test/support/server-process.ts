import path from 'node:path';

import { execaNode } from 'execa';
import getPort from 'get-port';

import { LOOPBACK_HOST } from '@/dev/http-server';

import { waitUntil } from './wait-until';

export const PROJECT_DIRECTORY = path.join(import.meta.dirname, '../..');
const START_TIMEOUT_MS = 55_000;

export type ProcessSettings = Record<string, string>;
export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
export type ApiProcess = Awaited<ReturnType<typeof startApiProcess>>;

/** Runs a TypeScript entry point. The promise resolves whatever the exit status is. */
export function runScript(
  scriptPath: string,
  settings: ProcessSettings,
  scriptArguments: string[] = [],
) {
  return execaNode(scriptPath, scriptArguments, {
    cwd: PROJECT_DIRECTORY,
    nodeOptions: ['--import', 'tsx'],
    env: { NODE_ENV: 'production', NEXT_TELEMETRY_DISABLED: '1', ...settings },
    all: true,
    reject: false,
    forceKillAfterDelay: 30_000,
  });
}

/** Starts `scriptPath` and waits until it logs `readyMessage`. */
export async function startServerProcess(
  scriptPath: string,
  settings: ProcessSettings,
  readyMessage: string,
) {
  const subprocess = runScript(scriptPath, { ...settings, LOG_LEVEL: 'info' });
  let output = '';
  subprocess.all.on('data', (chunk) => (output += chunk));
  await waitUntil(() => {
    if (subprocess.exitCode !== null) throw new Error(`${scriptPath} exited:\n${output}`);
    return output.includes(readyMessage);
  }, START_TIMEOUT_MS);

  return {
    pid: subprocess.pid,
    /** Returns stdout and stderr so far. */
    getOutput: () => output,
    /** Resolves to the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      subprocess.kill(signal);
      const { exitCode } = await subprocess;
      return exitCode;
    },
  };
}

/** Starts the production build on `settings.PORT`, or else on a free port. */
export async function startApiProcess(settings: ProcessSettings) {
  const port = settings.PORT || String(await getPort({ host: LOOPBACK_HOST }));
  const serverProcess = await startServerProcess(
    'scripts/server.ts',
    { ...settings, HOST: LOOPBACK_HOST, PORT: port },
    'API started',
  );
  return { ...serverProcess, url: `http://${LOOPBACK_HOST}:${port}` };
}
