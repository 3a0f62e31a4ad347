import { setTimeout as delay } from 'node:timers/promises';

import type { Analyser } from '@treadlight/domain/analysis';
import sharp from 'sharp';

import { startWorker } from '@/lib/jobs/worker';
import { runCommand, waitForShutdownSignal } from '@/lib/process/run-command';
import { parseWorkerSettings } from '@/lib/settings/settings';

import { buildAnalysisResult } from '../stand-ins/stub-results';

const ANALYSIS_DURATION_MS = 700;

/** A square tread photo is usable and any other is not, so every outcome is known in advance. */
const analyser: Analyser = {
  version: 'stub',
  async analysePhotos({ tread }) {
    await delay(ANALYSIS_DURATION_MS);
    const { width, height } = await sharp(tread).metadata();
    return buildAnalysisResult({ tread: width === height ? 'none' : 'unknown' });
  },
};

await runCommand(async () => {
  const worker = await startWorker({ analyser, settings: parseWorkerSettings(process.env) });
  await waitForShutdownSignal();
  await worker.stop();
});
