import { AppPage } from './support/app-page';
import { expect, test } from './support/fixtures';
import { waitForPersistedText } from './support/browser-storage';

test.describe('after a cold start with no network', () => {
  test.beforeEach(async ({ app, page, user }) => {
    const inspection = await user.completeInspection((await user.createVehicle()).id);
    await app.signIn(user);
    await app.openTab('History');
    await app.getButton(/Front left/).click();
    await expect(page.getByRole('img', { name: 'Wheel photo' })).toBeVisible();
    await waitForPersistedText(page, `"${inspection.id}"]`);
    await app.disableNetwork();
    await app.restartApp();
  });

  test('the Garage shows the cached vehicle and its rating', async ({ app }) => {
    await expect(app.getButton(/Family car.*Front left: Good/)).toBeVisible();
  });

  test('History opens a cached result with its thumbnails', async ({ app, page }) => {
    await app.openTab('History');
    await app.getButton(/Tread photo Front left/).click();

    await expect(app.getHeading('Good')).toBeVisible();
    await expect(page.getByRole('img', { name: 'Wheel photo' })).toBeVisible();
  });
});

test('a queued inspection survives a restart and is sent once', async ({ app, user }) => {
  await user.createVehicle();
  await app.signIn(user);
  await app.openVehicle();
  await app.disableNetwork();
  await app.submitInspection();
  await expect(app.getHeading('Will send when online')).toBeVisible();

  await app.restartApp();
  await app.enableNetwork();

  await expect(app.getButton(/Front left: Good/)).toBeVisible();
  expect((await user.get('/inspections')).body.items).toHaveLength(1);
});

test('a lost response to the last scan creates no second inspection', async ({
  app,
  page,
  user,
}) => {
  const vehicle = await user.createVehicle();
  await Promise.all([1, 2].map(() => user.completeInspection(vehicle.id, { position: 'FR' })));
  await app.signIn(user);
  await app.openVehicle();
  const session = await page.context().newCDPSession(page);
  session.on('Fetch.requestPaused', ({ requestId, responseStatusCode }) =>
    responseStatusCode === 201
      ? session.send('Fetch.failRequest', { requestId, errorReason: 'ConnectionReset' })
      : session.send('Fetch.continueResponse', { requestId }),
  );
  await session.send('Fetch.enable', {
    patterns: [{ urlPattern: '*/inspections', requestStage: 'Response' }],
  });

  await app.submitInspection('FL');

  await expect(app.getHeading('Will try again shortly')).toBeVisible();
  await expect(app.getHeading('Good')).toBeVisible();
  expect((await user.get('/inspections')).body.items).toHaveLength(3);
});

test('a vehicle added offline is sent before its inspection', async ({ app, user }) => {
  await app.signIn(user);
  await expect(app.getText('No vehicles yet')).toBeVisible();
  await app.disableNetwork();
  await app.addVehicle('For sale');
  await app.submitInspection();

  await app.enableNetwork();

  await expect(app.getHeading('Good')).toBeVisible();
  expect((await user.get('/vehicles')).body.items).toMatchObject([
    { nickname: 'For sale', positions: { FL: { latestInspection: { status: 'done' } } } },
  ]);
});

test('a second tab keeps the items that the first tab queued', async ({
  app,
  backend,
  cameraFeedPath,
  context,
  premiumUser,
}) => {
  await app.signIn(premiumUser);
  const secondApp = await AppPage.create(await context.newPage(), backend.inbox, cameraFeedPath);
  await secondApp.restartApp();
  await expect(secondApp.getText('No vehicles yet')).toBeVisible();
  await app.disableNetwork();
  await app.addVehicle('First car');
  await app.page.close();

  await secondApp.addVehicle('Second car');
  await secondApp.enableNetwork();

  const listVehicles = async () => (await premiumUser.get('/vehicles')).body.items;
  await expect.poll(listVehicles).toHaveLength(2);
});
