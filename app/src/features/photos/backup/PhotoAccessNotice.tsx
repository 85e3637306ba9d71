import { GALLERY_SOURCE_ID } from '@tuckloft/core/backup/backup-plan';
import type { Gallery } from '@tuckloft/core/ports/gallery';
import { Notice } from '../../../kit/Notice';
import { useToast } from '../../../kit/toast/use-toast';
import { usePlatform } from '../../../platform/use-platform';
import { useBackupState } from '../use-photos';
import { useBackupSettings } from './use-backup-settings';

export function PhotoAccessNotice({ gallery }: { gallery: Gallery }) {
  const { openSystemSettings } = usePlatform().photos;
  const { requestAccess } = useBackupSettings();
  const { showError } = useToast();
  const permission = useBackupState((state) => state.sources[GALLERY_SOURCE_ID]?.permission);

  switch (permission) {
    case 'denied':
      return (
        <Notice
          tone="warning"
          title="Photo access is off"
          message="Backup cannot work without it."
          action={
            openSystemSettings && {
              label: 'Open settings',
              onPress: () => void openSystemSettings().catch(showError),
            }
          }
        />
      );
    case 'limited':
      return (
        <Notice
          message="Only the photos you selected are backed up."
          action={{ label: 'Select more', onPress: () => requestAccess(gallery) }}
        />
      );
    case 'undetermined':
      return (
        <Notice
          icon="photos"
          message="Backup needs access to your photos."
          action={{ label: 'Allow', onPress: () => requestAccess(gallery) }}
        />
      );
    default:
      return null;
  }
}
