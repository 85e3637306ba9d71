export interface Selection {
  selectedIds: ReadonlySet<string>;
  /** The fixed end of a range. */
  anchorId: string | null;
  /** The end that Shift and the arrow keys move. */
  cursorId: string | null;
}

export function selectIds(ids: string[]): Selection {
  const [onlyId = null] = ids.length === 1 ? ids : [];
  return { selectedIds: new Set(ids), anchorId: onlyId, cursorId: onlyId };
}

export function toggleId({ selectedIds }: Selection, id: string): Selection {
  const nextIds = new Set(selectedIds);
  if (!nextIds.delete(id)) nextIds.add(id);
  return { selectedIds: nextIds, anchorId: id, cursorId: id };
}

function getRangeIds(
  orderedIds: string[],
  firstId: string | null,
  lastId: string | null,
): string[] {
  const indexes = [firstId, lastId].map((id) => orderedIds.indexOf(id ?? ''));
  return indexes.includes(-1)
    ? []
    : orderedIds.slice(Math.min(...indexes), Math.max(...indexes) + 1);
}

/** Replaces the range from the anchor to the cursor with the range from the anchor to `id`. */
export function extendToId(selection: Selection, orderedIds: string[], id: string): Selection {
  const { anchorId, cursorId } = selection;
  const rangeIds = getRangeIds(orderedIds, anchorId, id);
  if (rangeIds.length === 0) return toggleId(selection, id);
  const selectedIds = new Set(selection.selectedIds);
  for (const previousId of getRangeIds(orderedIds, anchorId, cursorId))
    selectedIds.delete(previousId);
  for (const rangeId of rangeIds) selectedIds.add(rangeId);
  return { selectedIds, anchorId, cursorId: id };
}

/** Without a cursor, selects the first id. */
export function moveCursor(
  selection: Selection,
  orderedIds: string[],
  { step, isExtending }: { step: number; isExtending: boolean },
): Selection {
  const cursorIndex = orderedIds.indexOf(selection.cursorId ?? '');
  const nextIndex = cursorIndex < 0 ? 0 : cursorIndex + step;
  const nextId = orderedIds[Math.max(0, Math.min(nextIndex, orderedIds.length - 1))];
  if (nextId === undefined) return selection;
  return isExtending ? extendToId(selection, orderedIds, nextId) : selectIds([nextId]);
}
