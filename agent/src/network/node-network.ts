import type { NetworkParts } from '@tuckloft/core/link/network-parts';
import { resolveBindAddress, type BindOptions } from './addresses';
import { openDataChannel } from './data-channel';
import { nodeCipher } from './node-cipher';
import { openTextSocket, openWebSocketPipe } from './websocket';

export function createNodeNetwork(options: BindOptions): NetworkParts {
  const bindAddress = resolveBindAddress(options);
  return {
    cipher: nodeCipher,
    openTextSocket,
    openWebSocketPipe,
    openWebRtcPipe: (stunUrl, events) => openDataChannel({ stunUrl, bindAddress }, events),
    deferTask: (task) => setImmediate(task),
  };
}
