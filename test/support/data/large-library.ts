import { createHash } from 'node:crypto';
import type { FileEntry } from '@tuckloft/core/contract/models/file-entry';
import { DAY_MS } from '@tuckloft/core/rules/durations';
import { createEntryTree } from './entry-tree';

const NEWEST_TIME_MS = Date.UTC(2026, 11, 28, 12);
const SPAN_MS = 12 * 365 * DAY_MS;

/** The entries of twelve years of photos. Every tenth item is a video stamped in UTC. */
export function createLargeLibrary(spaceId: string, itemCount: number): FileEntry[] {
  const tree = createEntryTree(spaceId);
  for (let index = 0; index < itemCount; index++) {
    const time = new Date(NEWEST_TIME_MS - (index * SPAN_MS) / itemCount)
      .toISOString()
      .slice(0, 19);
    const [extension, offset] = index % 10 === 9 ? ['mp4', 'Z'] : ['jpg', '+02:00'];
    tree.addFile(`/Photos/${time.slice(0, 4)}/${time.slice(5, 7)}/IMG_${index}.${extension}`, {
      takenAt: time + offset,
      contentHash: createHash('sha256').update(String(index)).digest('hex'),
    });
  }
  return tree.listEntries();
}
