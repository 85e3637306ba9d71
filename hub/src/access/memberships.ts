import type { Role } from '@tuckloft/core/contract/models/membership';
import type { Space } from '@tuckloft/core/contract/models/space';
import { getSpaceAccess, type NodePolicy } from '@tuckloft/core/rules/access';
import { ROOT_PATH } from '@tuckloft/core/rules/paths';
import type { HubDatabase } from '../database/hub-database';

/** One user's relation to one node. */
export interface Membership {
  nodeId: string;
  nodeRevision: string;
  /** The newest event in any space of the node. */
  latestSeq: number;
  /** Null when the user's grant is revoked. */
  role: Role | null;
  spaces: Space[];
  revokedSpaceIds: string[];
}

interface MembershipRow extends NodePolicy, Omit<Membership, 'spaces' | 'revokedSpaceIds'> {
  spaces: Pick<Space, 'id' | 'kind' | 'ownerUserId' | 'listingId'>[];
}

// A read-only member's private space is listed only while it holds something.
const MEMBERSHIPS_SQL = `
  SELECT member.key, nodes.id AS "nodeId", nodes.revision AS "nodeRevision", member.role,
    nodes.is_shared_space_enabled AS "isSharedSpaceEnabled", nodes.is_read_only AS "isReadOnly",
    (SELECT coalesce(json_agg(
        json_build_object('id', id, 'kind', kind, 'ownerUserId', owner_user_id, 'listingId', listing_id)
        ORDER BY kind, attached_at DESC), '[]')
      FROM spaces
      WHERE node_id = nodes.id AND (kind = 'shared' OR member.role IS DISTINCT FROM 'read' OR (
        SELECT true FROM file_entries
        WHERE space_id = spaces.id AND deleted_at IS NULL ORDER BY path_key LIMIT 1))
    ) AS spaces,
    (SELECT coalesce(max((SELECT max(seq) FROM sync_events WHERE space_id = spaces.id)), 0)::float8
      FROM spaces WHERE node_id = nodes.id
    ) AS "latestSeq"
  FROM (
    SELECT owner_id AS key, id AS node_id, 'owner' AS role FROM nodes WHERE owner_id = ANY($1)
    UNION ALL
    SELECT user_id, node_id, CASE WHEN revoked_at IS NULL THEN access END
    FROM grants WHERE user_id = ANY($1)
  ) AS member
  JOIN nodes ON nodes.id = member.node_id
  ORDER BY nodes.name, nodes.id`;
const MEMBERSHIPS_QUERY = { name: 'memberships-by-user', text: MEMBERSHIPS_SQL };

function toMembership(userId: string, row: MembershipRow): Membership {
  const { nodeId, nodeRevision, latestSeq, role } = row;
  const spaces = row.spaces.flatMap((space) => {
    const access = role && getSpaceAccess({ userId, role }, space, row);
    return access ? [{ ...space, nodeId, rootPath: ROOT_PATH, access }] : [];
  });
  return {
    nodeId,
    nodeRevision,
    latestSeq,
    role,
    spaces,
    revokedSpaceIds: role ? [] : row.spaces.map(({ id }) => id),
  };
}

/** The one query that decides which nodes and spaces a user can see. */
export async function listMemberships(
  database: HubDatabase,
  userId: string,
): Promise<Membership[]> {
  const rows = await database.queryByKey<MembershipRow>(MEMBERSHIPS_QUERY, userId);
  return rows.map((row) => toMembership(userId, row));
}
