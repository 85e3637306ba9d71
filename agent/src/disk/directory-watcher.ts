import { watch, type FSWatcher } from 'node:fs';
import { dirname, join } from 'node:path';

export type WatchDirectory = (systemPath: string, listener: () => void) => (() => void) | null;

/** Returns null when the system has no watch left or cannot watch this file system. */
function startWatch(
  systemPath: string,
  recursive: boolean,
  onEvent: (relativePath: string | null) => void,
): FSWatcher | null {
  try {
    return watch(systemPath, { recursive, persistent: false }, (_event, name) => onEvent(name)).on(
      'error',
      () => onEvent(null),
    );
  } catch {
    // The scanner answers a missing watch with more frequent scans.
    return null;
  }
}

/** For Linux, which has no recursive watch. */
export const watchSingleDirectory: WatchDirectory = (systemPath, listener) => {
  const watcher = startWatch(systemPath, false, listener);
  return watcher && (() => watcher.close());
};

/** Shares one recursive watch. On Windows, a watch on a subdirectory would block renaming its parent. */
export function createTreeWatcher(rootPath: string): WatchDirectory {
  const listenersByPath = new Map<string, Set<() => void>>();
  let watcher: FSWatcher | null = null;

  function dispatchEvent(relativePath: string | null): void {
    // An event without a path means that the system dropped some.
    const paths =
      relativePath === null
        ? [...listenersByPath.keys()]
        : [dirname(join(rootPath, relativePath)), join(rootPath, relativePath)];
    for (const path of paths) listenersByPath.get(path)?.forEach((listener) => listener());
  }

  return (systemPath, listener) => {
    watcher ??= startWatch(rootPath, true, dispatchEvent);
    if (!watcher) return null;
    const listeners = listenersByPath.get(systemPath) ?? new Set();
    listenersByPath.set(systemPath, listeners.add(listener));
    return () => {
      listeners.delete(listener);
      if (listeners.size === 0) listenersByPath.delete(systemPath);
      if (listenersByPath.size > 0) return;
      watcher?.close();
      watcher = null;
    };
  };
}
