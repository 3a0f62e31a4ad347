import { getSamplePhotoPaths } from '@/dev/sample-photos';

import { expect, test } from '../browser/support/fixtures';
import { createTestJpeg } from '../support/test-photos';
import { captureScreen } from './capture-screen';

const PHOTOS = getSamplePhotoPaths('sound');

test.describe('Capture', () => {
  test.beforeEach(async ({ app, user }) => {
    await user.createVehicle();
    await app.signIn(user);
    await app.openVehicle();
  });

  test('steps and review', async ({ app, page }) => {
    await app.openCapture();
    await expect(app.getButton('Take photo')).toBeEnabled();
    await captureScreen(page, 'capture-tread');

    await app.takePhoto(PHOTOS.sidewall);
    await expect(app.getButton('Take photo')).toBeEnabled();
    await captureScreen(page, 'capture-sidewall');

    await app.takePhoto(PHOTOS.wheel);
    await app.getButton('Turn torch on').click();
    await captureScreen(page, 'capture-wheel');

    await app.pickPhoto(await createTestJpeg(640, 480));
    await expect(app.getText("We couldn't use that photo")).toBeVisible();
    await captureScreen(page, 'capture-rejected-photo');

    await app.getButton('Take photo').click();
    await expect(app.getButton('Use photo')).toBeVisible();
    await captureScreen(page, 'capture-preview');

    await app.getButton('Use photo').click();
    await captureScreen(page, 'capture-review');
  });

  test('camera permission denied', async ({ app, context, page }) => {
    await context.clearPermissions();
    await app.openCapture();
    await expect(app.getHeading('Camera access is off')).toBeVisible();
    await captureScreen(page, 'capture-camera-denied');
  });
});

test('Capture with the allowance exhausted', async ({ app, page, user }) => {
  const vehicle = await user.createVehicle();
  await Promise.all(Array.from({ length: 3 }, () => user.completeInspection(vehicle.id)));
  await app.signIn(user);
  await page.goto(`/capture?vehicleId=${vehicle.id}&position=FL`);
  await expect(app.getHeading('No scans left')).toBeVisible();
  await captureScreen(page, 'capture-no-scans');
});

test('retake', async ({ app, backend, page, user }) => {
  backend.analyser.setOutcome('unusable_tread');
  const inspection = await user.completeInspection((await user.createVehicle()).id);
  await app.signIn(user);
  await page.goto(`/inspections/${inspection.id}`);
  await app.getButton('Retake tread photo').click();
  await expect(app.getButton('Take photo')).toBeEnabled();
  await captureScreen(page, 'retake');

  await app.takePhoto();
  await captureScreen(page, 'retake-review');
});

test('walk round the car', async ({ app, page, premiumUser }) => {
  await premiumUser.createVehicle();
  await app.signIn(premiumUser);
  await app.openVehicle();
  await app.getButton('Walk round the car').click();
  await captureScreen(page, 'walk-round-start');

  await app.getButton('Take photos').click();
  await app.takePhotos();
  await app.getButton('Submit').click();
  await app.getButton('Skip this tyre').click();
  await expect(app.getText('Good')).toBeVisible();
  await captureScreen(page, 'walk-round-progress');
});
