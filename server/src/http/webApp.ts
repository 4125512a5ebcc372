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
  router.use(express.static(root));
  router.get('/{*path}', (_request, response) => response.sendFile('index.html', { root }));
  return router;
}
