import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import {
  CONTROL_SOCKET_PATH,
  formatChallenge,
  hubMethods,
  type HubMethods,
} from '@tuckloft/core/contract/control/hub-methods';
import { nodeMethods, type NodeMethods } from '@tuckloft/core/contract/control/node-methods';
import type { EndpointInput } from '@tuckloft/core/contract/endpoint';
import type { AccessList } from '@tuckloft/core/contract/models/access-list';
import type { FileEntry } from '@tuckloft/core/contract/models/file-entry';
import type { NodeHealth, NodeReport } from '@tuckloft/core/contract/models/node-status';
import type { FileChange } from '@tuckloft/core/contract/models/sync-event';
import {
  createControlChannel,
  type ControlChannel,
} from '@tuckloft/core/control-channel/control-channel';
import { generateIdentity, signText, type Identity } from '@tuckloft/core/link/identity';
import { systemClock } from '@tuckloft/core/ports/clock';
import { WebSocket } from 'ws';
import type { CleanupStack } from '../cleanup-stack';
import type { TestAccount } from './hub-fixture';
import { createTestLogger } from '../test-logger';
import { GOOD_NODE_HEALTH } from './node-health';

type Registration = EndpointInput<HubMethods['authenticateNode']>;
type OutboxChange = FileChange & { changeId: string };

export interface ScriptedNodeOptions {
  identity?: Identity;
  registration?: Partial<Registration>;
}

export interface ControlSocket {
  channel: ControlChannel<HubMethods>;
  /** The newest list that the hub has given. */
  accessList: AccessList | null;
  socket: WebSocket;
}

/** The control socket of a node without a disk: a test decides what it tells the hub. */
export interface ScriptedNode extends ControlSocket {
  nodeId: string;
  identity: Identity;
  /** Publishes the next batch of the node's outbox. */
  publishChanges(changes: OutboxChange[]): Promise<'applied' | 'diverged'>;
}

export interface PairedScriptedNode extends ScriptedNode {
  privateSpaceId: string;
  sharedSpaceId: string;
}

export const SCRIPTED_NODE_DETAILS = {
  name: 'Attic PC',
  platform: 'linux',
  agentVersion: '0.1.0',
  capabilities: { remoteApps: true, durableWrites: true, videoFrames: true, samba: false },
} as const;

export function buildNodeReport(
  report: Partial<NodeReport> = {},
  health: Partial<NodeHealth> = {},
): NodeReport {
  return {
    capacityBytes: 1e12,
    usedBytes: 0,
    spaceUsage: [],
    userUsage: [],
    health: { ...GOOD_NODE_HEALTH, ...health },
    ...report,
  };
}

export function buildChange(op: FileChange['op'], file: FileEntry): OutboxChange {
  return {
    changeId: randomUUID(),
    spaceId: file.spaceId,
    fileId: file.id,
    op,
    payload: { file },
    at: file.modifiedAt,
  };
}

const { logger } = createTestLogger('scripted-node');

export async function openControlSocket(
  cleanup: CleanupStack,
  hubUrl: string,
): Promise<ControlSocket> {
  const socket = new WebSocket(hubUrl.replace('http', 'ws') + CONTROL_SOCKET_PATH);
  cleanup.add(() => socket.terminate());
  const channel = createControlChannel<Pick<NodeMethods, 'applyAccessList'>, HubMethods>({
    localMethods: { applyAccessList: nodeMethods.applyAccessList },
    handlers: {
      async applyAccessList({ accessList }) {
        controlSocket.accessList = accessList;
        return null;
      },
    },
    remoteMethods: hubMethods,
    sendMessage: (text) => socket.send(text),
    clock: systemClock,
    logger,
  });
  const controlSocket: ControlSocket = { channel, accessList: null, socket };
  socket.on('message', (data: Buffer) => channel.receiveMessage(data.toString()));
  socket.on('close', channel.close);
  await once(socket, 'open');
  return controlSocket;
}

export async function connectScriptedNode(
  cleanup: CleanupStack,
  hubUrl: string,
  options: ScriptedNodeOptions = {},
): Promise<ScriptedNode> {
  const identity = options.identity ?? (await generateIdentity());
  const controlSocket = await openControlSocket(cleanup, hubUrl);
  const { channel } = controlSocket;
  const hubOrigin = options.registration?.hubOrigin ?? hubUrl;
  const { nonce } = await channel.call('getChallenge', {});
  const { nodeId, accessList } = await channel.call('authenticateNode', {
    publicKey: identity.publicKey,
    hubOrigin,
    signature: await signText(identity, formatChallenge(hubOrigin, nonce)),
    ...SCRIPTED_NODE_DETAILS,
    manifest: null,
    report: buildNodeReport(),
    ...options.registration,
  });

  let previousChangeId: string | null = null;
  async function publishChanges(changes: OutboxChange[]) {
    const { state } = await channel.call('publishChanges', { previousChangeId, changes });
    previousChangeId = changes.at(-1)?.changeId ?? previousChangeId;
    return state;
  }
  return Object.assign(controlSocket, { nodeId, identity, accessList, publishChanges });
}

export async function claimScriptedNode(
  node: ScriptedNode,
  owner: Pick<TestAccount, 'client'>,
): Promise<PairedScriptedNode> {
  const { code } = await node.channel.call('createPairingCode', {});
  const { spaces } = (await owner.client.call('POST /nodes/claim', { code })).node;
  const findSpaceId = (kind: string) => spaces.find((space) => space.kind === kind)?.id ?? '';
  return Object.assign(node, {
    privateSpaceId: findSpaceId('private'),
    sharedSpaceId: findSpaceId('shared'),
  });
}

export async function pairScriptedNode(
  cleanup: CleanupStack,
  hubUrl: string,
  owner: Pick<TestAccount, 'client'>,
  options?: ScriptedNodeOptions,
): Promise<PairedScriptedNode> {
  return claimScriptedNode(await connectScriptedNode(cleanup, hubUrl, options), owner);
}
