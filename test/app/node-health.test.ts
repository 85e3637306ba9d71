import { countCopies, listHealthProblems } from '@tuckloft/app/src/features/health/node-health';
import type { MirrorStatus, NodeHealth } from '@tuckloft/core/contract/models/node-status';
import { describe, expect, it } from 'vitest';
import { buildNodeReport } from '../support/system/scripted-node';

const NOW_MS = Date.parse('2027-01-10T12:00:00.000Z');
const LAST_NIGHT = '2027-01-09T22:00:00.000Z';
const LAST_WEEK = '2027-01-03T12:00:00.000Z';

function buildNode(mirror: Partial<MirrorStatus>, health: Partial<NodeHealth> = {}) {
  const status = { pendingFileCount: 0, lastSyncedAt: null, heldDeletionCount: 0, error: null };
  return {
    name: 'Study PC',
    isReadOnly: false,
    mirrorNodeId: 'mirror',
    health: buildNodeReport({}, { ...health, mirror: { ...status, ...mirror } }).health,
  };
}

function listProblemKinds(node: ReturnType<typeof buildNode>) {
  return listHealthProblems(node, NOW_MS).map(({ kind }) => kind);
}

describe('the number of copies', () => {
  it('is 1 until the second copy has been complete', () => {
    expect(countCopies(buildNode({ pendingFileCount: 5 }))).toBe(1);
  });

  it('is 2 afterwards', () => {
    expect(countCopies(buildNode({ lastSyncedAt: LAST_NIGHT }))).toBe(2);
  });

  it('is 1 while the mirror has no room for some files', () => {
    const mirror = { lastSyncedAt: LAST_NIGHT, pendingFileCount: 5, error: 'full' };
    expect(countCopies(buildNode(mirror))).toBe(1);
  });

  it('is 1 when the copy was stopped after the last report', () => {
    expect(countCopies({ ...buildNode({ lastSyncedAt: LAST_NIGHT }), mirrorNodeId: null })).toBe(1);
  });
});

describe('the problems of a node', () => {
  it('leave out a mirror that is off for the night', () => {
    expect(listProblemKinds(buildNode({ lastSyncedAt: LAST_NIGHT, error: 'offline' }))).toEqual([]);
  });

  it('include a mirror that has been unreachable for over a day', () => {
    expect(listProblemKinds(buildNode({ lastSyncedAt: LAST_WEEK, error: 'offline' }))).toEqual([
      'copyBehind',
    ]);
  });

  it('put damage ahead of a nearly full disk', () => {
    expect(listProblemKinds(buildNode({}, { disk: 'nearlyFull', damagedFileCount: 1 }))).toEqual([
      'damage',
      'disk',
    ]);
  });
});
