import type { Transfer, TransferState } from '@tuckloft/core/transfers/transfer';

export interface SectionHeading {
  id: string;
  title: string;
  count: number;
}

const SECTIONS: { title: string; stateGroups: TransferState[][]; isNewestFirst?: boolean }[] = [
  { title: 'Needs attention', stateGroups: [['failed']] },
  // Running and paused transfers share a group, so that pausing one does not move its row.
  { title: 'In progress', stateGroups: [['running', 'paused'], ['queued']] },
  { title: 'Finished', stateGroups: [['done', 'cancelled']], isNewestFirst: true },
];

export function filterByState(transfers: readonly Transfer[], states: TransferState[]): Transfer[] {
  return transfers.filter(({ state }) => states.includes(state));
}

/** The rows of the Transfers list: each section that has transfers, after its heading. */
export function listTransferRows(transfers: readonly Transfer[]): (SectionHeading | Transfer)[] {
  return SECTIONS.flatMap(({ title, stateGroups, isNewestFirst }) => {
    const members = stateGroups.flatMap((states) => filterByState(transfers, states));
    if (isNewestFirst) members.reverse();
    return members.length > 0 ? [{ id: title, title, count: members.length }, ...members] : [];
  });
}
