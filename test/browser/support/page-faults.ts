import type { ConsoleMessage, Page } from '@playwright/test';

import { LOOPBACK_HOST } from '@/dev/http-server';

import { API_HOST, STORE_HOST } from '../../support/web-app';

// blob: and data: URLs have an empty host name.
const LOCAL_HOSTS = ['', LOOPBACK_HOST, API_HOST, STORE_HOST];

/** Returns a list that grows with each uncaught error, console error and external request. */
export function collectPageFaults(page: Page): string[] {
  const faults: string[] = [];
  page.on('pageerror', (error) => faults.push(`Uncaught error: ${error.message}`));
  page.on('console', (message) => {
    if (message.type() !== 'error' || isFailedBackendRequest(message)) return;
    faults.push(`Console error: ${message.text()} (${message.location().url})`);
  });
  page.on('request', (request) => {
    if (LOCAL_HOSTS.includes(new URL(request.url()).hostname)) return;
    faults.push(`External request: ${request.url()}`);
  });
  return faults;
}

/** Chromium itself logs each 4xx response and offline failure, even one that the app handles. */
function isFailedBackendRequest(message: ConsoleMessage): boolean {
  if (!message.text().startsWith('Failed to load resource')) return false;
  return [API_HOST, STORE_HOST].includes(new URL(message.location().url).hostname);
}
