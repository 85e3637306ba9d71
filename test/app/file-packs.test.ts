import { readPack } from '@tuckloft/browser/src/files/file-packs';
import { expect, it } from 'vitest';

it('keeps the other files of a pack intact when one has grown since it was picked', async () => {
  const grownFile = Object.defineProperty(new File(['AAAAxx'], 'a'), 'size', { value: 4 });

  const pack = await readPack([grownFile, new File(['BBBB'], 'b')]);

  expect(pack.map((file) => file && Buffer.from(file.bytes).toString())).toEqual([null, 'BBBB']);
});
