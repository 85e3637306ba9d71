import { TuckloftError } from '@tuckloft/core/contract/errors';
import {
  createControlChannel,
  type MethodHandlers,
} from '@tuckloft/core/control-channel/control-channel';
import { expect, it } from 'vitest';
import * as z from 'zod';
import { createTestClock } from '../support/test-clock';
import { createTestLogger } from '../support/test-logger';

const servedMethods = { doubleValue: { input: z.object({ value: z.int() }), output: z.int() } };
const calledMethods = { ...servedMethods, tripleValue: servedMethods.doubleValue };
type DoubleValue = MethodHandlers<typeof servedMethods>['doubleValue'];
const leaveCallPending: DoubleValue = () => new Promise(() => undefined);

function createChannelPair(doubleValue: DoubleValue = async ({ value }) => value * 2) {
  const { logger, lines } = createTestLogger('control');
  const parts = {
    localMethods: servedMethods,
    remoteMethods: calledMethods,
    handlers: { doubleValue },
    clock: createTestClock(),
    logger,
  };
  const caller = createControlChannel({
    ...parts,
    sendMessage: (text): void => callee.receiveMessage(text),
  });
  const callee = createControlChannel({ ...parts, sendMessage: caller.receiveMessage });
  return { caller, callee, clock: parts.clock, logLines: lines };
}

it('answers calls in both directions at once', async () => {
  const { caller, callee } = createChannelPair();
  const calls = [
    caller.call('doubleValue', { value: 2 }),
    callee.call('doubleValue', { value: 5 }),
  ];
  expect(await Promise.all(calls)).toEqual([4, 10]);
});

it('refuses input that does not match the contract', async () => {
  const { caller } = createChannelPair();
  await expect(caller.call('doubleValue', { value: 0.5 })).rejects.toMatchObject({
    code: 'invalid_request',
  });
});

it('refuses output that does not match the contract', async () => {
  const { caller } = createChannelPair(async () => 0.5);
  await expect(caller.call('doubleValue', { value: 1 })).rejects.toMatchObject({
    code: 'internal',
  });
});

it('carries an expected error to the caller', async () => {
  const { caller } = createChannelPair(() => Promise.reject(new TuckloftError('quota_reached')));
  await expect(caller.call('doubleValue', { value: 1 })).rejects.toMatchObject({
    code: 'quota_reached',
    message: 'Quota reached',
  });
});

it('logs an unexpected error and hides its text from the caller', async () => {
  const { caller, logLines } = createChannelPair(() => Promise.reject(new Error('/secret/path')));
  await expect(caller.call('doubleValue', { value: 1 })).rejects.toThrow('Something went wrong');
  expect(logLines.join()).toContain('/secret/path');
});

it('reports a method that the peer lacks as unsupported', async () => {
  const { caller } = createChannelPair();
  await expect(caller.call('tripleValue', { value: 1 })).rejects.toMatchObject({
    code: 'unsupported',
  });
});

it('times out a call that is not answered', async () => {
  const { caller, clock } = createChannelPair(leaveCallPending);
  const call = caller.call('doubleValue', { value: 1 }, { timeoutMs: 600_000 });
  clock.advanceTime(600_000);
  await expect(call).rejects.toMatchObject({ code: 'timeout' });
});

it('rejects a pending call and leaves no timer when it closes', async () => {
  const { caller, clock } = createChannelPair(leaveCallPending);
  const call = caller.call('doubleValue', { value: 1 });
  caller.close();
  await expect(call).rejects.toMatchObject({ code: 'connection_lost' });
  expect(clock.listPendingDelays()).toEqual([]);
});

it.each(['{', 'null', '[]', '{"jsonrpc":"2.0","id":99,"result":1}'])(
  'keeps working after the frame %s',
  async (frame) => {
    const { caller, callee } = createChannelPair();
    callee.receiveMessage(frame);
    expect(await caller.call('doubleValue', { value: 3 })).toBe(6);
  },
);
