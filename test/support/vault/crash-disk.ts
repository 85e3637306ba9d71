import { getParentPath, splitPath } from '@tuckloft/core/rules/paths';
import { createMemoryDisk } from '@tuckloft/dev/stand-ins/memory-disk';
import {
  createMemoryDirectory,
  type MemoryDirectory,
  type MemoryFile,
  type MemoryNode,
} from '@tuckloft/dev/stand-ins/memory-tree';
import type { Disk } from '@tuckloft/vault/disk/disk';
import { interceptDisk, type DiskCall } from './intercepted-disk';

const NAME_CHANGING_CALLS: DiskCall['name'][] = [
  'createDirectory',
  'openFile',
  'rename',
  'replaceFile',
  'remove',
];

/** Which unflushed state a crash keeps. A killed process keeps both, and a power cut may keep neither. */
export interface CrashOutcome {
  keepsNames: boolean;
  keepsContent: boolean;
}

export interface CrashDisk {
  disk: Disk;
  /** Returns the tree that a crash at this moment would leave. Pass it to `createCrashDisk`. */
  getTreeAfterCrash(outcome: CrashOutcome): MemoryDirectory;
}

interface NameChange {
  directory: MemoryDirectory;
  name: string;
  node: MemoryNode | undefined;
}

function copyFile(file: MemoryFile): MemoryFile {
  return { ...file, buffer: file.buffer.slice(0, file.sizeBytes) };
}

function listNameChanges(
  directory: MemoryDirectory,
  before: Map<string, MemoryNode>,
): NameChange[] {
  return [...new Set([...before.keys(), ...directory.children.keys()])]
    .filter((name) => before.get(name) !== directory.children.get(name))
    .map((name) => ({ directory, name, node: directory.children.get(name) }));
}

/**
 * A memory disk that promises no more than POSIX does. Content is durable after its file's flush,
 * and a name after its directory's. A rename is atomic, and changes of one name keep their order.
 */
export function createCrashDisk(root = createMemoryDirectory()): CrashDisk {
  const durableChildren = new Map<MemoryDirectory, Map<string, MemoryNode>>();
  const durableFiles = new Map<MemoryFile, MemoryFile>();
  let unflushedCalls: NameChange[][] = [];

  function markDurable(node: MemoryNode): void {
    if (node.kind === 'file') return void durableFiles.set(node, copyFile(node));
    durableChildren.set(node, new Map(node.children));
    node.children.forEach(markDurable);
  }

  function findNode(path: string): MemoryNode | undefined {
    return splitPath(path).reduce<MemoryNode | undefined>(
      (node, name) => (node?.kind === 'directory' ? node.children.get(name) : undefined),
      root,
    );
  }

  function flushNames(flushedDirectory: MemoryNode | undefined): void {
    const flushedCalls: NameChange[][] = [];
    const isNeeded = ({ directory, name }: NameChange) =>
      directory === flushedDirectory ||
      flushedCalls.flat().some((later) => later.directory === directory && later.name === name);
    for (const changes of unflushedCalls.toReversed()) {
      if (changes.some(isNeeded)) flushedCalls.unshift(changes);
    }
    unflushedCalls = unflushedCalls.filter((changes) => !flushedCalls.includes(changes));
    for (const { directory, name, node } of flushedCalls.flat()) {
      const children = durableChildren.get(directory) ?? new Map<string, MemoryNode>();
      durableChildren.set(directory, children);
      if (node) children.set(name, node);
      else children.delete(name);
    }
  }

  /** The memory disk acts before it returns its promise, so no other call comes in between. */
  function recordNameChanges<Result>(
    { path, toPath = path }: DiskCall,
    proceed: () => Result,
  ): Result {
    const directories = [...new Set([path, toPath].map((each) => findNode(getParentPath(each))))];
    const snapshots = directories
      .filter((node) => node?.kind === 'directory')
      .map((directory) => ({ directory, before: new Map(directory.children) }));
    const result = proceed();
    const changes = snapshots.flatMap(({ directory, before }) =>
      listNameChanges(directory, before),
    );
    if (changes.length > 0) unflushedCalls.push(changes);
    return result;
  }

  function copySurvivingTree(directory: MemoryDirectory, outcome: CrashOutcome): MemoryDirectory {
    const children = new Map<string, MemoryNode>();
    for (const [name, node] of (outcome.keepsNames
      ? directory.children
      : durableChildren.get(directory)) ?? []) {
      if (node.kind === 'directory') children.set(name, copySurvivingTree(node, outcome));
      else
        children.set(
          name,
          copyFile(
            outcome.keepsContent ? node : (durableFiles.get(node) ?? { ...node, sizeBytes: 0 }),
          ),
        );
    }
    return { ...directory, children };
  }

  markDurable(root);
  return {
    disk: interceptDisk(createMemoryDisk({ root }), (call, proceed) => {
      const node = findNode(call.path);
      if (call.name === 'flush' && node) markDurable(node);
      if (call.name === 'flushDirectory') flushNames(node);
      return NAME_CHANGING_CALLS.includes(call.name) ? recordNameChanges(call, proceed) : proceed();
    }),
    getTreeAfterCrash: (outcome) => copySurvivingTree(root, outcome),
  };
}
