import { expect, type Page } from '@playwright/test';

/** Returns every key and value in localStorage and IndexedDB as one string. */
export async function readBrowserStorage(page: Page): Promise<string> {
  return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}

/** The query cache is persisted on a throttle, so a restart must wait for the write. */
export async function waitForPersistedText(page: Page, text: string): Promise<void> {
  const readLocalStorage = () => page.evaluate(() => Object.values(localStorage).join());
  await expect.poll(readLocalStorage).toContain(text);
}
