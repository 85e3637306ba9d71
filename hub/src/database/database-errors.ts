import { TuckloftError } from '@tuckloft/core/contract/errors';
import pg from 'pg';
import { ConnectionError, DatabaseError } from 'sequelize';

/** SQLSTATE: connection lost, read-only standby, rollback, out of resources, shutdown or timeout. */
const TRANSIENT_SQLSTATE_PATTERN = /^(08|25006|25P03|40|53|57)/;

function isTransientDatabaseError(error: unknown): boolean {
  if (error instanceof ConnectionError) return true;
  if (!(error instanceof DatabaseError)) return false;
  // Anything but an answer from the server means that the socket failed during the query.
  if (!(error.parent instanceof pg.DatabaseError)) return true;
  return (
    error.parent.severity === 'FATAL' || TRANSIENT_SQLSTATE_PATTERN.test(error.parent.code ?? '')
  );
}

/** Turns a database outage into `unavailable`, which callers retry. Other errors are unchanged. */
export function mapDatabaseError(error: unknown): unknown {
  return isTransientDatabaseError(error)
    ? new TuckloftError('unavailable', undefined, { cause: error })
    : error;
}
