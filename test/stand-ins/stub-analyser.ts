import { EventEmitter, once } from 'node:events';

import type { Analyser, PhotoStep } from '@treadlight/domain/analysis';

import { resolveStubOutcome, type StubOutcome } from './stub-results';

export interface StubAnalyser extends Analyser {
  /** The photos of each analysis that has started since the last `reset`. */
  calls: Record<PhotoStep, Uint8Array>[];
  /** Applies to analyses that start later. */
  setOutcome(outcome: StubOutcome): void;
  /** Blocks analyses that start later until `resume`. */
  pause(): void;
  resume(): void;
  /** Resumes, clears `calls` and restores the outcome `done`. */
  reset(): void;
}

export function createStubAnalyser(): StubAnalyser {
  const events = new EventEmitter().setMaxListeners(0);
  let outcome: StubOutcome = 'done';
  let isPaused = false;

  const analyser: StubAnalyser = {
    version: 'stub',
    calls: [],
    async analysePhotos(encodedPhotos) {
      analyser.calls.push(encodedPhotos);
      const result = resolveStubOutcome(outcome);
      if (isPaused) await once(events, 'resume');
      if (!result) throw new Error('The stub outcome is "failed"');
      return result;
    },
    setOutcome(nextOutcome) {
      outcome = nextOutcome;
    },
    pause() {
      isPaused = true;
    },
    resume() {
      isPaused = false;
      events.emit('resume');
    },
    reset() {
      analyser.setOutcome('done');
      analyser.calls = [];
      analyser.resume();
    },
  };
  return analyser;
}
