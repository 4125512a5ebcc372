import { resolve } from 'node:path';

/** `npm run --prefix` changes the working directory and keeps the user's own in `INIT_CWD`. */
export function resolveUserPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? process.cwd(), path);
}
