import type { HubSessionMethods } from '@tuckloft/core/contract/control/session-methods';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { sessionRoutes } from '@tuckloft/core/contract/hub/session-routes';
import type { NodeCallHandlers } from '../control/node-session';
import type { RouteHandlers } from '../http/route-handlers';
import type { UpgradeHandler } from '../http/socket-upgrades';
import type { HubContext } from '../hub-context';
import { createRelay } from '../relay/relay';
import { createRelayAccounts } from '../relay/relay-usage';
import { startStunServer } from '../stun/stun-server';
import { createSessionBroker, type SessionGrant } from './session-broker';

interface Sessions {
  routeHandlers: RouteHandlers<typeof sessionRoutes>;
  controlHandlers: NodeCallHandlers<HubSessionMethods>;
  handleRelayUpgrade: UpgradeHandler;
  close(): Promise<void>;
}

/** Starts everything that joins two devices: signalling, STUN and the relay. */
export async function startSessions(context: HubContext): Promise<Sessions> {
  const { settings, access, database, logger } = context;
  const stunServer = await startStunServer({
    host: settings.stunHost,
    port: settings.stunPort,
    logger,
  });
  const stunUrl = `stun:${new URL(settings.publicUrl).hostname}:${stunServer.port}`;
  const accounts = createRelayAccounts(context);
  const relay = createRelay({ ...context, instanceUrl: settings.instanceUrl, accounts });
  const broker = createSessionBroker(context, relay, stunUrl);

  async function authorizeUser(userId: string, nodeId: string): Promise<SessionGrant> {
    const { node } = await access.requireMember(userId, nodeId);
    return { userId, node };
  }

  /** Two nodes may meet when somebody uses both. The target then checks each request itself. */
  async function authorizeNode(sourceId: string, targetId: string): Promise<SessionGrant> {
    const [source, target, sourceUserIds, targetUserIds] = await Promise.all([
      database.nodes.findByPk(sourceId),
      database.nodes.findByPk(targetId),
      access.listUserIds(sourceId),
      access.listUserIds(targetId),
    ]);
    const hasCommonUser = sourceUserIds.some((userId) => targetUserIds.includes(userId));
    if (!source?.ownerId || !target || !hasCommonUser) throw new TuckloftError('not_found');
    return { userId: source.ownerId, node: target };
  }

  return {
    routeHandlers: {
      'POST /transfers/session': async ({ nodeId, sessionId }, { userId }) =>
        broker.openSession(await authorizeUser(userId, nodeId), sessionId),
      'POST /transfers/offer': async ({ nodeId, offerSdp }, { userId }) =>
        broker.sendOffer(await authorizeUser(userId, nodeId), offerSdp),
    },
    controlHandlers: {
      openSession: async ({ nodeId, sessionId }, callerNodeId) =>
        broker.openSession(await authorizeNode(callerNodeId, nodeId), sessionId),
      sendOffer: async ({ nodeId, offerSdp }, callerNodeId) =>
        broker.sendOffer(await authorizeNode(callerNodeId, nodeId), offerSdp),
    },
    handleRelayUpgrade: relay.handleUpgrade,
    async close() {
      await Promise.all([relay.close(), stunServer.close()]);
    },
  };
}
