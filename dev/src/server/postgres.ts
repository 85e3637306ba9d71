import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const MISSING_ROLE_CODE = '28000';
const MISSING_PRIVILEGE_CODE = '42501';
const MISSING_DATABASE_CODE = '3D000';

/** Returns `DATABASE_URL`, or the address of the local PostgreSQL as the current user. */
function getServerUrl(): URL {
  if (process.env.DATABASE_URL) return new URL(process.env.DATABASE_URL);
  const url = new URL('postgres://localhost/postgres');
  url.username = userInfo().username;
  // Stock installations accept the current user without a password on the Unix socket only.
  const socketDirectory = SOCKET_DIRECTORIES.find((directory) =>
    existsSync(`${directory}/.s.PGSQL.5432`),
  );
  if (socketDirectory) url.searchParams.set('host', socketDirectory);
  return url;
}

function describeFix(error: unknown, url: URL): string {
  const role = decodeURIComponent(url.username) || userInfo().username;
  if (!(error instanceof pg.DatabaseError)) {
    return process.platform === 'darwin'
      ? 'brew services start postgresql'
      : 'sudo service postgresql start';
  }
  switch (error.code) {
    case MISSING_ROLE_CODE:
      return `sudo -u postgres createuser --createdb ${role}`;
    case MISSING_PRIVILEGE_CODE:
      return `sudo -u postgres psql -c 'ALTER ROLE ${pg.escapeIdentifier(role)} CREATEDB'`;
    case MISSING_DATABASE_CODE:
      return `sudo -u postgres createdb --owner ${role} postgres`;
    default:
      return `export DATABASE_URL=postgres://${role}:PASSWORD@${url.host}/postgres`;
  }
}

async function runAdminQuery(sql: string, params: string[] = []): Promise<pg.QueryResult> {
  const url = getServerUrl();
  url.pathname = '/postgres';
  const client = new pg.Client({ connectionString: url.href });
  try {
    await client.connect();
    return await client.query(sql, params);
  } catch (cause) {
    const reason = cause instanceof Error && cause.message ? cause.message : 'connection refused';
    throw new Error(
      `Cannot use PostgreSQL at ${url.host}: ${reason}\nTo fix it, run:\n  ${describeFix(cause, url)}`,
      { cause },
    );
  } finally {
    await client.end();
  }
}

/** Creates the database `name` unless it exists, and returns its URL. */
export async function ensureDatabase(name: string): Promise<string> {
  const { rowCount } = await runAdminQuery('SELECT 1 FROM pg_database WHERE datname = $1', [name]);
  if (rowCount === 0) {
    await runAdminQuery(
      `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
  const url = getServerUrl();
  url.pathname = `/${name}`;
  return url.href;
}

export async function dropDatabase(name: string): Promise<void> {
  await runAdminQuery(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`);
}
