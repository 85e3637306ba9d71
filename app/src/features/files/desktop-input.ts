import type { PickedItems } from './file-platform';

type Unsubscribe = () => void;

export interface KeyPress {
  /** A `KeyboardEvent.key` value. */
  key: string;
  /** Ctrl, or Command on a Mac. */
  hasCommandKey: boolean;
  hasShiftKey: boolean;
}

export interface DropListener {
  /** `targetId` is the `id` of the innermost drop target under the pointer, or null outside any. */
  onDragOver(targetId: string | null): void;
  onDropItems(targetId: string, items: Promise<PickedItems>): void;
}

/** Mouse and keyboard input that React Native's components do not report. */
export interface DesktopInput {
  /** Reports keys pressed outside text fields and dialogs. `listener` returns true to consume one. */
  subscribeToKeys(listener: (keyPress: KeyPress) => boolean): Unsubscribe;
  subscribeToDrops(listener: DropListener): Unsubscribe;
}
