import { join } from 'node:path';
import type { Access } from '@tuckloft/core/contract/models/membership';
import type { StorageNode } from '@tuckloft/core/contract/models/storage-node';
import { pairTestAgent, startTestAgent, type TestAgent } from './agent-fixture';
import type { CleanupStack } from '../cleanup-stack';
import { startTestDevice, type TestDevice, type TestDeviceOptions } from './client-fixture';
import type { TestHub } from './hub-fixture';

type AgentOptions = Partial<Parameters<typeof startTestAgent>[1]>;

export interface TestNode {
  agent: TestAgent;
  node: StorageNode;
  privateSpaceId: string;
  sharedSpaceId: string;
  /** The owner's private space on the disk. */
  privateDirectory: string;
  sharedDirectory: string;
}

export interface TestSystem extends TestNode {
  /** Signed in as the owner. */
  device: TestDevice;
  /** Signs the owner in on another device. */
  addDevice(options?: TestDeviceOptions): Promise<TestDevice>;
  /** Invites a new account to the first node, and signs it in. */
  addMember(access: Access, options?: TestDeviceOptions): Promise<TestDevice>;
  /** Pairs another node with the owner. */
  addNode(options?: AgentOptions): Promise<TestNode>;
}

/** Creates a new account on `hub`, with a signed-in device and a paired agent on a real disk. */
export async function startTestSystem(
  cleanup: CleanupStack,
  hub: Pick<TestHub, 'url' | 'mail'>,
  options: { agent?: AgentOptions; device?: TestDeviceOptions } = {},
): Promise<TestSystem> {
  const device = await startTestDevice(cleanup, hub, options.device);

  async function addNode(agentOptions?: AgentOptions): Promise<TestNode> {
    const agent = await startTestAgent(cleanup, { hubUrl: hub.url, ...agentOptions });
    const pairing = await pairTestAgent(agent, device.account.hub);
    await device.account.sync.syncNow();
    return {
      ...pairing,
      agent,
      privateDirectory: join(agent.storageDirectory, 'Private', device.email),
      sharedDirectory: join(agent.storageDirectory, 'Shared'),
    };
  }

  async function startSyncedDevice(deviceOptions: TestDeviceOptions): Promise<TestDevice> {
    const newDevice = await startTestDevice(cleanup, hub, deviceOptions);
    await newDevice.account.sync.syncNow();
    return newDevice;
  }

  const firstNode = await addNode(options.agent);
  return {
    ...firstNode,
    device,
    addNode,
    addDevice: (deviceOptions) => startSyncedDevice({ email: device.email, ...deviceOptions }),
    async addMember(access, deviceOptions) {
      const { invite } = await device.account.hub.call('POST /nodes/:id/invites', {
        id: firstNode.node.id,
        access,
      });
      return startSyncedDevice({ inviteCode: invite.code, ...deviceOptions });
    },
  };
}
