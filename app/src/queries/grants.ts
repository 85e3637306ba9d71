import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Grant } from '@tuckloft/core/contract/models/membership';
import { useAccount } from '../account/use-account';
import { persistedQueryOptions } from './query-cache';
import { useFocusedPolling } from './use-focused-polling';

const getGrantsKey = (nodeId: string) => ['grants', nodeId];

export function useGrants(nodeId: string) {
  const { hub } = useAccount();
  return useQuery({
    ...persistedQueryOptions,
    ...useFocusedPolling(),
    queryKey: getGrantsKey(nodeId),
    queryFn: async () => (await hub.call('GET /nodes/:id/grants', { id: nodeId })).grants,
  });
}

function useGrantMutation<Input = void>(
  grant: Grant,
  mutationFn: (input: Input) => Promise<unknown>,
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: getGrantsKey(grant.nodeId) }),
  });
}

export function useUpdateGrant(grant: Grant) {
  const { hub } = useAccount();
  return useGrantMutation(grant, (changes: Partial<Pick<Grant, 'access' | 'quotaBytes'>>) =>
    hub.call('PATCH /grants/:id', { id: grant.id, ...changes }),
  );
}

export function useRevokeGrant(grant: Grant) {
  const { hub } = useAccount();
  return useGrantMutation(grant, () => hub.call('DELETE /grants/:id', { id: grant.id }));
}

export function useSendEraseNotice(grant: Grant) {
  const { hub } = useAccount();
  return useGrantMutation(grant, () => hub.call('POST /grants/:id/erase-notice', { id: grant.id }));
}

/** Erasing goes over the link, because a node does not let the hub destroy content. */
export function useEraseMemberSpace(grant: Grant) {
  const { connections } = useAccount();
  return useGrantMutation(grant, (spaceId: string) =>
    connections.getConnection(grant.nodeId).call('DELETE /spaces/:id', { id: spaceId }),
  );
}
