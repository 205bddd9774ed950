import { defineConfig } from 'vite';

const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ command }) => ({
  root: import.meta.dirname,
  base: '/agent/',
  define: {
    __DEV__: command === 'serve',
    global: 'globalThis',
  },
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: {
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 1300,
    rolldownOptions: {
      moduleTypes,
      output: {
        // The server's sign-in page names these files.
        assetFileNames: ({ names }) =>
          names[0]?.startsWith('inter-')
            ? 'assets/[name][extname]'
            : 'assets/[name]-[hash][extname]',
      },
      checks: { moduleLevelDirective: false, bundlerTimings: false },
    },
  },
}));
