import { MAX_LINE_COUNT, openAppLog } from '@tuckloft/app/src/log/app-log';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import { expect, test } from 'vitest';
import { createMemoryStorage } from '../support/memory-storage';
import { createTestClock } from '../support/test-clock';

const SECRET = 'hunter2';
const TOKEN = 'Zk3_x9Qw-Lm0PaV7cT1uYbN5sHdR8eJg2iOoK4fWzXA';

async function formatEntry(fields: Record<string, unknown>): Promise<string> {
  const log = await openAppLog(createMemoryStorage(), createTestClock());
  log.warn(fields, 'request failed');
  return log.readText();
}

test.each([
  ['a field named like a secret', { accessToken: SECRET }],
  ['a nested field', { target: { credentials: { password: SECRET } } }],
  ['a header in a message', { err: new Error(`sent Bearer ${SECRET}`) }],
  ['the user information of a URL', { url: `sftp://me:${SECRET}@nas.local/` }],
  ['a query string', { url: `wss://hub.example/relay?ticket=${SECRET}` }],
  ['the cause of an error', { err: new Error('outer', { cause: new Error(`Basic ${SECRET}`) }) }],
  ['a file path', { path: `/Documents/${SECRET}.txt` }],
  ['a path in an error', { err: new Error(`cannot open /Documents/my ${SECRET}.txt`) }],
  ['a quoted name in an error', { err: new Error(`"${SECRET}.txt" was edited`) }],
])('the log leaves out %s', async (_description, fields) => {
  const text = await formatEntry(fields);

  expect(text).toContain('[redacted]');
  expect(text).not.toContain(SECRET);
});

test('the log leaves out a bare token in free text', async () => {
  expect(await formatEntry({ err: new Error(`refused ${TOKEN}`) })).toContain('refused [redacted]');
});

test('the log keeps what explains a failure', async () => {
  const nodeId = '7b0c8a52-54a6-4c5e-9c1f-3f3f0a6f3c11';

  const text = await formatEntry({ nodeId, err: new TuckloftError('quota_reached') });

  expect(text).toMatch(new RegExp(`WARN request failed .*${nodeId}.*quota_reached`));
});

test('a circular field does not make logging throw', async () => {
  const socket: Record<string, unknown> = {};
  socket.owner = socket;

  expect(await formatEntry({ socket })).toContain('[repeated]');
});

test('only the latest lines are kept', async () => {
  const log = await openAppLog(createMemoryStorage(), createTestClock());

  for (let index = 0; index <= MAX_LINE_COUNT; index++) log.info({ index }, 'entry');

  const lines = log.readText().split('\n');
  expect(lines).toHaveLength(MAX_LINE_COUNT);
  expect(lines[0]).toContain('{"index":1}');
});

test('the log survives a restart', async () => {
  const storage = createMemoryStorage();
  const clock = createTestClock();
  (await openAppLog(storage, clock)).error({}, 'before the restart');

  clock.advanceTime(60_000);

  await expect
    .poll(async () => (await openAppLog(storage, clock)).readText())
    .toContain('before the restart');
});
