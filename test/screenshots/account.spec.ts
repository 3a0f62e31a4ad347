import { expect, test } from '../browser/support/fixtures';
import { captureScreen } from './capture-screen';

test('sign-in', async ({ app, page }) => {
  await page.goto('/');
  await expect(app.getButton('Get started')).toBeVisible();
  await captureScreen(page, 'welcome');

  await app.getButton('Get started').click();
  await captureScreen(page, 'sign-in-email');
  await app.getField('E-mail').fill('sam');
  await app.getButton('Send code').click();
  await captureScreen(page, 'sign-in-email-error');

  const code = await app.requestCode('sam@example.com');
  await app.submitCode(code === '111111' ? '222222' : '111111');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-code-error');

  await app.submitCode(code);
  await expect(app.getHeading('Safety disclaimer')).toBeVisible();
  await captureScreen(page, 'disclaimer');
});

test('plan', async ({ app, backend, page, user }) => {
  await user.completeInspection((await user.createVehicle()).id);
  await app.signIn(user);
  await app.openTab('Plan');
  const purchaseButton = app.getButton(/^Buy Premium · /);
  await expect(purchaseButton).toBeEnabled();
  await captureScreen(page, 'plan-free');

  for (const [scenario, expectedText] of [
    ['cancelled', /^Purchase cancelled/],
    ['failed', /didn't go through/],
    ['expired', /has expired/],
    ['purchased', '1 of 30 used'],
  ] as const) {
    backend.store.setScenario(scenario);
    await purchaseButton.click();
    await expect(app.getText(expectedText)).toBeVisible();
    await captureScreen(page, `plan-${scenario}`);
  }
});

test('settings', async ({ app, backend, page }) => {
  await app.signIn(await backend.signIn({ email: 'alex@example.com' }));
  await app.openTab('Settings');
  await captureScreen(page, 'settings');
  await app.getButton('Delete account').click();
  await captureScreen(page, 'settings-delete-account');
  await app.getDialogButton('Cancel').click();
  await captureScreen(page, 'settings-end');

  await app.disableNetwork();
  await app.openTab('Garage');
  await app.addVehicle('Family car');
  await captureScreen(page, 'vehicle-queued');
  await app.getButton('Back').click();
  await captureScreen(page, 'garage-offline');
  await app.openTab('Settings');
  await app.getButton('Sign out').click();
  await expect(app.getDialogButton('Discard and sign out')).toBeVisible();
  await captureScreen(page, 'settings-sign-out-unsent');
});

test('public pages', async ({ backend, page }) => {
  for (const pageName of ['privacy', 'disclaimer', 'delete-account']) {
    const response = await page.goto(`${backend.url}/${pageName}`);
    expect(response?.status()).toBe(200);
    await captureScreen(page, `public-${pageName}`);
  }
});
