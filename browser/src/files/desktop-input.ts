import {
  getTargetViewId,
  type DesktopInput,
  type DesktopListener,
  type DragOrigin,
} from '@tuckloft/app/src/features/files/desktop-input';
import { readDroppedItems } from './pick-items';
import type { PickedFileStore } from './picked-file-store';

const SCOPE_DRAG_TYPE = 'application/x-tuckloft-entries';
const TEXT_FIELD_SELECTOR = 'input, textarea, [contenteditable]';

interface Scope {
  element: HTMLElement;
  getListener: () => DesktopListener;
  /** Listens in the capture phase, before React's own handlers. */
  options: AddEventListenerOptions;
}

function findClosest({ target }: Event, selector: string): HTMLElement | null {
  return target instanceof Element ? target.closest<HTMLElement>(selector) : null;
}

function findTarget({ element }: Scope, event: Event): HTMLElement | null {
  return findClosest(event, `[id^="${CSS.escape(getTargetViewId(element.id, ''))}"]`);
}

function getTargetKey(scope: Scope, event: Event): string | null {
  const target = findTarget(scope, event);
  const prefix = getTargetViewId(scope.element.id, '');
  return target && decodeURIComponent(target.id.slice(prefix.length));
}

function describeShortcut({ key, ctrlKey, metaKey, altKey, shiftKey }: KeyboardEvent): string {
  // Shift is part of typing a character, and which characters need it depends on the layout.
  const isCharacter = key.length === 1;
  const modifiers = [
    (ctrlKey || metaKey) && 'Mod',
    altKey && 'Alt',
    shiftKey && !isCharacter && 'Shift',
  ];
  return [...modifiers.filter(Boolean), isCharacter ? key.toLowerCase() : key].join('+');
}

function observeKeys({ getListener, options }: Scope) {
  const handleKeyDown = (event: KeyboardEvent) => {
    const isDialogOpen = document.querySelector('[aria-modal="true"]') !== null;
    const isActivation =
      event.key === 'Enter' && findClosest(event, ':focus-visible[tabindex="0"]');
    if (isDialogOpen || isActivation || findClosest(event, TEXT_FIELD_SELECTOR)) return;
    if (!getListener().onShortcut(describeShortcut(event))) return;
    event.preventDefault();
    // Enter must now open the selection, not press the button that was clicked last.
    if (event.key.startsWith('Arrow')) findClosest(event, ':focus')?.blur();
  };
  document.addEventListener('keydown', handleKeyDown, options);
}

function observeClicks(scope: Scope) {
  const { element, getListener, options } = scope;
  const handleClick = (event: MouseEvent) => {
    const targetKey = getTargetKey(scope, event);
    if (targetKey === null || !(event.shiftKey || event.ctrlKey || event.metaKey)) return;
    event.stopPropagation();
    getListener().onModifiedClick(targetKey, event.shiftKey ? 'Shift' : 'Mod');
  };
  const handleContextMenu = (event: PointerEvent) => {
    if (findClosest(event, TEXT_FIELD_SELECTOR)) return;
    event.preventDefault();
    // A touch already opens the menu as a long press.
    if (event.pointerType === 'touch') return;
    getListener().onContextMenu(getTargetKey(scope, event), { x: event.clientX, y: event.clientY });
  };
  element.addEventListener('click', handleClick, options);
  element.addEventListener('contextmenu', handleContextMenu, options);
}

function getDragOrigin({ dataTransfer }: DragEvent): DragOrigin | null {
  if (dataTransfer?.types.includes(SCOPE_DRAG_TYPE)) return 'scope';
  return dataTransfer?.types.includes('Files') ? 'system' : null;
}

function observeDrags(scope: Scope, pickedFiles: PickedFileStore) {
  const { element, getListener, options } = scope;
  const handleMouseDown = (event: MouseEvent) =>
    findTarget(scope, event)?.setAttribute('draggable', 'true');
  const handleDragStart = (event: DragEvent) => {
    const targetKey = getTargetKey(scope, event);
    if (targetKey !== null && getListener().onDragStart(targetKey)) {
      event.dataTransfer?.setData(SCOPE_DRAG_TYPE, element.id);
    } else {
      event.preventDefault();
    }
  };
  const handleDragOver = (event: DragEvent) => {
    const origin = getDragOrigin(event);
    if (!origin || !event.dataTransfer) return;
    // Also for a refused drop, which would otherwise replace the page with the dropped file.
    event.preventDefault();
    const isAccepted = getListener().onDragOver(getTargetKey(scope, event), origin);
    const acceptedEffect = origin === 'scope' ? 'move' : 'copy';
    event.dataTransfer.dropEffect = isAccepted ? acceptedEffect : 'none';
  };
  const handleDragLeave = ({ relatedTarget }: DragEvent) => {
    if (!(relatedTarget instanceof Node && element.contains(relatedTarget)))
      getListener().onDragEnd();
  };
  const handleDrop = (event: DragEvent) => {
    const origin = getDragOrigin(event);
    if (!origin || !event.dataTransfer) return;
    event.preventDefault();
    const items = origin === 'system' ? readDroppedItems(pickedFiles, event.dataTransfer) : null;
    getListener().onDrop(getTargetKey(scope, event), items);
    getListener().onDragEnd();
  };
  element.addEventListener('mousedown', handleMouseDown, options);
  element.addEventListener('dragstart', handleDragStart, options);
  element.addEventListener('dragenter', handleDragOver, options);
  element.addEventListener('dragover', handleDragOver, options);
  element.addEventListener('dragleave', handleDragLeave, options);
  element.addEventListener('drop', handleDrop, options);
}

export function createDesktopInput(pickedFiles: PickedFileStore): DesktopInput {
  return {
    observeScope(scopeId, getListener) {
      const element = document.getElementById(scopeId);
      if (!element) throw new Error(`no element has the id ${scopeId}`);
      const controller = new AbortController();
      const scope = { element, getListener, options: { capture: true, signal: controller.signal } };
      observeKeys(scope);
      observeClicks(scope);
      observeDrags(scope, pickedFiles);
      return () => controller.abort();
    },
    observeShortcut(shortcut, onPress) {
      const handleKeyDown = (event: KeyboardEvent) => {
        if (describeShortcut(event) !== shortcut) return;
        event.preventDefault();
        onPress();
      };
      document.addEventListener('keydown', handleKeyDown, true);
      return () => document.removeEventListener('keydown', handleKeyDown, true);
    },
  };
}
