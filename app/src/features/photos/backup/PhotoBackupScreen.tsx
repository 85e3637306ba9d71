import { useIsFocused } from '@react-navigation/native';
import { GALLERY_SOURCE_ID } from '@tuckloft/core/backup/backup-plan';
import { EMPTY_COUNTS } from '@tuckloft/core/backup/item-ledger';
import { formatBytes } from '@tuckloft/core/format/format-bytes';
import { formatCount } from '@tuckloft/core/format/format-count';
import { EmptyState } from '../../../kit/EmptyState';
import { FormGroup } from '../../../kit/FormGroup';
import { FormRow } from '../../../kit/FormRow';
import { Screen } from '../../../kit/Screen';
import { useAppNavigation } from '../../../navigation/use-app-navigation';
import { usePlatform } from '../../../platform/use-platform';
import { useNodes } from '../../../queries/nodes';
import { NoSpaceState } from '../../spaces/NoSpaceState';
import { useOwnNodeId } from '../../storage-mode/use-own-node-id';
import { useKeepAwake } from '../use-keep-awake';
import { useBackupState } from '../use-photos';
import { useSourceScan } from '../use-source-scan';
import { BackupOptions } from './BackupOptions';
import { BackupOverview } from './BackupOverview';
import { FailedItems } from './FailedItems';
import { FolderBackups } from './FolderBackups';
import { PhotoAccessNotice } from './PhotoAccessNotice';
import { usePossibleTargets } from './use-backup-target';

export function PhotoBackupScreen() {
  const { gallery, directories } = usePlatform().photos;
  const hasTargets = usePossibleTargets().length > 0;
  const title = gallery ? 'Photo backup' : 'Backup';
  const isSending = useBackupState((state) => state.progress !== null);
  useKeepAwake(useIsFocused() && isSending);
  useSourceScan();

  if (!hasTargets) {
    return (
      <Screen title={title}>
        <NoTargetState />
      </Screen>
    );
  }
  return (
    <Screen title={title} layout="grouped">
      {gallery && <PhotoAccessNotice gallery={gallery} />}
      <BackupOverview />
      <FailedItems />
      {gallery && <FreeUpSpaceLink />}
      <BackupOptions />
      {directories && <FolderBackups directories={directories} />}
    </Screen>
  );
}

function NoTargetState() {
  const { nodes } = useNodes();
  const ownNodeId = useOwnNodeId();
  const { openScreen } = useAppNavigation();
  if (nodes.length === 0) return <NoSpaceState />;
  if (nodes.every(({ id }) => id === ownNodeId)) {
    return (
      <EmptyState
        icon="devices"
        title="A backup needs another device"
        message="A copy on this same phone would be lost with it. Add a computer to back up to."
        action={{ label: 'Add device', onPress: () => openScreen('Pairing') }}
      />
    );
  }
  return (
    <EmptyState
      icon="lock"
      title="You can only view"
      message="To back up, ask the device’s owner for read and write access, or add a device of your own."
    />
  );
}

function FreeUpSpaceLink() {
  const { openScreen } = useAppNavigation();
  const { verified, verifiedBytes } = useBackupState(
    (state) => state.counts[GALLERY_SOURCE_ID] ?? EMPTY_COUNTS,
  );
  return (
    <FormGroup>
      <FormRow
        icon="freeSpace"
        label="Free up space"
        detail={formatCount(verified, 'verified item')}
        value={verified > 0 ? formatBytes(verifiedBytes) : undefined}
        onPress={() => openScreen('FreeUpSpace', { sourceId: GALLERY_SOURCE_ID })}
      />
    </FormGroup>
  );
}
