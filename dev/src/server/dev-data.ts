import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import { userInfo } from 'node:os';
import { join } from 'node:path';
import dayjs from 'dayjs';
import { REPOSITORY_DIRECTORY } from '../../../scripts/repository-paths';
import { writeSampleGallery } from '../samples/sample-gallery';
import { dropDatabase, ensureDatabase } from './postgres';

export const DEV_DATA_DIRECTORY = join(REPOSITORY_DIRECTORY, '.dev-data');

/** Each checkout and user has a database, which lives as long as the data directory. Returns its URL. */
export async function prepareDevDatabase(shouldReset: boolean): Promise<string> {
  const checkoutHash = createHash('sha256')
    .update(userInfo().username + REPOSITORY_DIRECTORY)
    .digest('hex');
  const databaseName = `tuckloft_dev_${checkoutHash.slice(0, 8)}`;
  if (shouldReset) await rm(DEV_DATA_DIRECTORY, { recursive: true, force: true });
  if (!existsSync(DEV_DATA_DIRECTORY)) await dropDatabase(databaseName);
  const databaseUrl = await ensureDatabase(databaseName);
  await mkdir(DEV_DATA_DIRECTORY, { recursive: true });
  return databaseUrl;
}

/** Returns the directory of the photos that the dev app's gallery starts with. */
export async function prepareSampleGallery(): Promise<string> {
  const directory = join(DEV_DATA_DIRECTORY, 'gallery');
  if (existsSync(directory)) return directory;
  const newestDay = dayjs().subtract(1, 'day').format('YYYY-MM-DD');
  await writeSampleGallery(directory, {
    photoCount: 20,
    firstSeed: 1,
    newestDay,
    intervalDays: 3,
    longEdgePixels: 3200,
  });
  return directory;
}
