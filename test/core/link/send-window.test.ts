import { createSendWindow, MAX_WINDOW_BYTES } from '@tuckloft/core/link/send-window';
import { describe, expect, it } from 'vitest';

/** A line with an unbounded buffer in front of it, in simulated time. */
function createSimulatedLine(bytesPerMs: number, initialRoundTripMs: number) {
  const pongTimes: number[] = [];
  let now = 0;
  let bufferEmptyAt = 0;
  const sendWindow = createSendWindow({ now: () => now, setTimeout: () => () => {} }, () => {
    pongTimes.push(Math.max(bufferEmptyAt, now) + line.roundTripMs);
  });

  function writeBytes(byteCount: number): void {
    sendWindow.countWrittenBytes(byteCount);
    bufferEmptyAt = Math.max(bufferEmptyAt, now) + byteCount / bytesPerMs;
  }

  const line = {
    roundTripMs: initialRoundTripMs,
    /** Keeps one stream writing for ever. */
    startBulkFlow() {
      const flow = { finishTime: 0, writtenBytes: 0 };
      void (async () => {
        while (true) {
          const byteCount = sendWindow.getWriteBytes();
          await sendWindow.scheduleWrite(flow, byteCount, () => writeBytes(byteCount));
          flow.writtenBytes += byteCount;
        }
      })();
      return flow;
    },
    /** Returns the time until a small write has left the buffer. */
    async measureWriteDelayMs(byteCount: number) {
      const startedAt = now;
      let delayMs = Infinity;
      void sendWindow.scheduleWrite({ finishTime: 0 }, byteCount, () => {
        writeBytes(byteCount);
        delayMs = bufferEmptyAt - startedAt;
      });
      await line.runFor(10_000);
      return delayMs;
    },
    async measureUtilization(flow: { writtenBytes: number }) {
      const [startedAt, initialBytes] = [now, flow.writtenBytes];
      await line.runFor(10_000);
      return (flow.writtenBytes - initialBytes) / (now - startedAt) / bytesPerMs;
    },
    async runFor(durationMs: number) {
      const endsAt = now + durationMs;
      while (now < endsAt) {
        await new Promise(setImmediate);
        now = pongTimes.shift() ?? endsAt;
        sendWindow.handlePong();
      }
    },
  };
  sendWindow.sendPing();
  return line;
}

describe.each([
  { name: 'a slow uplink', bytesPerMs: 600, roundTripMs: 60 },
  { name: 'the free relay', bytesPerMs: 2_000, roundTripMs: 40 },
  { name: 'a fast line', bytesPerMs: 12_500, roundTripMs: 40 },
  { name: 'a fast line to another continent', bytesPerMs: 12_500, roundTripMs: 250 },
])('the send window on $name', ({ bytesPerMs, roundTripMs }) => {
  it('fills the line', async () => {
    const line = createSimulatedLine(bytesPerMs, roundTripMs);
    const flow = line.startBulkFlow();
    await line.runFor(3_000);

    expect(await line.measureUtilization(flow)).toBeGreaterThan(0.95);
  });

  it('lets a keystroke pass 32 bulk streams within a third of a second', async () => {
    const line = createSimulatedLine(bytesPerMs, roundTripMs);
    for (let index = 0; index < 32; index++) line.startBulkFlow();
    await line.runFor(20_000);

    expect(await line.measureWriteDelayMs(1)).toBeLessThan(333);
  });
});

describe('the send window', () => {
  it('shares the line evenly between an old stream and a new one', async () => {
    const line = createSimulatedLine(2_000, 40);
    line.startBulkFlow();
    await line.runFor(5_000);

    expect(await line.measureUtilization(line.startBulkFlow())).toBeCloseTo(0.5, 1);
  });

  it('fills the line again after the path has become longer', async () => {
    const line = createSimulatedLine(5_000, 20);
    const flow = line.startBulkFlow();
    await line.runFor(2_000);

    line.roundTripMs = 300;
    await line.runFor(25_000);

    expect(await line.measureUtilization(flow)).toBeGreaterThan(0.9);
  });

  it('stops growing at its maximum', async () => {
    const [bytesPerMs, roundTripMs] = [100_000, 500];
    const line = createSimulatedLine(bytesPerMs, roundTripMs);
    const flow = line.startBulkFlow();
    await line.runFor(20_000);

    const bytesPerRoundTrip = (await line.measureUtilization(flow)) * bytesPerMs * roundTripMs;

    expect(bytesPerRoundTrip / MAX_WINDOW_BYTES).toBeCloseTo(1, 1);
  });
});
