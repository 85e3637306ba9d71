import type { Account } from '../client/account';

/** The parts of an account that backing up, freeing and restoring use. */
export type BackupContext = Pick<
  Account,
  | 'installId'
  | 'clock'
  | 'logger'
  | 'networkMonitor'
  | 'createHasher'
  | 'database'
  | 'nodes'
  | 'getSpaceConnection'
  | 'uploader'
>;
