import { hasErrorCode } from '@tuckloft/core/contract/errors';
import { sleep } from '@tuckloft/core/ports/clock';
import { ACCESS_LEASE_MS } from '@tuckloft/core/rules/limits';
import type { Transaction } from 'sequelize';
import type { HubContext } from '../hub-context';
import { LAST_SEEN_PRECISION_MS } from '../nodes/node-models';
import { notifyNodeUsers, notifyUsers } from '../sync/change-notifications';
import { buildAccessList } from './build-access-list';

const PUSH_TIMEOUT_MS = 5_000;
const PUSH_RETRY_DELAY_MS = 1_000;

/** A transaction that changes who may do what, with a record of whom it concerns. */
export interface AccessChange {
  transaction: Transaction;
  /** Nodes whose access list changes. */
  nodeIds: Set<string>;
  /** Users who lose a node, and so are not found through it afterwards. */
  removedUserIds: Set<string>;
}

/** Resolves to true once the node has applied the list. One that misses it gets it with its lease. */
export async function pushAccessList(context: HubContext, nodeId: string): Promise<boolean> {
  try {
    const accessList = await buildAccessList(context.database, nodeId);
    await context.nodeGateway.callNode(
      nodeId,
      'applyAccessList',
      { accessList },
      { timeoutMs: PUSH_TIMEOUT_MS },
    );
    return true;
  } catch (error) {
    if (!hasErrorCode(error, 'node_offline')) {
      context.logger.warn({ err: error, nodeId }, 'access list was not confirmed');
    }
    return false;
  }
}

/** Commits `applyChange` with a new list version for each node concerned, then tells nodes and apps. */
export async function changeAccess<Result>(
  context: HubContext,
  applyChange: (change: AccessChange) => Promise<Result>,
): Promise<Result> {
  const { database } = context;
  const nodeIds = new Set<string>();
  const removedUserIds = new Set<string>();
  const result = await database.sequelize.transaction(async (transaction) => {
    const changeResult = await applyChange({ transaction, nodeIds, removedUserIds });
    await database.nodes.increment(['accessVersion', 'revision'], {
      where: { id: [...nodeIds] },
      transaction,
    });
    return changeResult;
  });
  await Promise.all([...nodeIds].map((nodeId) => pushAccessList(context, nodeId)));
  notifyUsers(context, [...removedUserIds]);
  for (const nodeId of nodeIds) notifyNodeUsers(context, nodeId);
  return result;
}

/** Resolves once the node has confirmed the current list, or the lease on an older one has ended. */
export async function waitUntilEnforced(
  context: HubContext,
  nodeId: string,
  signal: AbortSignal,
): Promise<void> {
  const { database, clock } = context;
  const { lastSeenAt } = await database.nodes.findByPk(nodeId, { rejectOnEmpty: true });
  const latestRenewalAt = Math.min(clock.now(), lastSeenAt.getTime() + LAST_SEEN_PRECISION_MS);
  const leaseEndsAt = latestRenewalAt + ACCESS_LEASE_MS;
  while (clock.now() < leaseEndsAt && !(await pushAccessList(context, nodeId))) {
    await sleep(clock, Math.min(PUSH_RETRY_DELAY_MS, leaseEndsAt - clock.now()), signal);
    signal.throwIfAborted();
  }
}
