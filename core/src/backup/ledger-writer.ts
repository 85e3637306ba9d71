import { createDelayedCall } from '../async/delayed-call';
import type { SqlStatement } from '../ports/sql-database';
import type { BackupContext } from './backup-context';

const COMMIT_INTERVAL_MS = 500;

export interface LedgerWriter {
  queueStatements(statements: SqlStatement[]): void;
  /** Commits what is queued. Rejects when this or an earlier commit has failed. */
  flush(): Promise<void>;
}

/**
 * Commits the results of a pass twice a second, since a disk flush per item would slow the uploads.
 * A crash loses only results that the next pass recomputes.
 */
export function createLedgerWriter({
  database,
  clock,
}: Pick<BackupContext, 'database' | 'clock'>): LedgerWriter {
  const queuedStatements: SqlStatement[] = [];
  const errors: unknown[] = [];
  const delayedCommit = createDelayedCall(clock, COMMIT_INTERVAL_MS, startCommit);
  let lastCommit = Promise.resolve();

  function startCommit(): void {
    delayedCommit.cancel();
    const statements = queuedStatements.splice(0);
    if (statements.length === 0) return;
    lastCommit = lastCommit
      .then(() => database.runBatch(statements))
      .catch((error: unknown) => void errors.push(error));
  }

  return {
    queueStatements(statements) {
      queuedStatements.push(...statements);
      delayedCommit.schedule();
    },
    async flush() {
      startCommit();
      await lastCommit;
      if (errors.length > 0) throw errors[0];
    },
  };
}
