import { sep } from 'node:path';
import express, { Router } from 'express';

/** Every screen of the app is at `/` or below this path, which no API route uses. */
const SCREEN_PATH_PATTERN = '/app{/*path}';
/** Expo puts a content hash into the name of every file below this directory. */
const HASHED_DIRECTORY = `${sep}_expo${sep}static${sep}`;

/** Serves the files of the browser build, and its page for the address of every screen. */
export function createBrowserBuildRouter(publicDirectory: string): Router {
  const router = Router();
  router.use(
    express.static(publicDirectory, {
      redirect: false,
      setHeaders(response, filePath) {
        const isHashed = filePath.includes(HASHED_DIRECTORY);
        response.setHeader(
          'Cache-Control',
          isHashed ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
      },
    }),
  );
  router.get(SCREEN_PATH_PATTERN, (_request, response) => {
    response.set('Cache-Control', 'no-cache').sendFile('index.html', { root: publicDirectory });
  });
  return router;
}
