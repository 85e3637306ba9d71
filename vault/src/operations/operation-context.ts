import type { FileOperation } from '@tuckloft/core/contract/models/file-operation';
import type { Caller } from '../access/gate';
import type { StoredFile } from '../catalog/stored-file';
import type { Transaction } from '../catalog/transaction';
import type { StorageServices } from '../storage-services';

export type OperationOf<Type extends FileOperation['type']> = Extract<
  FileOperation,
  { type: Type }
>;

export interface OperationContext {
  services: StorageServices;
  caller: Caller;
  /** Commits `plan` together with the record that makes a repeated operation return its result. */
  commit(plan: (transaction: Transaction) => Promise<StoredFile>): Promise<StoredFile>;
}
