import type { Migration } from '../migrate-schema';

export const accountsMigration: Migration = {
  name: '0001-accounts',
  sql: `
    CREATE TABLE secrets (name text PRIMARY KEY, value bytea NOT NULL);

    CREATE TABLE users (
      id uuid PRIMARY KEY,
      email text NOT NULL UNIQUE,
      display_name text NOT NULL,
      plus_expires_at timestamptz,
      created_at timestamptz NOT NULL
    );

    CREATE TABLE sign_in_codes (
      email text PRIMARY KEY,
      code_hash text NOT NULL,
      attempt_count integer NOT NULL,
      expires_at timestamptz NOT NULL
    );

    CREATE TABLE devices (
      id uuid PRIMARY KEY,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      token_hash text NOT NULL UNIQUE,
      name text NOT NULL,
      platform text NOT NULL,
      public_key text,
      created_at timestamptz NOT NULL,
      last_used_at timestamptz NOT NULL
    );
    CREATE INDEX devices_by_user ON devices (user_id);

    CREATE TABLE purchases (
      store text NOT NULL,
      transaction_id text NOT NULL,
      user_id uuid REFERENCES users ON DELETE SET NULL,
      purchased_at timestamptz NOT NULL,
      PRIMARY KEY (store, transaction_id)
    );
    CREATE INDEX purchases_by_user ON purchases (user_id);
  `,
};
