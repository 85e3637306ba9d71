import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { FileOperation } from '@tuckloft/core/contract/models/file-operation';
import type { Caller } from '../access/gate';
import type { Catalog } from '../catalog/catalog';
import { prepareFolder } from '../catalog/placement';
import type { StoredFile } from '../catalog/stored-file';
import { findPlannedFile, type Transaction } from '../catalog/transaction';
import type { StorageServices } from '../storage-services';
import { copyEntry } from './copy-entry';
import { moveEntry } from './move-entry';
import type { OperationContext, OperationOf } from './operation-context';
import { planTrash, restoreEntry } from './trash-entry';

function createFolder(
  { services, caller, commit }: OperationContext,
  { spaceId, path }: OperationOf<'createFolder'>,
) {
  return commit(async (transaction) => {
    services.gate.authorizeSpace(caller, spaceId, 'readwrite');
    await prepareFolder(transaction, spaceId, path, caller);
    const folder = await findPlannedFile(transaction, spaceId, path);
    if (!folder) throw new TuckloftError('invalid_path', 'Enter a name for the folder');
    return folder;
  });
}

function dispatchOperation(
  context: OperationContext,
  operation: FileOperation,
): Promise<StoredFile> {
  switch (operation.type) {
    case 'createFolder':
      return createFolder(context, operation);
    case 'move':
      return moveEntry(context, operation);
    case 'copy':
      return copyEntry(context, operation);
    case 'delete':
      return context.commit((transaction) => planTrash(context, transaction, operation));
    case 'restore':
      return restoreEntry(context, operation);
  }
}

export function createOperationRunner(services: StorageServices): Catalog['runOperation'] {
  const { gate, index, storage, writer } = services;
  const runningOperations = new Map<string, Promise<StoredFile>>();

  async function runOnce(
    caller: Caller,
    operationKey: string,
    operation: FileOperation,
  ): Promise<StoredFile> {
    const firstResult = await index.findOperationResult(operationKey);
    if (firstResult) return firstResult;

    function commit(plan: (transaction: Transaction) => Promise<StoredFile>): Promise<StoredFile> {
      return writer.runTransaction(async (transaction) => {
        const file = await plan(transaction);
        transaction.records.push({ type: 'operation', at: transaction.at, file, operationKey });
        return file;
      });
    }
    return dispatchOperation({ services, caller, commit }, operation);
  }

  return async (caller, operationId, operation) => {
    gate.requireUser(caller);
    storage.requireOpen();
    // The key includes the user, so nobody can read another's result by repeating their id.
    const operationKey = `${caller.userId}:${operationId}`;
    let running = runningOperations.get(operationKey);
    if (!running) {
      running = runOnce(caller, operationKey, operation).finally(() =>
        runningOperations.delete(operationKey),
      );
      runningOperations.set(operationKey, running);
    }
    return { ...(await running), deleted: operation.type === 'delete' };
  };
}
