import type { Migration } from '../migrate-schema';

export const relayUsageMigration: Migration = {
  name: '0004-relay-usage',
  sql: `
    CREATE TABLE relay_usage (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      month date NOT NULL,
      bytes bigint NOT NULL,
      PRIMARY KEY (user_id, month)
    );
  `,
};
