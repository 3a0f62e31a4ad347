import { startWorker } from '@/lib/jobs/worker';
import { parseWorkerSettings } from '@/lib/settings/settings';

import { createStubAnalyser } from './stub-analyser';

// A worker process whose analyses never finish, for tests that kill it while it holds a job.
const analyser = createStubAnalyser();
analyser.pause();
await startWorker({ analyser, settings: parseWorkerSettings(process.env) });
