import path from 'node:path';

import sharp from 'sharp';

import { DEMO_EMAIL } from '@/dev/demo/demo-garage';
import { seedDemoAccount } from '@/dev/demo/seed-demo-account';
import { getSamplePhotoPaths } from '@/dev/sample-photos';

import { expect, test } from '../browser/support/fixtures';
import { captureScreen, SCREENSHOT_DIRECTORY } from './capture-screen';

const SCREEN_NAMES = [
  'demo-garage',
  'demo-vehicle',
  'demo-capture',
  'demo-result',
  'demo-markings',
];

test.use({ usesRealWorker: true });

test("the README's overview of the demo account", async ({ app, backend, page }) => {
  await seedDemoAccount({ ...backend, apiUrl: backend.url });
  const demoUser = await backend.signIn({ email: DEMO_EMAIL });
  await expect
    .poll(demoUser.getEntitlement, { timeout: 120_000 })
    .toMatchObject({ scansPending: 0 });

  await app.signIn(demoUser);
  await captureScreen(page, 'demo-garage');
  await app.openVehicle();
  await captureScreen(page, 'demo-vehicle');

  await app.openCapture('RR');
  await app.takePhoto(getSamplePhotoPaths('sound').sidewall);
  await expect(app.getButton('Take photo')).toBeEnabled();
  await captureScreen(page, 'demo-capture');
  await app.getButton('Close').click();

  await app.getPositionButton('RL').click();
  await app.getButton(/Tread photo.*Seek professional/).click();
  await captureScreen(page, 'demo-result');
  await app.getButton(/Sidewall Nothing seen/).click();
  await captureScreen(page, 'demo-markings');

  const screenshotPaths = SCREEN_NAMES.map((screenName) =>
    path.join(SCREENSHOT_DIRECTORY, '390x844', `${screenName}.png`),
  );
  await sharp(screenshotPaths, {
    join: { across: SCREEN_NAMES.length, shim: 12, background: '#3F3F46' },
  }).toFile(path.join(SCREENSHOT_DIRECTORY, 'overview.png'));
});
