import { fileURLToPath } from 'node:url';

// This file and the built bundles in dist/ are both one level below the server's directory.
export const MIGRATION_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
