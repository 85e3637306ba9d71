import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { PickedFile, PickedItems } from '../../features/files/picked-items';
import { getDirectoryName, pickDirectory } from './pick-directory';
import { retainFile } from './picked-files';

async function pickFiles(): Promise<PickedItems> {
  const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
  const files: PickedFile[] = [];
  for (const { uri, name, mimeType, lastModified } of assets ?? []) {
    const cachedCopy = new File(uri);
    const sizeBytes = cachedCopy.size;
    const localUri = await retainFile(cachedCopy, 'move', lastModified);
    files.push({ localUri, relativePath: name, sizeBytes, mimeType });
  }
  return { files, emptyFolderPaths: [] };
}

/** iOS revokes access to a picked folder when the app ends, so its files are cloned. */
async function getDurableUri(file: File): Promise<string> {
  return Platform.OS === 'ios' ? retainFile(file, 'copy', file.lastModified ?? 0) : file.uri;
}

async function collectDirectory(directory: Directory, path: string, items: PickedItems) {
  const children = directory.list();
  if (children.length === 0) items.emptyFolderPaths.push(path);
  for (const child of children) {
    const relativePath = `${path}/${child.name}`;
    if (child instanceof Directory) await collectDirectory(child, relativePath, items);
    else
      items.files.push({
        localUri: await getDurableUri(child),
        relativePath,
        sizeBytes: child.size,
      });
  }
}

async function pickFolder(): Promise<PickedItems> {
  const items: PickedItems = { files: [], emptyFolderPaths: [] };
  const directory = await pickDirectory();
  if (directory) await collectDirectory(directory, getDirectoryName(directory), items);
  return items;
}

export function pickItems(kind: 'files' | 'folder'): Promise<PickedItems> {
  return kind === 'files' ? pickFiles() : pickFolder();
}
