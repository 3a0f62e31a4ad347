import { createAnalyser } from '@/analysis/analyser';
import { startWorker } from '@/lib/jobs/worker';
import { createLogger } from '@/lib/logging/logger';
import { exitOnUncaughtException, redirectProcessOutput } from '@/lib/logging/process-output';
import { OperatorError } from '@/lib/process/operator-error';
import { runCommand, waitForShutdownSignal } from '@/lib/process/run-command';
import { parseWorkerSettings } from '@/lib/settings/settings';

await runCommand(async () => {
  const settings = parseWorkerSettings(process.env);
  const logger = createLogger(settings.LOG_LEVEL);
  redirectProcessOutput(logger);
  exitOnUncaughtException(logger);
  const analyser = await createAnalyser({ threadCount: settings.ANALYSIS_THREADS });
  const worker = await startWorker({ analyser, settings });
  const signal = await Promise.race([waitForShutdownSignal(), worker.queueExit]);
  if (!signal) throw new OperatorError('The job queue stopped by itself. Restart the worker.');
  await worker.stop();
});
