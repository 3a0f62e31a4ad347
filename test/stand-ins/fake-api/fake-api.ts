import { Hono } from 'hono';

import { serialiseProblem, ProblemError } from '../../../lib/problem-error';
import { resolveStubOutcome, type StubOutcome } from '../stub-results';
import { createAccountRoutes, createAuthRoutes, createFakeReceipt } from './account-routes';
import type { SignedInEnvironment } from './fake-account';
import { finishAnalysis } from './fake-analysis';
import { photoRoutes } from './fake-photos';
import { FakeSessions } from './fake-sessions';
import { inspectionRoutes } from './inspection-routes';
import { tyreRoutes } from './tyre-routes';
import { vehicleRoutes } from './vehicle-routes';

export type FakeApi = ReturnType<typeof createFakeApi>;

/**
 * An in-memory fake of the sign-in, account, vehicle and inspection routes. The contract suite in
 * test/api/contract runs on both it and the real API. Imports are relative for Jest's sake.
 */
export function createFakeApi() {
  const sessions = new FakeSessions();
  let outcome: StubOutcome = 'done';
  let isPaused = false;

  /** Finishes every analysing inspection with the current outcome, even while paused. */
  function finishAnalyses(): void {
    for (const account of sessions.accountsByEmail.values()) {
      const pendingInspections = account.inspections.filter(({ status }) => status === 'analysing');
      for (const inspection of pendingInspections) {
        finishAnalysis(account, inspection, resolveStubOutcome(outcome));
      }
    }
  }

  const app = new Hono<SignedInEnvironment>()
    .route('/auth', createAuthRoutes(sessions))
    .use((context, next) => {
      context.set('account', sessions.authenticateHeader(context.req.header('Authorization')));
      if (!isPaused) finishAnalyses();
      return next();
    })
    .route('/me', createAccountRoutes(sessions))
    .route('/vehicles', vehicleRoutes)
    .route('/vehicles', tyreRoutes)
    .route('/inspections', inspectionRoutes)
    .route('/photos', photoRoutes)
    .onError((error) => {
      if (!(error instanceof ProblemError)) throw error;
      const problem = serialiseProblem(error);
      return Response.json(problem, {
        status: problem.status,
        headers: { 'Content-Type': 'application/problem+json' },
      });
    });

  return {
    app,
    fetch: async (request: Request) => app.fetch(request),
    getSignInCode: (email: string) => sessions.codesByEmail.get(email),
    getAccount: (email: string) => sessions.accountsByEmail.get(email),
    expireAccessTokens: () => sessions.expireAccessTokens(),
    endAllSessions: () => sessions.endAllSessions(),
    createReceipt: createFakeReceipt,
    finishAnalyses,
    /** Unless paused, an analysis finishes at the next signed-in request. */
    analyser: {
      setOutcome(nextOutcome: StubOutcome) {
        outcome = nextOutcome;
      },
      pause() {
        isPaused = true;
      },
      resume() {
        isPaused = false;
      },
    },
  };
}
