import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { SendDestination, sendRoutes } from '@tuckloft/core/contract/node/send-routes';
import pLimit from 'p-limit';
import type { Caller } from '../access/gate';
import type { StorageFeature, UploadPermits, VaultContext } from '../vault-context';
import { createPermitService } from './permits';
import { createSendRunner, type SendRunner } from './send-runner';
import { buildDeleteStatement, buildSaveStatement, loadSends, type Send } from './send-table';

export interface SendFeature extends StorageFeature<keyof typeof sendRoutes> {
  permits: UploadPermits;
}

const isActive = ({ status }: Send) => status.state === 'running' || status.state === 'waiting';

export function createSendFeature(context: VaultContext): SendFeature {
  const { database, gate, clock, logger } = context;
  const permits = createPermitService(context);
  const sends = new Map<string, Send>();
  const runExclusive = pLimit(1);
  let runner: SendRunner | null = null;

  const saveSends = (changedSends: Send[]) =>
    database.runBatch(changedSends.map((send) => buildSaveStatement(send, clock.now())));

  function getRunner(): SendRunner {
    if (!runner) throw new TuckloftError('disk_missing');
    return runner;
  }

  function findOwnSend({ userId }: Caller, sendId: string): Send | null {
    const send = sends.get(sendId);
    return send?.caller.userId === userId ? send : null;
  }

  /** Stops the caller's sends among `sendIds`, and returns them. */
  async function stopOwnSends(caller: Caller, sendIds: string[]): Promise<Send[]> {
    const ownSends = sendIds.flatMap((sendId) => findOwnSend(caller, sendId) ?? []);
    await Promise.all(ownSends.map(({ id }) => getRunner().stopSend(id)));
    return ownSends;
  }

  async function submitSends(
    caller: Caller,
    destination: SendDestination,
    fileIdsBySendId: Map<string, string>,
  ) {
    const newSends = [...fileIdsBySendId].map(([id, fileId]): Send => {
      const previous = findOwnSend(caller, id);
      if (sends.has(id) && !previous) throw new TuckloftError('forbidden');
      const { totalBytes = 0, doneBytes = 0 } = previous?.status ?? {};
      const status = { state: 'running', totalBytes, doneBytes, mode: null, error: null } as const;
      return {
        id,
        caller,
        fileId,
        destination,
        status,
        unfinishedUploadIds: previous?.unfinishedUploadIds ?? {},
      };
    });
    await stopOwnSends(caller, [...fileIdsBySendId.keys()]);
    await saveSends(newSends);
    for (const send of newSends) {
      sends.set(send.id, send);
      getRunner().startSend(send);
    }
  }

  async function pauseSends(caller: Caller, sendIds: string[]): Promise<void> {
    const pausedSends = (await stopOwnSends(caller, sendIds)).filter(isActive);
    for (const { status } of pausedSends) status.state = 'paused';
    await saveSends(pausedSends);
  }

  async function cancelSends(caller: Caller, sendIds: string[]): Promise<void> {
    const cancelledSends = await stopOwnSends(caller, sendIds);
    await database.runBatch(cancelledSends.map(buildDeleteStatement));
    for (const send of cancelledSends) {
      sends.delete(send.id);
      getRunner().releaseUploads(send);
    }
  }

  return {
    permits,
    async start() {
      await permits.start();
      const savedSends = await loadSends(database, clock.now());
      runner = createSendRunner(context, (send) =>
        // An unsaved result only makes the send run again, and find its files already stored.
        saveSends([send]).catch((err: unknown) =>
          logger.warn({ err }, 'failed to save a send result'),
        ),
      );
      for (const send of savedSends) sends.set(send.id, send);
      savedSends.filter(isActive).forEach(runner.startSend);
    },
    async stop() {
      const stoppedRunner = runner;
      runner = null;
      await stoppedRunner?.close();
      sends.clear();
    },
    handlers: {
      ...permits.handlers,
      async 'POST /sends'({ input, peerPublicKey }) {
        const caller = gate.identifyPeer(peerPublicKey);
        for (const { fileId } of input.sends) await gate.authorizeFile(caller, fileId, 'read');
        const fileIdsBySendId = new Map(input.sends.map(({ sendId, fileId }) => [sendId, fileId]));
        await runExclusive(() => submitSends(caller, input.destination, fileIdsBySendId));
        return { output: null };
      },
      async 'POST /sends/status'({ input, peerPublicKey }) {
        const caller = gate.identifyPeer(peerPublicKey);
        const statuses = input.sendIds.map((sendId) => findOwnSend(caller, sendId)?.status ?? null);
        return { output: { statuses } };
      },
      async 'POST /sends/pause'({ input, peerPublicKey }) {
        await runExclusive(() => pauseSends(gate.identifyPeer(peerPublicKey), input.sendIds));
        return { output: null };
      },
      async 'POST /sends/cancel'({ input, peerPublicKey }) {
        await runExclusive(() => cancelSends(gate.identifyPeer(peerPublicKey), input.sendIds));
        return { output: null };
      },
    },
  };
}
