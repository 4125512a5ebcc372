import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,test,data,dev,packages/domain/src}/**/*.test.ts'],
    // Each file has its own database and server, so files can share loaded modules.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
