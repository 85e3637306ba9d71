import { TuckloftError } from '@tuckloft/core/contract/errors';
import { migrateDatabase, type Migration } from '@tuckloft/core/database/migrate-database';
import type { NodeHandlers } from '@tuckloft/core/link/node-connection';
import { DAY_MS } from '@tuckloft/core/rules/durations';
import { isWithinPath } from '@tuckloft/core/rules/paths';
import { v4 as createUuid } from 'uuid';
import type { UploadGrant, UploadPermits, VaultContext } from '../vault-context';

/** Long enough for a large folder between two computers that are rarely awake together. */
export const PERMIT_LIFETIME_MS = 7 * DAY_MS;

const MIGRATIONS: Migration[] = [
  [
    `CREATE TABLE send_permits (
      permit TEXT PRIMARY KEY, sourcePublicKey TEXT NOT NULL,
      expiresAtMs INTEGER NOT NULL, grantJson TEXT NOT NULL
    )`,
  ],
];

export interface PermitService extends UploadPermits {
  handlers: NodeHandlers<'POST /spaces/:id/permits' | 'POST /permits/folders'>;
  start(): Promise<void>;
}

/** The target's side of a send. A permit only names a user; the gate still checks every write. */
export function createPermitService({
  database,
  gate,
  catalog,
  clock,
}: VaultContext): PermitService {
  async function verifyPermit(permit: string, peerPublicKey: string): Promise<UploadGrant> {
    const [row] = await database.queryRows<{ grantJson: string }>(
      'SELECT grantJson FROM send_permits WHERE permit = ? AND sourcePublicKey = ? AND expiresAtMs > ?',
      [permit, peerPublicKey, clock.now()],
    );
    if (!row)
      throw new TuckloftError('forbidden', 'The permission to send has expired. Retry to renew it');
    return JSON.parse(row.grantJson) as UploadGrant;
  }

  return {
    verifyPermit,
    async hasPermit(peerPublicKey) {
      const rows = await database.queryRows(
        'SELECT 1 FROM send_permits WHERE sourcePublicKey = ? AND expiresAtMs > ? LIMIT 1',
        [peerPublicKey, clock.now()],
      );
      return rows.length > 0;
    },
    start: () => migrateDatabase(database, 'send_permits', MIGRATIONS),
    handlers: {
      async 'POST /spaces/:id/permits'({ input, peerPublicKey }) {
        const caller = gate.identifyPeer(peerPublicKey);
        gate.authorizeSpace(caller, input.id, 'readwrite');
        // The caller keeps its device key, so signing that device out also ends its permits.
        const grant: UploadGrant = { caller, spaceId: input.id, parentPath: input.parentPath };
        const permit = createUuid();
        await database.runBatch([
          { sql: 'DELETE FROM send_permits WHERE expiresAtMs <= ?', params: [clock.now()] },
          {
            sql: 'INSERT INTO send_permits VALUES (?, ?, ?, ?)',
            params: [
              permit,
              input.sourcePublicKey,
              clock.now() + PERMIT_LIFETIME_MS,
              JSON.stringify(grant),
            ],
          },
        ]);
        return { output: { permit } };
      },

      async 'POST /permits/folders'({ input: { permit, path }, peerPublicKey }) {
        const { caller, spaceId, parentPath } = await verifyPermit(permit, peerPublicKey);
        if (!isWithinPath(path, parentPath)) throw new TuckloftError('forbidden');
        await catalog.runOperation(caller, createUuid(), { type: 'createFolder', spaceId, path });
        return { output: null };
      },
    },
  };
}
