import { useStore } from 'zustand';
import { Button } from '../../kit/Button';
import type { StorageMode } from './storage-mode';

interface StorageModeButtonProps {
  storageMode: StorageMode;
  onPress(): void;
}

/** The button on Welcome that leads to storage mode. */
export function StorageModeButton({ storageMode, onPress }: StorageModeButtonProps) {
  const isOn = useStore(storageMode.store, ({ settings }) => settings.hubUrl !== null);
  const label = isOn ? 'Storage is on' : 'Use this device as storage';
  return <Button variant="plain" size="small" icon="storage" label={label} onPress={onPress} />;
}
