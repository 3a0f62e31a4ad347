import { expect, test } from './support/fixtures';

test('an unknown route opens Welcome when signed out', async ({ app, page }) => {
  await page.goto('/unknown-route');

  await expect(app.getButton('Get started')).toBeVisible();
});

test.describe('leaving a changed form', () => {
  test.beforeEach(async ({ app, user }) => {
    await app.signIn(user);
    await app.getButton('Add vehicle').click();
    await app.getField('Nickname').fill('Family car');
    await app.getButton('Back').click();
  });

  test('keeps the typed text when cancelled', async ({ app }) => {
    await app.getDialogButton('Keep editing').click();

    await expect(app.getField('Nickname')).toHaveValue('Family car');
  });

  test('returns to the previous screen when confirmed', async ({ app }) => {
    await app.getDialogButton('Discard').click();

    await expect(app.getText('No vehicles yet')).toBeVisible();
  });
});
