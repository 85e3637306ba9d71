import { useEffect, useEffectEvent } from 'react';
import { useAccount } from '../../account/use-account';
import { useForegroundEffect } from '../../platform/use-foreground-effect';
import { useSelectedSpace } from '../spaces/use-selected-space';

/** Keeps the handshake from delaying the first screen. */
const DIAL_DELAY_MS = 200;

/** Dials the Photos tab's device when the app opens, so that no thumbnail waits for a route. */
export function useEarlyConnection(): void {
  const { connections, clock, logger } = useAccount();
  const node = useSelectedSpace('photos').selection?.node;
  const onlineNodeId = node?.status === 'online' ? node.id : null;

  function connectToNode(): void {
    if (!onlineNodeId) return;
    connections
      .connect(onlineNodeId)
      .catch((err: unknown) => logger.debug({ err }, 'early connection failed'));
  }

  const handleNodeChange = useEffectEvent(connectToNode);
  useEffect(() => clock.setTimeout(() => handleNodeChange(), DIAL_DELAY_MS), [clock, onlineNodeId]);
  useForegroundEffect(connectToNode);
}
