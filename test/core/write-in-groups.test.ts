import { writeInGroups } from '@tuckloft/core/sync/write-in-groups';
import { expect, it, vi } from 'vitest';

async function* countTo(last: number, onItem?: (item: number) => void): AsyncGenerator<number> {
  for (let item = 1; item <= last; item++) {
    onItem?.(item);
    yield item;
  }
}

const createWriter = () => vi.fn<(group: number[]) => Promise<void>>(async () => {});

it('writes every item once and in order', async () => {
  const writeGroup = createWriter();
  await writeInGroups(countTo(5), 2, writeGroup);
  expect(writeGroup.mock.calls.flat()).toEqual([[1, 2], [3, 4], [5]]);
});

it('reads one group ahead of a running write, and no further', async () => {
  const onItem = vi.fn<(item: number) => void>();
  const writeGroup = createWriter().mockReturnValue(new Promise(() => {}));
  void writeInGroups(countTo(9, onItem), 2, writeGroup);
  await new Promise(setImmediate);
  expect(onItem).toHaveBeenLastCalledWith(4);
  expect(writeGroup).toHaveBeenCalledOnce();
});

it('writes the items that came before a failed read', async () => {
  const writeGroup = createWriter();
  const items = countTo(9, (item) => {
    if (item === 4) throw new Error('connection reset');
  });
  await expect(writeInGroups(items, 2, writeGroup)).rejects.toThrow('connection reset');
  expect(writeGroup.mock.calls.flat()).toEqual([[1, 2], [3]]);
});

it.each([2, 3, 9])('writes nothing after a failed write, with %i items', async (itemCount) => {
  const writeGroup = createWriter().mockRejectedValueOnce(new Error('disk full'));
  await expect(writeInGroups(countTo(itemCount), 2, writeGroup)).rejects.toThrow('disk full');
  expect(writeGroup).toHaveBeenCalledOnce();
});
