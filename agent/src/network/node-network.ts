import { defaultCrypto } from '@libp2p/noise/crypto';
import type { NetworkParts } from '@tuckloft/core/link/network-parts';
import { resolveBindAddress, type BindOptions } from './addresses';
import { openDataChannel } from './data-channel';
import { openTextSocket, openWebSocketPipe } from './websocket';

export function createNodeNetwork(options: BindOptions): NetworkParts {
  const bindAddress = resolveBindAddress(options);
  return {
    // Backed by `node:crypto`.
    cipher: defaultCrypto,
    openTextSocket,
    openWebSocketPipe,
    openWebRtcPipe: (stunUrl, events) => openDataChannel({ stunUrl, bindAddress }, events),
    deferTask: (task) => setImmediate(task),
  };
}
