import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import nextConfig from 'eslint-config-next/core-web-vitals';
import typescriptEslint from 'typescript-eslint';

const EXPO_FILES = [
  'mobile/**/*.{js,ts,tsx}',
  'dev/mobile/**/*.{js,ts,tsx}',
  'test/native/**/*.{js,ts,tsx}',
];

/** Forbids imports of `forbiddenDirectories`, dev/ and test/ from files in `directory`. */
function restrictImports(directory, forbiddenDirectories) {
  const patterns = [
    {
      regex: '^(@/|(\\.\\./)+)(dev|test)/|^@treadlight/dev-',
      message: 'Product code must not import from dev/ or test/.',
    },
    ...forbiddenDirectories.map((forbiddenDirectory) => ({
      regex: `^(@|@treadlight)/${forbiddenDirectory}/`,
      message: `${directory}/ must not import from ${forbiddenDirectory}/.`,
    })),
  ];
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores([
    '**/.expo',
    '**/dist',
    '.cache',
    '.data',
    '.next',
    'next-env.d.ts',
    'playwright-report',
    'test-results',
    'training',
  ]),
  { files: ['app/**/*.{ts,tsx}'], extends: [nextConfig] },
  {
    files: EXPO_FILES,
    extends: [expoConfig],
    // The compiler checks these, and the plugin would parse every dependency again.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strict],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
    },
  },
  restrictImports('app', ['analysis', 'mobile', 'scripts']),
  restrictImports('lib', ['analysis', 'app', 'mobile', 'scripts']),
  restrictImports('analysis', ['app', 'lib', 'mobile', 'scripts']),
  restrictImports('domain', ['analysis', 'app', 'lib', 'mobile', 'scripts']),
  restrictImports('mobile', ['analysis', 'app', 'lib', 'scripts']),
  restrictImports('scripts', ['mobile']),
);
