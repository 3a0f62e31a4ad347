import type { Locator } from '@playwright/test';
import { POSITIONS } from '@treadlight/domain/position';
import { FRONT_TO_REAR_MOVES } from '@treadlight/domain/tyres/rotation-patterns';
import { subDays } from 'date-fns/subDays';

import { getSuccessBody } from '@/dev/api-client';
import { readSamplePhotos } from '@/dev/sample-photos';

import { expect, test } from '../browser/support/fixtures';
import {
  answerChecklistItem,
  getGroup,
  openChangeForm,
  openFittedTyre,
  selectRadio,
} from '../browser/support/tyre-steps';
import { buildAnalysisResult } from '../stand-ins/stub-results';
import type { TestBackend } from '../support/test-backend';
import type { TestUser } from '../support/test-user';
import { captureScreen } from './capture-screen';

const INSPECTIONS = [
  { position: 'FL', ageDays: 420, outcome: buildAnalysisResult({}, { brand: 'Nokian' }) },
  { position: 'FL', ageDays: 310, outcome: 'done' },
  { position: 'FL', ageDays: 200, outcome: 'done' },
  { position: 'RL', ageDays: 90, outcome: 'done' },
  { position: 'RL', ageDays: 0, outcome: buildAnalysisResult({ tread: 'moderate' }) },
  { position: 'FR', ageDays: 20, outcome: 'severe_sidewall' },
  { position: 'FR', ageDays: 2, outcome: 'done' },
  { position: 'RR', ageDays: 90, outcome: 'done' },
  {
    position: 'RR',
    ageDays: 45,
    outcome: buildAnalysisResult({}, { brand: 'Pirelli', sizeCode: '195/55R16' }),
  },
];

const DEPTH_READINGS = [
  { position: 'FL', ageDays: 380, depth: 7.6 },
  { position: 'FL', ageDays: 290, depth: 6.1 },
  { position: 'FL', ageDays: 170, depth: 4.4 },
  { position: 'RL', ageDays: 80, depth: 3.6 },
  { position: 'RL', ageDays: 0, depth: 2.9 },
];

function getPastTime(ageDays: number) {
  return subDays(new Date(), ageDays).toISOString();
}

async function seedVehicleHistory(backend: TestBackend, user: TestUser) {
  const { id: vehicleId } = await user.createVehicle({
    make: 'Volkswagen',
    model: 'Golf',
    year: 2019,
  });
  const postRecord = async (path, body) =>
    getSuccessBody(await user.post(`/vehicles/${vehicleId}/${path}`, body));

  await postRecord('tyre-changes', {
    operation: { kind: 'replacement', positions: POSITIONS, setName: 'Summer' },
    changedAt: getPastTime(390),
  });
  await postRecord('tyre-changes', {
    operation: { kind: 'rotation', moves: FRONT_TO_REAR_MOVES },
    changedAt: getPastTime(150),
  });
  for (const { position, ageDays, depth } of DEPTH_READINGS) {
    await postRecord('depth-readings', { position, depth, measuredAt: getPastTime(ageDays) });
  }
  const photos = await readSamplePhotos('sound');
  for (const { position, ageDays, outcome } of INSPECTIONS) {
    backend.analyser.setOutcome(outcome);
    await user.completeInspection(vehicleId, {
      position,
      capturedAt: getPastTime(ageDays),
      ...photos,
    });
  }
}

function scrollToTop(locator: Locator) {
  return locator.evaluate((element) => element.scrollIntoView());
}

test.beforeEach(async ({ app, backend, premiumUser }) => {
  await seedVehicleHistory(backend, premiumUser);
  await app.signIn(premiumUser);
});

test('summary and checklist', async ({ app, page }) => {
  await expect(app.getButton(/Sizes differ: RL, RR/)).toBeVisible();
  await captureScreen(page, 'garage-alerts');
  await app.openVehicle();
  await captureScreen(page, 'vehicle-summary');
  await scrollToTop(getGroup(page, 'What was found'));
  await captureScreen(page, 'vehicle-findings');

  await app.getButton(/^Checklist by hand/).click();
  await answerChecklistItem(page, 'Pressure', 'Fine');
  await answerChecklistItem(page, 'Inner wall', 'Problem');
  await captureScreen(page, 'checklist');
  await app.getButton('Save').click();

  await app.getPositionButton('FR').click();
  await app.getButton(/Good$/).click();
  await captureScreen(page, 'result-standing-warning');
  await app.getButton('It was replaced').click();
  await captureScreen(page, 'warning-replaced');
});

test('tyre list and changes', async ({ app, page }) => {
  await app.openVehicle();
  await app.getButton(/^Tyres and tread depth/).click();
  await captureScreen(page, 'tyres-fitted');
  await app.getButton(/^Rear right/).click();
  await captureScreen(page, 'tyre-identity-question');
  await app.getButton('Back').click();
  await selectRadio(page, 'Taken off');
  await captureScreen(page, 'tyres-removed');
  await selectRadio(page, 'Changes');
  await captureScreen(page, 'tyres-changes');

  for (const [label, screenName] of [
    ['Rotation', 'change-rotation'],
    ['New tyres', 'change-replacement'],
    ['Seasonal set', 'change-refit'],
  ]) {
    await openChangeForm(app, label);
    await captureScreen(page, screenName);
    await app.getButton('Back').click();
  }
});

test('depth and comparison', async ({ app, page }) => {
  await app.openVehicle();
  await openFittedTyre(app, 'RL');
  await captureScreen(page, 'tyre-depth');
  await scrollToTop(getGroup(page, 'Checks of this tyre'));
  await captureScreen(page, 'tyre-inspections');

  await app.getButton('Compare two checks').click();
  await captureScreen(page, 'tyre-comparison');
  await app.getButton('Back').click();
  await app.getButton('See all its checks').click();
  await captureScreen(page, 'tyre-history');
  await app.getButton('Back').click();

  await app.getButton('Log tread depth').click();
  await app.getField('Depth in mm').fill('29');
  await app.getButton('Save').click();
  await captureScreen(page, 'depth-form-error');
});
