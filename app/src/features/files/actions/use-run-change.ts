import { useQueryClient } from '@tanstack/react-query';
import { useToast, type ToastAction } from '../../../kit/toast/use-toast';
import { useAppNavigation } from '../../../navigation/use-app-navigation';
import type { ActionOutcome } from '../browser/browser-source';

/** `change` resolves to null when it was cancelled. Rejects when `change` does. */
export type RunChange = (
  change: Promise<ActionOutcome | null>,
  doneMessage?: string,
  doneAction?: ToastAction,
) => Promise<void>;

/** Returns a function that awaits a change, reports its outcome and refetches `queryKey`. */
export function useRunChange(queryKey: readonly unknown[]): RunChange {
  const queryClient = useQueryClient();
  const { showToast } = useToast();
  const { openScreen } = useAppNavigation();

  return async (change, doneMessage, doneAction) => {
    const outcome = await change.finally(() => void queryClient.invalidateQueries({ queryKey }));
    if (outcome === 'done' && doneMessage) showToast(doneMessage, doneAction);
    if (outcome === 'queued') {
      showToast('Queued until the device can be reached', {
        label: 'View',
        onPress: () => openScreen('Transfers'),
      });
    }
  };
}
