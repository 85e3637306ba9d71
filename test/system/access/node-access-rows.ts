import { randomUUID } from 'node:crypto';
import type { FileOperation } from '@tuckloft/core/contract/models/file-operation';
import type { NodeRoutes } from '@tuckloft/core/contract/node-routes';
import { createUploadRequest, hashContent } from '../../support/vault/space-client';
import {
  buildFileInput,
  buildSpaceInput,
  defineOutcomes,
  type AccessCase,
  type AccessRows,
} from './access-cases';
import type { AccessFixture, FixtureSpace } from './access-fixture';

// A node knows only the keys on its access list, so it refuses every other key in the same way.
const { readers, writers, ownerOnly, expectForMembers, defineSpaceCases } = defineOutcomes({
  revoked: 'access_removed',
  nonMember: 'access_removed',
  signedOut: 'access_removed',
});

const nodesOnly = expectForMembers('forbidden');

const UNKNOWN_PUBLIC_KEY = 'A'.repeat(43);

const OPERATION_BUILDERS: Record<
  FileOperation['type'],
  (space: FixtureSpace) => Promise<FileOperation>
> = {
  createFolder: async ({ spaceId }) => ({
    type: 'createFolder',
    spaceId,
    path: `/${randomUUID()}`,
  }),
  move: async ({ photo }) => ({ type: 'move', fileId: photo.id, name: `${randomUUID()}.jpg` }),
  copy: async ({ photo }) => ({ type: 'copy', fileId: photo.id, parentPath: '/' }),
  delete: async (space) => ({ type: 'delete', fileId: (await space.addFile()).id }),
  restore: async (space) => ({
    type: 'restore',
    fileId: (await space.deleteFile((await space.addFile()).id)).id,
  }),
};

/** Without a session, a request that passes the owner check is asked for the entry's secret. */
function defineRemoteCases<Fields extends object>(
  fields: Fields,
): AccessCase<Fields & { id: string }>[] {
  return [
    {
      expected: { ...ownerOnly, owner: 'secret_required' },
      buildInput: () => ({ id: randomUUID(), ...fields }),
    },
  ];
}

function buildRemoteTargetInput({ hub }: AccessFixture) {
  const { hostname: host, port } = new URL(hub.url);
  return {
    id: randomUUID(),
    target: {
      type: 'web',
      host,
      port: Number(port),
      path: '/health',
      authMethod: 'none',
      secret: '',
    } as const,
  };
}

const buildSendIdsInput = () => ({ sendIds: [randomUUID()] });

export const NODE_ACCESS_ROWS: AccessRows<NodeRoutes> = {
  'GET /spaces/:id/files': defineSpaceCases(readers, buildSpaceInput),
  'GET /spaces/:id/tree': defineSpaceCases(readers, buildSpaceInput),
  'GET /spaces/:id/entry': defineSpaceCases(readers, ({ spaceId }) => ({
    id: spaceId,
    path: '/a',
  })),
  'POST /spaces/:id/hashes': defineSpaceCases(readers, ({ spaceId }) => ({
    id: spaceId,
    contentHashes: [hashContent('text')],
    check: 'stat',
  })),
  'GET /files/:id/content': defineSpaceCases(readers, buildFileInput),
  'POST /spaces/:id/contents': defineSpaceCases(readers, ({ spaceId, photo }) => ({
    id: spaceId,
    files: [photo],
  })),
  'GET /files/:id/hash': defineSpaceCases(readers, buildFileInput),
  'POST /operations': [
    ...Object.entries(OPERATION_BUILDERS).flatMap(([type, buildOperation]) =>
      defineSpaceCases(writers, async (space) => ({
        operationId: randomUUID(),
        operation: await buildOperation(space),
      })).map((accessCase) => ({
        ...accessCase,
        description: `${type} ${accessCase.description}`,
      })),
    ),
    {
      description: "copy into another member's private space",
      expected: expectForMembers('not_found'),
      buildInput: ({ sharedSpace, foreignSpace }) => ({
        operationId: randomUUID(),
        operation: {
          type: 'copy',
          fileId: sharedSpace.photo.id,
          spaceId: foreignSpace.spaceId,
          parentPath: '/',
        },
      }),
    },
  ],

  'POST /spaces/:id/uploads': defineSpaceCases(writers, ({ spaceId }) => ({
    id: spaceId,
    uploads: [createUploadRequest('/a', 1)],
  })),
  'PUT /uploads/:id': [
    {
      description: "with another member's upload",
      expected: expectForMembers('not_found'),
      async buildInput({ sharedSpace }) {
        const request = createUploadRequest(`/${randomUUID()}`, 1);
        await sharedSpace.admitUpload(request);
        return { id: request.uploadId, offset: 0 };
      },
    },
  ],
  'PUT /uploads': [
    {
      expected: readers,
      buildInput: () => ({
        uploads: [{ uploadId: randomUUID(), sizeBytes: 0, contentHash: '0'.repeat(64) }],
      }),
    },
  ],
  'POST /uploads/cancel': [
    { expected: readers, buildInput: () => ({ uploadIds: [randomUUID()] }) },
  ],

  'GET /spaces/:id/trash': defineSpaceCases(readers, buildSpaceInput),
  'DELETE /spaces/:id/trash': defineSpaceCases(
    { ...ownerOnly, read: 'read_only' },
    buildSpaceInput,
  ),
  'GET /files/:id/versions': defineSpaceCases(readers, buildFileInput),
  'POST /files/:id/versions/restore': defineSpaceCases(writers, async (space) => ({
    id: (await space.editFile(await space.addFile(), 'edited')).id,
    version: 1,
  })),
  'POST /storage/missing-files': [
    { expected: ownerOnly, buildInput: () => ({ decision: 'rescan' }) },
  ],
  'DELETE /spaces/:id': [
    {
      description: 'without a notice',
      expected: expectForMembers('forbidden'),
      buildInput: ({ foreignSpace }) => buildSpaceInput(foreignSpace),
    },
  ],
  'POST /storage/scrub': [{ expected: ownerOnly, buildInput: () => ({}) }],
  'GET /storage/damaged-files': [{ expected: readers, buildInput: () => ({}) }],

  'GET /mirror/content': [
    {
      expected: nodesOnly,
      buildInput: ({ sharedSpace: { spaceId, photo } }) => ({
        spaceId,
        contentHash: photo.contentHash,
        offset: 0,
      }),
    },
  ],
  'POST /mirror/lost-hashes': [
    {
      expected: nodesOnly,
      buildInput: ({ sharedSpace: { spaceId } }) => ({ spaceId, contentHashes: [] }),
    },
  ],
  'POST /mirror/held-deletions': [
    {
      description: 'without a mirror',
      expected: { ...ownerOnly, owner: 'conflict' },
      buildInput: () => ({ decision: 'delete' }),
    },
  ],
  'POST /copies/sync': [
    {
      expected: nodesOnly,
      buildInput: () => ({
        syncId: randomUUID(),
        previousSyncId: null,
        spaces: [],
        areDeletionsConfirmed: false,
      }),
    },
  ],
  'GET /copies/held-files': [{ expected: nodesOnly, buildInput: () => ({}) }],
  'GET /copies': [{ expected: ownerOnly, buildInput: () => ({}) }],
  'DELETE /copies/:id': [{ expected: ownerOnly, buildInput: () => ({ id: randomUUID() }) }],

  'GET /files/:id/preview': defineSpaceCases(readers, ({ photo }) => ({
    id: photo.id,
    size: 'thumbnail',
  })),
  'GET /files/:id/media': defineSpaceCases(readers, buildFileInput),
  'PUT /files/:id/frame': defineSpaceCases(writers, buildFileInput),

  'POST /spaces/:id/permits': defineSpaceCases(writers, ({ spaceId }) => ({
    id: spaceId,
    sourcePublicKey: UNKNOWN_PUBLIC_KEY,
    parentPath: '/',
  })),
  'POST /permits/folders': [
    {
      description: "with another node's permit",
      expected: expectForMembers('forbidden'),
      async buildInput({ sharedSpace: { connection, spaceId } }) {
        const { permit } = await connection.call('POST /spaces/:id/permits', {
          id: spaceId,
          sourcePublicKey: UNKNOWN_PUBLIC_KEY,
          parentPath: '/',
        });
        return { permit, path: '/a' };
      },
    },
  ],
  'POST /sends': defineSpaceCases(readers, ({ photo }) => ({
    destination: {
      publicKey: UNKNOWN_PUBLIC_KEY,
      spaceId: randomUUID(),
      parentPath: '/',
      permit: randomUUID(),
    },
    sends: [{ sendId: randomUUID(), fileId: photo.id }],
  })),
  'POST /sends/status': [{ expected: readers, buildInput: buildSendIdsInput }],
  'POST /sends/pause': [{ expected: readers, buildInput: buildSendIdsInput }],
  'POST /sends/cancel': [{ expected: readers, buildInput: buildSendIdsInput }],

  'POST /remote/test': [{ expected: ownerOnly, buildInput: buildRemoteTargetInput }],
  'PUT /remote/:id/session': [{ expected: ownerOnly, buildInput: buildRemoteTargetInput }],
  'DELETE /remote/:id/session': [{ expected: ownerOnly, buildInput: () => ({ id: randomUUID() }) }],
  'GET /remote/:id/list': defineRemoteCases({ path: '/' }),
  'GET /remote/:id/content': defineRemoteCases({ path: '/a' }),
  'POST /remote/:id/files': defineRemoteCases({ parentPath: '/', name: 'a', sizeBytes: 0 }),
  'POST /remote/:id/folders': defineRemoteCases({ parentPath: '/', name: 'a' }),
  'PATCH /remote/:id/files': defineRemoteCases({ path: '/a', name: 'b' }),
  'DELETE /remote/:id/files': defineRemoteCases({ path: '/a' }),
  'POST /remote/:id/import': defineRemoteCases({
    path: '/a',
    spaceId: randomUUID(),
    parentPath: '/',
  }),
  'POST /remote/:id/shell': defineRemoteCases({ size: { columnCount: 80, rowCount: 24 } }),
  'POST /remote/:id/http': defineRemoteCases({
    request: { method: 'GET', target: '/', headers: {}, gatewayOrigin: 'http://127.0.0.1' },
  }),
};
