import { join } from 'node:path';
import { runExpo } from '../../../scripts/expo-cli';
import { CACHE_DIRECTORY, DEV_APP_DIRECTORY } from '../../../scripts/repository-paths';

export const DEV_APP_EXPORT_DIRECTORY = join(CACHE_DIRECTORY, 'dev-app');

/** Builds the dev app for browser tests and benchmarks, unless `METRO_URL` names a running Metro. */
export async function exportDevApp(): Promise<void> {
  if (process.env.METRO_URL) return;
  await runExpo(
    ['export', '--platform', 'web', '--output-dir', DEV_APP_EXPORT_DIRECTORY],
    DEV_APP_DIRECTORY,
  );
}

export { exportDevApp as setup };
