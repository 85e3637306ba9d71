import { getMimeType } from '@tuckloft/core/rules/categories';
import {
  isTransferActive,
  type Transfer,
  type TransferDirection,
  type TransferState,
} from '@tuckloft/core/transfers/transfer';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../account/use-account';
import { Icon } from '../../kit/Icon';
import type { IconName } from '../../kit/icon-names';
import { IconButton } from '../../kit/IconButton';
import { ListRow } from '../../kit/ListRow';
import { ProgressBar } from '../../kit/ProgressBar';
import { Text } from '../../kit/Text';
import { useToast } from '../../kit/toast/use-toast';
import { usePlatform } from '../../platform/use-platform';
import { useNode } from '../../queries/nodes';
import type { ColorRole } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/use-colors';
import { ModeBadge } from '../connection/ModeBadge';
import { ROW_PICTURE_SIZE, ROW_TEXT_INSET } from '../files/entries/EntryRow';
import { describeDirection, describeStatus } from './describe-transfer';

const DIRECTION_ICONS: Record<TransferDirection, IconName> = {
  upload: 'arrowUp',
  download: 'arrowDown',
  nodeToNode: 'arrowRight',
  action: 'edit',
};
const STATE_COLORS: Record<TransferState, ColorRole> = {
  queued: 'muted',
  running: 'accent',
  paused: 'muted',
  failed: 'danger',
  done: 'good',
  cancelled: 'muted',
};

function TransferButtons({ transfer }: { transfer: Transfer }) {
  const { pauseTransfers, resumeTransfers, cancelTransfers } = useAccount().transfers;
  const { showError } = useToast();

  function renderButton(icon: IconName, verb: string, changeTransfers: typeof pauseTransfers) {
    const handlePress = () => void changeTransfers([transfer.id]).catch(showError);
    return (
      <IconButton
        icon={icon}
        color="muted"
        label={`${verb} ${transfer.name}`}
        onPress={handlePress}
      />
    );
  }

  return (
    <>
      {isTransferActive(transfer) &&
        transfer.direction !== 'action' &&
        renderButton('pause', 'Pause', pauseTransfers)}
      {transfer.state === 'paused' && renderButton('play', 'Resume', resumeTransfers)}
      {transfer.state === 'failed' && renderButton('refresh', 'Retry', resumeTransfers)}
      {renderButton('close', 'Cancel', cancelTransfers)}
    </>
  );
}

export const TransferRow = memo(function TransferRow({ transfer }: { transfer: Transfer }) {
  const { name, direction, state, mode, localUri } = transfer;
  const colors = useColors();
  const { openDownload } = usePlatform().files;
  const { showError } = useToast();
  const nodeName = useNode(transfer.targetNodeId)?.name ?? 'a removed device';
  const isFinished = state === 'done' || state === 'cancelled';
  const hasProgress =
    !isFinished && direction !== 'action' && (state === 'running' || transfer.doneBytes > 0);
  const canOpen = openDownload && direction === 'download' && state === 'done';
  const statusColor = state === 'failed' ? 'danger' : 'muted';

  return (
    <View>
      <ListRow
        title={name}
        detail={hasProgress ? undefined : describeStatus(transfer)}
        detailColor={statusColor}
        leading={
          <View style={[styles.picture, { backgroundColor: colors.surface }]}>
            <Icon name={DIRECTION_ICONS[direction]} size={20} color={STATE_COLORS[state]} />
          </View>
        }
        actions={!isFinished && <TransferButtons transfer={transfer} />}
        onPress={
          canOpen
            ? () => void openDownload(localUri, getMimeType(name)).catch(showError)
            : undefined
        }
      >
        <View style={styles.route}>
          <Text variant="caption" color="muted" numberOfLines={1} style={styles.direction}>
            {describeDirection(transfer, nodeName)}
          </Text>
          {mode && <ModeBadge mode={mode} />}
        </View>
      </ListRow>
      {hasProgress && (
        <View style={styles.progress}>
          <ProgressBar
            label={name}
            value={transfer.doneBytes}
            total={transfer.totalBytes}
            color={STATE_COLORS[state]}
          />
          <Text variant="caption" color={statusColor} isTabular>
            {describeStatus(transfer)}
          </Text>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  picture: {
    alignItems: 'center',
    justifyContent: 'center',
    width: ROW_PICTURE_SIZE,
    height: ROW_PICTURE_SIZE,
    borderRadius: radii.capsule,
  },
  progress: {
    gap: 6,
    paddingStart: ROW_TEXT_INSET,
    paddingEnd: spacing.gutter,
    paddingBottom: spacing.md,
  },
  route: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  direction: { flexShrink: 1 },
});
