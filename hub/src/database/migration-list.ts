import { remoteAppsMigration } from '../remote-apps/remote-apps-migration';
import type { Migration } from './migrate-schema';
import { accountsMigration } from './migrations/accounts';
import { filesMigration } from './migrations/files';
import { nodesMigration } from './migrations/nodes';
import { relayUsageMigration } from './migrations/relay-usage';

export const MIGRATIONS: Migration[] = [
  accountsMigration,
  nodesMigration,
  filesMigration,
  relayUsageMigration,
  remoteAppsMigration,
];
