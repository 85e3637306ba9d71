import { formatCount } from '@tuckloft/core/format/format-count';
import type { TransferQueueState } from '@tuckloft/core/transfers/transfer-queue';
import { View } from 'react-native';
import { Divider } from '../../kit/Divider';
import { Icon } from '../../kit/Icon';
import { ListRow } from '../../kit/ListRow';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { useColors } from '../../theme/use-colors';
import { describeActivity, describeStatus } from './describe-transfer';
import { filterByState } from './transfer-sections';
import { useTransferState } from './use-transfer-state';

function summarizeQueue({ transfers, summary }: TransferQueueState) {
  const current =
    transfers.find(({ state }) => state === 'running') ??
    transfers.find(({ state }) => state === 'queued');
  if (current) {
    const isOnlyTransfer = summary.countByState.running + summary.countByState.queued === 1;
    return {
      icon: current.waitReason ? 'clock' : 'transfers',
      title: isOnlyTransfer ? current.name : describeActivity(summary),
      detail: isOnlyTransfer || current.waitReason ? describeStatus(current) : current.name,
    } as const;
  }
  const failedTransfers = filterByState(transfers, ['failed']);
  const lastFailure = failedTransfers.at(-1);
  if (!lastFailure) return null;
  const title =
    failedTransfers.length === 1
      ? lastFailure.name
      : `${formatCount(failedTransfers.length, 'transfer')} failed`;
  return { icon: 'error', title, detail: lastFailure.error ?? undefined } as const;
}

/** Shows under a listing what the queue is doing, or what failed, and leads to Transfers. */
export function TransferBar() {
  const colors = useColors();
  const { openScreen } = useAppNavigation();
  const summary = summarizeQueue(useTransferState());
  if (!summary) return null;

  const isFailure = summary.icon === 'error';
  return (
    <View role={isFailure ? 'alert' : undefined} style={{ backgroundColor: colors.surface }}>
      <Divider />
      <ListRow
        aria-label={`Transfers: ${summary.title}, ${summary.detail}`}
        title={summary.title}
        detail={summary.detail}
        detailColor={isFailure ? 'danger' : 'muted'}
        leading={<Icon name={summary.icon} color={isFailure ? 'danger' : 'accent'} />}
        trailing={<Icon name="chevronRight" color="muted" />}
        onPress={() => openScreen('Transfers')}
      />
    </View>
  );
}
