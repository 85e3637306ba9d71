import { DAY_MS } from '@tuckloft/core/rules/durations';
import { literal, Op } from 'sequelize';
import { loadUser } from '../accounts/users';
import type { HubContext } from '../hub-context';
import {
  composeDamageMail,
  composeDiskMissingMail,
  composeOfflineMail,
} from '../mail/mail-templates';
import type { MailContent } from '../mail/mailer';
import type { NodeRecord } from '../nodes/node-models';

const OFFLINE_ALERT_DELAY_MS = DAY_MS;
/** A fault that comes and goes is reported at most this often. */
const ALERT_INTERVAL_MS = DAY_MS;
const MISSING_DISK_STATES = ['missing', 'filesMissing'];

interface Condition {
  kind: 'damage' | 'diskMissing' | 'offline';
  /** 0 while healthy. The owner is emailed when it rises above what was last reported. */
  severity: number;
  composeMail(): MailContent;
}

async function listConditions(
  { clock, nodeGateway }: HubContext,
  node: NodeRecord,
): Promise<Condition[]> {
  const { name, lastSeenAt } = node;
  const { disk, damagedFileCount } = node.report.health;
  const isOffline =
    clock.now() - lastSeenAt.getTime() >= OFFLINE_ALERT_DELAY_MS &&
    !(await nodeGateway.isOnline(node.id));
  return [
    {
      kind: 'damage',
      severity: damagedFileCount,
      composeMail: () => composeDamageMail(name, damagedFileCount),
    },
    {
      kind: 'diskMissing',
      severity: Number(MISSING_DISK_STATES.includes(disk)),
      composeMail: () => composeDiskMissingMail(name),
    },
    {
      kind: 'offline',
      severity: Number(isOffline),
      composeMail: () => composeOfflineMail(name, lastSeenAt),
    },
  ];
}

/** The row is written first, so that only one instance sends; a failed email removes it again. */
async function raiseAlert(
  context: HubContext,
  nodeId: string,
  ownerId: string,
  condition: Condition,
): Promise<void> {
  const { database, clock, mailer } = context;
  const { kind, severity } = condition;
  const claimedRows = await database.queryRows(
    `INSERT INTO node_alerts VALUES ($nodeId, $kind, $severity, $now)
     ON CONFLICT (node_id, kind) DO UPDATE SET severity = $severity, sent_at = $now
     WHERE node_alerts.severity < $severity AND node_alerts.sent_at <= $sentBefore RETURNING kind`,
    {
      nodeId,
      kind,
      severity,
      now: new Date(clock.now()),
      sentBefore: new Date(clock.now() - ALERT_INTERVAL_MS),
    },
  );
  if (claimedRows.length === 0) return;
  try {
    await mailer.sendMail((await loadUser(context, ownerId)).email, condition.composeMail());
  } catch (error) {
    context.logger.warn({ err: error, nodeId, kind }, 'health alert was not sent');
    await database.queryRows('DELETE FROM node_alerts WHERE node_id = $nodeId AND kind = $kind', {
      nodeId,
      kind,
    });
  }
}

/** Emails the owner about each fault of `node` that is new or has become worse. */
export async function sendHealthAlerts(context: HubContext, node: NodeRecord): Promise<void> {
  if (!node.ownerId || node.isReadOnly) return;
  const conditions = await listConditions(context, node);
  await context.database.queryRows(
    `UPDATE node_alerts SET severity = latest.severity
     FROM json_to_recordset($conditions) AS latest (kind text, severity bigint)
     WHERE node_id = $nodeId AND node_alerts.kind = latest.kind AND node_alerts.severity > latest.severity`,
    { nodeId: node.id, conditions: JSON.stringify(conditions) },
  );
  for (const condition of conditions.filter(({ severity }) => severity > 0)) {
    await raiseAlert(context, node.id, node.ownerId, condition);
  }
}

/** Finds nodes that have gone quiet, and retries alerts that could not be sent. */
export async function sweepNodeHealth(context: HubContext): Promise<void> {
  const unhealthyNodes = await context.database.nodes.findAll({
    where: {
      ownerId: { [Op.ne]: null },
      isReadOnly: false,
      [Op.and]: literal(`
        NOT EXISTS (SELECT FROM node_alerts WHERE node_id = node.id AND kind = 'offline' AND severity > 0)
        AND (last_seen_at <= $seenBefore
          OR report->'health'->>'disk' = ANY($missingDiskStates)
          OR report->'health'->'damagedFileCount' <> '0')`),
    },
    bind: {
      seenBefore: new Date(context.clock.now() - OFFLINE_ALERT_DELAY_MS),
      missingDiskStates: MISSING_DISK_STATES,
    },
  });
  for (const node of unhealthyNodes) await sendHealthAlerts(context, node);
}
