import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createDelayedCall } from '../async/delayed-call';
import type { Account } from '../client/account';
import { TuckloftError } from '../contract/errors';
import type { FileEntry } from '../contract/models/file-entry';
import { createNodeContentSource } from '../gateway/node-content-source';
import { hashStream, streamBytes } from '../streams/byte-stream';
import type { Transfer } from '../transfers/transfer';
import { openSavedDraft, type Draft, type PendingSave } from './draft';
import { applyEdit, toEditorText } from './editor-text';
import { assertTextSize, readTextFile } from './text-file';

const DRAFT_WRITE_DELAY_MS = 300;

export interface EditorState {
  file: FileEntry;
  /** `pending`: the text is in the transfer queue, and has not reached the node yet. */
  status: 'saved' | 'edited' | 'pending';
  /** The file has a newer version than the one that is being edited. */
  isOutdated: boolean;
  /** The last save replaced another edit, which the node kept as a conflict copy. */
  hasConflictCopy: boolean;
}

export interface EditorSession {
  store: StoreApi<EditorState>;
  initialText: string;
  setText(editorText: string): void;
  /** Resolves once the upload ends, which may be long after going offline. The draft outlives a failure. */
  saveText(): Promise<void>;
  /** Ends the session without keeping its edits. */
  discardDraft(): Promise<void>;
  close(): Promise<void>;
}

/** Opens the file's draft, or else its content. Throws `unsupported` when it is not editable. */
export async function openEditorSession(
  account: Account,
  fileId: string,
  signal: AbortSignal,
): Promise<EditorSession> {
  const { files, transfers, clock, logger } = account;
  const savedDraft = await openSavedDraft(account.database, fileId);
  const restoredDraft = await savedDraft.read();
  const openedFile = await files.getFile(fileId);
  const source = createNodeContentSource(
    account.getSpaceConnection(openedFile.spaceId),
    openedFile,
  );
  const draft: Draft = restoredDraft ?? {
    baseVersion: openedFile.version,
    fileText: await readTextFile(source, signal),
    pendingSave: null,
  };
  const originalFileText = draft.fileText;
  const store = createStore<EditorState>(() => ({
    file: openedFile,
    status: 'saved',
    isOutdated: false,
    hasConflictCopy: false,
  }));
  const runExclusive = pLimit(1);
  const logFailure = (err: unknown) => logger.warn({ err }, 'draft update failed');
  const delayedWrite = createDelayedCall(clock, DRAFT_WRITE_DELAY_MS, () => void writeDraft());
  let editorText = toEditorText(originalFileText);
  let isSending = draft.pendingSave !== null;
  let isClosed = false;

  function hashCurrentText() {
    draft.fileText = applyEdit(originalFileText, editorText);
    return hashStream(streamBytes(new TextEncoder().encode(draft.fileText)), account.createHasher);
  }

  /** Derives the state by comparing hashes, and keeps a draft for as long as the node lacks the text. */
  async function reconcileDraft(file = store.getState().file) {
    if (draft.pendingSave?.contentHash === file.contentHash) {
      store.setState({ hasConflictCopy: file.version > draft.baseVersion + 1 });
      draft.baseVersion = file.version;
      draft.pendingSave = null;
    }
    const wasSaved = store.getState().status === 'saved';
    const { contentHash } = await hashCurrentText();
    const isSaved = wasSaved || (contentHash === file.contentHash && !draft.pendingSave);
    const isPending = isSending && contentHash === draft.pendingSave?.contentHash;
    const unsavedStatus = isPending ? 'pending' : 'edited';
    await savedDraft.write(isSaved ? null : draft);
    store.setState({ file, isOutdated: file.version > draft.baseVersion });
    // A pending write means that the text was edited again meanwhile.
    if (!delayedWrite.isPending()) store.setState({ status: isSaved ? 'saved' : unsavedStatus });
  }

  async function refreshFile() {
    const file = await files.getFile(fileId);
    // The replica lags behind a save that reached the node while the hub was down.
    if (file.version >= draft.baseVersion) await reconcileDraft(file);
  }

  function runInBackground(task: () => Promise<void>): Promise<void> {
    return runExclusive(task).catch(logFailure);
  }

  async function enqueueSave(): Promise<PendingSave> {
    const { contentHash, sizeBytes } = await hashCurrentText();
    assertTextSize(sizeBytes);
    const { spaceId, path } = store.getState().file;
    // Two queued saves with one base version would conflict with each other.
    await transfers.cancelTransfers(draft.pendingSave?.transferIds ?? []);
    const transferIds = await transfers.enqueueUploads(spaceId, [
      { path, content: { text: draft.fileText }, base: { fileId, version: draft.baseVersion } },
    ]);
    const pendingSave = { transferIds, contentHash };
    draft.pendingSave = pendingSave;
    isSending = true;
    await reconcileDraft();
    return pendingSave;
  }

  async function waitForSave(pendingSave: PendingSave): Promise<Transfer | undefined> {
    const [transfer] = await transfers.waitForTransfers(pendingSave.transferIds);
    await runInBackground(async () => {
      if (isClosed || draft.pendingSave !== pendingSave) return;
      isSending = false;
      const { file } = store.getState();
      const version = transfer?.fileVersion;
      await reconcileDraft(
        version ? { ...file, version, contentHash: pendingSave.contentHash } : file,
      );
      await refreshFile();
    });
    return transfer;
  }

  async function saveText() {
    await writeDraft();
    const transfer = await waitForSave(await runExclusive(enqueueSave));
    if (transfer?.state === 'failed') {
      throw new TuckloftError(transfer.errorCode ?? 'internal', transfer.error ?? undefined);
    }
  }

  function writeDraft(): Promise<void> {
    delayedWrite.cancel();
    return runInBackground(reconcileDraft);
  }

  function stopSession() {
    isClosed = true;
    delayedWrite.cancel();
    unsubscribe();
    removeCloseTask();
  }

  async function close() {
    if (isClosed) return;
    stopSession();
    await writeDraft();
  }

  if (restoredDraft) {
    store.setState({ status: 'edited' });
    await reconcileDraft();
  }
  if (draft.pendingSave) waitForSave(draft.pendingSave).catch(logFailure);
  const removeCloseTask = account.addCloseTask(close);
  const unsubscribe = files.subscribeToChanges(({ events }) => {
    if (events.some((event) => event.fileId === fileId)) void runInBackground(refreshFile);
  });

  return {
    store,
    initialText: editorText,
    setText(text) {
      editorText = text;
      store.setState({ status: 'edited' });
      delayedWrite.schedule();
    },
    saveText,
    async discardDraft() {
      stopSession();
      await runExclusive(() => savedDraft.write(null));
    },
    close,
  };
}
