import { useEffect } from 'react';
import { usePlatform } from '../../platform/use-platform';

/** Keeps the screen on while `isActive`, because a locked phone suspends the app's work. */
export function useKeepAwake(isActive: boolean): void {
  const { keepAwake } = usePlatform().photos;
  useEffect(() => (isActive ? keepAwake?.() : undefined), [keepAwake, isActive]);
}
