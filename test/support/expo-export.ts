import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { execa } from 'execa';

import { EXPO_CLI_ENVIRONMENT } from '@/dev/expo-environment';

import { PROJECT_DIRECTORY } from './server-process';

// Metro caches inlined EXPO_PUBLIC_ values under TMPDIR, so test exports get a cache of their own.
const METRO_CACHE_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache/metro');

// The Hermes compiler's only Linux build is for x86-64.
const BYTECODE_ARGUMENTS =
  process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

interface ExportOptions {
  /** Relative to the repository root. */
  projectDirectory: string;
  platform: 'web' | 'all';
  publicVariables: Record<string, string>;
}

/** Writes the bundles and their source maps to `dist` in `projectDirectory`. */
export async function exportExpoProject(options: ExportOptions): Promise<void> {
  await mkdir(METRO_CACHE_DIRECTORY, { recursive: true });
  await execa(
    'expo',
    ['export', '--platform', options.platform, '--source-maps', ...BYTECODE_ARGUMENTS],
    {
      cwd: path.join(PROJECT_DIRECTORY, options.projectDirectory),
      preferLocal: true,
      env: {
        ...EXPO_CLI_ENVIRONMENT,
        ...options.publicVariables,
        NODE_ENV: 'production',
        TMPDIR: METRO_CACHE_DIRECTORY,
      },
    },
  );
}
