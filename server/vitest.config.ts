import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'domain',
          include: ['packages/domain/**/*.test.ts', 'data/**/*.test.ts'],
          testTimeout: 60_000,
        },
      },
    ],
  },
});
