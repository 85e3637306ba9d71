import { TuckloftError } from '@tuckloft/core/contract/errors';
import { foldCase, getBaseName, getParentPath, splitPath } from '@tuckloft/core/rules/paths';
import type { Disk, DiskFile, DiskVolume } from '@tuckloft/vault/disk/disk';
import {
  countTreeBytes,
  createMemoryDirectory,
  createMemoryFile,
  getNodeStat,
  resizeMemoryFile,
  type MemoryDirectory,
  type MemoryFile,
  type MemoryNode,
} from './memory-tree';

const DEFAULT_CAPACITY_BYTES = 2_000_000_000;
/** Written apart from the node's safe-name rule, so that a test of that rule can fail. */
const WINDOWS_INVALID_NAME_PATTERN =
  /[<>:"\\|?*]|[^ -\uffff]|[. ]$|^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;

export interface MemoryDiskOptions extends Partial<Pick<DiskVolume, 'maxFileBytes' | 'nameRules'>> {
  capacityBytes?: number;
  isDurable?: boolean;
  root?: MemoryDirectory;
}

/** A name in a directory, and what is stored under it. */
interface Slot {
  parent: MemoryDirectory;
  name: string;
  node: MemoryNode | undefined;
}

/** A disk in memory. With `nameRules: 'windows'` it also ignores letter case. */
export function createMemoryDisk(options: MemoryDiskOptions = {}): Disk {
  const {
    capacityBytes = DEFAULT_CAPACITY_BYTES,
    maxFileBytes = null,
    nameRules = 'posix',
  } = options;
  const { isDurable = true, root = createMemoryDirectory() } = options;
  const listeners = new Map<() => void, MemoryNode | undefined>();
  let usedBytes = countTreeBytes(root);

  function findSlot(parent: MemoryDirectory, requestedName: string): Slot {
    const isCaseIgnored = nameRules === 'windows' && !parent.children.has(requestedName);
    const storedName = isCaseIgnored
      ? [...parent.children.keys()].find((name) => foldCase(name) === foldCase(requestedName))
      : undefined;
    const name = storedName ?? requestedName;
    return { parent, name, node: parent.children.get(name) };
  }

  function findNode(path: string): MemoryNode | undefined {
    const names = splitPath(path);
    if (names.includes('..') || names.includes('.')) throw new TuckloftError('invalid_path');
    let node: MemoryNode | undefined = root;
    for (const name of names)
      node = node?.kind === 'directory' ? findSlot(node, name).node : undefined;
    return node;
  }

  function requireDirectory(path: string): MemoryDirectory {
    const node = findNode(path);
    if (node?.kind !== 'directory') throw new TuckloftError('not_found');
    return node;
  }

  function requireSlot(path: string): Slot {
    findNode(path);
    return findSlot(requireDirectory(getParentPath(path)), getBaseName(path));
  }

  function notifyChange(directory: MemoryDirectory): void {
    for (const [listener, watched] of listeners) if (watched === directory) listener();
  }

  function checkName(name: string): void {
    if (nameRules === 'windows' && WINDOWS_INVALID_NAME_PATTERN.test(name))
      throw new TuckloftError('invalid_name');
  }

  function linkNode<Node extends MemoryNode>(
    parent: MemoryDirectory,
    name: string,
    node: Node,
  ): Node {
    checkName(name);
    parent.children.set(name, node);
    notifyChange(parent);
    return node;
  }

  function unlinkNode({ parent, name }: Slot): void {
    parent.children.delete(name);
    notifyChange(parent);
  }

  function removeNode(slot: Slot): void {
    if (!slot.node) return;
    if (slot.node.kind === 'directory' && slot.node.children.size > 0)
      throw new TuckloftError('conflict');
    usedBytes -= countTreeBytes(slot.node);
    unlinkNode(slot);
  }

  function moveNode(fromPath: string, toPath: string, canReplace: boolean): void {
    const [source, target] = [requireSlot(fromPath), requireSlot(toPath)];
    if (!source.node) throw new TuckloftError('not_found');
    checkName(getBaseName(toPath));
    if (target.node && target.node !== source.node) {
      if (!canReplace) throw new TuckloftError('conflict');
      removeNode(target);
    }
    unlinkNode(source);
    linkNode(target.parent, getBaseName(toPath), source.node);
  }

  function resizeFile(parent: MemoryDirectory, file: MemoryFile, sizeBytes: number): void {
    if (maxFileBytes !== null && sizeBytes > maxFileBytes)
      throw new TuckloftError('file_too_large');
    if (usedBytes + sizeBytes - file.sizeBytes > capacityBytes)
      throw new TuckloftError('disk_full');
    usedBytes += sizeBytes - file.sizeBytes;
    resizeMemoryFile(file, sizeBytes);
    notifyChange(parent);
  }

  return {
    isDurable,
    getVolume: async () => ({ freeBytes: capacityBytes - usedBytes, maxFileBytes, nameRules }),
    async stat(path) {
      const node = findNode(path);
      return node ? getNodeStat(node) : null;
    },
    listDirectory: async (path) =>
      [...requireDirectory(path).children].map(([name, node]) => ({ name, ...getNodeStat(node) })),
    async createDirectory(path) {
      const {
        parent,
        name,
        node = linkNode(parent, name, createMemoryDirectory()),
      } = requireSlot(path);
      if (node.kind !== 'directory') throw new TuckloftError('conflict');
    },
    async openFile(path, mode) {
      const { parent, name, node } = requireSlot(path);
      if (!node && mode === 'read') throw new TuckloftError('not_found');
      const file = node ?? linkNode(parent, name, createMemoryFile());
      if (file.kind !== 'file') throw new TuckloftError('conflict');
      return openMemoryFile(file, (sizeBytes) => resizeFile(parent, file, sizeBytes));
    },
    rename: async (fromPath, toPath) => moveNode(fromPath, toPath, false),
    replaceFile: async (fromPath, toPath) => moveNode(fromPath, toPath, true),
    async remove(path) {
      if (findNode(path)) removeNode(requireSlot(path));
    },
    flushDirectory: async (path) => void requireDirectory(path),
    watchDirectory(path, listener) {
      listeners.set(listener, findNode(path));
      return () => listeners.delete(listener);
    },
  };
}

function openMemoryFile(file: MemoryFile, resize: (sizeBytes: number) => void): DiskFile {
  return {
    async read(buffer, offset) {
      const bytes = file.buffer.subarray(
        offset,
        Math.min(file.sizeBytes, offset + buffer.byteLength),
      );
      buffer.set(bytes);
      return bytes.byteLength;
    },
    async write(buffers, startOffset) {
      let offset = startOffset;
      for (const buffer of buffers) {
        resize(Math.max(file.sizeBytes, offset + buffer.byteLength));
        file.buffer.set(buffer, offset);
        offset += buffer.byteLength;
      }
    },
    truncate: async (sizeBytes) => resize(sizeBytes),
    async setModifiedTime(modifiedAtMs) {
      file.modifiedAtMs = modifiedAtMs;
    },
    stat: async () => getNodeStat(file),
    // Memory has nothing to flush or release.
    flush: async () => undefined,
    close: async () => undefined,
  };
}
