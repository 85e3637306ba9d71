import assert from 'node:assert/strict';
import type { FileEntry } from '@tuckloft/core/contract/models/file-entry';
import { fromFileRow, toFileRow, type FileRow } from '@tuckloft/core/file-index/file-row';
import type { SqlDatabase } from '@tuckloft/core/ports/sql-database';
import { hashContent } from '../vault/space-client';
import type { SimulatedNode } from './simulated-node';
import type { UserHistory, World } from './simulation-world';

/** A photo whose first byte is flipped. */
const DAMAGE_PATTERN = /^\ufffdhoto/;
const COPY_PREFIX_PATTERN = /^\/Copies\/[^/]+/;

function sortByLocation(files: FileEntry[]): FileEntry[] {
  const getKey = ({ path, spaceId }: FileEntry) => path + spaceId;
  return files.toSorted((left, right) => (getKey(left) < getKey(right) ? -1 : 1));
}

/** Reads the `files` table of a node's index or of a phone's replica. */
export async function listIndexedFiles(database: SqlDatabase): Promise<FileEntry[]> {
  return sortByLocation(
    (await database.queryRows<FileRow>('SELECT * FROM files')).map(fromFileRow),
  );
}

/** The texts that a power cut would leave. The trash and versions count only at a user's request. */
function listKeptTexts(history: UserHistory, node: SimulatedNode): string[] {
  return node.listDurableEntries().flatMap(({ area, historyId, text }) => {
    if (text === null) return [];
    if (area === 'trash')
      return history.deletedFiles.some(({ id }) => id === historyId) ? text : [];
    return area === 'live' || history.replacedTexts.has(text) ? text : [];
  });
}

export function assertFreedPhotosKept({ history, nodes }: World): void {
  const keptTexts = nodes.flatMap((node) => listKeptTexts(history, node));
  for (const text of history.freedTexts) {
    assert.ok(keptTexts.includes(text), `a freed photo is intact on no node: ${text}`);
  }
}

export function assertConfirmedWritesKept({ history, nodes, phones }: World): void {
  const confirmedWrites = history.writes.filter(({ transferId }) =>
    phones.some(({ doneTransferIds }) => doneTransferIds.has(transferId)),
  );
  for (const node of nodes) {
    const keptTexts = listKeptTexts(history, node);
    for (const { textPrefix } of confirmedWrites.filter((write) => write.node === node)) {
      assert.ok(
        keptTexts.some((text) => text.startsWith(textPrefix)),
        `a confirmed write is lost: ${textPrefix}`,
      );
    }
  }
}

/** An entry keeps the hash of its content when the first byte of a photo is flipped. */
function hashUndamagedText(text: string | null): string {
  return text === null ? '' : hashContent(text.replace(DAMAGE_PATTERN, 'photo'));
}

async function assertSpaceConverged({ phones }: World, node: SimulatedNode, spaceId: string) {
  const { database, getSpaceDirectories } = (await node.getVault()).context;
  const listSpaceFiles = async (source: SqlDatabase) =>
    (await listIndexedFiles(source)).filter((file) => file.spaceId === spaceId);
  const files = await listSpaceFiles(database);
  const { contentPath } = getSpaceDirectories(spaceId);
  const diskEntries = node
    .listDiskEntries()
    .filter(({ diskPath }) => diskPath.startsWith(`${contentPath}/`));
  assert.deepEqual(
    { disk: new Map(diskEntries.map(({ diskPath, text }) => [diskPath, hashUndamagedText(text)])) },
    { disk: new Map(files.map(({ path, contentHash }) => [contentPath + path, contentHash])) },
  );
  for (const phone of phones) {
    assert.deepEqual(
      { replica: await listSpaceFiles(phone.getAccount().database) },
      { replica: files },
    );
  }
  return { spaceId, files };
}

/** The copy may hold more than its source, because it keeps what the source's disk has lost. */
function assertMirrored({ nodes: [source, mirror] }: World): void {
  const copiedTextsByPath = new Map(
    mirror
      .listDurableEntries()
      .filter(({ area }) => area === 'copy')
      .map(({ diskPath, text }) => [diskPath.replace(COPY_PREFIX_PATTERN, ''), text]),
  );
  for (const text of copiedTextsByPath.values()) {
    assert.doesNotMatch(text ?? '', DAMAGE_PATTERN, 'damage is mirrored');
  }
  for (const { area, diskPath, text } of source.listDiskEntries()) {
    if (area !== 'live' || DAMAGE_PATTERN.test(text ?? '')) continue;
    assert.deepEqual({ diskPath, copy: copiedTextsByPath.get(diskPath) }, { diskPath, copy: text });
  }
}

/** Throws unless the disks, the indexes, the used bytes, the replicas, the hub and any mirror agree. */
export async function assertConverged(world: World): Promise<void> {
  const listings: { spaceId: string; files: FileEntry[] }[] = [];
  for (const node of world.nodes) {
    listings.push(await assertSpaceConverged(world, node, node.privateSpaceId));
    listings.push(await assertSpaceConverged(world, node, node.sharedSpaceId));
  }
  const { hub } = world.phones[0].getAccount();
  const { nodes: listedNodes } = await hub.call('GET /nodes', {});
  if (listedNodes.some(({ mirrorNodeId }) => mirrorNodeId)) assertMirrored(world);
  for (const node of world.nodes) {
    // Each character of these texts is one byte on the disk.
    const usedBytes = node
      .listDiskEntries()
      .reduce((sum, { text }) => sum + (text?.length ?? 0), 0);
    assert.deepEqual(
      { usedBytes: listedNodes.find(({ id }) => id === node.id)?.usedBytes },
      { usedBytes },
    );
  }
  for (const { spaceId, files } of listings) {
    const snapshot = await hub.call('GET /spaces/:id/snapshot', { id: spaceId });
    // The round trip through a row gives absent optional fields the form that the index has.
    assert.deepEqual(
      { hub: sortByLocation(snapshot.files.map(toFileRow).map(fromFileRow)) },
      { hub: files },
    );
  }
}
