import { defineConfig } from 'prisma/config';

// `prisma generate` does not use the schema engine, and skips its download when this is set.
process.env.PRISMA_SCHEMA_ENGINE_BINARY ??= process.execPath;
process.env.CHECKPOINT_DISABLE = '1';

export default defineConfig({ schema: 'prisma' });
