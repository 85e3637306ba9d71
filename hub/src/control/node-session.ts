import { randomBytes } from 'node:crypto';
import type { HubMethods } from '@tuckloft/core/contract/control/hub-methods';
import type { EndpointOutput, EndpointTable, ParsedInput } from '@tuckloft/core/contract/endpoint';
import type { HubSessionMethods } from '@tuckloft/core/contract/control/session-methods';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { MethodHandlers } from '@tuckloft/core/control-channel/control-channel';
import { renewLease } from '../access/access-lease';
import { buildAccessList } from '../access/build-access-list';
import type { HubContext } from '../hub-context';
import { recordNodeActivity, registerNode } from '../nodes/node-presence';
import { createPairingCode } from '../nodes/pairing';
import { publishChanges } from '../sync/publish-changes';
import { commitSnapshot, publishSnapshotPage } from '../sync/publish-snapshot';
import { verifyChallenge } from './node-challenge';

/** Handlers that also receive the id of the authenticated node. */
export type NodeCallHandlers<Methods extends EndpointTable> = {
  [Name in keyof Methods]: (
    input: ParsedInput<Methods[Name]>,
    callerNodeId: string,
  ) => Promise<EndpointOutput<Methods[Name]>>;
};

interface NodeSessionParts {
  clientAddress: string;
  sessionHandlers: NodeCallHandlers<HubSessionMethods>;
  /** Makes the socket reachable as `nodeId`. */
  attachNode(nodeId: string): Promise<void>;
}

/** The methods of one control socket. A socket authenticates as one node, once. */
export function createNodeSession(
  context: HubContext,
  parts: NodeSessionParts,
): MethodHandlers<HubMethods> {
  const { clientAddress, sessionHandlers } = parts;
  const nonce = randomBytes(32).toString('base64url');
  let hasRespondedToChallenge = false;
  let authenticatedNodeId: string | null = null;

  function requireNodeId(): string {
    if (!authenticatedNodeId) throw new TuckloftError('unauthorized');
    return authenticatedNodeId;
  }

  return {
    getChallenge: async () => ({ nonce }),
    async authenticateNode(registration) {
      if (hasRespondedToChallenge)
        throw new TuckloftError('conflict', 'Connect again to authenticate');
      hasRespondedToChallenge = true;
      verifyChallenge(registration, {
        nonce,
        clientAddress,
        publicUrl: context.settings.publicUrl,
      });
      const nodeId = await registerNode(context, registration);
      authenticatedNodeId = nodeId;
      // The list is read after attaching, so a change in between is either in it or pushed.
      await parts.attachNode(nodeId);
      await recordNodeActivity(context, nodeId, registration.report);
      const accessList = await buildAccessList(context.database, nodeId);
      if (accessList)
        await context.rateLimiter.refundPoint('unclaimedSocketsPerAddress', clientAddress);
      return { nodeId, accessList };
    },
    createPairingCode: async () => createPairingCode(context, requireNodeId()),
    async reportStatus(report) {
      await recordNodeActivity(context, requireNodeId(), report);
      return null;
    },
    renewLease: async ({ version }) => ({
      accessList: await renewLease(context, requireNodeId(), version),
    }),
    publishChanges: async (batch) => ({
      state: await publishChanges(context, requireNodeId(), batch),
    }),
    async publishSnapshotPage(page) {
      await publishSnapshotPage(context, requireNodeId(), page);
      return null;
    },
    async commitSnapshot(snapshot) {
      await commitSnapshot(context, requireNodeId(), snapshot);
      return null;
    },
    openSession: async (input) => sessionHandlers.openSession(input, requireNodeId()),
    sendOffer: async (input) => sessionHandlers.sendOffer(input, requireNodeId()),
  };
}
