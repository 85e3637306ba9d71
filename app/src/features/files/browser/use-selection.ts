import { useMemo, useState } from 'react';
import { extendToId, moveCursor, selectIds, toggleId, type Selection } from './selection';
import { useBackAction } from './use-back-action';

const EMPTY_SELECTION = selectIds([]);

export interface SelectionControls<Item> extends Selection {
  isSelecting: boolean;
  /** In listing order. Items that have left the listing are not included. */
  selectedItems: Item[];
  selectItems(items: Item[]): void;
  toggleItem(item: Item): void;
  extendToItem(item: Item): void;
  moveCursor(movement: { step: number; isExtending: boolean }): void;
  stopSelecting(): void;
}

export function useSelection<Item extends { id: string }>(items: Item[]): SelectionControls<Item> {
  const [state, setState] = useState<Selection | null>(null);
  const selection = state ?? EMPTY_SELECTION;
  const selectedItems = useMemo(
    () => (state ? items.filter(({ id }) => state.selectedIds.has(id)) : []),
    [items, state],
  );
  const getIds = (listedItems: Item[]) => listedItems.map(({ id }) => id);
  const stopSelecting = () => setState(null);
  const updateSelection = (update: (current: Selection) => Selection) =>
    setState((current) => update(current ?? EMPTY_SELECTION));
  useBackAction(state ? stopSelecting : null);

  return {
    ...selection,
    isSelecting: state !== null,
    selectedItems,
    selectItems: (nextItems) => setState(selectIds(getIds(nextItems))),
    toggleItem: ({ id }) => updateSelection((current) => toggleId(current, id)),
    extendToItem: ({ id }) => updateSelection((current) => extendToId(current, getIds(items), id)),
    moveCursor: (movement) =>
      updateSelection((current) => moveCursor(current, getIds(items), movement)),
    stopSelecting,
  };
}
