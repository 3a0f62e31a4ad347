import type { Page } from '@playwright/test';
import type { Position } from '@treadlight/domain/position';

import type { AppPage } from './app-page';

export function getGroup(page: Page, name: string | RegExp) {
  return page.getByRole('group', { name, exact: true });
}

export async function selectRadio(page: Page, name: string | RegExp) {
  await page.getByRole('radio', { name, exact: true }).click();
}

export async function answerChecklistItem(
  page: Page,
  itemName: string,
  answer: 'Fine' | 'Problem',
) {
  await page
    .getByRole('radiogroup', { name: itemName })
    .getByRole('radio', { name: answer })
    .click();
}

/** From Vehicle detail or the tyre list. */
export async function openChangeForm(
  app: AppPage,
  label: 'Rotation' | 'New tyres' | 'Seasonal set',
) {
  await app.getButton(/^Record a change/).click();
  await app.getDialogButton(new RegExp(`^${label}`)).click();
}

/** From Vehicle detail, through the history of `position`. */
export async function openFittedTyre(app: AppPage, position: Position) {
  await app.getPositionButton(position).click();
  await app.getButton(/^The tyre fitted here now/).click();
}
