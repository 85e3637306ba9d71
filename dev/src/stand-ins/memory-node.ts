import { createNodeHasher } from '@tuckloft/agent/adapters/hasher';
import { openSqliteDatabase } from '@tuckloft/agent/adapters/sqlite-database';
import { AGENT_VERSION } from '@tuckloft/agent/cli/version';
import { createNodeNetwork } from '@tuckloft/agent/network/node-network';
import { createPipeListener } from '@tuckloft/agent/network/pipe-listener';
import { createVault, type Vault } from '@tuckloft/vault/create-vault';
import type { VaultParts } from '@tuckloft/vault/vault-context';
import { createMemoryDisk } from './memory-disk';
import { createMemorySecureStore } from './memory-secure-store';
import { createSwitchableNetwork } from './switchable-network';

interface MemoryNodeOptions extends Pick<VaultParts, 'hubUrl' | 'name' | 'clock' | 'logger'> {
  host: string;
}

/** Runs the real node code on a disk, index and key that exist only in memory. It renders no previews. */
export function startMemoryNode(options: MemoryNodeOptions): Promise<Vault> {
  return createVault({
    ...options,
    platform: 'nas',
    agentVersion: AGENT_VERSION,
    disk: createMemoryDisk(),
    indexFile: { open: async () => openSqliteDatabase(':memory:'), delete: async () => {} },
    stateStore: createMemorySecureStore(),
    network: createNodeNetwork(options),
    networkMonitor: createSwitchableNetwork(),
    startListener: createPipeListener({ ...options, port: 0 }),
    createHasher: createNodeHasher,
  });
}
