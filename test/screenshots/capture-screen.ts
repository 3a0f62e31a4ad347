import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { PROJECT_DIRECTORY } from '../support/server-process';

export const SCREENSHOT_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache/screenshots');

const SMALL_VIEWPORT = { width: 320, height: 568 };
const DEFAULT_VIEWPORT = { width: 390, height: 844 };
const TRANSITION_DURATION_MS = 400;

/** Saves the current screen at both phone sizes, and fails on a serious accessibility violation. */
export async function captureScreen(page: Page, screenName: string): Promise<void> {
  for (const viewport of [SMALL_VIEWPORT, DEFAULT_VIEWPORT]) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(TRANSITION_DURATION_MS);
    const sizeName = `${viewport.width}x${viewport.height}`;
    await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, sizeName, `${screenName}.png`) });
  }
  // Polled, because text that is still fading in or out has too little contrast.
  await expect
    .poll(() => listSeriousViolations(page), `axe violations on ${screenName}`)
    .toEqual([]);
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}
