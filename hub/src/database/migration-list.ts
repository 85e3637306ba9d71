import type { Migration } from './migrate-schema';
import { accountsMigration } from './migrations/accounts';
import { filesMigration } from './migrations/files';
import { nodesMigration } from './migrations/nodes';

export const MIGRATIONS: Migration[] = [accountsMigration, nodesMigration, filesMigration];
