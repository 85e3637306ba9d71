import { cp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { createNodeDisk } from '@tuckloft/agent/disk/node-disk';
import type { FileEntry } from '@tuckloft/core/contract/models/file-entry';
import type { NodeHealth } from '@tuckloft/core/contract/models/node-status';
import { getTimestamp } from '@tuckloft/core/ports/clock';
import { INDEX_PATH } from '@tuckloft/vault/storage/layout';
import type { TestAgent } from './agent-fixture';
import type { CleanupStack } from '../cleanup-stack';
import type { TestDevice } from './client-fixture';
import { flipFirstByte, readDiskTree } from '../vault/disk-tree';
import type { TestHub } from './hub-fixture';
import { createDiskHook } from '../vault/intercepted-disk';
import { createSpaceClient, type SpaceClient } from '../vault/space-client';
import { startTestSystem, type TestNode } from './system-fixture';
import { createTemporaryDirectory } from '../temporary-directory';
import { waitUntil } from '../wait-until';

export function getHealth({ agent }: TestNode): NodeHealth {
  return agent.getVault().report.getState().health;
}

export function getSpaceDirectories({ agent }: TestNode, spaceId: string) {
  return agent.getVault().context.getSpaceDirectories(spaceId);
}

/** Maps each path that the disk of `node` has for a space to its text. */
export function readSpaceTree(node: TestNode, spaceId: string) {
  const { contentPath } = getSpaceDirectories(node, spaceId);
  return readDiskTree(createNodeDisk(node.agent.storageDirectory), contentPath);
}

export function getLocalPath(node: TestNode, file: Pick<FileEntry, 'spaceId' | 'path'>): string {
  const { contentPath } = getSpaceDirectories(node, file.spaceId);
  return join(node.agent.storageDirectory, contentPath, file.path);
}

export function damageFile(node: TestNode, file: Pick<FileEntry, 'spaceId' | 'path'>) {
  const { contentPath } = getSpaceDirectories(node, file.spaceId);
  return flipFirstByte(createNodeDisk(node.agent.storageDirectory), contentPath + file.path);
}

export function openPrivateSpace({ account }: TestDevice, nodeId: string): SpaceClient {
  const node = account.nodes.store.getState().nodes.find(({ id }) => id === nodeId);
  const space = node?.spaces.find(({ kind }) => kind === 'private');
  if (!space) throw new Error(`the device has no private space on node ${nodeId}`);
  return createSpaceClient(account.connections.getConnection(nodeId), space.id);
}

export async function scrubNode({ account }: TestDevice, testNode: TestNode): Promise<void> {
  const previousScrubAt = getHealth(testNode).lastScrubAt;
  await account.connections.getConnection(testNode.node.id).call('POST /storage/scrub', {});
  await waitUntil(() => getHealth(testNode).lastScrubAt !== previousScrubAt);
}

export async function deleteIndex({ storageDirectory }: TestAgent): Promise<void> {
  for (const suffix of ['', '-wal', '-shm']) {
    await rm(join(storageDirectory, INDEX_PATH + suffix), { force: true });
  }
}

/** Copies the storage directory. Returns the function that rolls the node back to that copy. */
export async function takeDiskSnapshot(cleanup: CleanupStack, agent: TestAgent) {
  const snapshotDirectory = await createTemporaryDirectory(cleanup);
  const copyOptions = { recursive: true, preserveTimestamps: true };
  await agent.stop();
  await cp(agent.storageDirectory, snapshotDirectory, copyOptions);
  await agent.start();
  return async function rollBackDisk() {
    await agent.stop();
    await rm(agent.storageDirectory, { recursive: true });
    await cp(snapshotDirectory, agent.storageDirectory, copyOptions);
    await agent.start();
  };
}

/** Starts an owner with two nodes, of which `mirror` keeps the second copy of `source`. */
export async function startMirroredSystem(
  cleanup: CleanupStack,
  hub: Pick<TestHub, 'url' | 'mail'>,
) {
  const sourceDisk = createDiskHook();
  const mirrorDisk = createDiskHook();
  const source = await startTestSystem(cleanup, hub, { agent: { wrapDisk: sourceDisk.wrapDisk } });
  const mirror = await source.addNode({ name: 'Attic PC', wrapDisk: mirrorDisk.wrapDisk });
  const { account } = source.device;
  const connect = ({ node }: TestNode) => account.connections.getConnection(node.id);

  async function setMirror(mirrorNodeId: string | null, { node }: TestNode = source) {
    await account.hub.call('PATCH /nodes/:id', { id: node.id, mirrorNodeId });
  }

  await setMirror(mirror.node.id);
  await waitUntil(() => Boolean(getHealth(source).mirror?.lastSyncedAt));
  return {
    source,
    mirror,
    sourceDisk,
    mirrorDisk,
    connect,
    setMirror,
    space: createSpaceClient(connect(source), source.privateSpaceId),
    readCopy: (spaceId = source.privateSpaceId) => readSpaceTree(mirror, spaceId),
    async listCopyTrash() {
      const { metadataPath } = getSpaceDirectories(mirror, source.privateSpaceId);
      const disk = createNodeDisk(mirror.agent.storageDirectory);
      return Object.values(await readDiskTree(disk, `${metadataPath}/trash`));
    },
    /** Starts a sync by renewing the access list, and waits until it has completed. */
    async syncCopy() {
      const requestedAt = getTimestamp(source.agent.clock);
      await setMirror(mirror.node.id);
      await waitUntil(() => (getHealth(source).mirror?.lastSyncedAt ?? '') > requestedAt);
    },
    async promoteMirror() {
      await account.hub.call('POST /nodes/:id/promote-mirror', { id: source.node.id });
      await account.nodes.refreshNodes();
      return createSpaceClient(connect(mirror), source.privateSpaceId);
    },
  };
}

/** Uploads `fileCount` different files into `/Album`. */
export async function uploadAlbum(space: SpaceClient, fileCount: number): Promise<FileEntry> {
  const names = Array.from({ length: fileCount }, (_value, index) => `${index}.txt`);
  await Promise.all(names.map((name) => space.uploadFile(`/Album/${name}`, name)));
  return space.getFile('/Album');
}
