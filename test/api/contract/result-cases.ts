import { expect } from 'vitest';

import { buildForm } from '@/dev/api-client';

import { buildAnalysisResult, RECENT_DOT_WEEK_YEAR } from '../../stand-ins/stub-results';
import { MINIMAL_JPEG } from '../../support/test-photos';
import { expectFieldProblem, expectProblem } from '../assertions';
import type { ContractTest } from './targets';

export function defineResultCases(test: ContractTest): void {
  test('a done inspection has the findings and markings of the analysis', async ({
    user,
    vehicle,
  }) => {
    const { findings, markings } = buildAnalysisResult();
    expect(await user.completeInspection(vehicle.id)).toMatchObject({
      findings,
      markings: { brand: markings.brand, detected: markings },
    });
  });

  test.for([
    ['done', 'good'],
    ['severe_sidewall', 'seek_professional'],
    ['old_tyre', 'monitor'],
    ['inconclusive', 'inconclusive'],
  ] as const)(
    'outcome %s is rated %s and uses one scan',
    async ([outcome, overall], { target, user, vehicle }) => {
      target.analyser.setOutcome(outcome);
      expect(await user.completeInspection(vehicle.id)).toMatchObject({
        status: 'done',
        overall,
        countedAgainstAllowance: true,
      });
      expect(await user.getEntitlement()).toMatchObject({ scansUsed: 1, scansPending: 0 });
    },
  );

  test.for([
    ['failed', 'analysis_failed'],
    ['unusable_tread', 'photo_unusable'],
  ] as const)(
    'outcome %s fails with %s and uses no scan',
    async ([outcome, errorCode], { target, user, vehicle }) => {
      target.analyser.setOutcome(outcome);
      expect(await user.completeInspection(vehicle.id)).toMatchObject({
        status: 'failed',
        errorCode,
        overall: null,
        countedAgainstAllowance: false,
      });
      expect(await user.getEntitlement()).toMatchObject({ scansUsed: 0, scansPending: 0 });
    },
  );

  test('an unusable photo is named with its reason', async ({ target, user, vehicle }) => {
    target.analyser.setOutcome('unusable_tread');
    const { qualityNotes } = await user.completeInspection(vehicle.id);
    expect(qualityNotes).toMatchObject([{ step: 'tread', code: 'blur' }]);
  });

  test('a retry of a failed inspection can succeed', async ({ target, user, vehicle }) => {
    target.analyser.setOutcome('failed');
    const { id, photos } = await user.completeInspection(vehicle.id);
    target.analyser.setOutcome('done');
    const response = await user.post(`/inspections/${id}/retry`);
    expect(response).toMatchObject({ status: 200, body: { status: 'analysing', errorCode: null } });
    expect(await user.waitForResult(id)).toMatchObject({ status: 'done', photos });
  });

  test('a retry replaces only the photos that it carries', async ({ target, user, vehicle }) => {
    target.analyser.setOutcome('unusable_tread');
    const { id, photos } = await user.completeInspection(vehicle.id);
    const { body } = await user.post(
      `/inspections/${id}/retry`,
      buildForm({ tread: MINIMAL_JPEG }),
    );
    expect(body.photos[0].id).not.toBe(photos[0].id);
    expect(body.photos.slice(1)).toEqual(photos.slice(1));
  });

  test('a retry clears the previous result', async ({ target, user, vehicle }) => {
    target.analyser.setOutcome('inconclusive');
    const { id } = await user.completeInspection(vehicle.id);
    const { body } = await user.post(`/inspections/${id}/retry`);
    expect(body).toMatchObject({
      overall: null,
      completedAt: null,
      findings: [],
      markings: null,
      qualityNotes: [],
    });
  });

  test('a retry of an inconclusive inspection refunds its scan', async ({
    target,
    user,
    vehicle,
  }) => {
    target.analyser.setOutcome('inconclusive');
    const { id } = await user.completeInspection(vehicle.id);
    target.analyser.pause();
    await user.post(`/inspections/${id}/retry`);
    expect(await user.getEntitlement()).toMatchObject({ scansUsed: 0, scansPending: 1 });
  });

  test('a conclusive inspection cannot be retried', async ({ user, vehicle }) => {
    const { id } = await user.completeInspection(vehicle.id);
    expectProblem(await user.post(`/inspections/${id}/retry`), 'retry_not_allowed');
  });

  test('a typed marking takes effect and the detected one is kept', async ({ user, vehicle }) => {
    const { id } = await user.completeInspection(vehicle.id);
    const { body } = await user.patch(`/inspections/${id}`, { markings: { loadSpeed: '94 w' } });
    expect(body.markings).toMatchObject({
      brand: 'Michelin',
      loadSpeed: '94W',
      typed: { brand: null, loadSpeed: '94W' },
      detected: { loadSpeed: '91V' },
    });
  });

  test.for([
    [{}, '94W'],
    [{ loadSpeed: '95H' }, '95H'],
  ])(
    'a whole marking in sizeCode with %j sets loadSpeed %s',
    async ([fields, loadSpeed], { user, vehicle }) => {
      const { id } = await user.completeInspection(vehicle.id);
      const markings = { sizeCode: '225/45 R17 94W', ...fields };
      const { body } = await user.patch(`/inspections/${id}`, { markings });
      expect(body.markings.typed).toMatchObject({ sizeCode: '225/45R17', loadSpeed });
    },
  );

  test('a typed date changes the rating but not the findings', async ({ user, vehicle }) => {
    const { id, findings } = await user.completeInspection(vehicle.id);
    const { body } = await user.patch(`/inspections/${id}`, { markings: { dotWeekYear: '0315' } });
    expect(body).toMatchObject({ overall: 'monitor', findings });
  });

  test('null removes one typed marking and leaves the others', async ({ user, vehicle }) => {
    const { id } = await user.completeInspection(vehicle.id);
    await user.patch(`/inspections/${id}`, { markings: { brand: 'Avon', dotWeekYear: '0315' } });
    const { body } = await user.patch(`/inspections/${id}`, { markings: { dotWeekYear: null } });
    expect(body).toMatchObject({
      overall: 'good',
      markings: { brand: 'Avon', dotWeekYear: RECENT_DOT_WEEK_YEAR },
    });
  });

  test('a typed marking outside the grammar is rejected', async ({ user, vehicle }) => {
    const { id } = await user.completeInspection(vehicle.id);
    const response = await user.patch(`/inspections/${id}`, { markings: { dotWeekYear: '5424' } });
    expectFieldProblem(response, 'validation_failed', 'dotWeekYear');
  });

  test('a retry keeps notes and typed markings', async ({ target, user, vehicle }) => {
    target.analyser.setOutcome('inconclusive');
    const { id } = await user.completeInspection(vehicle.id);
    const patch = { notes: 'Muddy', markings: { brand: 'Avon' } };
    await user.patch(`/inspections/${id}`, patch);
    target.analyser.setOutcome('done');
    await user.post(`/inspections/${id}/retry`);
    expect(await user.waitForResult(id)).toMatchObject({ overall: 'good', ...patch });
  });
}
