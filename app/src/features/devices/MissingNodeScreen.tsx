import { EmptyState } from '../../kit/EmptyState';
import { Screen } from '../../kit/Screen';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { useNodes } from '../../queries/nodes';
import { NodesPendingState } from '../spaces/NodesPendingState';

interface MissingNodeScreenProps {
  nodeId: string;
}

/** Replaces a node's screen while that node is not in the account's list. */
export function MissingNodeScreen({ nodeId }: MissingNodeScreenProps) {
  const { isLoaded, revokedNodes } = useNodes();
  const { openScreen } = useAppNavigation();
  const isRevoked = revokedNodes.some(({ id }) => id === nodeId);
  return (
    <Screen>
      {isLoaded ? (
        <EmptyState
          icon={isRevoked ? 'blocked' : 'devices'}
          title={isRevoked ? 'Access removed' : 'Device not found'}
          message={
            isRevoked
              ? 'Ask the device’s owner for a new invitation.'
              : 'It was removed, or it belongs to another account.'
          }
          action={{ label: 'Show my devices', onPress: () => openScreen('Devices') }}
        />
      ) : (
        <NodesPendingState />
      )}
    </Screen>
  );
}
