import type { EndpointInput } from '@tuckloft/core/contract/endpoint';
import type { StorageNode } from '@tuckloft/core/contract/models/storage-node';
import type { NodeRouteName, NodeRoutes } from '@tuckloft/core/contract/node-routes';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useAccount } from '../../account/use-account';
import { useIsOffline } from '../../account/use-is-offline';
import { useNodeMutation } from '../../queries/nodes';
import { useFocusedPolling } from '../../queries/use-focused-polling';

/** True while requests that need the node's disk can succeed. */
export function useIsDiskReachable(node: StorageNode | null): boolean {
  return !useIsOffline() && node?.status === 'online' && node.health.disk !== 'missing';
}

/** Decisions about a disk go over the link, because a node does not take them from the hub. */
export function useNodeRequest<Name extends NodeRouteName>(nodeId: string, routeName: Name) {
  const { connections } = useAccount();
  return useNodeMutation((input: EndpointInput<NodeRoutes[Name]>) =>
    connections.getConnection(nodeId).call(routeName, input),
  );
}

export function usePromoteMirror(nodeId: string) {
  const { hub } = useAccount();
  return useNodeMutation<void, { node: StorageNode }>(() =>
    hub.call('POST /nodes/:id/promote-mirror', { id: nodeId }),
  );
}

export function useDamagedFiles(node: StorageNode) {
  const { connections } = useAccount();
  return useQuery({
    queryKey: ['damagedFiles', node.id, node.health.damagedFileCount],
    queryFn: ({ signal }) =>
      connections.getConnection(node.id).call('GET /storage/damaged-files', {}, { signal }),
    placeholderData: keepPreviousData,
  });
}

export function useStoredCopies(node: StorageNode) {
  const { connections } = useAccount();
  return useQuery({
    ...useFocusedPolling(),
    queryKey: ['storedCopies', node.id],
    queryFn: ({ signal }) => connections.getConnection(node.id).call('GET /copies', {}, { signal }),
    enabled: useIsDiskReachable(node),
  });
}
