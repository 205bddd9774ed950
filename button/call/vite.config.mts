import { defineConfig } from 'vite';

export default defineConfig({
  root: import.meta.dirname,
  build: {
    lib: { entry: 'main.ts', formats: ['es'], fileName: () => 'call.js' },
    rolldownOptions: { output: { minify: true } },
  },
});
