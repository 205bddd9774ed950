import { defineConfig } from 'vite';

export default defineConfig({
  root: import.meta.dirname,
  base: '/stage/',
  oxc: { jsx: { runtime: 'automatic', importSource: 'preact' } },
});
