import type { ServerProcess } from '../support/server-process';
import { waitUntil } from '../support/wait-until';

const RESTART_TIMEOUT_MS = 120_000;

export type SupervisedProcess = Awaited<ReturnType<typeof startSupervisedProcess>>;

/** Stands in for a service manager: `restart` repeats until the process starts. */
export async function startSupervisedProcess(startProcess: () => Promise<ServerProcess>) {
  let currentProcess = await startProcess();
  const processes = [currentProcess];
  const crashOutputs: string[] = [];

  return {
    /** The output of each process that had exited by itself before `kill`. */
    crashOutputs,
    getOutput: () => processes.map(({ getOutput }) => getOutput()).join(''),
    async kill() {
      const exitCode = await currentProcess.stop('SIGKILL');
      if (exitCode !== undefined) crashOutputs.push(currentProcess.getOutput());
    },
    async restart() {
      currentProcess = await waitUntil(() => startProcess().catch(() => null), RESTART_TIMEOUT_MS);
      processes.push(currentProcess);
    },
    /** Sends SIGTERM and resolves to the exit code. */
    stop: () => currentProcess.stop(),
  };
}
