import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { usePlatform } from '../../../platform/use-platform';

export function useSaveShortcut(onSave: () => void): void {
  const { desktopInput } = usePlatform().files;
  const isFocused = useIsFocused();
  const handleSave = useEffectEvent(onSave);
  useEffect(() => {
    if (isFocused) return desktopInput?.observeShortcut('Mod+s', () => handleSave());
  }, [desktopInput, isFocused]);
}
