import { hasErrorCode } from '@tuckloft/core/contract/errors';
import { getTimestamp, type Clock } from '@tuckloft/core/ports/clock';
import type { Logger } from '@tuckloft/core/ports/logger';
import { MAX_BATCH_SIZE } from '@tuckloft/core/rules/limits';
import pLimit from 'p-limit';
import type { Journal } from '../journal/journal';
import type { UsageTracker } from '../quota/usage-tracker';
import { releaseReserve } from '../storage/reserve';
import { createNotReadyError } from '../storage/storage-state';
import type { Outbox } from './outbox';
import type { Transaction, TransactionParts } from './transaction';

/** Fills a transaction. It may run more than once, so it has no other effect. */
type Plan<Result> = (transaction: Transaction) => Promise<Result>;

/** The one queue through which every change to the disk and the index passes. */
export interface Writer {
  /** Resolves once the change is durable. After a rejection nothing has changed. */
  runTransaction<Result>(plan: Plan<Result>): Promise<Result>;
  /** Shares one commit among all waiting plans, which therefore must only add entries. */
  runGrouped<Result>(plan: Plan<Result>): Promise<Result>;
  /** Runs `operation` between two transactions. */
  runExclusive<Result>(operation: () => Promise<Result>): Promise<Result>;
  start(): Promise<void>;
  /** Waits for the running transaction and refuses later ones. */
  stop(): Promise<void>;
}

export interface WriterParts extends TransactionParts {
  journal: Journal;
  outbox: Outbox;
  usage: UsageTracker;
  clock: Clock;
  logger: Logger;
}

interface GroupMember {
  /** Returns the function that hands the result to the caller. */
  plan: Plan<() => void>;
  reject(error: unknown): void;
}

export function createWriter(parts: WriterParts): Writer {
  const { disk, index, storage, createHasher, journal, outbox, usage, clock, logger } = parts;
  const runExclusive = pLimit(1);
  const waitingMembers: GroupMember[] = [];
  let isStarted = false;

  async function runWrite<Result>(operation: () => Promise<Result>): Promise<Result> {
    try {
      if (!isStarted) throw createNotReadyError();
      await journal.finishRollback();
      const result = await operation();
      // The change is durable, so a failure to announce it must not be reported as its failure.
      await notifyChangeListeners().catch((err: unknown) =>
        logger.error({ err }, 'changes not announced'),
      );
      return result;
    } catch (error) {
      await storage.requireMarker();
      throw error;
    }
  }

  async function notifyChangeListeners(): Promise<void> {
    await usage.refresh();
    await outbox.deliverNewChanges();
  }

  async function commitPlan<Result>(plan: Plan<Result>): Promise<Result> {
    const transaction: Transaction = {
      disk,
      index,
      storage,
      createHasher,
      at: getTimestamp(clock),
      nameRules: (await disk.getVolume()).nameRules,
      steps: [],
      records: [],
      addedFiles: new Map(),
      unindexedPaths: new Set(),
      aliasesByFolder: new Map(),
      preparedFolders: new Map(),
    };
    const result = await plan(transaction);
    // A plan made against an empty mount point must never be committed.
    await storage.requireMarker();
    if (transaction.steps.length + transaction.records.length > 0) {
      await journal.commit(transaction.steps, transaction.records);
    }
    return result;
  }

  async function commitWithReserve<Result>(plan: Plan<Result>): Promise<Result> {
    try {
      return await runWrite(() => commitPlan(plan));
    } catch (error) {
      if (!hasErrorCode(error, 'disk_full')) throw error;
      await releaseReserve(disk);
      return runWrite(() => commitPlan(plan));
    }
  }

  async function commitGroup(members: GroupMember[]): Promise<void> {
    async function planGroup(transaction: Transaction) {
      const resolvers: (() => void)[] = [];
      for (const member of members) resolvers.push(await member.plan(transaction));
      return resolvers;
    }
    try {
      for (const resolve of await runWrite(() => commitPlan(planGroup))) resolve();
    } catch (error) {
      if (members.length === 1) return members[0]?.reject(error);
      // One member's failure must not fail the others.
      for (const member of members) await commitGroup([member]);
    }
  }

  async function commitWaitingMembers(): Promise<void> {
    const members = waitingMembers.splice(0, MAX_BATCH_SIZE);
    if (waitingMembers.length > 0) void runExclusive(commitWaitingMembers);
    await commitGroup(members);
  }

  return {
    runTransaction: (plan) => runExclusive(() => commitWithReserve(plan)),
    runExclusive: (operation) => runExclusive(() => runWrite(operation)),
    runGrouped: (plan) =>
      new Promise((resolve, reject) => {
        waitingMembers.push({
          async plan(transaction) {
            const result = await plan(transaction);
            return () => resolve(result);
          },
          reject,
        });
        if (waitingMembers.length === 1) void runExclusive(commitWaitingMembers);
      }),
    async start() {
      await outbox.load();
      await usage.refresh();
      isStarted = true;
    },
    async stop() {
      isStarted = false;
      await runExclusive(() => undefined);
    },
  };
}
