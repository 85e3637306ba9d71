import type { BackupSettings } from '@tuckloft/core/backup/backup-settings';
import { sumCounts } from '@tuckloft/core/backup/backup-state';
import type { BackupSource } from '@tuckloft/core/ports/backup-source';
import { useToast } from '../../../kit/toast/use-toast';
import { usePlatform } from '../../../platform/use-platform';
import { useBackupState, usePhotos } from '../use-photos';

/** The backup's settings and the user's commands. A failed command is shown as a toast. */
export function useBackupSettings() {
  const { backup } = usePhotos();
  const { gallery } = usePlatform().photos;
  const { showToast, showError } = useToast();
  const settings = useBackupState((state) => state.settings);

  async function requestPhotoAccessOnce(): Promise<void> {
    if ((await gallery?.getPermission()) === 'undetermined') await gallery?.requestPermission();
  }

  async function applyChanges(changes: Partial<BackupSettings>): Promise<void> {
    if (changes.enabled) await requestPhotoAccessOnce();
    await backup.updateSettings(changes);
  }

  async function backUpNow(): Promise<void> {
    await requestPhotoAccessOnce();
    const { lastPass } = backup.store.getState();
    await backup.backUpNow();
    // A pass with nothing to send changes nothing on the screen, so it is acknowledged here.
    const state = backup.store.getState();
    const { failed } = sumCounts(state.counts);
    const isComplete =
      state.settings.lastRunAt !== settings.lastRunAt && !state.waitReason && failed === 0;
    if (isComplete && state.lastPass === lastPass) showToast('Everything is backed up');
  }

  return {
    settings,
    updateSettings: (changes: Partial<BackupSettings>) =>
      void applyChanges(changes).catch(showError),
    backUpNow: () => void backUpNow().catch(showError),
    requestAccess: (source: BackupSource) =>
      void source
        .requestPermission()
        .then(backup.sources.scanSources)
        .then(backup.runAutomaticPass)
        .catch(showError),
  };
}
