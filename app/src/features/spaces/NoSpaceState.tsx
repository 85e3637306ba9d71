import { EmptyState } from '../../kit/EmptyState';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { useNodes } from '../../queries/nodes';
import { NodesPendingState } from './NodesPendingState';

/** What Files and Photos show while there is no space to select. */
export function NoSpaceState() {
  const { isLoaded, nodes, revokedNodes } = useNodes();
  const { openScreen } = useAppNavigation();
  if (!isLoaded) return <NodesPendingState />;
  if (revokedNodes.length > 0) {
    return (
      <EmptyState
        icon="blocked"
        title="Access removed"
        message="Ask the device’s owner for a new invitation."
      />
    );
  }
  if (nodes.length > 0) {
    return (
      <EmptyState
        icon="people"
        title="Nothing is shared with you"
        message="Ask the device’s owner to turn on its shared space."
      />
    );
  }
  return (
    <EmptyState
      icon="devices"
      title="Add a device first"
      message="Your files and photos are kept on a computer or spare phone of your own."
      action={{ label: 'Add device', onPress: () => openScreen('Pairing') }}
    />
  );
}
