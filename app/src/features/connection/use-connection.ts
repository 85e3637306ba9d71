import { DISCONNECTED_STATUS } from '@tuckloft/core/routing/connection-state';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../../account/use-account';

export function useConnection(nodeId: string) {
  const { connections } = useAccount();
  const status = useStore(connections.store, ({ statuses }) => statuses[nodeId]);
  const connect = useCallback(() => {
    // The failure is shown from `status.error`.
    connections.connect(nodeId).catch(() => {});
  }, [connections, nodeId]);
  return { status: status ?? DISCONNECTED_STATUS, connect };
}
