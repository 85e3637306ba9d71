import { openSqliteDatabase } from '@tuckloft/agent/adapters/sqlite-database';
import { systemClock } from '@tuckloft/core/ports/clock';
import type { TransferRecord } from '@tuckloft/core/transfers/queue/transfer-job';
import { createTransferRecords } from '@tuckloft/core/transfers/queue/transfer-records';
import { migrateTransferTable } from '@tuckloft/core/transfers/queue/transfer-table';
import { summarizeTransfers, type Transfer } from '@tuckloft/core/transfers/transfer';
import { expect, it, onTestFinished } from 'vitest';
import { createTestLogger } from '../../support/test-logger';

function buildRecord(id: string): TransferRecord {
  return {
    transfer: { id, state: 'queued', totalBytes: 100, doneBytes: 0 } as Transfer,
    job: { type: 'upload', path: `/${id}`, content: { text: id } },
  };
}

async function openRecords() {
  const database = openSqliteDatabase(':memory:');
  await migrateTransferTable(database);
  const { logger } = createTestLogger('transfer-records');
  const records = createTransferRecords({ database, clock: systemClock, logger });
  onTestFinished(() => records.close().then(database.close));
  return records;
}

it('publishes each change in a new list, with totals that match it', async () => {
  const records = await openRecords();
  const [first, second, third] = [buildRecord('a'), buildRecord('b'), buildRecord('c')];
  const steps: (() => unknown)[] = [
    () => records.addRecords([first, second]),
    () => records.updateTransfer(second, { state: 'running', doneBytes: 30 }),
    () => records.updateTransfer(first, { state: 'done', doneBytes: 100 }),
    () => records.removeRecord(first),
    () => records.updateTransfer(first, { name: 'changed after its removal' }),
    () => records.addRecords([third]),
    () => records.setWaitReason(third, 'network'),
    () => records.updateTransfer(second, { state: 'failed' }),
  ];

  for (const runStep of steps) {
    const earlierState = records.store.getState();
    const earlierCopy = structuredClone(earlierState);
    await runStep();
    await records.flushUpdates();

    const transfers = records.listRecords().map(({ transfer }) => transfer);
    const summary = { ...summarizeTransfers(transfers), bytesPerSecond: 0 };
    expect(records.store.getState()).toEqual({ transfers, summary });
    expect(earlierState).toEqual(earlierCopy);
  }
});

it('adds records while a task of an earlier save runs, and closes only after that task', async () => {
  const records = await openRecords();
  const events: string[] = [];
  let finishTask = () => {};
  const task = new Promise<void>((resolve) => (finishTask = resolve));
  records.runAfterSave(() => task);
  void records.flushUpdates();

  await records.addRecords([buildRecord('a')]);
  const closing = records.close().then(() => events.push('closed'));
  await new Promise(setImmediate);
  events.push('task finished');
  finishTask();
  await closing;

  expect(events).toEqual(['task finished', 'closed']);
});
