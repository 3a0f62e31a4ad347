import { buildAnalysisResult } from '../stand-ins/stub-results';
import { waitForPersistedText } from './support/browser-storage';
import { expect, test } from './support/fixtures';
import { getGroup, openChangeForm, openFittedTyre, selectRadio } from './support/tyre-steps';

test('over the years: ratings follow tyres through a rotation, a replacement and a winter set', async ({
  app,
  page,
  backend,
  premiumUser,
}) => {
  const { id: vehicleId } = await premiumUser.createVehicle();
  await premiumUser.completeInspection(vehicleId, { position: 'RL' });
  backend.analyser.setOutcome(buildAnalysisResult({ tread: 'moderate' }));
  await premiumUser.completeInspection(vehicleId, { position: 'FL' });
  await app.signIn(premiumUser);
  await app.openVehicle();

  await test.step('swap front and rear', async () => {
    await openChangeForm(app, 'Rotation');
    await selectRadio(page, 'Front and rear');
    await app.getButton('Save').click();

    await expect(app.getPositionButton('RL')).toHaveAccessibleName(/Monitor/);
    await expect(app.getPositionButton('FL')).toHaveAccessibleName(/Good/);
  });

  await test.step('replace the rear pair', async () => {
    await openChangeForm(app, 'New tyres');
    await selectRadio(page, 'Rear pair');
    await app.getButton('Save').click();

    await expect(app.getPositionButton('RL')).toHaveAccessibleName(/Not checked/);
  });

  await test.step('fit a winter set', async () => {
    await openChangeForm(app, 'Seasonal set');
    await app.getButton('Add a new set instead').click();
    await app.getField('Name for these tyres (optional)').fill('Winter');
    await app.getButton('Save').click();

    await expect(app.getPositionButton('FL')).toHaveAccessibleName(/Not checked/);
  });

  await test.step('refit the earlier set', async () => {
    await openChangeForm(app, 'Seasonal set');
    await selectRadio(page, /^4 tyres taken off/);
    await app.getButton('Save').click();

    await expect(app.getPositionButton('FL')).toHaveAccessibleName(/Good/);
  });

  await test.step('undo the refit', async () => {
    await app.getButton(/^Tyres and tread depth/).click();
    await selectRadio(page, 'Changes');
    await app.getButton(/^Undo Earlier tyres back on/).click();
    await app.getDialogButton('Undo change').click();
    await selectRadio(page, 'Fitted');

    await expect(app.getButton('Front left Winter Not checked')).toBeVisible();
  });

  await test.step('open the inspection of a replaced tyre', async () => {
    await selectRadio(page, 'Taken off');
    await app.getButton(/^Was rear left.*Monitor/).click();
    await app.getButton(/On the front left/).click();

    await expect(app.getHeading('Monitor')).toBeVisible();
  });
});

test.describe('a warning followed by a good result', () => {
  test.beforeEach(async ({ app, backend, user }) => {
    const { id: vehicleId } = await user.createVehicle();
    backend.analyser.setOutcome('severe_sidewall');
    await user.completeInspection(vehicleId);
    backend.analyser.setOutcome('done');
    await user.completeInspection(vehicleId);
    await app.signIn(user);
    await app.getButton(/Warning stands: FL/).click();
    await expect(app.getPositionButton('FL')).toHaveAccessibleName(/Good.*Warning stands/);
  });

  for (const [answer, confirmation] of [
    ['A professional has seen it', 'Clear warning'],
    ['It was replaced', 'Before that check'],
  ]) {
    test(`is resolved by "${answer}"`, async ({ app }) => {
      await app.getButton(answer).click();
      await app.getDialogButton(confirmation).click();

      await expect(app.getPositionButton('FL')).toHaveAccessibleName(/Good(?!.*Warning stands)/);
    });
  }
});

test('confirming a new tyre on Result separates it from the earlier inspection', async ({
  app,
  page,
  backend,
  user,
}) => {
  const { id: vehicleId } = await user.createVehicle();
  await user.completeInspection(vehicleId);
  backend.analyser.setOutcome(buildAnalysisResult({}, { brand: 'Pirelli' }));
  const inspection = await user.completeInspection(vehicleId);
  await app.signIn(user);
  await page.goto(`/inspections/${inspection.id}`);
  await expect(app.getText(/Brand: was Michelin, now Pirelli/)).toBeVisible();

  await app.getButton("Yes, it's new").click();
  await expect(app.getButton("Yes, it's new")).toBeHidden();
  await app.getButton(/^This tyre over time/).click();

  await expect(getGroup(page, 'Checks of this tyre').getByRole('button')).toHaveCount(1);
});

test('any two inspections of a tyre can be compared', async ({ app, page, backend, user }) => {
  const { id: vehicleId } = await user.createVehicle();
  await user.completeInspection(vehicleId, { capturedAt: '2026-03-01T12:00:00Z' });
  backend.analyser.setOutcome(buildAnalysisResult({ tread: 'moderate' }));
  await user.completeInspection(vehicleId, { capturedAt: '2026-06-01T12:00:00Z' });
  await user.completeInspection(vehicleId, { capturedAt: '2026-09-01T12:00:00Z' });
  await app.signIn(user);
  await app.openVehicle();
  await openFittedTyre(app, 'FL');

  await app.getButton('Compare two checks').click();
  await app.getButton(/^Earlier/i).click();
  await selectRadio(page, /^1 Mar 2026/);

  await expect(getGroup(page, /^Check of 1 Mar 2026/)).toContainText('Nothing seen');
  await expect(getGroup(page, /^Check of 1 Sep 2026/)).toContainText('Moderate');
});

test.describe('a tyre measured at 4.0 mm in March', () => {
  test.beforeEach(async ({ app, user }) => {
    const { id: vehicleId } = await user.createVehicle();
    await user.post(`/vehicles/${vehicleId}/depth-readings`, {
      position: 'FL',
      depth: '4.0 mm',
      measuredAt: '2026-03-01T12:00:00Z',
    });
    await app.signIn(user);
  });

  async function submitDepth(app, depth: string) {
    await app.openVehicle();
    await openFittedTyre(app, 'FL');
    await app.getButton('Log tread depth').click();
    await app.getField('Depth in mm').fill(depth);
    await app.getField('Measured on').fill('2026-09-10');
    await app.getButton('Save').click();
  }

  test('shows 1.1 mm lost and a warning after a reading of "2,9"', async ({ app, page }) => {
    await submitDepth(app, '2,9');

    await expect(getGroup(page, 'Tread depth')).toContainText('1.1 mm lost');
    await expect(getGroup(page, 'Tread depth')).toContainText('Tread under 3 mm');
  });

  test('keeps the typed values when a depth is invalid', async ({ app }) => {
    await submitDepth(app, '29');

    await expect(app.getText(/Enter a depth from 0 to 20 mm/)).toBeVisible();
    await expect(app.getField('Depth in mm')).toHaveValue('29');
    await expect(app.getField('Measured on')).toHaveValue('2026-09-10');
  });

  test('shows its chart after a cold start with no network', async ({ app, page }) => {
    await waitForPersistedText(page, '"depthMm":4');
    await app.disableNetwork();
    await app.restartApp();

    await app.openVehicle();
    await openFittedTyre(app, 'FL');

    await expect(page.getByRole('img', { name: /^Chart of tread depth/ })).toBeVisible();
  });
});
