import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { generateIdentity, serializeIdentity } from '@tuckloft/core/link/identity';
import { build } from 'esbuild';
import { chromium } from 'playwright-core';
import { findChromium } from '../../support/browser/chromium';
import { signInToHub } from '../../support/system/hub-fixture';
import { createTemporaryDirectory } from '../../support/temporary-directory';
import type {} from './browser-main';
import type { Household } from './household';
import { HUB_URL } from './internet';
import type { NetworkNamespace } from './namespace';

/** Runs Chromium inside `host` with its default WebRTC settings, and transfers a file both ways. */
export async function runBrowserRoundTrip(
  { cleanup, internet, email, node, privateSpaceId }: Household,
  host: NetworkNamespace,
) {
  const identity = await generateIdentity();
  const { accessToken } = await signInToHub(
    { url: internet.loopbackHubUrl, mail: internet.mail },
    { email, device: { name: 'Browser', platform: 'browser', publicKey: identity.publicKey } },
  );
  const { outputFiles } = await build({
    entryPoints: [join(import.meta.dirname, 'browser-main.ts')],
    bundle: true,
    write: false,
    logLevel: 'error',
  });
  const executablePath = join(await createTemporaryDirectory(cleanup), 'chromium');
  await writeFile(
    executablePath,
    `#!/bin/sh\nexec ${host.launcher.join(' ')} '${findChromium()}' "$@"`,
    { mode: 0o755 },
  );
  const browser = await chromium.launch({ executablePath });
  cleanup.add(() => browser.close());

  const page = await browser.newPage({ ignoreHTTPSErrors: true });
  await page.goto(`${HUB_URL}/health`);
  await page.evaluate(outputFiles[0]?.text ?? '');
  return page.evaluate((options) => window.runRoundTrip(options), {
    serializedIdentity: serializeIdentity(identity),
    accessToken,
    nodeId: node.id,
    spaceId: privateSpaceId,
  });
}
