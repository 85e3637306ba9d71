import type { NodesState, SpaceLocation } from '@tuckloft/core/client/node-directory';
import type { EndpointInput } from '@tuckloft/core/contract/endpoint';
import type { HubRoutes } from '@tuckloft/core/contract/hub-routes';
import type { StorageNode } from '@tuckloft/core/contract/models/storage-node';
import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAccount } from '../account/use-account';

type NodeChanges = Omit<EndpointInput<HubRoutes['PATCH /nodes/:id']>, 'id'>;

/** The node list is a store of the account, because transfers and backups read it without React. */
export function useNodes(): NodesState {
  return useStore(useAccount().nodes.store);
}

export function useNode(nodeId: string | undefined): StorageNode | null {
  const { store } = useAccount().nodes;
  return useStore(store, ({ nodes }) => nodes.find(({ id }) => id === nodeId) ?? null);
}

export function useSpace(spaceId: string | null | undefined): SpaceLocation | null {
  const { store, findSpace } = useAccount().nodes;
  return useStore(
    store,
    useShallow(() => (spaceId ? findSpace(spaceId) : null)),
  );
}

/** Returns a function that refetches the list. It never rejects: the offline banner shows failure. */
export function useRefreshNodes(): () => Promise<void> {
  const { nodes, logger } = useAccount();
  return () =>
    nodes.refreshNodes().catch((err: unknown) => logger.warn({ err }, 'failed to refresh nodes'));
}

/** A mutation that settles only after the node list shows its result. */
export function useNodeMutation<Input, Output>(mutationFn: (input: Input) => Promise<Output>) {
  return useMutation({ mutationFn, onSuccess: useRefreshNodes() });
}

export function useUpdateNode(nodeId: string) {
  const { hub } = useAccount();
  return useNodeMutation((changes: NodeChanges) =>
    hub.call('PATCH /nodes/:id', { id: nodeId, ...changes }),
  );
}

export function useRemoveNode() {
  const { hub } = useAccount();
  return useNodeMutation((nodeId: string) => hub.call('DELETE /nodes/:id', { id: nodeId }));
}

export function useAcceptInvite() {
  const { hub } = useAccount();
  return useNodeMutation((code: string) => hub.call('POST /invites/accept', { code }));
}
