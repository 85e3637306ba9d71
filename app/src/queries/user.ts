import { useMutation, useQuery } from '@tanstack/react-query';
import { useAccount } from '../account/use-account';

/** Brings the saved user up to date with changes made on other devices. */
export function useUserRefresh(): void {
  const { hub, setUser } = useAccount();
  useQuery({
    queryKey: ['user'],
    async queryFn() {
      const { user } = await hub.call('GET /account', {});
      await setUser(user);
      return user;
    },
  });
}

export function useRenameUser() {
  const { hub, setUser } = useAccount();
  return useMutation({
    mutationFn: (displayName: string) => hub.call('PATCH /account', { displayName }),
    onSuccess: ({ user }) => setUser(user),
  });
}
