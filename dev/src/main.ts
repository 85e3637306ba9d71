// Entry of `npm run dev`.
import { join } from 'node:path';
import { pino } from 'pino';
import { DEV_APP_DIRECTORY, REPOSITORY_DIRECTORY } from '../../scripts/repository-paths';
import { startSampleRemoteApps } from './remote-apps/sample-remote-apps';
import { DEV_DATA_DIRECTORY, prepareDevDatabase, prepareSampleGallery } from './server/dev-data';
import { startDevHub } from './server/dev-hub';
import { startDevNodes } from './server/dev-nodes';
import { parseDevOptions, type DevOptions } from './server/dev-options';
import { startDevServer } from './server/dev-server';
import { findLatestSignInCode } from './server/dev-state';
import { choosePort, findFreePort } from './server/free-port';
import { buildWebBundle, startMetro } from './server/metro';
import { prepareSampleAccount } from './server/sample-account';
import { TEST_LOGIN_EMAIL } from './server/test-login';

const APP_PORT = 3000;
const HUB_PORT = 4000;
const PHONE_METRO_PORT = 8081;

interface Service {
  close(): unknown;
}
const runningServices: Service[] = [];

function trackService<Started extends Service>(service: Started): Started {
  runningServices.push(service);
  return service;
}

async function stopAndExit(exitCode: number): Promise<void> {
  for (const service of runningServices.splice(0).reverse()) await service.close();
  process.exit(exitCode);
}

async function startWebMetro(): Promise<string> {
  const options = {
    projectDirectory: DEV_APP_DIRECTORY,
    port: await findFreePort(),
    flags: ['--web', '--localhost'],
  };
  const metro = trackService(await startMetro(options));
  await buildWebBundle(metro.url);
  return metro.url;
}

/** Serves the real phone entry to a development build. */
async function startPhoneMetro(lanAddress: string, hubUrl: string): Promise<void> {
  const port = await choosePort(PHONE_METRO_PORT);
  trackService(
    await startMetro({
      projectDirectory: join(REPOSITORY_DIRECTORY, 'app'),
      port,
      flags: ['--dev-client', '--lan'],
      environment: { EXPO_PUBLIC_HUB_URL: hubUrl, REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress },
    }),
  );
  console.log(`In a phone's development build, open http://${lanAddress}:${port}`);
}

async function startServices(options: DevOptions): Promise<void> {
  const databaseUrl = await prepareDevDatabase(options.shouldReset);
  console.log('Starting Tuckloft. The first start takes about a minute.');
  const logger = pino({ level: process.env.LOG_LEVEL ?? 'warn', base: null });
  const host = options.lanAddress ?? '127.0.0.1';
  const appPort = await choosePort(APP_PORT);
  const port = await choosePort(HUB_PORT);

  const hub = trackService(await startDevHub({ databaseUrl, host, port, appPort, logger }));
  const nodes = trackService(await startDevNodes(hub.url, host, logger));
  const remoteApps = trackService(
    await startSampleRemoteApps(join(DEV_DATA_DIRECTORY, 'remote-apps')),
  );
  const remoteAppSecrets = await prepareSampleAccount(hub, nodes.sampleNode, remoteApps);
  trackService(
    await startDevServer({
      port: appPort,
      galleryDirectory: options.galleryDirectory ?? (await prepareSampleGallery()),
      appSource: { metroUrl: await startWebMetro() },
      store: hub.store,
      getState: () => ({
        hubUrl: hub.url,
        latestSignInCode: findLatestSignInCode(hub.mail),
        pairingCodes: nodes.listPairingCodes(),
        testLoginEmail: TEST_LOGIN_EMAIL,
        remoteAppSecrets,
      }),
    }),
  );
  if (options.lanAddress) await startPhoneMetro(options.lanAddress, hub.url);

  console.log(`\nTuckloft is running at http://localhost:${appPort}\n`);
  console.log(
    `Sign in as ${TEST_LOGIN_EMAIL} for sample data, or with any other email to start empty.`,
  );
  console.log(
    'The Dev tab at the edge of the page shows sign-in and pairing codes. Ctrl-C stops everything.',
  );
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  // npm forwards a signal that the terminal has already sent, so only the first one counts.
  process.on(signal, () => void (runningServices.length > 0 && stopAndExit(0)));
}
try {
  await startServices(parseDevOptions());
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  await stopAndExit(1);
}
