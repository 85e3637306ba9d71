import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useAccount } from '../account/use-account';
import type { PurchaseStore } from '../features/plus/purchase-store';
import { buyPass, redeemUnfinishedPurchases } from '../features/plus/purchases';
import { persistedQueryOptions } from './query-cache';
import { useFocusedPolling } from './use-focused-polling';

const queryKey = ['plan'];

export function usePlan() {
  const { hub } = useAccount();
  return useQuery({
    ...persistedQueryOptions,
    ...useFocusedPolling(),
    queryKey,
    queryFn: () => hub.call('GET /account/plan', {}),
  });
}

export function usePrice(store: PurchaseStore, productId: string) {
  return useQuery({ queryKey: ['price', productId], queryFn: () => store.getPrice(productId) });
}

export function useBuyPass(store: PurchaseStore, productId: string) {
  const { hub, userStore } = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => buyPass({ hub, store }, productId, userStore.getState().user.id),
    onSettled: () => queryClient.invalidateQueries({ queryKey }),
  });
}

/** Sends unfinished purchases again, and resolves to the hub's record of the plan. */
export function useRestorePurchases(store: PurchaseStore) {
  const { hub } = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn() {
      await redeemUnfinishedPurchases({ hub, store });
      return hub.call('GET /account/plan', {});
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey }),
  });
}
