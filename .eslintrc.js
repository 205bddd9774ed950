const TESTS = ['**/*.test.*', '**/testing/**', '__tests__/**', 'e2e/**'];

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

    {
      // Tablets run on Hermes, which has no DOM and lacks some of the newer built-ins.
      files: ['./App.tsx', 'src/**', 'client/**', 'protocol/**'],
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
