import { hostname } from 'node:os';
import { resolve } from 'node:path';
import { normalizeHubUrl } from '@tuckloft/core/client/hub-url';
import { parseInput, TuckloftError } from '@tuckloft/core/contract/errors';
import { displayNameSchema } from '@tuckloft/core/contract/models/fields';
import { systemClock } from '@tuckloft/core/ports/clock';
import { createPrivateDirectory, getHomeDirectory } from '../cli/home-directory';
import { createNodeDisk } from '../disk/node-disk';
import { createStagingThread } from '../disk/staging-thread';
import { isSystemError } from '../disk/system-errors';
import { waitForStopSignal } from '../cli/stop-signal';
import { createThreadedHashing } from '../hashing/threaded-hashing';
import { createMediaWorkerClient } from '../media/media-worker-client';
import { openAgentLog } from './agent-log';
import { getNodeDirectory } from './node-directory';
import { printEvents } from './print-events';
import { startAgent } from './start-agent';
import { startStatusFile } from './status-file';

export interface ServeOptions {
  hub: string;
  storage: string;
  name?: string;
  host?: string;
  port?: number;
}

export async function runServe({
  hub,
  storage,
  name = hostname(),
  host,
  port,
}: ServeOptions): Promise<void> {
  const settings = {
    hubUrl: normalizeHubUrl(hub),
    name: parseInput(displayNameSchema, name),
    storageDirectory: resolve(storage),
    homeDirectory: getHomeDirectory(),
    host,
    port,
  };
  const nodeDirectory = getNodeDirectory(settings.homeDirectory);
  await createPrivateDirectory(nodeDirectory);
  const log = openAgentLog(nodeDirectory);
  const mediaWorker = createMediaWorkerClient();
  try {
    const agent = await startAgent({
      ...settings,
      disk: createNodeDisk(settings.storageDirectory, createStagingThread()),
      mediaWorker,
      createHasher: createThreadedHashing(),
      clock: systemClock,
      logger: log.logger,
    });
    const stopSignal = waitForStopSignal();
    console.log(`Serving ${settings.storageDirectory}`);
    printEvents(agent);
    const removeStatusFile = startStatusFile(agent, nodeDirectory, settings.storageDirectory);
    await stopSignal;
    await removeStatusFile();
    await agent.close();
  } catch (error) {
    // Peers get a message without paths. The person at the terminal needs the path and the cause.
    throw error instanceof TuckloftError && isSystemError(error.cause) && error.cause.path
      ? error.cause
      : error;
  } finally {
    mediaWorker.stopWorker();
    await log.close();
  }
}
