import { join, resolve } from 'node:path';

export const REPOSITORY_DIRECTORY = resolve(import.meta.dirname, '..');
export const DEV_APP_DIRECTORY = join(REPOSITORY_DIRECTORY, 'dev/app');
export const DIST_DIRECTORY = join(REPOSITORY_DIRECTORY, 'dist');
export const CACHE_DIRECTORY = join(REPOSITORY_DIRECTORY, '.cache');
/** Written by `npm run generate`, and served at the root of the app's origin. */
export const PUBLIC_SCRIPTS_DIRECTORY = join(CACHE_DIRECTORY, 'public');
