const path = require('node:path');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const simpleImportSort = require('eslint-plugin-simple-import-sort');
const tailwind = require('eslint-plugin-tailwindcss');

/** Top to bottom. A directory imports only from its own layer and those below it. */
const LAYERS = [
  ['screens'],
  ['components', 'hooks'],
  ['actions'],
  ['stores', 'services', 'api'],
  ['helpers'],
];
const TEST_FILES = ['**/*.test.{ts,tsx}'];

const restrictImports = (directories) => ({
  'no-restricted-imports': [
    'error',
    {
      patterns: [
        {
          regex: `^(@/|(\\.\\./)+)(${[...directories, 'app', 'dev', 'testing'].join('|')})/`,
          message: `Imports run one way: app, ${LAYERS.flat().join(', ')}.`,
        },
      ],
    },
  ],
});

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    'dev/.data',
    'server',
    'android',
    'ios',
    'src/api/schema.ts',
  ]),
  expoConfig,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    linterOptions: { noInlineConfig: true },
    rules: {
      'simple-import-sort/imports': 'error',
      'no-nested-ternary': 'error',
      // tsc checks these, and far faster.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['dev/index.tsx', 'dev/app.config.ts', ...TEST_FILES],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['__mocks__/**'],
    languageOptions: { globals: { jest: 'readonly' } },
  },
  {
    files: ['**/*.js'],
    languageOptions: {
      globals: { __dirname: 'readonly', __filename: 'readonly' },
    },
  },
  {
    // A Playwright fixture calls `use` and destructures an empty object.
    files: ['e2e/**', 'bench/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
  {
    files: ['{app,src}/**/*.tsx'],
    plugins: { tailwindcss: tailwind },
    settings: {
      tailwindcss: {
        config: path.join(__dirname, 'tailwind.config.ts'),
        cssFiles: [],
      },
    },
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            ':matches(JSXFragment, JSXElement[openingElement.name.name!="Text"]) > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type="Literal"])',
          message: 'A phone renders a string only inside <Text>.',
        },
      ],
      'tailwindcss/classnames-order': 'error',
      'tailwindcss/no-contradicting-classname': 'error',
      'tailwindcss/no-custom-classname': 'error',
    },
  },
  {
    files: ['index.tsx', '{app,src}/**'],
    ignores: [...TEST_FILES, 'src/testing/**'],
    rules: { 'no-console': 'error', ...restrictImports([]) },
  },
  ...LAYERS.map((layer, index) => ({
    files: layer.map((directory) => `src/${directory}/**`),
    ignores: TEST_FILES,
    rules: restrictImports(LAYERS.slice(0, index).flat()),
  })),
]);
