import { mediaFieldsSchema } from '@tuckloft/core/contract/models/file-entry';
import { listFiles } from '@tuckloft/core/file-index/file-queries';
import * as z from 'zod';
import { createOperationRunner } from '../operations/operation-runner';
import type { StorageServices } from '../storage-services';
import type { Catalog, MediaFieldsUpdate } from './catalog';
import { checkContent, readLiveContent } from './content';
import { addRecord, type Transaction } from './transaction';

const { takenAt, width, height, durationMs } = mediaFieldsSchema.shape;
/** A damaged file can give any value. The hub would refuse it, and with it every later change. */
const decodedFieldsSchema = z.object({
  takenAt: takenAt.catch(undefined),
  width: width.catch(undefined),
  height: height.catch(undefined),
  durationMs: durationMs.catch(undefined),
});

async function planMediaUpdates(
  transaction: Transaction,
  updates: MediaFieldsUpdate[],
): Promise<void> {
  for (const { fileId, contentHash, fields } of updates) {
    const file = await transaction.index.findFile(fileId);
    if (file?.contentHash !== contentHash) continue;
    const updatedFile = { ...file, ...decodedFieldsSchema.parse(fields) };
    if (JSON.stringify(updatedFile) !== JSON.stringify(file))
      addRecord(transaction, 'update', updatedFile);
  }
}

export function createCatalog(services: StorageServices): Catalog {
  const { index, database, writer, outbox } = services;
  return {
    findFile: index.findFile,
    findFileByPath: index.findFileByPath,
    getDiskPath: index.getDiskPath,
    subscribe: outbox.subscribe,
    listFiles: (spaceId, query) => listFiles(database, spaceId, query),
    readContent: (file, range) => readLiveContent(services, file, range),
    checkContent: (file, signal) => checkContent(services, file, signal),
    runOperation: createOperationRunner(services),
    updateMediaFields: (updates) =>
      writer.runTransaction((transaction) => planMediaUpdates(transaction, updates)),
  };
}
