import { createBatchedReader } from '@tuckloft/hub/database/batched-reader';
import { afterAll, expect, it } from 'vitest';
import { createCleanupStack } from '../support/cleanup-stack';
import { createHubDatabaseUrl } from '../support/system/hub-fixture';

const QUERY = {
  name: 'echo-batch',
  text: 'SELECT key, $1::text[] AS batch FROM unnest($1::text[]) AS key WHERE key::int > 0',
};

const cleanup = createCleanupStack();
afterAll(cleanup.runAll);
const reader = createBatchedReader({ connectionString: await createHubDatabaseUrl(cleanup) });
cleanup.add(reader.close);
const queryByKey = (key: string) => reader.queryByKey(QUERY, key);

it('gives each of several callers only its own rows from one execution', async () => {
  const batch = ['1', '0', '2'];
  expect(await Promise.all(batch.map(queryByKey))).toEqual([
    [{ key: '1', batch }],
    [],
    [{ key: '2', batch }],
  ]);
});

it('never answers from an execution that started before the call', async () => {
  const earlierResults = Promise.all(['1', '2'].map(queryByKey));
  await new Promise(setImmediate);
  expect(await queryByKey('1')).toEqual([{ key: '1', batch: ['1'] }]);
  await earlierResults;
});

it('keeps working after an execution has failed', async () => {
  await expect(queryByKey('text')).rejects.toThrow('invalid input syntax');
  expect(await queryByKey('3')).toHaveLength(1);
});
