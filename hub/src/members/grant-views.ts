import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { Grant } from '@tuckloft/core/contract/models/membership';
import type { NodeReport } from '@tuckloft/core/contract/models/node-status';
import type { HubContext } from '../hub-context';
import type { GrantRecord } from './member-models';

function countSpaceBytes({ spaceUsage }: NodeReport, spaceId: string | undefined): number {
  const usage = spaceUsage.find((entry) => entry.spaceId === spaceId);
  if (!usage) return 0;
  return Object.values(usage.bytesByCategory).reduce(
    (sum, bytes) => sum + bytes,
    usage.trashBytes + usage.versionBytes,
  );
}

/** Active and revoked grants, oldest first. */
export async function listGrantViews({ database }: HubContext, nodeId: string): Promise<Grant[]> {
  const { report } = await database.nodes.findByPk(nodeId, { rejectOnEmpty: true });
  const grants = await database.grants.findAll({ where: { nodeId }, order: ['createdAt', 'id'] });
  const users = await database.users.findAll({ where: { id: grants.map(({ userId }) => userId) } });
  const spaces = await database.spaces.findAll({ where: { nodeId } });

  return grants.map((grant) => {
    const privateSpace = spaces.find(({ ownerEmail }) => ownerEmail === grant.email);
    return {
      id: grant.id,
      nodeId,
      userId: grant.userId,
      access: grant.access,
      createdAt: grant.createdAt.toISOString(),
      revokedAt: grant.revokedAt?.toISOString() ?? null,
      email: grant.email,
      displayName: users.find(({ id }) => id === grant.userId)?.displayName ?? grant.email,
      quotaBytes: grant.quotaBytes,
      // For a revoked member, this is what erasing their private space would free.
      usedBytes: grant.revokedAt
        ? countSpaceBytes(report, privateSpace?.id)
        : (report.userUsage.find(({ userId }) => userId === grant.userId)?.usedBytes ?? 0),
      lastBackupAt: grant.lastBackupAt?.toISOString() ?? null,
      erasableAt: grant.erasableAt?.toISOString() ?? null,
      erasableSpaceId: grant.isErasable && privateSpace ? privateSpace.id : null,
    };
  });
}

export async function getGrantView(context: HubContext, grant: GrantRecord): Promise<Grant> {
  const views = await listGrantViews(context, grant.lastNodeId);
  const view = views.find(({ id }) => id === grant.id);
  if (!view) throw new TuckloftError('not_found');
  return view;
}
