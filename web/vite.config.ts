import react from '@vitejs/plugin-react';
import { defineConfig } from 'vitest/config';

const serverUrl = process.env.SERVER_URL ?? 'http://localhost:4000';

export default defineConfig({
  base: '/web/',
  plugins: [react()],
  // The domain package would otherwise resolve second copies from server/node_modules.
  resolve: { dedupe: ['zod', 'moment', 'moment-timezone', 'uuid'] },
  // The time zone table is one large lazy chunk. An end-to-end test limits what the first page loads.
  build: { chunkSizeWarningLimit: 1000 },
  server: {
    port: 5173,
    strictPort: true,
    // One origin for page and API, as in production, so that the refresh cookie is sent.
    proxy: { '^/(?!web(/|$)|$)': { target: serverUrl, ws: true } },
  },
  test: {
    environment: 'jsdom',
    include: ['src/**/*.test.{ts,tsx}'],
    setupFiles: ['test/setup.ts'],
    restoreMocks: true,
    testTimeout: 20_000,
  },
});
