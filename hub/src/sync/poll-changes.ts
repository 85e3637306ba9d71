import { createHash } from 'node:crypto';
import type { EndpointOutput, ParsedInput } from '@tuckloft/core/contract/endpoint';
import type { HubRoutes } from '@tuckloft/core/contract/hub-routes';
import { MAX_PAGE_SIZE } from '@tuckloft/core/rules/limits';
import { listMemberships, type Membership } from '../access/memberships';
import { requireDevice } from '../accounts/access-tokens';
import { openMessageQueue } from '../bus/message-queue';
import type { Caller } from '../http/route-handlers';
import type { HubContext } from '../hub-context';
import { getUserChannel } from './change-notifications';
import { readEvents, readLogBounds } from './sync-log';

type SyncRequest = ParsedInput<HubRoutes['GET /sync']>;
type SyncPage = EndpointOutput<HubRoutes['GET /sync']>;

/** Below the idle timeout of common reverse proxies. */
const MAX_WAIT_SECONDS = 25;

function getNodesVersion(memberships: Membership[]): string {
  // A revoked member must not learn when the node is in use.
  const revisions = memberships.map(
    ({ nodeId, nodeRevision, role }) => `${nodeId}:${role ? nodeRevision : 'revoked'}`,
  );
  return createHash('sha256').update(revisions.sort().join()).digest('base64url');
}

async function readSyncPage(
  { database }: HubContext,
  userId: string,
  request: SyncRequest,
): Promise<SyncPage> {
  // Bounds come first: a space that the user gains meanwhile is then not skipped past.
  const { lastSeq, prunedSeq } = await readLogBounds(database);
  const memberships = await listMemberships(database, userId);
  const spaceIds = memberships.flatMap(({ spaces }) => spaces.map(({ id }) => id));
  const reset = request.after < prunedSeq || request.after > lastSeq;
  const hasEvents = !reset && memberships.some(({ latestSeq }) => latestSeq > request.after);
  const range = { spaceIds, afterSeq: request.after, lastSeq, limit: MAX_PAGE_SIZE + 1 };
  const foundEvents = hasEvents ? await readEvents(database, range) : [];
  const events = foundEvents.slice(0, MAX_PAGE_SIZE);
  const lastEventOfPartialPage = foundEvents.length > events.length ? events.at(-1) : undefined;
  const nodesVersion = getNodesVersion(memberships);
  return {
    events,
    seq: lastEventOfPartialPage?.seq ?? lastSeq,
    more: lastEventOfPartialPage !== undefined,
    reset,
    nodesChanged: nodesVersion !== (request.nodesVersion ?? nodesVersion),
    nodesVersion,
  };
}

/** Answers as soon as the caller has something new, or after `request.wait` seconds. */
export async function pollChanges(
  context: HubContext,
  request: SyncRequest,
  caller: Caller,
): Promise<SyncPage> {
  const { bus, clock } = context;
  const { userId, tokenHash, signal } = caller;
  if (request.wait === 0) return readSyncPage(context, userId, request);

  const deadline = clock.now() + Math.min(request.wait, MAX_WAIT_SECONDS) * 1000;
  // Subscribed before the first read, so that no change falls between the two.
  const notifications = await openMessageQueue(bus, getUserChannel(userId), clock);
  try {
    let page = await readSyncPage(context, userId, request);
    while (
      page.events.length === 0 &&
      !page.reset &&
      !page.nodesChanged &&
      clock.now() < deadline
    ) {
      const messages = await notifications.takeMessages(deadline - clock.now(), signal);
      if (messages.length === 0) break;
      await requireDevice(context, tokenHash);
      page = await readSyncPage(context, userId, { ...request, nodesVersion: page.nodesVersion });
    }
    return page;
  } finally {
    notifications.close();
  }
}
