import { defineConfig } from 'vite';

export default defineConfig({
  root: import.meta.dirname,
  build: {
    target: ['chrome100', 'safari15', 'firefox115'],
    lib: {
      entry: 'bridge/main.ts',
      formats: ['iife'],
      name: 'videoDeskBridge',
      fileName: () => 'bridge.js',
    },
  },
});
