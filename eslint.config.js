const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const APP_FILES = ['index.ts', 'App.tsx', 'src/**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**/*.{spec,screens}.ts'];

const INDEX_IMPORTS = ['iconsax-react-nativejs', 'date-fns', 'date-fns/locale'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import by file: the package index doubles the bundle size.',
}));
const DEV_IMPORTS = {
  regex: '^\\..*/(dev|e2e|benchmarks|faults)/',
  message: 'The app must build without the development tooling.',
};
const INFRASTRUCTURE_IMPORTS = {
  regex: '^\\..*/infrastructure/',
  message: 'Only index.ts imports device adapters. Use the Services object.',
};
const UI_IMPORTS = {
  regex: '^\\..*/(pages|routes|components|hooks)/',
  message: 'The data layer does not depend on the UI.',
};
const PAGE_IMPORTS = {
  regex: '^\\..*/pages/',
  message: 'Shared components do not depend on a page.',
};
const IMPURE_IMPORTS = {
  regex: '^(?!\\.|yup$|date-fns/|papaparse$)|^\\..*/(redux|services|theme)/|/api/(?!schema$)',
  message: 'src/domain holds pure rules: no React, Redux or I/O.',
};

const COLOR_LITERAL = {
  selector: 'Literal[value=/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\\()/i]',
  message: 'Colours are defined in src/theme.',
};
const WEB_BRANCH = {
  selector: "BinaryExpression[left.object.name='Platform'][right.value='web']",
  message: 'The app has no web branch. Pass a stand-in through the Services object.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { paths: INDEX_IMPORTS, patterns }],
    },
  };
}

module.exports = defineConfig([
  globalIgnores([
    '**/.expo/',
    '**/dist/',
    '.cache/',
    'android/',
    'ios/',
    'playwright-report/',
    'server/',
    'src/api/schema.d.ts',
    'test-results/',
  ]),
  expoConfig,
  {
    rules: {
      'no-nested-ternary': 'error',
      // tsc makes these checks, and these rules parse every dependency to repeat them.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  restrictImports(['**/*.{ts,tsx}'], []),
  restrictImports(APP_FILES, [DEV_IMPORTS, INFRASTRUCTURE_IMPORTS]),
  restrictImports(['index.ts', 'src/infrastructure/**/*.{ts,tsx}'], [DEV_IMPORTS]),
  restrictImports(
    ['src/{api,redux,services}/**/*.ts'],
    [DEV_IMPORTS, INFRASTRUCTURE_IMPORTS, UI_IMPORTS],
  ),
  restrictImports(
    ['src/components/**/*.{ts,tsx}'],
    [DEV_IMPORTS, INFRASTRUCTURE_IMPORTS, PAGE_IMPORTS],
  ),
  restrictImports(
    ['src/domain/**/*.ts'],
    [DEV_IMPORTS, INFRASTRUCTURE_IMPORTS, UI_IMPORTS, IMPURE_IMPORTS],
  ),
  {
    files: APP_FILES,
    ignores: [...TEST_FILES, 'src/theme/**'],
    rules: { 'no-restricted-syntax': ['error', COLOR_LITERAL, WEB_BRANCH] },
  },
  {
    // Playwright's fixtures call a function named `use`, which is not the React hook.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
]);
