import type { HubMethods } from '@tuckloft/core/contract/control/hub-methods';
import type { ParsedInput } from '@tuckloft/core/contract/endpoint';
import type { NodeReport } from '@tuckloft/core/contract/models/node-status';
import { deriveNodeId } from '@tuckloft/core/rules/node-id';
import { literal } from 'sequelize';
import { sendHealthAlerts } from '../health/health-alerts';
import type { HubContext } from '../hub-context';
import { notifyNodeUsers } from '../sync/change-notifications';

/** Records a node that has proved its key, and returns its id. */
export async function registerNode(
  { database, clock }: HubContext,
  registration: ParsedInput<HubMethods['authenticateNode']>,
): Promise<string> {
  const { publicKey, name, platform, agentVersion, capabilities, manifest, report } = registration;
  const id = deriveNodeId(publicKey);
  const details = {
    platform,
    agentVersion,
    capabilities,
    manifest,
    report,
    lastSeenAt: new Date(clock.now()),
  };
  const node = await database.nodes.findOne({ where: { id, publicKey } });
  // The name of a claimed node is its owner's to change.
  if (node) await node.update(node.ownerId ? details : { ...details, name });
  else await database.nodes.create({ ...details, id, publicKey, name });
  return id;
}

/** Records that a node has connected, reported or disconnected, and tells the apps of its users. */
export async function recordNodeActivity(
  context: HubContext,
  nodeId: string,
  report?: NodeReport,
): Promise<void> {
  const [, [node]] = await context.database.nodes.update(
    { report, lastSeenAt: new Date(context.clock.now()), revision: literal('revision + 1') },
    { where: { id: nodeId }, returning: true },
  );
  if (!node?.ownerId) return;
  notifyNodeUsers(context, nodeId);
  if (report)
    context.backgroundTasks.startTask('sending health alerts', () =>
      sendHealthAlerts(context, node),
    );
}
