import type { MenuAnchor } from '../../kit/menu/use-menu';
import type { PickedItems } from './picked-items';

/**
 * `targetKey` names the innermost view under the pointer whose id comes from `getTargetViewId`.
 * It is null over the rest of the scope.
 */
export interface DesktopListener {
  /**
   * Reports keys pressed outside text fields and dialogs, as in `Mod+a` or `Shift+ArrowDown`.
   * `Mod` is Ctrl, or Command on a Mac. Returning true prevents the key's default action.
   */
  onShortcut(shortcut: string): boolean;
  /** Replaces the press of a target that is clicked with Shift or `Mod` held. */
  onModifiedClick(targetKey: string, modifier: 'Shift' | 'Mod'): void;
  onContextMenu(targetKey: string | null, anchor: MenuAnchor): void;
  /** Returning false prevents the drag. */
  onDragStart(targetKey: string): boolean;
  /** Returns whether a drop here is accepted. */
  onDragOver(targetKey: string | null, origin: DragOrigin): boolean;
  onDragEnd(): void;
  /** `items` is null when the drag began inside the scope. */
  onDrop(targetKey: string | null, items: Promise<PickedItems> | null): void;
}

export type DragOrigin = 'scope' | 'system';

/** Mouse and keyboard input that React Native's components do not report. */
export interface DesktopInput {
  /** Observes the view whose `id` is `scopeId`. Returns a function that stops observing. */
  observeScope(scopeId: string, getListener: () => DesktopListener): () => void;
  /** Observes one shortcut everywhere, also in text fields. */
  observeShortcut(shortcut: string, onPress: () => void): () => void;
}

export function getTargetViewId(scopeId: string, targetKey: string): string {
  return `${scopeId}/${encodeURIComponent(targetKey)}`;
}
