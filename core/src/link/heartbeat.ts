import type { Clock } from '../ports/clock';
import type { SendWindow } from './send-window';

export const HEARTBEAT_TICK_MS = 2_000;
/** An idle link pings on every tenth tick, within the idle limits of NATs and reverse proxies. */
const IDLE_PING_TICKS = 10;
/** Silence is counted in ticks, so a suspended process does not blame its peer on waking. */
const MAX_SILENT_TICKS = 4;
const MAX_SILENT_TICKS_AFTER_CHECK = 2;

export interface Heartbeat {
  recordInput(): void;
  /** Pings now and shortens the timeout, for when the network has changed. */
  checkNow(): void;
  stop(): void;
}

interface HeartbeatParts {
  clock: Clock;
  sendWindow: Pick<SendWindow, 'sendPing' | 'hasPendingPing'>;
  isIdle(): boolean;
  onTimeout(): void;
}

/** Detects a half-open pipe: a ping is outstanding and no byte arrives. */
export function startHeartbeat({
  clock,
  sendWindow,
  isIdle,
  onTimeout,
}: HeartbeatParts): Heartbeat {
  let tickCount = 0;
  let remainingTicks = MAX_SILENT_TICKS;
  let cancelTimer = clock.setTimeout(handleTick, HEARTBEAT_TICK_MS);

  function handleTick(): void {
    cancelTimer = clock.setTimeout(handleTick, HEARTBEAT_TICK_MS);
    tickCount += 1;
    if (sendWindow.hasPendingPing()) {
      remainingTicks -= 1;
      if (remainingTicks === 0) onTimeout();
    } else if (!isIdle() || tickCount % IDLE_PING_TICKS === 0) {
      sendWindow.sendPing();
    }
  }

  return {
    recordInput() {
      remainingTicks = MAX_SILENT_TICKS;
    },
    checkNow() {
      remainingTicks = Math.min(remainingTicks, MAX_SILENT_TICKS_AFTER_CHECK);
      sendWindow.sendPing();
    },
    stop: () => cancelTimer(),
  };
}
