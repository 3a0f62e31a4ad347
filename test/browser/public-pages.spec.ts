import { AxeBuilder } from '@axe-core/playwright';

import { extractSignInCode } from '@/dev/mail-inbox';

import { expect, test } from './support/fixtures';

for (const path of ['/', '/privacy', '/disclaimer', '/delete-account']) {
  test(`public page ${path} has no accessibility violation`, async ({ page, backend }) => {
    await page.goto(`${backend.url}${path}`);
    const { violations } = await new AxeBuilder({ page }).analyze();
    expect(violations).toEqual([]);
  });
}

test('an account can be deleted without the app', async ({ page, backend, user }) => {
  await page.goto(`${backend.url}/delete-account`);
  await page.getByLabel('E-mail address').fill(user.email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await expect(page.getByText('We sent a six-digit code')).toBeVisible();

  const [message] = backend.inbox.listMessages(user.email);
  await page.getByLabel('Code').fill(extractSignInCode(message) ?? '');
  await page.getByRole('button', { name: 'Delete my account for good' }).click();
  await expect(page.getByRole('status')).toContainText(user.email);
  expect((await user.get('/me')).status).toBe(401);
});
