import { randomUUID } from 'node:crypto';
import type { HubRoutes } from '@tuckloft/core/contract/hub-routes';
import { generateEmail } from '../../support/system/hub-fixture';
import {
  buildFileInput,
  buildSpaceInput,
  defineOutcomes,
  type AccessRows,
  type Outcome,
  type Outcomes,
} from './access-cases';
import type { AccessFixture } from './access-fixture';

const { readers, writers, ownerOnly, expectForMembers, defineSpaceCases } = defineOutcomes({
  revoked: 'access_removed',
  nonMember: 'not_found',
  signedOut: 'unauthorized',
});

function expectForSignedIn(outcome: Outcome): Outcomes {
  return { ...expectForMembers(outcome), revoked: outcome, nonMember: outcome };
}

const signedIn = expectForSignedIn('ok');
const hiddenFromAllButOwner: Outcomes = { ...expectForSignedIn('not_found'), owner: 'ok' };
const REMOTE_APP = { type: 'web', name: 'NAS', host: 'localhost', port: 80 } as const;

const buildEmptyInput = () => ({});
const buildNodeInput = ({ node }: AccessFixture) => ({ id: node.id });

async function buildRemoteAppInput({ callers, node }: AccessFixture) {
  const { remoteApp } = await callers.owner.client.call('POST /nodes/:id/remote-apps', {
    ...REMOTE_APP,
    id: node.id,
  });
  return { ...REMOTE_APP, id: remoteApp.id };
}

function buildCrossSpaceInput({ sharedSpace, foreignSpace }: AccessFixture) {
  return { id: sharedSpace.photo.id, spaceId: foreignSpace.spaceId, parentPath: '/' };
}

export const HUB_ACCESS_ROWS: AccessRows<HubRoutes> = {
  'GET /health': [{ expected: { ...signedIn, signedOut: 'ok' }, buildInput: buildEmptyInput }],
  'POST /auth/code': [
    { expected: { ...signedIn, signedOut: 'ok' }, buildInput: () => ({ email: generateEmail() }) },
  ],
  'POST /auth/verify': [
    {
      description: "without the code from the owner's email",
      expected: { ...expectForSignedIn('wrong_code'), signedOut: 'wrong_code' },
      buildInput: ({ callers }) => ({ email: callers.owner.email, code: '000000' }),
    },
  ],
  'POST /auth/sign-out': [{ expected: signedIn, buildInput: buildEmptyInput, isDestructive: true }],
  'GET /account': [{ expected: signedIn, buildInput: buildEmptyInput }],
  'PATCH /account': [{ expected: signedIn, buildInput: () => ({ displayName: 'Name' }) }],
  'DELETE /account': [{ expected: signedIn, buildInput: buildEmptyInput, isDestructive: true }],
  'GET /account/devices': [{ expected: signedIn, buildInput: buildEmptyInput }],
  'DELETE /account/devices/:id': [
    {
      description: "with another member's device",
      expected: expectForSignedIn('not_found'),
      buildInput: async ({ otherMember }) => ({
        id: (await otherMember.client.call('GET /account/devices', {})).devices[0]?.id ?? '',
      }),
    },
  ],
  'GET /account/plan': [{ expected: signedIn, buildInput: buildEmptyInput }],
  'POST /purchases': [
    {
      expected: expectForSignedIn('invalid_receipt'),
      buildInput: () => ({ receipt: { store: 'apple', signedTransaction: '' } }),
    },
  ],

  'GET /nodes': [{ expected: signedIn, buildInput: buildEmptyInput }],
  'POST /nodes/claim': [
    {
      expected: expectForSignedIn('node_already_owned'),
      buildInput: ({ pairingCode }) => ({ code: pairingCode }),
    },
  ],
  'PATCH /nodes/:id': [
    { expected: ownerOnly, buildInput: ({ node }) => ({ id: node.id, name: 'Name' }) },
  ],
  'DELETE /nodes/:id': [{ expected: ownerOnly, buildInput: buildNodeInput, isDestructive: true }],
  'POST /nodes/:id/promote-mirror': [
    {
      description: 'without a mirror',
      expected: { ...ownerOnly, owner: 'conflict' },
      buildInput: buildNodeInput,
    },
  ],
  'POST /nodes/:id/backups': [{ expected: writers, buildInput: buildNodeInput }],

  'POST /nodes/:id/invites': [
    { expected: ownerOnly, buildInput: ({ node }) => ({ id: node.id, access: 'read' }) },
  ],
  'GET /nodes/:id/invites': [{ expected: ownerOnly, buildInput: buildNodeInput }],
  'DELETE /invites/:code': [
    {
      expected: hiddenFromAllButOwner,
      buildInput: async ({ createInvite }) => ({ code: await createInvite('read') }),
    },
  ],
  'POST /invites/accept': [
    {
      expected: { ...signedIn, owner: 'conflict' },
      buildInput: async ({ createInvite }) => ({ code: await createInvite('read') }),
      isDestructive: true,
    },
  ],
  'GET /nodes/:id/grants': [{ expected: ownerOnly, buildInput: buildNodeInput }],
  'PATCH /grants/:id': [
    {
      expected: ownerOnly,
      buildInput: ({ activeGrantId }) => ({ id: activeGrantId, access: 'readwrite' }),
    },
  ],
  'DELETE /grants/:id': [
    {
      expected: ownerOnly,
      buildInput: ({ activeGrantId }) => ({ id: activeGrantId }),
      isDestructive: true,
    },
  ],
  'POST /grants/:id/erase-notice': [
    { expected: ownerOnly, buildInput: ({ revokedGrantId }) => ({ id: revokedGrantId }) },
  ],

  'GET /spaces/:id/files': defineSpaceCases(readers, buildSpaceInput),
  'GET /spaces/:id/snapshot': defineSpaceCases(readers, buildSpaceInput),
  'POST /spaces/:id/folders': defineSpaceCases(writers, ({ spaceId }) => ({
    id: spaceId,
    path: `/${randomUUID()}`,
  })),
  'GET /files/:id': defineSpaceCases(readers, buildFileInput),
  'GET /files/:id/hash': defineSpaceCases(readers, buildFileInput),
  'PATCH /files/:id': [
    ...defineSpaceCases(writers, ({ photo }) => ({ id: photo.id, name: `${randomUUID()}.jpg` })),
    {
      description: "into another member's private space",
      expected: { ...expectForMembers('not_found'), read: 'read_only' },
      buildInput: buildCrossSpaceInput,
    },
  ],
  'POST /files/:id/copy': [
    ...defineSpaceCases(writers, ({ photo }) => ({ id: photo.id, parentPath: '/' })),
    {
      description: "into another member's private space",
      expected: expectForMembers('not_found'),
      buildInput: buildCrossSpaceInput,
    },
  ],
  'DELETE /files/:id': defineSpaceCases(writers, async (space) => ({
    id: (await space.addFile()).id,
  })),
  'POST /files/:id/restore': defineSpaceCases(writers, async (space) => ({
    id: (await space.deleteFile((await space.addFile()).id)).id,
  })),
  'GET /sync': [{ expected: signedIn, buildInput: buildEmptyInput }],

  'POST /transfers/session': [
    { expected: readers, buildInput: ({ node }) => ({ nodeId: node.id }) },
  ],
  'POST /transfers/offer': [
    {
      description: 'with an offer that the node cannot use',
      expected: expectForMembers('invalid_request'),
      buildInput: ({ node }) => ({ nodeId: node.id, offerSdp: 'v=0' }),
    },
  ],

  'GET /nodes/:id/remote-apps': [{ expected: ownerOnly, buildInput: buildNodeInput }],
  'POST /nodes/:id/remote-apps': [
    { expected: ownerOnly, buildInput: ({ node }) => ({ ...REMOTE_APP, id: node.id }) },
  ],
  'PUT /remote-apps/:id': [{ expected: hiddenFromAllButOwner, buildInput: buildRemoteAppInput }],
  'DELETE /remote-apps/:id': [{ expected: hiddenFromAllButOwner, buildInput: buildRemoteAppInput }],
};
