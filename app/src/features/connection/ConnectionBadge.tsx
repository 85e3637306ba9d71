import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../kit/Badge';
import { Touchable } from '../../kit/Touchable';
import { sizes } from '../../theme/metrics';
import { getStatusLabel } from './connection-wording';
import { ConnectionSheet } from './ConnectionSheet';
import { ModeBadge } from './ModeBadge';
import { useConnection } from './use-connection';

const RECONNECT_DELAY_MS = 5_000;

interface ConnectionBadgeProps {
  nodeId: string;
}

/** Shows how the node is reached, and opens the Connection sheet. It keeps a link open to read the route. */
export function ConnectionBadge({ nodeId }: ConnectionBadgeProps) {
  const { status, connect } = useConnection(nodeId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = getStatusLabel(status);

  useEffect(connect, [connect]);
  useEffect(() => {
    if (status.phase !== 'disconnected') return;
    const timer = setTimeout(connect, RECONNECT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [status, connect]);

  return (
    <>
      <Touchable
        aria-label={`Connection: ${label}`}
        feedback="fade"
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        {status.mode ? <ModeBadge mode={status.mode} /> : <Badge label={label} />}
      </Touchable>
      {isSheetOpen && <ConnectionSheet nodeId={nodeId} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
