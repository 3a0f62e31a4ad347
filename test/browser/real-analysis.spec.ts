import { getSamplePhotoPaths } from '@/dev/sample-photos';

import { createTestEmail } from '../support/test-user';
import { expect, test } from './support/fixtures';

test.use({ usesRealWorker: true });
test.describe.configure({ mode: 'default' });

test('a new driver photographs a sound tyre and reads its result', async ({ app }) => {
  await app.submitCode(await app.requestCode(createTestEmail()));
  await app.getButton('Accept and continue').click();
  await app.addVehicle('Family car');

  await app.submitInspection('FL', getSamplePhotoPaths('sound'));

  await expect(app.getButton(/Nothing seen/)).toHaveCount(3);
  await expect(app.getText('205/55R16')).toBeVisible();
});

test('a bald tyre photographed through the camera is rated Seek professional', async ({
  app,
  user,
}) => {
  await user.createVehicle();
  await app.signIn(user);
  await app.openVehicle();

  await app.submitInspection('FR', getSamplePhotoPaths('worn'));

  await expect(app.getHeading('Seek professional')).toBeVisible();
});
