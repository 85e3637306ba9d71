import { useIsFocused } from '@react-navigation/native';
import type { TransferQueueState } from '@tuckloft/core/transfers/transfer-queue';
import { useSyncExternalStore } from 'react';
import { useAccount } from '../../account/use-account';

const skipSubscription = () => () => undefined;

/** The queue's state. A screen that is not focused does not render again on each progress update. */
export function useTransferState(): TransferQueueState {
  const { store } = useAccount().transfers;
  return useSyncExternalStore(useIsFocused() ? store.subscribe : skipSubscription, store.getState);
}
