import type { PickedItems } from '@tuckloft/app/src/features/files/picked-items';
import type { ChosenFile, PickedFileStore } from './picked-file-store';

/** Resolves to no files when the user cancels. */
function showFileChooser(kind: 'files' | 'folder'): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    multiple: true,
    hidden: true,
    webkitdirectory: kind === 'folder',
  });
  document.body.append(input);
  return new Promise<File[]>((resolve) => {
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  }).finally(() => input.remove());
}

export async function pickItems(
  store: PickedFileStore,
  kind: 'files' | 'folder',
): Promise<PickedItems> {
  const files = await showFileChooser(kind);
  const chosenFiles = files.map((file) => ({
    file,
    relativePath: file.webkitRelativePath || file.name,
  }));
  return { files: await store.retainFiles(chosenFiles), emptyFolderPaths: [] };
}

function isDirectoryEntry(entry: FileSystemEntry | null): entry is FileSystemDirectoryEntry {
  return entry?.isDirectory === true;
}

function isFileEntry(entry: FileSystemEntry): entry is FileSystemFileEntry {
  return entry.isFile;
}

async function listChildren(directory: FileSystemDirectoryEntry): Promise<FileSystemEntry[]> {
  const reader = directory.createReader();
  const children: FileSystemEntry[] = [];
  // Each call returns at most 100 entries.
  for (;;) {
    const batch = await new Promise<FileSystemEntry[]>((resolve, reject) =>
      reader.readEntries(resolve, reject),
    );
    if (batch.length === 0) return children;
    children.push(...batch);
  }
}

/** Call it during the `drop` event: the browser empties `dataTransfer` afterwards. */
export async function readDroppedItems(
  store: PickedFileStore,
  dataTransfer: DataTransfer,
): Promise<PickedItems> {
  const droppedItems = Array.from(dataTransfer.items, (item) => ({
    entry: item.webkitGetAsEntry(),
    file: item.getAsFile(),
  }));
  const files: ChosenFile[] = [];
  const emptyFolderPaths: string[] = [];

  async function collectEntry(entry: FileSystemEntry, relativePath: string) {
    if (isFileEntry(entry)) {
      const file = await new Promise<File>((resolve, reject) => entry.file(resolve, reject));
      files.push({ file, relativePath });
    } else if (isDirectoryEntry(entry)) {
      const children = await listChildren(entry);
      if (children.length === 0) emptyFolderPaths.push(relativePath);
      for (const child of children) await collectEntry(child, `${relativePath}/${child.name}`);
    }
  }

  for (const { entry, file } of droppedItems) {
    if (isDirectoryEntry(entry)) await collectEntry(entry, entry.name);
    else if (file) files.push({ file, relativePath: file.name });
  }
  return { files: await store.retainFiles(files), emptyFolderPaths };
}
