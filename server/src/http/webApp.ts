import path from 'node:path';
import express, { Router } from 'express';

/** Serves the built web app. Any path that is not a file is one of its own routes. */
export function createWebAppRouter(webDirectory: string): Router {
  const root = path.resolve(webDirectory);
  const router = Router();
  router.use(
    '/assets',
    express.static(path.join(root, 'assets'), {
      immutable: true,
      maxAge: '1y',
      fallthrough: false,
    }),
  );
  router.use(express.static(root, { index: false }));
  // Without no-store, Back after a sign-out can restore the page and its data from the browser's
  // back/forward cache.
  router.get('/{*path}', (_request, response) =>
    response.set('Cache-Control', 'no-store').sendFile('index.html', { root }),
  );
  return router;
}
