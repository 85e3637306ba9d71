import type { Migration } from '../migrate-schema';

export const nodesMigration: Migration = {
  name: '0002-nodes',
  sql: `
    CREATE TABLE nodes (
      id uuid PRIMARY KEY,
      public_key text NOT NULL,
      owner_id uuid REFERENCES users,
      last_owner_id uuid,
      pairing_id uuid,
      name text NOT NULL,
      platform text NOT NULL,
      agent_version text NOT NULL,
      capabilities jsonb NOT NULL,
      report jsonb NOT NULL,
      manifest jsonb,
      quota_bytes bigint,
      is_shared_space_enabled boolean NOT NULL,
      is_read_only boolean NOT NULL,
      former_space_ids uuid[] NOT NULL,
      mirror_node_id uuid REFERENCES nodes ON DELETE SET NULL,
      access_version bigint NOT NULL,
      revision bigint NOT NULL,
      last_seen_at timestamptz NOT NULL
    ) WITH (fillfactor = 70);
    CREATE INDEX nodes_by_owner ON nodes (owner_id);
    CREATE INDEX nodes_by_mirror ON nodes (mirror_node_id) WHERE mirror_node_id IS NOT NULL;

    CREATE TABLE pairing_codes (
      code_hash text PRIMARY KEY,
      node_id uuid NOT NULL REFERENCES nodes ON DELETE CASCADE,
      expires_at timestamptz NOT NULL
    );
    CREATE INDEX pairing_codes_by_node ON pairing_codes (node_id);

    CREATE TABLE node_alerts (
      node_id uuid NOT NULL REFERENCES nodes ON DELETE CASCADE,
      kind text NOT NULL,
      severity bigint NOT NULL,
      sent_at timestamptz NOT NULL,
      PRIMARY KEY (node_id, kind)
    );

    CREATE TABLE spaces (
      id uuid PRIMARY KEY,
      account_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      node_id uuid REFERENCES nodes,
      last_node_id uuid NOT NULL,
      kind text NOT NULL,
      owner_user_id uuid REFERENCES users ON DELETE SET NULL,
      owner_email text,
      listing_id uuid NOT NULL,
      attached_at timestamptz NOT NULL
    );
    CREATE INDEX spaces_by_node ON spaces (node_id);
    CREATE INDEX spaces_by_account ON spaces (account_id);
    CREATE INDEX spaces_by_owner ON spaces (owner_user_id);

    CREATE TABLE grants (
      id uuid PRIMARY KEY,
      account_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      node_id uuid REFERENCES nodes,
      last_node_id uuid NOT NULL,
      user_id uuid NOT NULL,
      email text NOT NULL,
      access text NOT NULL,
      quota_bytes bigint,
      last_backup_at timestamptz,
      created_at timestamptz NOT NULL,
      revoked_at timestamptz,
      erasable_at timestamptz,
      is_erasable boolean NOT NULL,
      UNIQUE (node_id, email)
    );
    CREATE INDEX grants_by_user ON grants (user_id);
    CREATE INDEX grants_by_account ON grants (account_id);

    CREATE TABLE invites (
      code text PRIMARY KEY,
      node_id uuid NOT NULL REFERENCES nodes ON DELETE CASCADE,
      access text NOT NULL,
      expires_at timestamptz NOT NULL,
      used_by uuid
    );
    CREATE INDEX invites_by_node ON invites (node_id);
  `,
};
