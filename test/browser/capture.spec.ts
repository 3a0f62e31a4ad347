import { createTestImage, createTestJpeg } from '../support/test-photos';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app, user }) => {
  await user.createVehicle();
  await app.signIn(user);
  await app.openVehicle();
});

test('library photos are stored upright and within the size limits', async ({ app, user }) => {
  await app.openCapture();

  await app.pickPhotos({
    tread: await createTestImage(4032, 3024).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
    sidewall: await createTestJpeg(4000, 1800),
    wheel: await createTestImage(1000, 800).png().toBuffer(),
  });
  await app.getButton('Submit').click();

  const getStoredSizes = async () => {
    const [inspection] = (await user.get('/inspections')).body.items;
    return inspection?.photos.map(({ step, width, height }) => `${step} ${width}x${height}`);
  };
  await expect
    .poll(getStoredSizes)
    .toEqual(['tread 1200x1600', 'sidewall 1600x800', 'wheel 1000x800']);
});

test('a photo under 800 px is rejected when picked', async ({ app }) => {
  await app.openCapture();

  await app.pickPhoto(await createTestJpeg(1000, 799));

  await expect(app.getText(/too small \(1000 × 799\)/)).toBeVisible();
});

test('an undecodable second photo keeps the flow at the second step', async ({ app }) => {
  await app.openCapture();
  await app.takePhoto();

  await app.pickPhoto(Buffer.from('not an image'));

  await expect(app.getText("We couldn't use that photo")).toBeVisible();
  await expect(app.getHeading('Sidewall with markings')).toBeVisible();
});

test('a draft resumes at the next step after a restart', async ({ app, page }) => {
  await app.openCapture();
  await app.takePhoto();

  await page.reload();

  await expect(app.getHeading('Sidewall with markings')).toBeVisible();
});

test('a denied camera permission leaves the library available', async ({ app, context }) => {
  await context.clearPermissions();

  await app.openCapture();

  await expect(app.getText('Camera access is off')).toBeVisible();
  await expect(app.getButton('Choose from library')).toBeEnabled();
});

test('an unusable photo is retaken alone', async ({ app, backend, user }) => {
  backend.analyser.setOutcome('unusable_tread');
  await app.submitInspection();
  await app.getButton('Retake tread photo').click();
  backend.analyser.setOutcome('done');

  await app.takePhoto();
  await app.getButton('Submit').click();

  await expect(app.getHeading('Good')).toBeVisible();
  expect((await user.get('/inspections')).body.items).toHaveLength(1);
});
