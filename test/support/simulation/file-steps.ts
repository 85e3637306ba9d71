import type { FileEntry } from '@tuckloft/core/contract/models/file-entry';
import type { FileOperation } from '@tuckloft/core/contract/models/file-operation';
import { joinPath } from '@tuckloft/core/rules/paths';
import type { QueuedUpload } from '@tuckloft/core/transfers/transfer-queue';
import { hashContent } from '../vault/space-client';
import { listIndexedFiles } from './invariants';
import type { FileStep } from './simulation-steps';
import type { World } from './simulation-world';

/** Every text of one note starts alike, so a send is recognized after a concurrent edit. */
function getNotePrefix(text: string): string {
  return text.slice(0, text.indexOf(':') + 1);
}

export async function runFileStep(world: World, step: FileStep): Promise<void> {
  const { history } = world;
  const { parentPath, name } = step;
  const { transfers } = world.phones[step.phoneIndex].getAccount();
  const node = world.nodes[step.nodeIndex];
  const spaceId = step.isSharedSpace ? node.sharedSpaceId : node.privateSpaceId;
  const textNumber = history.notesByHash.size;

  async function uploadText(id: string, text: string, upload: Omit<QueuedUpload, 'content'>) {
    history.notesByHash.set(hashContent(text), text);
    for (const transferId of await transfers.enqueueUploads(id, [
      { ...upload, content: { text } },
    ])) {
      history.writes.push({ transferId, node, textPrefix: text });
    }
  }

  async function sendEntry(entry: FileEntry, text: string | undefined): Promise<void> {
    const target = world.nodes[step.nodeIndex === 0 ? 1 : 0];
    const destination = { spaceId: target.privateSpaceId, parentPath };
    for (const transferId of await transfers.enqueueSends([entry], destination)) {
      if (text) history.writes.push({ transferId, node: target, textPrefix: getNotePrefix(text) });
    }
  }

  if (step.type === 'upload') {
    return uploadText(spaceId, `note ${textNumber}: original.`, {
      path: joinPath(parentPath, name),
    });
  }
  const file = await chooseEntry(world, step);
  if (!file) return;
  const { id: fileId, version } = file;
  const noteText = history.notesByHash.get(file.contentHash) ?? '';
  const startAction = (operation: FileOperation) =>
    world.startTask(transfers.runFileAction({ ...file, operation }));

  switch (step.type) {
    case 'edit':
      history.replacedTexts.add(noteText);
      return uploadText(file.spaceId, `${getNotePrefix(noteText)} edit ${textNumber}.`, {
        path: file.path,
        base: { fileId, version },
      });
    case 'move':
    case 'copy':
      return startAction({
        type: step.type,
        fileId,
        spaceId,
        parentPath,
        name: noteText ? name : file.name,
      });
    case 'delete':
      history.deletedFiles.push(file);
      return startAction({ type: 'delete', fileId, baseVersion: version });
    case 'restore':
      return startAction({ type: 'restore', fileId });
    case 'send':
      return sendEntry(file, noteText);
  }
}

async function chooseEntry(
  { history, nodes }: World,
  step: FileStep,
): Promise<FileEntry | undefined> {
  const { getVault, privateSpaceId, sharedSpaceId } = nodes[step.nodeIndex];
  const files =
    step.type === 'restore'
      ? history.deletedFiles
      : await listIndexedFiles((await getVault()).context.database);
  const candidates = files
    .filter(({ spaceId }) => spaceId === privateSpaceId || spaceId === sharedSpaceId)
    .filter(({ contentHash }) => step.type !== 'edit' || history.notesByHash.has(contentHash));
  return candidates[step.entryIndex % candidates.length];
}
