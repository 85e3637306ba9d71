import { createHash } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { FrameLocator, Page } from 'playwright-core';
import { describe, expect, it } from 'vitest';
import { setUpBrowserSuite } from '../support/browser/browser-suite';
import { addRemoteApp, startPhoneGateway } from '../support/remote-servers/remote-app-fixture';
import {
  openRemoteAppsScreen,
  toSameSiteStack,
} from '../support/remote-servers/remote-apps-driver';
import { createTarget } from '../support/remote-servers/remote-target';
import { startRouterApp } from '../support/remote-servers/router-app';
import { createSampleVideo } from '../support/data/sample-video';
import { startTestSystem } from '../support/system/system-fixture';
import { createTemporaryDirectory } from '../support/temporary-directory';

const { stack, cleanup, fileCleanup } = await setUpBrowserSuite();
const system = await startTestSystem(fileCleanup, stack.hub);
const mediaDirectory = await createTemporaryDirectory(fileCleanup);
await writeFile(join(mediaDirectory, 'film.webm'), await createSampleVideo(30));
const router = await startRouterApp(fileCleanup, { mediaDirectory });
const target = createTarget({
  type: 'router',
  port: router.port,
  username: null,
  authMethod: 'none',
});
const remoteApp = await addRemoteApp(system, target, 'Home router');
const { app, remoteApps } = await openRemoteAppsScreen(fileCleanup, toSameSiteStack(stack), system);

async function openInBrowserBuild(): Promise<FrameLocator> {
  await remoteApps.openEntry(remoteApp.name);
  const node = system.device.account.connections.getConnection(system.node.id);
  // Closing the session discards its cookies, so that the next test starts signed out.
  cleanup.add(() => node.call('DELETE /remote/:id/session', { id: remoteApp.id }));
  cleanup.add(() => app.getButton('Close').click());
  return remoteApps.getWebPage(remoteApp.name);
}

async function openThroughPhoneGateway(): Promise<Page> {
  const { startUrl } = await startPhoneGateway(cleanup, system, target);
  const page = await stack.browser.newPage();
  cleanup.add(() => page.close());
  await page.goto(startUrl);
  return page;
}

async function logIn(page: FrameLocator | Page) {
  await page.getByRole('button', { name: 'Log in' }).click();
  await page.getByText('Signed in').waitFor();
  return page.locator('body');
}

describe.each([
  ['the browser build', openInBrowserBuild],
  ["the phone's gateway", openThroughPhoneGateway],
])('a web app in %s', (_name, openPage) => {
  it('signs in, and follows an absolute link to a compressed page', async () => {
    const body = await logIn(await openPage());

    await body.getByRole('link', { name: 'About' }).click();

    await expect.poll(() => body.innerText()).toBe('Firmware');
  });

  it('lets scripts read only the cookies without HttpOnly', async () => {
    const body = await logIn(await openPage());

    expect(await body.evaluate(() => document.cookie)).toBe('csrf=token');
  });

  it('uploads a file', async () => {
    const body = await logIn(await openPage());

    const hash = await body.evaluate(async () => {
      const response = await fetch('/upload', {
        method: 'POST',
        body: new Blob(['firmware'.repeat(500_000)]),
      });
      return response.text();
    });

    expect(hash).toBe(createHash('sha256').update('firmware'.repeat(500_000)).digest('hex'));
  });

  it('seeks in a video', async () => {
    const body = await logIn(await openPage());

    const currentTime = await body.evaluate(async (element) => {
      const video = element.appendChild(document.createElement('video'));
      video.src = '/media/film.webm';
      await new Promise((resolve) => (video.onloadedmetadata = resolve));
      video.currentTime = 25;
      await new Promise((resolve) => (video.onseeked = resolve));
      return video.currentTime;
    });

    expect(currentTime).toBe(25);
  });
});

describe('the browser build', () => {
  it("runs a web app on an origin of its own, not the app's", async () => {
    const body = await logIn(await openInBrowserBuild());

    expect(await body.evaluate(() => location.hostname)).toBe(`${remoteApp.id}.tuckloft.localhost`);
  });

  it('goes back to the previous page', async () => {
    const body = await logIn(await openInBrowserBuild());

    await app.getButton('Previous page').click();

    await expect.poll(() => body.textContent()).toContain('Log in');
  });

  it('reloads the current page', async () => {
    await logIn(await openInBrowserBuild());
    const requestCount = router.requests.length;

    await app.getButton('Reload').click();

    await expect
      .poll(() => router.requests.slice(requestCount).map(({ url }) => url))
      .toContain('/status');
  });

  it('offers a tab when the browser denies the frame a service worker', async () => {
    const crossSite = await openRemoteAppsScreen(cleanup, stack, system);
    await crossSite.remoteApps.openEntry(remoteApp.name);
    const tabOpening = crossSite.app.page.waitForEvent('popup');

    await crossSite.app.getButton('Open in a new tab').click();

    const body = await logIn((await tabOpening).frameLocator('iframe'));
    expect(await body.textContent()).toContain('Signed in');
  });

  it('says to use a phone when the hub has no APPS_URL', async () => {
    await stack.hub.restart({ APPS_URL: '' });

    await openInBrowserBuild();

    await expect.poll(() => app.getText('Open it on your phone').isVisible()).toBe(true);
  });
});
