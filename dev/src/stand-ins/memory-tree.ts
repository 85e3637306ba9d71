import type { DiskStat } from '@tuckloft/vault/disk/disk';
import { v4 as createUuid } from 'uuid';

export interface MemoryFile {
  kind: 'file';
  inode: string;
  modifiedAtMs: number;
  sizeBytes: number;
  /** May be longer than `sizeBytes`; the rest is zero. */
  buffer: Uint8Array;
}

export interface MemoryDirectory {
  kind: 'directory';
  inode: string;
  children: Map<string, MemoryNode>;
}

export type MemoryNode = MemoryFile | MemoryDirectory;

export function createMemoryDirectory(): MemoryDirectory {
  return { kind: 'directory', inode: createUuid(), children: new Map() };
}

export function createMemoryFile(): MemoryFile {
  return {
    kind: 'file',
    inode: createUuid(),
    modifiedAtMs: Date.now(),
    sizeBytes: 0,
    buffer: new Uint8Array(),
  };
}

export function getNodeStat(node: MemoryNode): DiskStat {
  const { kind, inode } = node;
  if (node.kind === 'directory') return { kind, inode, sizeBytes: 0, modifiedAtMs: 0 };
  return { kind, inode, sizeBytes: node.sizeBytes, modifiedAtMs: node.modifiedAtMs };
}

export function countTreeBytes(node: MemoryNode): number {
  if (node.kind === 'file') return node.sizeBytes;
  return [...node.children.values()].reduce((total, child) => total + countTreeBytes(child), 0);
}

export function resizeMemoryFile(file: MemoryFile, sizeBytes: number): void {
  if (sizeBytes > file.buffer.byteLength) {
    const buffer = new Uint8Array(Math.max(sizeBytes, Math.ceil(file.buffer.byteLength * 1.5)));
    buffer.set(file.buffer);
    file.buffer = buffer;
  }
  file.buffer.fill(0, sizeBytes, file.sizeBytes);
  file.sizeBytes = sizeBytes;
  file.modifiedAtMs = Date.now();
}
