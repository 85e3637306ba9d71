import { join } from 'node:path';
import { createMediaWorkerClient } from '@tuckloft/agent/media/media-worker-client';
import { startAgent } from '@tuckloft/agent/serve/start-agent';
import { systemClock } from '@tuckloft/core/ports/clock';
import type { Logger } from '@tuckloft/core/ports/logger';
import type { Vault } from '@tuckloft/vault/create-vault';
import { startMemoryNode } from '../stand-ins/memory-node';
import type { DevState } from './dev-api-contract';
import { DEV_DATA_DIRECTORY } from './dev-data';

export interface DevNodes {
  /** The node of the test login. */
  sampleNode: Vault;
  listPairingCodes(): DevState['pairingCodes'];
  close(): Promise<void>;
}

/** Starts the sample node, and two that any account can pair: one on disk and one in memory. */
export async function startDevNodes(
  hubUrl: string,
  host: string,
  logger: Logger,
): Promise<DevNodes> {
  const mediaWorker = createMediaWorkerClient();
  const options = { hubUrl, host, clock: systemClock, logger };

  function startDiskNode(name: string, directoryName: string): Promise<Vault> {
    const storageDirectory = join(DEV_DATA_DIRECTORY, directoryName, 'storage');
    const homeDirectory = join(DEV_DATA_DIRECTORY, directoryName, 'home');
    return startAgent({ ...options, name, storageDirectory, homeDirectory, mediaWorker, port: 0 });
  }

  const sampleNode = await startDiskNode('Living room PC', 'sample-node');
  const nodes = [
    sampleNode,
    await startDiskNode('Spare laptop', 'spare-node'),
    await startMemoryNode({ ...options, name: 'In-memory NAS' }),
  ];
  return {
    sampleNode,
    listPairingCodes: () =>
      nodes.flatMap((node) => {
        const { pairing } = node.hubStatus.getState();
        return pairing ? { nodeName: node.context.name, code: pairing.code } : [];
      }),
    async close() {
      await Promise.all(nodes.map((node) => node.close()));
      mediaWorker.stopWorker();
    },
  };
}
