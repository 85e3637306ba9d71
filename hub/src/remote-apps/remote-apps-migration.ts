import type { Migration } from '../database/migrate-schema';

export const remoteAppsMigration: Migration = {
  name: '0005-remote-apps',
  sql: `
    CREATE TABLE remote_apps (
      id uuid PRIMARY KEY,
      node_id uuid NOT NULL REFERENCES nodes (id) ON DELETE CASCADE,
      owner_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
      secret_ref uuid NOT NULL,
      settings jsonb NOT NULL
    );
    CREATE INDEX remote_apps_owner_node ON remote_apps (owner_id, node_id);
  `,
};
