import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { usePreferencesStore } from '../../account/use-preferences';
import { FormGroup } from '../../kit/FormGroup';
import { FormRow } from '../../kit/FormRow';
import { SwitchRow } from '../../kit/SwitchRow';
import { useToast } from '../../kit/toast/use-toast';
import { usePlatform } from '../../platform/use-platform';
import { useFocusedPolling } from '../../queries/use-focused-polling';
import type { Notifier } from './notifier';

interface NotificationsGroupProps {
  notifier: Notifier;
}

export function NotificationsGroup({ notifier }: NotificationsGroupProps) {
  const { createPushChannel } = usePlatform();
  const { showError } = useToast();
  const store = usePreferencesStore();
  const preferences = useStore(store);
  const permission = useQuery({
    ...useFocusedPolling(),
    queryKey: ['notification-permission'],
    queryFn: () => notifier.getPermission(),
  });

  async function requestPermission() {
    await notifier.requestPermission();
    await permission.refetch();
  }

  if (permission.data && permission.data !== 'granted') {
    return (
      <FormGroup title="Notifications" note="Hear when a backup finishes, fails or is overdue.">
        <FormRow
          icon="notifications"
          tone="accent"
          label={permission.data === 'blocked' ? 'Allow in system settings' : 'Allow notifications'}
          onPress={() => void requestPermission().catch(showError)}
        />
      </FormGroup>
    );
  }

  return (
    <FormGroup title="Notifications">
      <SwitchRow
        icon="backup"
        label="Backup finished or failed"
        value={preferences.notifyBackupResults}
        onChange={(notifyBackupResults) => store.setState({ notifyBackupResults })}
      />
      <SwitchRow
        icon="clock"
        label="No backup for three days"
        value={preferences.notifyBackupOverdue}
        onChange={(notifyBackupOverdue) => store.setState({ notifyBackupOverdue })}
      />
      {createPushChannel && (
        <SwitchRow
          icon="people"
          label="New shared files"
          value={preferences.notifySharedChanges}
          onChange={(notifySharedChanges) => store.setState({ notifySharedChanges })}
        />
      )}
    </FormGroup>
  );
}
