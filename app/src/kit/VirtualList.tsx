import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { ListCell } from './ListCell';

/** FlashList fills its first screen in passes of this many rows, and lays out after each pass. */
const OVERRIDE_PROPS = { initialDrawBatchSize: 20 };

interface VirtualListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

/** A list that renders only the rows in view. */
export function VirtualList<Item>(props: VirtualListProps<Item>) {
  return <FlashList CellRendererComponent={ListCell} overrideProps={OVERRIDE_PROPS} {...props} />;
}
