import type { Grant } from '@tuckloft/core/contract/models/membership';
import { formatBytes } from '@tuckloft/core/format/format-bytes';
import { useNow } from '../../account/use-now';
import { Avatar } from '../../components/Avatar';
import { formatRelativeTime } from '../../format/format-date';
import { joinDetails } from '../../format/join-details';
import { Icon } from '../../kit/Icon';
import { ListRow } from '../../kit/ListRow';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { ACCESS_LABELS } from './access-options';

interface MemberRowProps {
  grant: Grant;
}

export function MemberRow({ grant }: MemberRowProps) {
  const nowMs = useNow();
  const { openScreen } = useAppNavigation();
  const { revokedAt, lastBackupAt, usedBytes } = grant;
  const detailParts = [
    revokedAt ? `Removed ${formatRelativeTime(revokedAt, nowMs)}` : ACCESS_LABELS[grant.access],
    usedBytes > 0 && formatBytes(usedBytes),
    !revokedAt && lastBackupAt && `Backed up ${formatRelativeTime(lastBackupAt, nowMs)}`,
  ];
  return (
    <ListRow
      title={grant.displayName}
      detail={joinDetails(...detailParts)}
      leading={<Avatar name={grant.displayName} />}
      trailing={<Icon name="chevronRight" size={20} color="muted" />}
      onPress={() => openScreen('Member', { nodeId: grant.nodeId, grantId: grant.id })}
    />
  );
}
