import { defineConfig } from 'vite';

/** Each is one plain script, so each is a build of its own. */
const script = (name: string): object => ({
  consumer: 'client',
  build: {
    // A page in another encoding would misread anything else.
    rolldownOptions: { output: { charset: 'ascii' } },
    lib: {
      entry: `${name}/main.ts`,
      formats: ['iife'],
      name: 'videoDesk',
      fileName: () => `${name}.js`,
    },
  },
});

export default defineConfig({
  root: import.meta.dirname,
  builder: {},
  environments: {
    client: script('recorder'),
    viewer: script('viewer'),
  },
});
