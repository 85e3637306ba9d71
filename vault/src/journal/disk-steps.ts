import { awaitAll } from '@tuckloft/core/async/await-all';
import { hasErrorCode } from '@tuckloft/core/contract/errors';
import { getParentPath } from '@tuckloft/core/rules/paths';
import * as z from 'zod';
import type { Disk, DiskStat } from '../disk/disk';
import { STAGING_DIRECTORY } from '../storage/layout';

/** A transaction changes the disk only through these steps, and each of them can be undone. */
export const diskStepSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('createDirectory'), toPath: z.string() }),
  z.object({
    type: z.literal('rename'),
    fromPath: z.string(),
    toPath: z.string(),
    /** Given for staged content, so that an undo never takes a file that another program wrote. */
    stat: z.object({ sizeBytes: z.number(), modifiedAtMs: z.number() }).optional(),
  }),
]);
export type DiskStep = z.infer<typeof diskStepSchema>;

function isFromStaging(step: DiskStep): boolean {
  return step.type === 'rename' && getParentPath(step.fromPath) === STAGING_DIRECTORY;
}

/** The directories that content other than staged content leaves. */
function listSourceDirectories(steps: DiskStep[]): string[] {
  return steps.flatMap((step) =>
    step.type === 'rename' && !isFromStaging(step) ? getParentPath(step.fromPath) : [],
  );
}

function listChangedDirectories(steps: DiskStep[]): string[] {
  return [...steps.map(({ toPath }) => getParentPath(toPath)), ...listSourceDirectories(steps)];
}

async function flushDirectories(disk: Disk, paths: string[]): Promise<void> {
  await awaitAll([...new Set(paths)].map((path) => disk.flushDirectory(path)));
}

async function flushExistingDirectories(disk: Disk, paths: string[]): Promise<void> {
  for (const path of new Set(paths)) {
    if (await disk.stat(path)) await disk.flushDirectory(path);
  }
}

function applyStep(disk: Disk, step: DiskStep): Promise<void> {
  return step.type === 'rename'
    ? disk.rename(step.fromPath, step.toPath)
    : disk.createDirectory(step.toPath);
}

/** Runs `steps` and makes them durable. */
export async function applySteps(disk: Disk, steps: DiskStep[]): Promise<void> {
  const unflushedParents: string[] = [];
  for (const step of steps.filter((step) => !isFromStaging(step))) {
    if (step.type === 'createDirectory') unflushedParents.push(getParentPath(step.toPath));
    // A power cut that kept a rename but not its new directory would leave the content unreachable.
    else await flushDirectories(disk, unflushedParents.splice(0));
    await applyStep(disk, step);
  }
  // No step depends on staged content being in place, so those renames run last and together.
  await awaitAll(steps.filter(isFromStaging).map((step) => applyStep(disk, step)));
  await flushDirectories(disk, listChangedDirectories(steps));
}

function isResultOf(step: DiskStep, stat: DiskStat | null): boolean {
  if (step.type === 'createDirectory') return stat?.kind === 'directory';
  if (!step.stat) return stat !== null;
  return stat?.sizeBytes === step.stat.sizeBytes && stat.modifiedAtMs === step.stat.modifiedAtMs;
}

async function listAppliedSteps(disk: Disk, steps: DiskStep[]): Promise<DiskStep[]> {
  const appliedSteps: DiskStep[] = [];
  // What is at such a path is the old content, although a later step names it as its destination.
  const occupiedPaths = new Set<string>();
  for (const step of steps) {
    if (!occupiedPaths.has(step.toPath) && isResultOf(step, await disk.stat(step.toPath))) {
      appliedSteps.push(step);
    } else if (step.type === 'rename') {
      occupiedPaths.add(step.fromPath);
    }
  }
  return appliedSteps;
}

async function undoStep(disk: Disk, step: DiskStep): Promise<void> {
  if (step.type === 'createDirectory') return disk.remove(step.toPath);
  // Content may be staged in a temporary directory, which does not always survive a power cut.
  if (step.stat) await disk.createDirectory(getParentPath(step.fromPath));
  await disk.rename(step.toPath, step.fromPath);
}

/** Durably reverses those of `steps` that happened. It is safe to repeat after an interruption. */
export async function undoSteps(disk: Disk, steps: DiskStep[]): Promise<void> {
  for (const step of (await listAppliedSteps(disk, steps)).reverse()) {
    // Content must have left a directory durably before that directory is removed.
    if (step.type === 'createDirectory')
      await flushExistingDirectories(disk, listSourceDirectories(steps));
    try {
      await undoStep(disk, step);
    } catch (error) {
      // Another program has used the path since, and what it put there stays.
      if (!hasErrorCode(error, 'conflict', 'not_found')) throw error;
    }
  }
  await flushExistingDirectories(disk, listChangedDirectories(steps));
}
