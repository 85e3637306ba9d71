import {
  CONTROL_SOCKET_PATH,
  hubMethods,
  type HubMethods,
} from '@tuckloft/core/contract/control/hub-methods';
import { nodeMethods, type NodeMethods } from '@tuckloft/core/contract/control/node-methods';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import {
  createControlChannel,
  type ControlChannel,
  type MethodHandlers,
} from '@tuckloft/core/control-channel/control-channel';
import { subscribeToAbort } from '@tuckloft/core/async/cancellation';
import type { VaultParts } from '../vault-context';

const CONNECT_TIMEOUT_MS = 15_000;

/** Opens one socket to the hub. `lifetime` aborts when it closes, and aborting `lifetime` closes it. */
export function openControlSocket(
  { hubUrl, network, clock, logger }: VaultParts,
  handlers: MethodHandlers<NodeMethods>,
  lifetime: AbortController,
): Promise<ControlChannel<HubMethods>> {
  const url = new URL(hubUrl).origin.replace(/^http/, 'ws') + CONTROL_SOCKET_PATH;
  return new Promise((resolve, reject) => {
    const cancelTimeout = clock.setTimeout(() => lifetime.abort(), CONNECT_TIMEOUT_MS);
    const channel = createControlChannel({
      localMethods: nodeMethods,
      handlers,
      remoteMethods: hubMethods,
      sendMessage: (text) => socket.send(text),
      clock,
      logger,
    });
    const socket = network.openTextSocket(url, {
      onOpen() {
        cancelTimeout();
        resolve(channel);
      },
      onMessage: (text) => channel.receiveMessage(text),
      onClose: () => lifetime.abort(),
    });
    subscribeToAbort(lifetime.signal, () => {
      cancelTimeout();
      channel.close();
      socket.close();
      reject(new TuckloftError('hub_unreachable'));
    });
  });
}
