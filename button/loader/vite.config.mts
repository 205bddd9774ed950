import { defineConfig } from 'vite';

export default defineConfig({
  root: import.meta.dirname,
  build: {
    lib: {
      entry: 'main.ts',
      formats: ['iife'],
      name: 'videoDeskButton',
      fileName: () => 'button.js',
    },
  },
});
