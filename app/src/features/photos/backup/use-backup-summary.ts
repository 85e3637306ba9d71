import { useShallow } from 'zustand/react/shallow';
import { useSpace } from '../../../queries/nodes';
import { useBackupState } from '../use-photos';
import { describeBackup, type BackupSummary } from './describe-backup';

/** The name of the node that backups go to. */
export function useTargetName(): string {
  return useSpace(useBackupState((state) => state.settings.spaceId))?.node.name ?? 'your device';
}

export function useBackupSummary(): BackupSummary {
  const nodeName = useTargetName();
  return useBackupState(useShallow((state) => describeBackup(state, nodeName)));
}
