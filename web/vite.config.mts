import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

const CACHE = join(import.meta.dirname, '../node_modules/.cache/worklets');
const ANIMATED =
  /node_modules\/(@gorhom\/bottom-sheet|react-native-(reanimated|worklets|gesture-handler|keyboard-controller))\/.*\.js$/;
const HAS_WORKLET = /['"]worklet['"]|useAnimated|useDerivedValue|Gesture\./;

/** Without Babel's worklets plugin, animations stall. It is slow, so it sees few files, and each once. */
function worklets(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: { id: ANIMATED, code: HAS_WORKLET },
      async handler(code, filename) {
        const key = createHash('sha256')
          .update(`${process.env.NODE_ENV}${code}`)
          .digest('hex');
        const cached = join(CACHE, key);
        if (existsSync(cached)) {
          return { code: readFileSync(cached, 'utf8'), map: null };
        }
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          parserOpts: { plugins: ['jsx'] },
          plugins: [
            [
              'react-native-worklets/plugin',
              { omitNativeOnlyData: true, substituteWebPlatformChecks: true },
            ],
          ],
        });
        const transformed = result?.code ?? code;
        mkdirSync(CACHE, { recursive: true });
        writeFileSync(cached, transformed);
        return { code: transformed, map: null };
      },
    },
  };
}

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
  plugins: [worklets()],
  define: {
    __DEV__: command === 'serve',
    global: 'globalThis',
    'process.env.JEST_WORKER_ID': 'undefined',
  },
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: {
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 3000,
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
