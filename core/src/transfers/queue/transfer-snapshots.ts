import { summarizeTransfers, type Transfer, type TransferState } from '../transfer';
import type { TransferRecord } from './transfer-job';

type Totals = ReturnType<typeof summarizeTransfers>;

function adjustTotals(totals: Totals, added: Totals, replaced: Totals): Totals {
  const countByState = { ...totals.countByState };
  for (const state of Object.keys(countByState) as TransferState[])
    countByState[state] += added.countByState[state] - replaced.countByState[state];
  const remainingBytes = totals.remainingBytes + added.remainingBytes - replaced.remainingBytes;
  return { countByState, remainingBytes };
}

/** Builds each snapshot of `records` from the last one, so that it visits only what changed. */
export function createTransferSnapshots(records: ReadonlyMap<string, TransferRecord>) {
  const positions = new Map<TransferRecord, number>();
  const changedRecords = new Set<TransferRecord>();
  let transfers: Transfer[] = [];
  let totals = summarizeTransfers([]);
  let hasRemovals = false;

  function resetSnapshot(): void {
    hasRemovals = false;
    positions.clear();
    changedRecords.clear();
    for (const record of records.values()) changedRecords.add(record);
    transfers = [];
    totals = summarizeTransfers([]);
  }

  return {
    /** A new record takes the last position. */
    markChanged(record: TransferRecord): void {
      if (records.has(record.transfer.id)) changedRecords.add(record);
    },
    markRemoval(): void {
      hasRemovals = true;
    },
    takeSnapshot(): { transfers: readonly Transfer[]; totals: Totals } {
      if (hasRemovals) resetSnapshot();
      const added: Transfer[] = [];
      const replaced: Transfer[] = [];
      transfers = transfers.slice();
      for (const record of changedRecords) {
        const position = positions.get(record) ?? transfers.length;
        const earlierTransfer = transfers[position];
        if (earlierTransfer) replaced.push(earlierTransfer);
        else positions.set(record, position);
        transfers[position] = record.transfer;
        added.push(record.transfer);
      }
      changedRecords.clear();
      totals = adjustTotals(totals, summarizeTransfers(added), summarizeTransfers(replaced));
      return { transfers, totals };
    },
  };
}
