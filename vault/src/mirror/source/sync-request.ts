import type { MirrorChange, MirroredSpace } from '@tuckloft/core/contract/node/mirror-routes';
import type { ByteStream } from '@tuckloft/core/streams/byte-stream';
import { encodeJsonLine } from '@tuckloft/core/streams/json-lines';
import { concat } from 'uint8arrays';
import { queryPages } from '../../catalog/query-pages';
import {
  fromStoredFileRow,
  toMirroredFile,
  type StoredFile,
  type StoredFileRow,
} from '../../catalog/stored-file';
import { isJournalEmpty } from '../../journal/is-journal-empty';
import type { StorageServices } from '../../storage-services';

function encodeChange(id: string, file: StoredFile | null): Uint8Array {
  return encodeJsonLine({ id, file: file && toMirroredFile(file) } satisfies MirrorChange);
}

export function listMirroredSpaces({
  storage,
  access,
  disk,
}: StorageServices): Promise<MirroredSpace[]> {
  const erasableIds = access.getState().accessList?.erasableSpaceIds ?? [];
  return Promise.all(
    storage.listServedSpaces().map(async (space) => ({
      id: space.id,
      kind: space.kind,
      ownerEmail: space.ownerEmail,
      isErased: erasableIds.includes(space.id) && (await isJournalEmpty(disk, space)),
    })),
  );
}

/** Changes that commit between two pages are tracked, and the next sync corrects the listing. */
export async function* encodeAllEntries(
  { database }: StorageServices,
  spaceIds: string[],
): ByteStream {
  for await (const rows of queryPages<StoredFileRow>(database, 'files')) {
    const files = rows.filter(({ spaceId }) => spaceIds.includes(spaceId)).map(fromStoredFileRow);
    if (files.length > 0) yield concat(files.map((file) => encodeChange(file.id, file)));
  }
}

export async function* encodeChangedEntries(
  { index }: StorageServices,
  fileIds: Iterable<string>,
): ByteStream {
  for (const id of fileIds) yield encodeChange(id, await index.findFile(id));
}

/** Selects the content that a space lacks although no user deleted it. */
export async function selectLostHashes(
  { database }: StorageServices,
  spaceId: string,
  contentHashes: string[],
): Promise<string[]> {
  const rows = await database.queryRows<{ value: string }>(
    `SELECT value FROM json_each(?)
     WHERE NOT EXISTS (SELECT 1 FROM files WHERE contentHash = value AND spaceId = ?)
       AND NOT EXISTS (SELECT 1 FROM deleted_hashes WHERE contentHash = value AND spaceId = ?)`,
    [JSON.stringify(contentHashes), spaceId, spaceId],
  );
  return rows.map(({ value }) => value);
}
