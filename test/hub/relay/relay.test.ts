import { once } from 'node:events';
import { MAX_PIPE_MESSAGE_BYTES } from '@tuckloft/core/contract/hub/session-routes';
import { MAX_PAIRS_PER_ACCOUNT } from '@tuckloft/hub/relay/relay';
import { JOIN_TIMEOUT_MS } from '@tuckloft/hub/relay/relay-pair';
import { afterEach, describe, expect, it } from 'vitest';
import { WebSocket } from 'ws';
import { createCleanupStack } from '../../support/cleanup-stack';
import { openTestSocket, startTestRelay } from '../../support/network/test-relay';

const BLOCK = Buffer.alloc(50_000);
const cleanup = createCleanupStack();
afterEach(() => cleanup.runAll());

async function passMessage(source: WebSocket, target: WebSocket, message: Buffer | string) {
  source.send(message);
  const [data, isBinary] = (await once(target, 'message')) as [Buffer, boolean];
  return isBinary ? data : data.toString();
}

/** Sends `totalBytes` and resolves once all have arrived. */
function passBytes(source: WebSocket, target: WebSocket, totalBytes: number): Promise<void> {
  for (let offset = 0; offset < totalBytes; offset += BLOCK.length) source.send(BLOCK);
  let receivedBytes = 0;
  return new Promise((resolve) => {
    target.on('message', (message: Buffer) => {
      receivedBytes += message.length;
      if (receivedBytes === totalBytes) resolve();
    });
  });
}

describe('the relay', () => {
  it('delivers what one end sent before the other joined', async () => {
    const { relay } = await startTestRelay(cleanup);
    const { callerUrl, nodeUrl } = await relay.reservePair('user');
    (await openTestSocket(cleanup, callerUrl)).send(Buffer.from('early'));

    const [message] = (await once(new WebSocket(nodeUrl), 'message')) as [Buffer];

    expect(message.toString()).toBe('early');
  });

  it("converts between a phone's base64 text and the other end's binary messages", async () => {
    const { caller, node } = await (await startTestRelay(cleanup)).joinPair();

    expect(await passMessage(caller, node, 'AQID')).toEqual(Buffer.from([1, 2, 3]));
    expect(await passMessage(node, caller, Buffer.from([4, 5, 6]))).toBe('BAUG');
  });

  it('stops reading from a sender while its receiver is stalled', async () => {
    const { joinPair, getReadBytes } = await startTestRelay(cleanup);
    const { caller, node } = await joinPair();
    const otherPair = await joinPair('other user');
    node.pause();

    const transfer = passBytes(caller, node, 100e6);
    for (let index = 0; index < 300; index++) {
      await passMessage(otherPair.caller, otherPair.node, Buffer.alloc(1));
    }

    // Most of this is in the kernel's socket buffers.
    expect(await getReadBytes()).toBeLessThan(25e6);
    node.resume();
    await transfer;
  });

  it("holds all of an account's pairs together to its rate", async () => {
    const { joinPair } = await startTestRelay(cleanup, 2e6);
    const pairs = [await joinPair(), await joinPair()];
    const startedAt = performance.now();

    await Promise.all(pairs.map(({ caller, node }) => passBytes(caller, node, 1e6)));

    // A lower bound, which a slow machine cannot break. Apart, the pairs would take 500 ms.
    expect(performance.now() - startedAt).toBeGreaterThan(650);
  });

  it('saves the bytes of both directions when the pair closes', async () => {
    const { joinPair, account } = await startTestRelay(cleanup);
    const { caller, node } = await joinPair();
    await passMessage(caller, node, Buffer.alloc(300));
    await passMessage(node, caller, Buffer.alloc(20));

    caller.close();

    await expect.poll(() => account.usedBytes).toBe(320);
  });

  it('closes one end when the other goes away', async () => {
    const { caller, node } = await (await startTestRelay(cleanup)).joinPair();

    caller.terminate();

    await expect.poll(() => node.readyState).toBe(WebSocket.CLOSED);
  });

  it('closes a pair that sends an oversized message', async () => {
    const { caller, node } = await (await startTestRelay(cleanup)).joinPair();

    caller.send(Buffer.alloc(MAX_PIPE_MESSAGE_BYTES + 1));

    await expect.poll(() => node.readyState).toBe(WebSocket.CLOSED);
  });

  it('closes a pair whose ends have both gone silent', async () => {
    const { joinPair, clock } = await startTestRelay(cleanup);
    const { caller } = await joinPair();

    await expect
      .poll(() => {
        clock.advanceTime(30_000);
        return caller.readyState;
      })
      .toBe(WebSocket.CLOSED);
  });

  it('limits the pairs of one account', async () => {
    const { relay } = await startTestRelay(cleanup);
    for (let index = 0; index < MAX_PAIRS_PER_ACCOUNT; index++) await relay.reservePair('user');

    await expect(relay.reservePair('user')).rejects.toMatchObject({ code: 'rate_limited' });
    await expect(relay.reservePair('other user')).resolves.toHaveProperty('callerUrl');
  });
});

describe('a relay ticket', () => {
  it.each(['', '?ticket=', '?ticket=guessed'])(
    'cannot be replaced by the query "%s"',
    async (query) => {
      const { relay } = await startTestRelay(cleanup);
      const { callerUrl } = await relay.reservePair('user');

      await expect(openTestSocket(cleanup, callerUrl.replace(/\?.*/, query))).rejects.toThrow(
        '403',
      );
    },
  );

  it('admits one socket only', async () => {
    const { relay } = await startTestRelay(cleanup);
    const { callerUrl } = await relay.reservePair('user');
    await openTestSocket(cleanup, callerUrl);

    await expect(openTestSocket(cleanup, callerUrl)).rejects.toThrow('403');
  });

  it('expires when its end does not join in time', async () => {
    const { relay, clock } = await startTestRelay(cleanup);
    const { callerUrl, nodeUrl } = await relay.reservePair('user');
    const node = await openTestSocket(cleanup, nodeUrl);

    clock.advanceTime(JOIN_TIMEOUT_MS);
    await once(node, 'close');

    await expect(openTestSocket(cleanup, callerUrl)).rejects.toThrow('403');
  });
});
