import { throwIfAborted } from '@tuckloft/core/async/cancellation';
import type { PeerNode } from '@tuckloft/core/contract/models/access-list';
import type { Transaction } from '../../catalog/transaction';
import { authorizeSource, type MirrorServices } from '../mirror-peers';

/** The services of one sync from `source`. */
export interface CopySync extends MirrorServices {
  source: PeerNode;
  spaceIds: string[];
  signal: AbortSignal;
}

/** Each transaction checks the source again, so that none commits after a promotion. */
export function createCopySync(
  services: MirrorServices,
  scope: Pick<CopySync, 'source' | 'spaceIds' | 'signal'>,
): CopySync {
  const { writer } = services;

  function guardPlan<Result>(plan: (transaction: Transaction) => Promise<Result>) {
    return (transaction: Transaction) => {
      throwIfAborted(scope.signal);
      authorizeSource(services, scope.source.publicKey);
      return plan(transaction);
    };
  }

  return {
    ...services,
    ...scope,
    writer: {
      ...writer,
      runTransaction: (plan) => writer.runTransaction(guardPlan(plan)),
      runGrouped: (plan) => writer.runGrouped(guardPlan(plan)),
    },
  };
}
