import { useEffect, useState } from 'react';
import { useAccount } from './use-account';

const UPDATE_INTERVAL_MS = 10_000;

/** The current time in milliseconds, updated often enough for text such as "5 min ago". */
export function useNow(): number {
  const { clock } = useAccount();
  const [nowMs, setNowMs] = useState(clock.now);
  useEffect(
    () => clock.setTimeout(() => setNowMs(clock.now()), UPDATE_INTERVAL_MS),
    [clock, nowMs],
  );
  return nowMs;
}
