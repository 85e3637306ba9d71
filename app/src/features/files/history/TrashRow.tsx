import { formatBytes } from '@tuckloft/core/format/format-bytes';
import { getBaseName, getParentPath } from '@tuckloft/core/rules/paths';
import { joinDetails } from '../../../format/join-details';
import { IconButton } from '../../../kit/IconButton';
import { ListRow } from '../../../kit/ListRow';
import { SelectionMark } from '../../../kit/SelectionMark';
import { EntryPicture } from '../entries/EntryPicture';
import { ROW_PICTURE_SIZE } from '../entries/EntryRow';
import { describeExpiry } from './describe-expiry';
import type { TrashedFile } from './use-trash';

interface TrashRowProps {
  file: TrashedFile;
  nowMs: number;
  isSelected: boolean;
  isSelecting: boolean;
  onPress(): void;
  onRestore(): void;
}

export function TrashRow({
  file,
  nowMs,
  isSelected,
  isSelecting,
  onPress,
  onRestore,
}: TrashRowProps) {
  const folderName = getBaseName(getParentPath(file.path));
  return (
    <ListRow
      role="checkbox"
      aria-checked={isSelected}
      title={file.name}
      detail={joinDetails(
        formatBytes(file.totalBytes),
        describeExpiry(file.expiresAt, nowMs),
        folderName && `From ${folderName}`,
      )}
      leading={<EntryPicture entry={file} size={ROW_PICTURE_SIZE} />}
      trailing={isSelecting && <SelectionMark isSelected={isSelected} />}
      actions={
        !isSelecting && (
          <IconButton
            icon="restore"
            color="accent"
            label={`Restore ${file.name}`}
            onPress={onRestore}
          />
        )
      }
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
