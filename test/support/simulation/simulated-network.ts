import { createNodeNetwork } from '@tuckloft/agent/network/node-network';
import { createPipeListener } from '@tuckloft/agent/network/pipe-listener';
import type { NetworkParts, StartPipeListener } from '@tuckloft/core/link/network-parts';
import { createSocketGate } from '@tuckloft/dev/stand-ins/socket-gate';
import { createSwitchableNetwork } from '@tuckloft/dev/stand-ins/switchable-network';

export type Partition = 'none' | 'hub' | 'all';

const IGNORED_EVENTS = { onOpen() {}, onMessage() {}, onClose() {} };

/** WebRTC's timers are native, so a clock jump cannot shorten them. */
export function blockWebRtc(network: NetworkParts): NetworkParts {
  const gate = createSocketGate();
  gate.setBlocked(true);
  return {
    ...network,
    openWebRtcPipe: (stunUrl, events) =>
      gate.guardSocket(events, (guarded) => network.openWebRtcPipe(stunUrl, guarded)),
  };
}

/** A node's real loopback sockets, which a partition closes and refuses. */
export function createPartitionedNetwork(hubUrl: string) {
  const bindOptions = { hubUrl, host: '127.0.0.1' };
  const realNetwork = blockWebRtc(createNodeNetwork(bindOptions));
  const startRealListener = createPipeListener({ ...bindOptions, port: 0 });
  const networkMonitor = createSwitchableNetwork();
  const hubGate = createSocketGate();
  const linkGate = createSocketGate();
  let currentPartition: Partition = 'none';

  const network: NetworkParts = {
    ...realNetwork,
    openTextSocket: (url, events) =>
      hubGate.guardSocket(events, (guarded) => realNetwork.openTextSocket(url, guarded)),
    openWebSocketPipe: (url, events) =>
      linkGate.guardSocket(events, (guarded) => realNetwork.openWebSocketPipe(url, guarded)),
  };
  const startListener: StartPipeListener = (acceptPipe) =>
    startRealListener((openPipe) => {
      if (currentPartition === 'all') openPipe(IGNORED_EVENTS).close();
      else acceptPipe((events) => linkGate.guardSocket(events, openPipe));
    });

  function setPartition(partition: Partition): void {
    if (partition === currentPartition) return;
    currentPartition = partition;
    hubGate.setBlocked(partition !== 'none');
    linkGate.setBlocked(partition === 'all');
    networkMonitor.switchNetwork(partition === 'all' ? 'offline' : 'wifi');
  }

  return { parts: { network, networkMonitor, startListener }, setPartition };
}
