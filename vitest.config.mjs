import { defineConfig } from 'vitest/config';

// Vitest runs what needs no React Native: the server, the security rules and the sync simulation.
export default defineConfig({
  test: {
    globals: true,
    setupFiles: ['dev/useEmulators.js'],
    include: [
      'functions/**/*.test.js',
      'dev/**/*.test.js',
      'tests/{rules,functions,sync,release}/**/*.test.js',
    ],
    maxWorkers: 2,
    testTimeout: 120000,
    hookTimeout: 120000,
    expect: { poll: { timeout: 60000 } },
  },
});
