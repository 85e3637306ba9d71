import type { EndpointOutput } from '@tuckloft/core/contract/endpoint';
import type { HubRouteName, HubRoutes } from '@tuckloft/core/contract/hub-routes';
import type { Grant } from '@tuckloft/core/contract/models/membership';
import type { StorageNode } from '@tuckloft/core/contract/models/storage-node';
import type { User } from '@tuckloft/core/contract/models/user';
import { GOOD_NODE_HEALTH } from '../support/system/node-health';

const ID = '7b0c8a52-54a6-4c5e-9c1f-3f3f0a6f3c11';
const TIMESTAMP = '2027-01-01T12:00:00.000Z';

const user: User = {
  id: ID,
  email: 'owner@example.com',
  displayName: 'owner',
  createdAt: TIMESTAMP,
  plan: 'free',
};

const node: StorageNode = {
  id: ID,
  ownerId: ID,
  ownerName: user.displayName,
  name: 'Study PC',
  platform: 'linux',
  agentVersion: '0.1.0',
  status: 'online',
  lastSeenAt: TIMESTAMP,
  capacityBytes: 500e9,
  usedBytes: 2e9,
  quotaBytes: null,
  pairingCode: null,
  pairingExpiresAt: null,
  publicKey: 'A'.repeat(43),
  role: 'owner',
  capabilities: { remoteApps: true, durableWrites: true, videoFrames: true, samba: true },
  health: GOOD_NODE_HEALTH,
  isSharedSpaceEnabled: true,
  isReadOnly: false,
  mirrorNodeId: null,
  spaces: [
    {
      id: ID,
      nodeId: ID,
      kind: 'private',
      ownerUserId: ID,
      rootPath: '/Private',
      access: 'readwrite',
      listingId: ID,
    },
  ],
  spaceUsage: [],
};

const grant: Grant = {
  id: ID,
  nodeId: ID,
  userId: ID,
  access: 'read',
  createdAt: TIMESTAMP,
  revokedAt: null,
  email: 'member@example.com',
  displayName: 'member',
  quotaBytes: null,
  usedBytes: 0,
  lastBackupAt: null,
  erasableAt: null,
  erasableSpaceId: null,
};

const responses: { [Name in HubRouteName]?: EndpointOutput<HubRoutes[Name]> } = {
  'POST /auth/code': null,
  'POST /auth/verify': { user, accessToken: 'token' },
  'GET /account': { user },
  'GET /account/plan': {
    plan: 'free',
    expiresAt: null,
    relayBytesThisMonth: 0,
    relayBytesPerSecond: { free: 2e6, plus: 25e6 },
    productId: 'plus_year',
    stores: [],
  },
  'GET /nodes': { nodes: [node], revokedNodeIds: [] },
  'GET /nodes/:id/grants': { grants: [grant] },
  'GET /spaces/:id/files': { files: [], nextCursor: null },
};

/** A `fetch` with fixed answers for one account. Any other request waits until it is aborted. */
export function fetchStubResponse(url: string, init: RequestInit): Promise<Response> {
  const routeName = `${init.method} ${new URL(url).pathname.replace(ID, ':id')}` as HubRouteName;
  const body = responses[routeName];
  return new Promise((resolve, reject) => {
    if (body !== undefined) resolve(new Response(JSON.stringify(body)));
    const rejectRequest = () => reject(new Error(`${routeName} was aborted`));
    if (init.signal?.aborted) rejectRequest();
    init.signal?.addEventListener('abort', rejectRequest);
  });
}
