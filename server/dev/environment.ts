import { fileURLToPath } from 'node:url';
import { DEVELOPMENT_DATABASE_URL } from './databases';

/** Defaults for development and tests. Production has none for these variables. */
export const DEVELOPMENT_ENVIRONMENT = {
  DATABASE_URL: DEVELOPMENT_DATABASE_URL,
  SECRET_KEY: 'development-secret-key-not-for-production',
  PUBLIC_URL: 'http://localhost',
  ATTACHMENT_DIRECTORY: fileURLToPath(new URL('../.data/attachments', import.meta.url)),
  WEB_DIRECTORY: fileURLToPath(new URL('../../web/dist', import.meta.url)),
  LOG_LEVEL: 'error',
};
