import { formatCount } from '@tuckloft/core/format/format-count';
import { useState } from 'react';
import { FormGroup } from '../../../kit/FormGroup';
import { FormRow } from '../../../kit/FormRow';
import { SwitchRow } from '../../../kit/SwitchRow';
import { usePlatform } from '../../../platform/use-platform';
import { getLocationLabel } from '../../spaces/space-selection';
import { AlbumSheet } from './AlbumSheet';
import { useBackupSettings } from './use-backup-settings';
import { useBackupTarget } from './use-backup-target';

export function BackupOptions() {
  const { gallery } = usePlatform().photos;
  const { settings, updateSettings } = useBackupSettings();
  const { target, openTargetMenu } = useBackupTarget();
  const [isAlbumSheetOpen, setIsAlbumSheetOpen] = useState(false);
  const note = gallery
    ? 'Originals are copied unchanged, newest first. With the app closed, the phone decides when backup may run, so leave this screen open for a large one.'
    : 'Backup runs while Tuckloft is open in this browser.';

  return (
    <>
      <FormGroup title="Settings" note={note}>
        <SwitchRow
          label="Back up automatically"
          value={settings.enabled}
          onChange={(enabled) => updateSettings({ enabled })}
        />
        <FormRow
          label="Back up to"
          value={target ? getLocationLabel(target) : 'Choose'}
          onPress={openTargetMenu}
        />
        {gallery && (
          <SwitchRow
            label="Wi-Fi only"
            value={settings.wifiOnly}
            onChange={(wifiOnly) => updateSettings({ wifiOnly })}
          />
        )}
        {gallery && (
          <SwitchRow
            label="Include videos"
            value={settings.includeVideos}
            onChange={(includeVideos) => updateSettings({ includeVideos })}
          />
        )}
        {gallery && (
          <FormRow
            label="Albums"
            value={settings.albumIds ? formatCount(settings.albumIds.length, 'album') : 'All'}
            onPress={() => setIsAlbumSheetOpen(true)}
          />
        )}
      </FormGroup>
      {gallery && isAlbumSheetOpen && (
        <AlbumSheet gallery={gallery} onClose={() => setIsAlbumSheetOpen(false)} />
      )}
    </>
  );
}
