import { cp, readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { renderSamplePhoto } from '@tuckloft/dev/samples/sample-photo';
import { afterEach, expect, it } from 'vitest';
import { DIST_DIRECTORY } from '../../scripts/repository-paths';
import { openApp, type AppDriver } from '../support/browser/app-driver';
import { launchChromium } from '../support/browser/chromium';
import { createCleanupStack } from '../support/cleanup-stack';
import { createCommandLine, startBuiltHub } from '../support/programs/program-fixture';
import { hashContent } from '../support/vault/space-client';
import { createTemporaryDirectory } from '../support/temporary-directory';

const PHOTO_NAME = 'harbour.jpg';

const cleanup = createCleanupStack();
afterEach(cleanup.runAll);

/** Runs a copy of the output of `npm run build`, from which no file of the checkout resolves. */
async function startRelease() {
  const programs = { distDirectory: await createTemporaryDirectory(cleanup) };
  await cp(DIST_DIRECTORY, programs.distDirectory, { recursive: true });
  // An empty variable counts as unset, which leaves the required settings and PORT.
  const hub = await startBuiltHub(cleanup, programs, { DATABASE_POOL_SIZE: '', HOST: '' });
  const storageDirectory = await createTemporaryDirectory(cleanup);
  const commandLine = await createCommandLine(cleanup, programs);
  // Without --host, an agent whose hub is on loopback listens on loopback.
  const agent = commandLine.start(
    'serve',
    '--hub',
    hub.url,
    '--storage',
    storageDirectory,
    '--port',
    '0',
  );
  const [, pairingCode = ''] = await agent.waitForOutput(/Pairing code: (\w{8})/);
  return { hub, storageDirectory, pairingCode };
}

async function uploadPhoto(app: AppDriver, buffer: Buffer): Promise<void> {
  await app.openTab('Files');
  await app.getButton('Add').click();
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.chooseMenuItem('Upload files');
  await (await fileChooser).setFiles({ name: PHOTO_NAME, mimeType: 'image/jpeg', buffer });
}

function getThumbnailWidth({ page }: AppDriver): Promise<number> {
  return page
    .locator('img[src^="data:image/jpeg"], img[src^="blob:"]')
    .first()
    .evaluate(async (image: HTMLImageElement) => {
      await image.decode();
      return image.naturalWidth;
    });
}

async function downloadPhoto(app: AppDriver): Promise<Buffer> {
  await app.getButton(`Actions for ${PHOTO_NAME}`).click();
  const download = app.page.waitForEvent('download');
  await app.chooseMenuItem('Download');
  return readFile(await (await download).path());
}

/** Includes the failed requests that `openApp` tolerates, such as one for a missing asset. */
async function listConsoleErrors({ page }: AppDriver): Promise<string[]> {
  const messages = await page.consoleMessages({ filter: 'all' });
  return messages
    .filter((message) => message.type() === 'error')
    .map((message) => `${message.text()} (${message.location().url})`);
}

async function listBundledSources(): Promise<string[]> {
  const paths = await readdir(DIST_DIRECTORY, { recursive: true });
  const mapPaths = paths.filter(
    (path) => path.endsWith('js.map') && !path.includes('node_modules'),
  );
  const maps = await Promise.all(
    mapPaths.map((path) => readFile(join(DIST_DIRECTORY, path), 'utf8')),
  );
  return maps.flatMap((json) => (JSON.parse(json) as { sources: string[] }).sources);
}

it('completes sign-in, pairing, an upload and a download in the browser build', async () => {
  const { hub, storageDirectory, pairingCode } = await startRelease();
  const stack = { hub, appUrl: hub.url, browser: await launchChromium(cleanup) };
  const app = await openApp(cleanup, stack, { viewport: 'desktop' });
  const photo = await renderSamplePhoto({ seed: 1 });

  const email = await app.signIn();
  await app.pairDevice(pairingCode);
  await uploadPhoto(app, photo);

  expect(await getThumbnailWidth(app)).toBeGreaterThan(0);
  const storedPhoto = await readFile(join(storageDirectory, 'Private', email, PHOTO_NAME));
  expect(hashContent(storedPhoto)).toBe(hashContent(photo));

  // The hub must also serve the page at a screen's own address.
  await app.page.reload();
  expect(hashContent(await downloadPhoto(app))).toBe(hashContent(photo));
  expect(await listConsoleErrors(app)).toEqual([]);
});

it('bundles code from the shipped workspaces only', async () => {
  const sources = (await listBundledSources()).filter((path) => !path.includes('node_modules'));
  const workspaces = new Set(sources.flatMap((path) => /^[./]*([a-z]+)\//.exec(path)?.[1] ?? []));

  expect([...workspaces].sort()).toEqual(['agent', 'app', 'browser', 'core', 'hub', 'vault']);
});

it('gives the browser build a favicon', async () => {
  expect(await readdir(join(DIST_DIRECTORY, 'hub/public'))).toContain('favicon.ico');
});
