import { defineConfig } from 'vite';

export default defineConfig({
  root: import.meta.dirname,
  base: '/customer/',
  oxc: { jsx: { runtime: 'automatic', importSource: 'preact' } },
  build: { assetsInlineLimit: 0 },
});
