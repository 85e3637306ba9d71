import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Access } from '@tuckloft/core/contract/models/membership';
import { useAccount } from '../account/use-account';
import { useFocusedPolling } from './use-focused-polling';

const getInvitesKey = (nodeId: string) => ['invites', nodeId];

/** Not persisted: a code lets its holder in, and the saved cache is not encrypted. */
export function useInvites(nodeId: string) {
  const { hub } = useAccount();
  return useQuery({
    ...useFocusedPolling(),
    queryKey: getInvitesKey(nodeId),
    queryFn: async () => (await hub.call('GET /nodes/:id/invites', { id: nodeId })).invites,
  });
}

export function useCreateInvite(nodeId: string) {
  const { hub } = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (access: Access) =>
      (await hub.call('POST /nodes/:id/invites', { id: nodeId, access })).invite,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: getInvitesKey(nodeId) }),
  });
}

export function useCancelInvite(nodeId: string) {
  const { hub } = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (code: string) => hub.call('DELETE /invites/:code', { code }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: getInvitesKey(nodeId) }),
  });
}
