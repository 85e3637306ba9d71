import { useEffect, useRef, useState } from 'react';

/** Like `useState`, but the value returns to null `durationMs` after it was last set. */
export function useTransientValue<Value>(durationMs: number) {
  const [value, setValue] = useState<Value | null>(null);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  function showValue(nextValue: Value | null) {
    setValue(nextValue);
    clearTimeout(timer.current);
    timer.current = setTimeout(() => setValue(null), durationMs);
  }
  return [value, showValue] as const;
}
