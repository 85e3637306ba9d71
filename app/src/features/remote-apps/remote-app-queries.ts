import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { RemoteApp } from '@tuckloft/core/contract/models/remote-app';
import type { RemoteAppSubmission } from '@tuckloft/core/remote-apps/remote-app-form';
import {
  createRemoteAppService,
  type RemoteAppService,
} from '@tuckloft/core/remote-apps/remote-app-service';
import { useMemo } from 'react';
import { useAccount } from '../../account/use-account';
import { useIsOffline } from '../../account/use-is-offline';
import { persistedQueryOptions } from '../../queries/query-cache';

const getListKey = (nodeId: string | null) => ['remote-apps', nodeId];
const SESSION_KEY = 'remote-session';

export function useRemoteAppService(): RemoteAppService {
  const account = useAccount();
  return useMemo(() => createRemoteAppService(account), [account]);
}

/** Fetches nothing while `nodeId` is null. */
export function useRemoteApps(nodeId: string | null) {
  const { hub } = useAccount();
  return useQuery({
    ...persistedQueryOptions,
    queryKey: getListKey(nodeId),
    queryFn: nodeId
      ? ({ signal }) => hub.call('GET /nodes/:id/remote-apps', { id: nodeId }, { signal })
      : skipToken,
  });
}

/** Connects once for all the screens that show the entry, and again after it is edited. */
export function useRemoteSession(remoteApp: RemoteApp | undefined) {
  const service = useRemoteAppService();
  const isOffline = useIsOffline();
  return useQuery({
    queryKey: [SESSION_KEY, remoteApp],
    queryFn: remoteApp && !isOffline ? () => service.openSession(remoteApp) : skipToken,
    gcTime: 0,
    staleTime: Infinity,
    structuralSharing: false,
    // Repeating a refused password unasked could lock the account.
    refetchOnWindowFocus: false,
    retryOnMount: false,
  });
}

export function useSaveRemoteApp(nodeId: string, saved?: RemoteApp) {
  const service = useRemoteAppService();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (submission: RemoteAppSubmission) =>
      service.saveRemoteApp(nodeId, submission, saved),
    // The variables hold the secret.
    gcTime: 0,
    async onSuccess(remoteApp) {
      void queryClient.invalidateQueries({ queryKey: [SESSION_KEY, remoteApp] });
      await queryClient.invalidateQueries({ queryKey: getListKey(nodeId) });
    },
  });
}

export function useDeleteRemoteApp() {
  const service = useRemoteAppService();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: service.deleteRemoteApp,
    onSuccess: (_result, { nodeId }) =>
      queryClient.invalidateQueries({ queryKey: getListKey(nodeId) }),
  });
}
