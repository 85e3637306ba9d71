import { randomBytes } from 'node:crypto';
import { dropDatabase, ensureDatabase } from '@tuckloft/dev/server/postgres';

export interface TestDatabase {
  databaseUrl: string;
  drop(): Promise<void>;
}

export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `tuckloft_test_${randomBytes(6).toString('hex')}`;
  return { databaseUrl: await ensureDatabase(name), drop: () => dropDatabase(name) };
}
