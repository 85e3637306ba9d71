import { lookup as systemLookup } from 'node:dns';
import { mkdir } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import type { Clock } from '@tuckloft/core/ports/clock';
import type { CreateHasher } from '@tuckloft/core/ports/hashing';
import type { Logger } from '@tuckloft/core/ports/logger';
import type { NetworkParts } from '@tuckloft/core/link/network-parts';
import { loadAccessStore } from '@tuckloft/vault/access/access-store';
import { createVault, type Vault } from '@tuckloft/vault/create-vault';
import type { Disk } from '@tuckloft/vault/disk/disk';
import { createNodeHasher } from '../adapters/hasher';
import { createFileSecureStore } from '../cli/file-secure-store';
import { createPrivateDirectory } from '../cli/home-directory';
import { AGENT_VERSION } from '../cli/version';
import { createNodeDisk } from '../disk/node-disk';
import { createNodeIndexFile } from '../disk/node-index-file';
import { acquireProcessLock } from '../disk/process-lock';
import type { MediaWorkerClient } from '../media/media-worker-client';
import { createNodeMediaProcessor } from '../media/node-media-processor';
import { createNodeNetworkMonitor } from '../network/network-monitor';
import { createNodeNetwork } from '../network/node-network';
import { createPipeListener } from '../network/pipe-listener';
import { createRemoteConnector } from '../remotes/remote-connector';
import { isRcloneInstalled } from '../remotes/smb/rclone-daemon';
import { getNodeDirectory } from './node-directory';
import { getNodePlatform } from './node-platform';

export interface AgentOptions {
  hubUrl: string;
  name: string;
  storageDirectory: string;
  /** Holds the node's key and access list, so that it can report a missing disk. */
  homeDirectory: string;
  host?: string;
  /** Absent for a stable default, 0 for any free port. */
  port?: number;
  mediaWorker: MediaWorkerClient;
  clock: Clock;
  logger: Logger;
  /** Defaults to hashing on the calling thread. */
  createHasher?: CreateHasher;
  /** Each defaults to this computer's own. */
  disk?: Disk;
  network?: NetworkParts;
  lookup?: Parameters<typeof createRemoteConnector>[0]['lookup'];
}

async function createNodeVault(options: AgentOptions, nodeDirectory: string): Promise<Vault> {
  const { hubUrl, name, host, port, clock, logger, lookup = systemLookup } = options;
  const storageDirectory = resolve(options.storageDirectory);
  const stateStore = createFileSecureStore(nodeDirectory);
  // For a claimed node an absent directory is a missing disk, and must not be created.
  const { accessList } = (await loadAccessStore({ stateStore, clock })).store.getState();
  if (!accessList) await mkdir(storageDirectory, { recursive: true });

  return createVault({
    hubUrl,
    name,
    platform: getNodePlatform(),
    agentVersion: AGENT_VERSION,
    disk: options.disk ?? createNodeDisk(storageDirectory),
    indexFile: createNodeIndexFile(storageDirectory),
    stateStore,
    network: options.network ?? createNodeNetwork({ hubUrl, host }),
    networkMonitor: createNodeNetworkMonitor(clock),
    startListener: createPipeListener({ hubUrl, host, port }),
    mediaProcessor: await createNodeMediaProcessor(storageDirectory, options.mediaWorker),
    remoteConnector: createRemoteConnector({ lookup }),
    hasSamba: await isRcloneInstalled(),
    createHasher: options.createHasher ?? createNodeHasher,
    clock,
    logger,
  });
}

/** Runs a storage node on this computer. */
export async function startAgent(options: AgentOptions): Promise<Vault> {
  const nodeDirectory = getNodeDirectory(options.homeDirectory);
  await createPrivateDirectory(nodeDirectory);
  const releaseLock = acquireProcessLock(
    join(nodeDirectory, 'lock'),
    'Tuckloft is already running. To run a second node, give it another TUCKLOFT_HOME',
  );
  try {
    const vault = await createNodeVault(options, nodeDirectory);
    return { ...vault, close: () => vault.close().finally(releaseLock) };
  } catch (error) {
    releaseLock();
    throw error;
  }
}
