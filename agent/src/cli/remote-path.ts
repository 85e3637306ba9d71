import { deferRejection } from '@tuckloft/core/async/defer-rejection';
import type { Account } from '@tuckloft/core/client/account';
import type { SpaceLocation } from '@tuckloft/core/client/node-directory';
import { isHubOutage, SLOW_RESPONSE_MS } from '@tuckloft/core/client/observed-hub-client';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { FileEntry } from '@tuckloft/core/contract/models/file-entry';
import { spaceKindSchema } from '@tuckloft/core/contract/models/space';
import type { StorageNode } from '@tuckloft/core/contract/models/storage-node';
import { foldCase, normalizePath, ROOT_PATH } from '@tuckloft/core/rules/paths';

const REMOTE_PATH_PATTERN = /^(.+?):\/?(private|shared)(\/.*)?$/is;

export interface RemotePath extends SpaceLocation {
  path: string;
}

/** Splits `attic:shared/Trips` into node name, space kind and path. */
export function parseRemotePath(text: string) {
  const [, nodeReference, spaceKind, path = ROOT_PATH] = REMOTE_PATH_PATTERN.exec(text) ?? [];
  if (!nodeReference || !spaceKind) {
    throw new TuckloftError(
      'invalid_path',
      `Write "${text}" as DEVICE:private/path or DEVICE:shared/path`,
    );
  }
  return {
    nodeReference: nodeReference.trim(),
    spaceKind: spaceKindSchema.parse(spaceKind.toLowerCase()),
    path: normalizePath(path),
  };
}

export function formatRemotePath({ node, space, path }: RemotePath): string {
  return `${node.name}:${space.kind}${path === ROOT_PATH ? '' : path}`;
}

/** Fetches the account's nodes. While the hub is down or slow, the cached list is used. */
export async function loadNodes({ nodes }: Account): Promise<StorageNode[]> {
  const { isLoaded } = nodes.store.getState();
  try {
    await nodes.refreshNodes({
      signal: isLoaded ? AbortSignal.timeout(SLOW_RESPONSE_MS) : undefined,
    });
  } catch (error) {
    if (!isLoaded || !isHubOutage(error)) throw error;
  }
  return nodes.store.getState().nodes;
}

/** Phones type a curly apostrophe in a name such as `Ana’s laptop`, and terminals a straight one. */
const toNameKey = (name: string) => foldCase(name).replace(/[‘’]/g, "'");

function createNodeMatcher(reference: string) {
  return ({ id, name }: { id: string; name: string }) =>
    [id, name].map(toNameKey).includes(toNameKey(reference));
}

function selectNode(account: Account, nodes: StorageNode[], reference: string): StorageNode {
  const isMatch = createNodeMatcher(reference);
  const matches = nodes.filter(isMatch);
  if (matches.length > 1) {
    const ids = matches.map(({ id }) => id).join(', ');
    throw new TuckloftError(
      'conflict',
      `Several devices are named "${reference}". Use an id: ${ids}`,
    );
  }
  if (matches[0]) return matches[0];
  if (account.nodes.store.getState().revokedNodes.some(isMatch))
    throw new TuckloftError('access_removed');
  const hint =
    nodes.length > 0
      ? `Your devices: ${nodes.map(({ name }) => name).join(', ')}`
      : 'Pair one in the app first';
  throw new TuckloftError('not_found', `No device is named "${reference}". ${hint}`);
}

export async function resolveRemotePath(account: Account, text: string): Promise<RemotePath> {
  const { nodeReference, spaceKind, path } = parseRemotePath(text);
  const node = selectNode(account, await loadNodes(account), nodeReference);
  const space = node.spaces.find(({ kind }) => kind === spaceKind);
  if (!space)
    throw new TuckloftError('not_found', `You have no ${spaceKind} space on ${node.name}`);
  return { node, space, path };
}

/** Like `resolveRemotePath`, and opens the link. An offline node fails here, before any retry. */
export async function connectToRemotePath(account: Account, text: string): Promise<RemotePath> {
  const isMatch = createNodeMatcher(parseRemotePath(text).nodeReference);
  const cachedNode = account.nodes.store.getState().nodes.find(isMatch);
  // The name rarely means another node by now, so the link opens while the hub is asked.
  const earlyDial = cachedNode && deferRejection(account.connections.connect(cachedNode.id));
  const remotePath = await resolveRemotePath(account, text);
  const nodeId = remotePath.node.id;
  await (nodeId === cachedNode?.id ? earlyDial : account.connections.connect(nodeId));
  return remotePath;
}

export function createMissingPathError(remotePath: RemotePath): TuckloftError {
  return new TuckloftError('not_found', `${formatRemotePath(remotePath)} does not exist`);
}

/** Asks the node for the entry at `remotePath`. Resolves to null for the root of the space. */
export async function getRemoteEntry(
  account: Account,
  remotePath: RemotePath,
): Promise<FileEntry | null> {
  const { space, path } = remotePath;
  const connection = account.getSpaceConnection(space.id);
  const { file } = await connection.call('GET /spaces/:id/entry', { id: space.id, path });
  if (!file && path !== ROOT_PATH) throw createMissingPathError(remotePath);
  return file;
}
