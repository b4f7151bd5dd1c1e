import {defineConfig} from 'vitest/config';

const ON_THE_BUILD = ['test/faults/*.test.ts', 'test/admin.test.ts'];

export default defineConfig({
  build: {
    ssr: true,
    target: 'node20',
    sourcemap: true,
    rolldownOptions: {input: {main: 'src/main.ts', admin: 'src/admin.ts'}},
  },
  // core is source, so it goes into the build. Every other package stays in node_modules.
  ssr: {noExternal: ['@midmar/core']},
  test: {
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 120_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'source',
          include: ['test/**/*.test.ts'],
          exclude: ON_THE_BUILD,
        },
      },
      {
        extends: true,
        test: {
          name: 'build',
          include: ON_THE_BUILD,
          globalSetup: 'test/build-once.ts',
        },
      },
    ],
  },
});
