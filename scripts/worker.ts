import { createAnalyser } from '@/analysis/analyser';
import { startWorker } from '@/lib/jobs/worker';
import { runCommand, waitForShutdownSignal } from '@/lib/process/run-command';
import { parseWorkerSettings } from '@/lib/settings/settings';

await runCommand(async () => {
  const settings = parseWorkerSettings(process.env);
  const analyser = await createAnalyser({ threadCount: settings.ANALYSIS_THREADS });
  const worker = await startWorker({ analyser, settings });
  await waitForShutdownSignal();
  await worker.stop();
});
