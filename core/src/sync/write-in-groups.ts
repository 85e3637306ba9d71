import { deferRejection } from '../async/defer-rejection';

/**
 * Passes `items` to `writeGroup` in order, one group at a time, and reads the next group meanwhile.
 * When `items` throws, those before are still written. Nothing is written after a failed write.
 */
export async function writeInGroups<Item>(
  items: AsyncIterable<Item>,
  groupSize: number,
  writeGroup: (group: Item[]) => Promise<void>,
): Promise<void> {
  const group: Item[] = [];
  let lastWrite = Promise.resolve();
  try {
    for await (const item of items) {
      group.push(item);
      if (group.length < groupSize) continue;
      await lastWrite;
      lastWrite = deferRejection(writeGroup(group.splice(0)));
    }
  } finally {
    await lastWrite;
    if (group.length > 0) await writeGroup(group);
  }
}
