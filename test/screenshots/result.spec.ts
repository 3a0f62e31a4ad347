import { readSamplePhotos } from '@/dev/sample-photos';

import type { AppPage } from '../browser/support/app-page';
import { expect, test } from '../browser/support/fixtures';
import type { TestUser } from '../support/test-user';
import { waitUntil } from '../support/wait-until';
import { API_HOST } from '../support/web-app';
import { captureScreen } from './capture-screen';

const OUTCOMES = [
  { outcome: 'done', heading: 'Good', screenName: 'result-good' },
  { outcome: 'old_tyre', heading: 'Monitor', screenName: 'result-old-tyre' },
  { outcome: 'severe_sidewall', heading: 'Seek professional', screenName: 'result-severe' },
  { outcome: 'inconclusive', heading: 'Inconclusive', screenName: 'result-inconclusive' },
  { outcome: 'failed', heading: 'Analysis failed', screenName: 'result-failed' },
  { outcome: 'unusable_tread', heading: 'Analysis failed', screenName: 'result-photo-unusable' },
] as const;

async function openNewResult(app: AppPage, user: TestUser) {
  const vehicle = await user.createVehicle();
  const inspection = await user.completeInspection(vehicle.id, await readSamplePhotos('sound'));
  await app.signIn(user);
  await app.page.goto(`/inspections/${inspection.id}`);
}

for (const { outcome, heading, screenName } of OUTCOMES) {
  test(`result of outcome ${outcome}`, async ({ app, backend, page, user }) => {
    backend.analyser.setOutcome(outcome);
    await openNewResult(app, user);
    await expect(app.getHeading(heading)).toBeVisible();
    await captureScreen(page, screenName);
  });
}

test('photo viewer', async ({ app, backend, page, user }) => {
  backend.analyser.setOutcome('severe_sidewall');
  await openNewResult(app, user);
  await app.getButton(/Sidewall Severe/).click();
  await captureScreen(page, 'photo-viewer');
  await app.getButton(/^Size/).click();
  await captureScreen(page, 'photo-viewer-zoomed');
});

test('editing a result', async ({ app, page, user }) => {
  await openNewResult(app, user);
  await app.getButton('Edit markings').click();
  await app.getField('Size').fill('205');
  await app.getButton('Save').click();
  await captureScreen(page, 'markings-form-error');
  await app.getField('Size').fill('205/60 R16 92H');
  await captureScreen(page, 'markings-form-whole-marking');
  await app.getButton('Save').click();
  await expect(app.getText('Typed').first()).toBeVisible();
  await app.getHeading('Markings').evaluate((element) => element.scrollIntoView());
  await captureScreen(page, 'result-typed-markings');

  await app.getButton('Add notes').click();
  await app.getField('Notes').fill('Topped up to 33 psi at 48,200 miles.');
  await captureScreen(page, 'notes-form');
  await app.getButton('Save').click();
  await expect(app.getButton('Edit notes')).toBeVisible();
  await app.getHeading('Your notes').evaluate((element) => element.scrollIntoView());
  await captureScreen(page, 'result-notes');
  await app.getButton('Delete check').click();
  await captureScreen(page, 'result-delete');
});

test('upload states', async ({ app, backend, page, user }) => {
  backend.analyser.pause();
  await user.createVehicle();
  await app.signIn(user);
  await app.openVehicle();
  await app.disableNetwork();
  await app.submitInspection();
  await expect(app.getHeading('Will send when online')).toBeVisible();
  await captureScreen(page, 'result-queued');

  let heldUpload;
  await page.route(
    (url) => url.hostname === API_HOST && url.pathname === '/inspections',
    async (route) => {
      if (route.request().method() === 'POST' && !heldUpload) heldUpload = route;
      else await route.continue();
    },
  );
  await app.enableNetwork();
  await waitUntil(() => heldUpload);
  await captureScreen(page, 'result-sending');

  await heldUpload.continue();
  await expect(app.getHeading('Analysing')).toBeVisible();
  await captureScreen(page, 'result-analysing');
});

test('rejected upload', async ({ app, page, user }) => {
  const vehicle = await user.createVehicle();
  await app.signIn(user);
  await app.openVehicle();
  await app.disableNetwork();
  await app.submitInspection();
  await Promise.all([1, 2, 3].map(() => user.completeInspection(vehicle.id)));

  await app.enableNetwork();
  await expect(app.getHeading('Not sent')).toBeVisible();
  await captureScreen(page, 'result-rejected');
});
