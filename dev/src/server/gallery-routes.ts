import { readdir, stat } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { getCategory } from '@tuckloft/core/rules/categories';
import { Router } from 'express';
import type { DevGalleryItem } from './dev-api-contract';

const DEFAULT_ALBUM_NAME = 'Camera';

/** Serves the photos and videos below `directory`, read-only, to the gallery stand-in. */
export function createGalleryRouter(directory: string): Router {
  const router = Router();
  router.get('/', async (_request, response) => {
    const relativePaths = (await readdir(directory, { recursive: true })).filter(isMediaPath);
    response.json({
      items: await Promise.all(relativePaths.map((path) => describeItem(directory, path))),
    });
  });
  router.get('/:id', (request, response) => {
    const relativePath = Buffer.from(request.params.id, 'base64url').toString();
    if (isMediaPath(relativePath)) response.sendFile(relativePath, { root: directory });
    else response.sendStatus(404);
  });
  return router;
}

function isMediaPath(relativePath: string): boolean {
  const isHidden = /(^|[\\/])\./.test(relativePath);
  return !isHidden && ['image', 'video'].includes(getCategory(basename(relativePath)));
}

async function describeItem(directory: string, relativePath: string): Promise<DevGalleryItem> {
  const { size, mtimeMs } = await stat(join(directory, relativePath));
  const name = basename(relativePath);
  return {
    id: Buffer.from(relativePath).toString('base64url'),
    name,
    mediaType: getCategory(name) === 'video' ? 'video' : 'photo',
    albumName: name === relativePath ? DEFAULT_ALBUM_NAME : basename(dirname(relativePath)),
    createdAtMs: Math.round(mtimeMs),
    sizeBytes: size,
  };
}
