import { GALLERY_SOURCE_ID } from '@tuckloft/core/backup/backup-plan';
import type { FreeUpResult } from '@tuckloft/core/backup/free-up-space';
import { formatCount, formatNumber } from '@tuckloft/core/format/format-count';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { Button } from '../../../kit/Button';
import { EmptyState } from '../../../kit/EmptyState';
import { ErrorState } from '../../../kit/ErrorState';
import { LoadingState } from '../../../kit/LoadingState';
import { ProgressBar } from '../../../kit/ProgressBar';
import { Screen } from '../../../kit/Screen';
import type { ScreenProps } from '../../../navigation/screen-params';
import { useAppNavigation } from '../../../navigation/use-app-navigation';
import { usePlatform } from '../../../platform/use-platform';
import { useBackupItems } from '../backup/use-backup-items';
import { useTargetName } from '../backup/use-backup-summary';
import type { RunningTask } from '../use-cancellable-task';
import { useSourceScan } from '../use-source-scan';
import { describeResult, groupByReason, listWithheldGroups } from './free-up-messages';
import { FreeableList } from './FreeableList';
import { FreeUpSummary } from './FreeUpSummary';
import { KeptItems } from './KeptItems';
import { useFreeUp } from './use-free-up';
import { useFreeUpSelection } from './use-free-up-selection';

const TITLE = 'Free up space';

export function FreeUpSpaceScreen({ route }: ScreenProps<'FreeUpSpace'>) {
  const { sourceId } = route.params;
  const { gallery } = usePlatform().photos;
  const { hasScanned } = useSourceScan();
  const {
    data: items,
    error,
    refetch,
  } = useBackupItems([sourceId], ['verified', 'uploaded', 'deleted']);
  const selection = useFreeUpSelection(items ?? []);
  const { task, result, freeItems } = useFreeUp(sourceId);
  const { selectedItems } = selection;

  if (task) return <ProgressScreen task={task} />;
  if (result) return <ResultScreen result={result} />;
  if (!items || !hasScanned) {
    return (
      <Screen title={TITLE}>
        {error ? (
          <ErrorState title="Items could not be listed" error={error} onRetry={refetch} />
        ) : (
          <LoadingState />
        )}
      </Screen>
    );
  }
  if (!selection.hasVerifiedItems) {
    return (
      <Screen title={TITLE} layout="column">
        <EmptyState
          icon="freeSpace"
          title="Nothing to free up"
          message="Items appear here once they are backed up and verified."
        />
        <KeptItems groups={listWithheldGroups(items)} />
      </Screen>
    );
  }
  return (
    <Screen
      title={TITLE}
      banner={<OfflineBanner detail="Nothing is deleted unless your device answers." />}
      footer={
        <Button
          label={`Delete ${formatCount(selectedItems.length, 'item')} from this phone`}
          isDisabled={selectedItems.length === 0}
          onPress={() => freeItems(selectedItems)}
        />
      }
    >
      <FreeableList
        items={selection.listedItems}
        gallery={sourceId === GALLERY_SOURCE_ID ? gallery : null}
        header={<FreeUpSummary selection={selection} withheldGroups={listWithheldGroups(items)} />}
        isSelected={selection.isSelected}
        onToggle={selection.toggleItem}
      />
    </Screen>
  );
}

function ProgressScreen({ task: { doneCount, totalCount, cancel } }: { task: RunningTask }) {
  const nodeName = useTargetName();
  const footer = (
    <>
      <ProgressBar label="Items checked" value={doneCount} total={totalCount} />
      <Button variant="plain" label="Stop" onPress={cancel} />
    </>
  );
  return (
    <Screen title={TITLE} footer={footer}>
      <EmptyState
        icon="shield"
        title={`Checked ${formatNumber(doneCount)} of ${formatNumber(totalCount)}`}
        message={`${nodeName} is reading each copy again to compare it with this phone’s. Keep Tuckloft open.`}
      />
    </Screen>
  );
}

function ResultScreen({ result }: { result: FreeUpResult }) {
  const { goBack } = useAppNavigation();
  const nodeName = useTargetName();
  return (
    <Screen title={TITLE} layout="column" footer={<Button label="Done" onPress={goBack} />}>
      <EmptyState
        icon={result.freedCount > 0 ? 'success' : 'info'}
        {...describeResult(result, nodeName)}
      />
      <KeptItems groups={groupByReason(result.keptItems)} />
    </Screen>
  );
}
