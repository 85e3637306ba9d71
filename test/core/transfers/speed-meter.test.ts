import { systemClock } from '@tuckloft/core/ports/clock';
import { createSpeedMeter } from '@tuckloft/core/transfers/speed-meter';
import { expect, it } from 'vitest';

function measureSteadyStream(idleMs: number): number {
  let nowMs = 0;
  const meter = createSpeedMeter({ ...systemClock, now: () => nowMs });
  for (; nowMs < 10_000; nowMs += 100) meter.addBytes(200_000);
  nowMs += idleMs;
  return meter.getBytesPerSecond();
}

it('reports the rate of a steady stream', () => {
  expect(measureSteadyStream(0)).toBe(2_000_000);
});

it('falls to zero when the stream stalls', () => {
  expect(measureSteadyStream(3_000)).toBe(0);
});
