const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescript = require('typescript-eslint');

const TYPESCRIPT_FILES = ['**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'mobile/test/**', 'e2e/**'];

const IMPORT_ZONES = [
  { target: './mobile', from: './server' },
  { target: ['./mobile/src', './mobile/chart', './mobile/index.ts'], from: './mobile/dev' },
  { target: './mobile/src/components', from: './mobile/src/screens' },
  { target: './mobile/src/domain', from: './mobile/src', except: ['./domain', './api/types.ts'] },
];

const BARREL_IMPORTS = [
  'lucide-react-native',
  '@expo-google-fonts/inter',
  '@expo-google-fonts/jetbrains-mono',
].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import one icon or font by its own path.',
}));

const RESTRICTED_SYNTAX = [
  {
    selector: 'Identifier[name="__DEV__"], Literal[value="web"]',
    message: 'Pass a service from the dev entry.',
  },
  {
    selector: [
      'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
      'MemberExpression[property.name=/^(formatToParts|toSorted|groupBy)$/]',
      'Property[key.name=/^(notation|signDisplay)$/]',
    ].join(', '),
    message: 'Hermes does not implement this on every platform.',
  },
  {
    selector: 'JSXAttribute[name.name="style"] > JSXExpressionContainer > ArrowFunctionExpression',
    message: 'NativeWind drops a style function on a phone. Use an active: class.',
  },
  {
    selector: [
      'JSXOpeningElement[name.name="Image"] > JSXAttribute[name.name="className"]',
      'JSXOpeningElement[name.object.name="Animated"] > JSXAttribute[name.name="className"]',
    ].join(', '),
    message: 'NativeWind drops className on this component. Use style.',
  },
  {
    selector:
      'JSXOpeningElement[name.name=/^(ActivityIndicator|Image|Switch)$/] > JSXAttribute[name.name=/^aria-/]',
    message: 'This component ignores aria-* props on a phone. Use an accessibility* prop.',
  },
];

module.exports = defineConfig(
  { ignores: ['server', '**/dist', '**/.expo', '**/generated*', '**/*.generated.*'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: TYPESCRIPT_FILES,
    ignores: TEST_FILES,
    extends: [typescript.configs.strictTypeChecked],
    languageOptions: {
      parserOptions: { project: './mobile/tsconfig.json', tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['mobile/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { paths: BARREL_IMPORTS }],
      'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX],
    },
  },
  {
    files: ['mobile/src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(?!\\.|zod$)', message: 'Domain rules use no React, store or I/O.' },
          ],
        },
      ],
    },
  },
);
