import type { BackupSettings } from '@tuckloft/core/backup/backup-settings';
import { EMPTY_COUNTS } from '@tuckloft/core/backup/item-ledger';
import { formatCount, formatNumber } from '@tuckloft/core/format/format-count';
import type { BackupDirectories } from '@tuckloft/core/ports/backup-directories';
import { isReadable } from '@tuckloft/core/ports/backup-source';
import { v4 as createUuid } from 'uuid';
import { FormGroup } from '../../../kit/FormGroup';
import { FormRow } from '../../../kit/FormRow';
import { Icon } from '../../../kit/Icon';
import { getPressAnchor, useMenu, type MenuItem } from '../../../kit/menu/use-menu';
import { useToast } from '../../../kit/toast/use-toast';
import { useAppNavigation } from '../../../navigation/use-app-navigation';
import { useBackupState, usePhotos } from '../use-photos';
import { useBackupSettings } from './use-backup-settings';

export function FolderBackups({ directories }: { directories: BackupDirectories }) {
  const { settings, updateSettings } = useBackupSettings();
  const { showError } = useToast();

  async function addDirectory(): Promise<void> {
    const picked = await directories.pickDirectory();
    if (!picked) return;
    const isListed = settings.directories.some(({ uri }) => uri === picked.uri);
    updateSettings(
      isListed ? {} : { directories: [...settings.directories, { id: createUuid(), ...picked }] },
    );
  }

  return (
    <FormGroup
      title="Folders"
      note="Their files appear in Files, under Backups. Deleting one here never deletes its backup."
    >
      {settings.directories.map((directory) => (
        <FolderRow key={directory.id} {...directory} />
      ))}
      <FormRow
        icon="add"
        label="Back up a folder"
        tone="accent"
        onPress={() => void addDirectory().catch(showError)}
      />
    </FormGroup>
  );
}

function FolderRow({ id, name }: BackupSettings['directories'][number]) {
  const { openMenu } = useMenu();
  const { openScreen } = useAppNavigation();
  const { settings, updateSettings, requestAccess } = useBackupSettings();
  const source = usePhotos().backup.sources.findSource(id);
  const status = useBackupState((state) => state.sources[id]);
  const { verified, uploaded, pending, failed } = useBackupState(
    (state) => state.counts[id] ?? EMPTY_COUNTS,
  );
  const needsAccess = status && (status.isUnreadable || !isReadable(status.permission));
  const backedUpCount = verified + uploaded;

  const items: MenuItem[] = [];
  if (needsAccess && source)
    items.push({ label: 'Allow access', icon: 'key', onPress: () => requestAccess(source) });
  if (!needsAccess && source?.deleter) {
    items.push({
      label: 'Free up space',
      icon: 'freeSpace',
      onPress: () => openScreen('FreeUpSpace', { sourceId: id }),
    });
  }
  items.push({
    label: 'Stop backing up',
    icon: 'close',
    onPress: () =>
      updateSettings({ directories: settings.directories.filter((other) => other.id !== id) }),
  });

  return (
    <FormRow
      icon={needsAccess ? 'warning' : 'folder'}
      label={name}
      detail={
        needsAccess
          ? 'Needs your permission again'
          : `${formatNumber(backedUpCount)} of ${formatCount(backedUpCount + pending + failed, 'file')} backed up`
      }
      trailing={<Icon name="more" size={20} color="muted" />}
      onPress={(event) => openMenu({ title: name, items, anchor: getPressAnchor(event) })}
    />
  );
}
