const TESTS = ['**/*.test.*', '**/testing/**', '__tests__/**', 'e2e/**'];
const PARTS = [
  'src',
  'web',
  'customer',
  'button',
  'media',
  'cobrowse',
  'client',
  'server',
  'protocol',
];

/** Lets the files of one part import only from itself and the parts named. */
function mayImport(part, allowed, packages = []) {
  const others = PARTS.filter(
    other => other !== part && !allowed.includes(other),
  );
  return [0, 1, 2, 3].map(depth => ({
    files: [`${part}/${'*/'.repeat(depth)}*.{ts,tsx}`],
    excludedFiles: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: [
                ...others.map(other => `${'../'.repeat(depth + 1)}${other}/**`),
                ...packages,
              ],
              message: `${part}/ may import only from: ${
                allowed.join(', ') || 'itself'
              }.`,
            },
          ],
        },
      ],
    },
  }));
}

const APP_STATE = ['react-native', 'react-redux', '@reduxjs/*', 'axios'];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['/dist', '/android', '/ios', '/data', '/.cache', '!.*.js'],
  parserOptions: { ecmaVersion: 2022 },
  env: { es2022: true },
  rules: { 'no-void': ['error', { allowAsStatement: true }] },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      excludedFiles: TESTS,
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
      },
    },
    { files: ['*.mts'], rules: { 'no-undef': 'off' } },
    ...mayImport('protocol', []),
    ...mayImport('client', ['protocol'], APP_STATE),
    ...mayImport('server', ['protocol']),
    ...mayImport('button', ['protocol'], APP_STATE),
    ...mayImport('media', ['protocol'], APP_STATE),
    ...mayImport('cobrowse', ['protocol'], APP_STATE),
    ...mayImport(
      'customer',
      ['protocol', 'client', 'media', 'cobrowse'],
      APP_STATE,
    ),
    ...mayImport('src', ['protocol', 'client']),
    {
      // The browser twin shows the page in the same frame as the customer's page does.
      files: ['src/platform/Cobrowse*.web.tsx'],
      rules: { 'no-restricted-imports': 'off' },
    },
    {
      // Tablets run on Hermes, which has no DOM and lacks some of the newer built-ins.
      files: ['App.tsx', 'src/**', 'client/**', 'protocol/**'],
      excludedFiles: [...TESTS, '**/*.web.*'],
      rules: {
        'no-restricted-globals': [
          'error',
          'window',
          'document',
          'navigator',
          'location',
          'localStorage',
          'sessionStorage',
          'structuredClone',
        ],
        'no-restricted-properties': [
          'error',
          ...[
            'toSorted',
            'groupBy',
            'PluralRules',
            'RelativeTimeFormat',
            'ListFormat',
            'Segmenter',
            'randomUUID',
          ].map(property => ({ property, message: 'Hermes lacks it.' })),
        ],
      },
    },
  ],
};
