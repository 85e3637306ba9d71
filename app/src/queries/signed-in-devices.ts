import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useAccount } from '../account/use-account';
import { persistedQueryOptions } from './query-cache';
import { useFocusedPolling } from './use-focused-polling';

const queryKey = ['signed-in-devices'];

export function useSignedInDevices() {
  const { hub } = useAccount();
  return useQuery({
    ...persistedQueryOptions,
    ...useFocusedPolling(),
    queryKey,
    queryFn: async () => (await hub.call('GET /account/devices', {})).devices,
  });
}

export function useSignOutDevice() {
  const { hub } = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (deviceId: string) => hub.call('DELETE /account/devices/:id', { id: deviceId }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey }),
  });
}
