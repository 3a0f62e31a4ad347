import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import { execa, execaNode } from 'execa';

import { PORTS, type DevAddresses } from './addresses';
import { EXPO_CLI_ENVIRONMENT } from './expo-environment';

const POLL_INTERVAL_MS = 250;

const SUBPROCESS_OPTIONS = {
  stdin: 'ignore',
  stdout: 'inherit',
  stderr: 'inherit',
  reject: false,
} as const;

interface SubprocessOptions {
  addresses: DevAddresses;
  backendSettings: Record<string, string>;
  isLanEnabled: boolean;
  cancelSignal: AbortSignal;
}

/** Starts the API, the worker and Metro. Each returned promise resolves when its process exits. */
export function startSubprocesses(options: SubprocessOptions) {
  const { addresses, backendSettings, isLanEnabled, cancelSignal } = options;
  const backendOptions = {
    ...SUBPROCESS_OPTIONS,
    cancelSignal,
    nodeOptions: ['--import', 'tsx'],
    env: { ...backendSettings, NEXT_TELEMETRY_DISABLED: '1' },
  };
  const hostFlag = isLanEnabled ? '--lan' : '--localhost';

  return [
    execaNode('scripts/server.ts', ['--dev'], backendOptions),
    execaNode('scripts/worker.ts', backendOptions),
    execa('expo', ['start', hostFlag, '--port', String(PORTS.app)], {
      ...SUBPROCESS_OPTIONS,
      cancelSignal,
      cwd: path.join(import.meta.dirname, 'mobile'),
      preferLocal: true,
      env: {
        ...EXPO_CLI_ENVIRONMENT,
        EXPO_PUBLIC_API_URL: addresses.apiUrl,
        EXPO_PUBLIC_SANDBOX_STORE_URL: addresses.storeUrl,
      },
    }),
  ];
}

/** Polls `url` until it returns a 2xx status. Rejects when `signal` aborts. */
export async function waitForHttpSuccess(url: string, signal: AbortSignal): Promise<void> {
  while (true) {
    const response = await fetch(url, { signal }).catch(() => null);
    if (response?.ok) return;
    await delay(POLL_INTERVAL_MS, undefined, { signal });
  }
}
