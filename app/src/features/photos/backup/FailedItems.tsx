import type { BackupItem } from '@tuckloft/core/backup/item-ledger';
import { formatNumber } from '@tuckloft/core/format/format-count';
import { useState } from 'react';
import { FormGroup } from '../../../kit/FormGroup';
import { FormRow } from '../../../kit/FormRow';
import { Sheet } from '../../../kit/Sheet';
import { VirtualList } from '../../../kit/VirtualList';
import { useBackupState } from '../use-photos';
import { useBackupItems } from './use-backup-items';

const TITLE = 'Not backed up';
const INLINE_ITEM_COUNT = 3;

/** Each item that failed, with its reason. */
export function FailedItems() {
  const sourceIds = Object.keys(useBackupState((state) => state.counts));
  const { data: items = [] } = useBackupItems(sourceIds, ['failed']);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (items.length === 0) return null;
  return (
    <>
      <FormGroup title={TITLE}>
        {items.slice(0, INLINE_ITEM_COUNT).map((item) => (
          <FailedItem key={item.assetKey} item={item} />
        ))}
        {items.length > INLINE_ITEM_COUNT && (
          <FormRow
            label={`Show all ${formatNumber(items.length)}`}
            tone="accent"
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </FormGroup>
      <Sheet
        title={TITLE}
        layout="fill"
        isVisible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        <VirtualList
          data={items}
          keyExtractor={({ assetKey }) => String(assetKey)}
          renderItem={({ item }) => <FailedItem item={item} />}
        />
      </Sheet>
    </>
  );
}

function FailedItem({ item }: { item: BackupItem }) {
  return <FormRow icon="error" label={item.name} detail={item.error ?? undefined} />;
}
