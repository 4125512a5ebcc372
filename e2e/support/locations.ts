import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const METRO_URL = 'http://localhost:8081';

// Workers inherit the variable, so concurrent runs each keep a directory of their own.
process.env.E2E_RUN_ID ??= String(process.pid);

export const RUN_DIRECTORY = path.join(ROOT_DIRECTORY, 'test-results', process.env.E2E_RUN_ID);
export const WEB_BUILD_DIRECTORY = path.join(RUN_DIRECTORY, 'build/web');
export const PREVIEW_BUNDLE_PATH = path.join(RUN_DIRECTORY, 'build/preview.js');
