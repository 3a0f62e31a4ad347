import { readBrowserStorage } from './support/browser-storage';
import { expect, test } from './support/fixtures';

test('a wrong sign-in code shows an inline error', async ({ app, user }) => {
  const code = await app.requestCode(user.email);

  await app.submitCode(code === '000000' ? '000001' : '000000');

  await expect(app.getText(/^That code/)).toBeVisible();
});

test.describe('with a downloaded thumbnail', () => {
  test.beforeEach(async ({ app, page, user }) => {
    await user.completeInspection((await user.createVehicle()).id);
    await app.signIn(user);
    await app.openTab('History');
    await expect(page.getByRole('img', { name: 'Tread photo' })).toBeVisible();
    expect(await readBrowserStorage(page)).toContain(user.id);
    await app.openTab('Settings');
  });

  test("signing out clears the account's local data", async ({ app, page, user }) => {
    await app.getButton('Sign out').click();
    await app.getDialogButton('Sign out').click();

    await expect(app.getButton('Get started')).toBeVisible();
    await expect.poll(() => readBrowserStorage(page)).not.toContain(user.id);
  });

  test('deleting the account removes it locally and on the server', async ({ app, page, user }) => {
    await app.getButton('Delete account').click();
    await app.getDialogButton('Delete everything').click();

    await expect(app.getButton('Get started')).toBeVisible();
    await expect.poll(() => readBrowserStorage(page)).not.toContain(user.id);
    expect((await user.get('/me')).status).toBe(401);
  });
});
