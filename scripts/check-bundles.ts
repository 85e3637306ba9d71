// Exports the phone bundles, then checks them and `dist/` for stand-ins and test logins.
import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { TEST_LOGIN_EMAIL } from '@tuckloft/dev/server/test-login';
import { runExpo } from './expo-cli';
import { CACHE_DIRECTORY, DIST_DIRECTORY, REPOSITORY_DIRECTORY } from './repository-paths';

const UNSHIPPED_SOURCE_PATTERN = /^(dev|test|bench)\//;

/** Returns the repository-relative path of every module that the source maps name. */
async function listBundledSources(sourceMapPaths: string[]): Promise<string[]> {
  const sourceMaps = await Promise.all(sourceMapPaths.map((path) => readFile(path, 'utf8')));
  return sourceMaps
    .flatMap((sourceMap) => (JSON.parse(sourceMap) as { sources: string[] }).sources)
    .map((source) => source.replace(/^(\/|\.\.\/)+/, ''));
}

async function checkBundle(name: string, directory: string): Promise<void> {
  const filePaths = (await readdir(directory)).map((fileName) => join(directory, fileName));
  const sources = await listBundledSources(filePaths.filter((path) => path.endsWith('.map')));
  assert(
    sources.some((source) => source.startsWith('core/')),
    `${name}: source maps name no file of core/`,
  );
  assert.deepEqual(
    sources.filter((source) => UNSHIPPED_SOURCE_PATTERN.test(source)),
    [],
  );
  for (const scriptPath of filePaths.filter((path) => /\.m?js$/.test(path))) {
    assert(
      !(await readFile(scriptPath, 'utf8')).includes(TEST_LOGIN_EMAIL),
      `${scriptPath} holds the test login`,
    );
  }
  console.log(`${name}: ${sources.length} modules, no stand-in or test login`);
}

const phoneExportDirectory = join(CACHE_DIRECTORY, 'phone-app');
await runExpo(
  [
    ['export', '--output-dir', phoneExportDirectory],
    ['--platform', 'ios', '--platform', 'android', '--source-maps', 'external'],
    ['--no-bytecode', '--no-minify'],
  ].flat(),
  join(REPOSITORY_DIRECTORY, 'app'),
);

await checkBundle('hub', join(DIST_DIRECTORY, 'hub'));
await checkBundle('agent', join(DIST_DIRECTORY, 'agent'));
await checkBundle('browser', join(DIST_DIRECTORY, 'hub/public/_expo/static/js/web'));
await checkBundle('ios', join(phoneExportDirectory, '_expo/static/js/ios'));
await checkBundle('android', join(phoneExportDirectory, '_expo/static/js/android'));
