import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 320, height: 568 } });

test('saving a form scrolls an off-screen field error into view', async ({ app, user }) => {
  await app.signIn(user);
  await app.getButton('Add vehicle').click();
  await app.getField('Year').fill('1900');
  await app.getField('Nickname').fill('Family car');
  await app.getHeading('New vehicle').scrollIntoViewIfNeeded();

  await app.getButton('Save').click();

  await expect(app.getText(/^Enter a year from 1950/)).toBeInViewport({ ratio: 1 });
});
