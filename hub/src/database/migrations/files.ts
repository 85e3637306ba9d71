import type { Migration } from '../migrate-schema';

export const filesMigration: Migration = {
  name: '0003-files',
  // Keys use the "C" collation, so that listings have the same order here as in SQLite.
  sql: `
    CREATE TABLE file_entries (
      id uuid NOT NULL,
      space_id uuid NOT NULL REFERENCES spaces ON DELETE CASCADE,
      parent_id uuid NOT NULL,
      size_bytes bigint NOT NULL,
      version bigint NOT NULL,
      is_folder boolean NOT NULL,
      name_key text COLLATE "C" NOT NULL,
      sort_key text COLLATE "C" NOT NULL,
      path_key text COLLATE "C" NOT NULL,
      name text NOT NULL,
      path text NOT NULL,
      category text NOT NULL,
      mime_type text NOT NULL,
      content_hash text NOT NULL,
      modified_at text COLLATE "C" NOT NULL,
      modified_by_device text NOT NULL,
      media jsonb NOT NULL,
      snapshot_id uuid,
      deleted_at timestamptz,
      PRIMARY KEY (id, space_id)
    ) WITH (autovacuum_vacuum_insert_scale_factor = 0.02, autovacuum_vacuum_scale_factor = 0.02);
    CREATE INDEX file_entries_by_space ON file_entries (space_id, id);
    CREATE INDEX file_entries_by_parent ON file_entries (space_id, parent_id, is_folder, sort_key, id)
      INCLUDE (size_bytes, modified_at) WHERE deleted_at IS NULL;
    CREATE INDEX file_entries_by_name ON file_entries (space_id, is_folder, sort_key, id)
      INCLUDE (name_key, category, size_bytes, modified_at) WHERE deleted_at IS NULL;
    CREATE INDEX file_entries_by_path ON file_entries (space_id, path_key) WHERE deleted_at IS NULL;
    CREATE INDEX file_entries_by_deletion ON file_entries (deleted_at) WHERE deleted_at IS NOT NULL;

    CREATE TABLE sync_events (
      space_id uuid NOT NULL REFERENCES spaces ON DELETE CASCADE,
      seq bigint NOT NULL,
      change json NOT NULL,
      recorded_at timestamptz NOT NULL,
      PRIMARY KEY (space_id, seq)
    );
    CREATE INDEX sync_events_by_age ON sync_events (recorded_at);

    CREATE TABLE sync_log (last_seq bigint NOT NULL, pruned_seq bigint NOT NULL);
    INSERT INTO sync_log VALUES (0, 0);

    CREATE TABLE outbox_cursors (
      node_id uuid PRIMARY KEY REFERENCES nodes ON DELETE CASCADE,
      last_change_id uuid
    );
  `,
};
