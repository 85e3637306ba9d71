import { useStore } from 'zustand';
import { FormGroup } from '../../kit/FormGroup';
import { FormRow } from '../../kit/FormRow';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import type { StorageMode } from './storage-mode';

/** The row in Settings that leads to storage mode. */
export function StorageModeGroup({ storageMode }: { storageMode: StorageMode }) {
  const { openScreen } = useAppNavigation();
  const isOn = useStore(storageMode.store, ({ settings }) => settings.hubUrl !== null);
  return (
    <FormGroup>
      <FormRow
        icon="storage"
        label="Use this device as storage"
        value={isOn ? 'On' : 'Off'}
        onPress={() => openScreen('StorageMode')}
      />
    </FormGroup>
  );
}
