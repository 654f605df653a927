import { defineConfig } from 'vitest/config';

// The generator needs Vitest's fake timers and `import.meta.glob`.
export default defineConfig({
  test: { globals: true, include: ['tests/sync/storedFormat/writeFixture.js'], testTimeout: 60000 },
});
