import { formatCount, formatNumber } from '@tuckloft/core/format/format-count';
import type { TransferState } from '@tuckloft/core/transfers/transfer';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../account/use-account';
import { OfflineBanner } from '../../components/OfflineBanner';
import { useDialogs } from '../../kit/dialogs/use-dialogs';
import { EmptyState } from '../../kit/EmptyState';
import type { MenuItem } from '../../kit/menu/use-menu';
import { Screen } from '../../kit/Screen';
import { Text } from '../../kit/Text';
import { useToast } from '../../kit/toast/use-toast';
import { VirtualList } from '../../kit/VirtualList';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { spacing } from '../../theme/metrics';
import { MoreButton } from '../files/browser/HeaderButtons';
import { RowDivider } from '../files/entries/EntryRow';
import { describeActivity } from './describe-transfer';
import { filterByState, listTransferRows, type SectionHeading } from './transfer-sections';
import { TransferRow } from './TransferRow';
import { useTransferState } from './use-transfer-state';

interface BulkAction extends Omit<MenuItem, 'onPress'> {
  states: TransferState[];
  run(transferIds: string[]): Promise<void>;
}

function useBulkActions(countByState: Record<TransferState, number>): MenuItem[] {
  const queue = useAccount().transfers;
  const { confirm } = useDialogs();
  const { showError } = useToast();

  async function confirmCancel(transferIds: string[]) {
    const isConfirmed = await confirm({
      title: `Cancel ${formatCount(transferIds.length, 'transfer')}?`,
      message: 'Their progress is lost. Files that have finished are kept.',
      confirmLabel: 'Cancel all',
      cancelLabel: 'Keep going',
      isDestructive: true,
    });
    if (isConfirmed) await queue.cancelTransfers(transferIds);
  }

  const actions: BulkAction[] = [
    { label: 'Pause all', icon: 'pause', states: ['running', 'queued'], run: queue.pauseTransfers },
    { label: 'Resume all', icon: 'play', states: ['paused'], run: queue.resumeTransfers },
    { label: 'Retry failed', icon: 'refresh', states: ['failed'], run: queue.resumeTransfers },
    {
      label: 'Clear finished',
      icon: 'selectAll',
      states: ['done', 'cancelled'],
      run: queue.clearFinishedTransfers,
    },
    {
      label: 'Cancel all',
      icon: 'close',
      states: ['running', 'queued', 'paused', 'failed'],
      run: confirmCancel,
      isDestructive: true,
      startsGroup: true,
    },
  ];
  return actions
    .filter(({ states }) => states.some((state) => countByState[state] > 0))
    .map(({ states, run, ...item }) => ({
      ...item,
      onPress() {
        const transfers = filterByState(queue.store.getState().transfers, states);
        run(transfers.map(({ id }) => id)).catch(showError);
      },
    }));
}

export function TransfersScreen() {
  const { transfers, summary } = useTransferState();
  const { openScreen } = useAppNavigation();
  const bulkActions = useBulkActions(summary.countByState);
  const rows = useMemo(() => listTransferRows(transfers), [transfers]);

  return (
    <Screen
      title="Transfers"
      hasLargeTitle
      actions={bulkActions.length > 0 && <MoreButton items={bulkActions} />}
      banner={<OfflineBanner detail="Transfers resume by themselves." />}
    >
      {rows.length === 0 ? (
        <EmptyState
          icon="transfers"
          title="No transfers"
          message="Uploads, downloads and changes made offline appear here."
          action={{ label: 'Go to Files', onPress: () => openScreen('Files') }}
        />
      ) : (
        <VirtualList
          data={rows}
          keyExtractor={(row) => row.id}
          getItemType={(row) => ('title' in row ? 'heading' : 'transfer')}
          renderItem={({ item }) =>
            'title' in item ? (
              <SectionTitle {...item} />
            ) : (
              <>
                <TransferRow transfer={item} />
                <RowDivider />
              </>
            )
          }
          ListHeaderComponent={
            <Text variant="detail" color="muted" isTabular style={styles.activity}>
              {describeActivity(summary) || 'No active transfers'}
            </Text>
          }
          maintainVisibleContentPosition={{ disabled: true }}
        />
      )}
    </Screen>
  );
}

function SectionTitle({ title, count }: SectionHeading) {
  return (
    <View style={styles.sectionTitle}>
      <Text role="heading" aria-level={2} variant="title">
        {title}
      </Text>
      <Text variant="detail" color="muted" isTabular>
        {formatNumber(count)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  activity: { paddingHorizontal: spacing.gutter },
  sectionTitle: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.group,
    paddingBottom: spacing.xs,
  },
});
