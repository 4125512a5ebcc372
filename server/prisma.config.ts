import { defineConfig } from 'prisma/config';

// Any existing path here stops `prisma generate` from downloading a schema engine that it never runs.
process.env.PRISMA_SCHEMA_ENGINE_BINARY ??= process.execPath;
process.env.CHECKPOINT_DISABLE = '1';

export default defineConfig({ schema: 'prisma' });
