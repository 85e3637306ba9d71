import { addAbortListener } from 'node:events';
import { pipeline } from 'node:stream/promises';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import type {
  RemoteTarget,
  ShellEvent,
  TerminalSize,
} from '@tuckloft/core/contract/node/remote-routes';
import type { RemoteClient } from '@tuckloft/vault/remotes/remote-connector';
import type { Client, ClientChannel } from 'ssh2';
import { shareResource } from '../shared-resource';
import type { TargetDialer } from '../target-dialer';
import { openSshConnection } from './ssh-connection';

export function createShellClient(target: RemoteTarget, dialer: TargetDialer): RemoteClient {
  const closedConnections = new WeakSet<Client>();
  const getConnection = shareResource(async (handleClose) => {
    const connection = await openSshConnection(target, dialer);
    return connection.on('close', handleClose).on('close', () => closedConnections.add(connection));
  });

  async function* readOutput(connection: Client, channel: ClientChannel) {
    yield* channel;
    // ssh2 ends every channel normally when the connection drops, as if its shell had exited.
    if (closedConnections.has(connection)) throw new TuckloftError('connection_lost');
  }

  return {
    shell: {
      async openShell(size, events, signal) {
        const connection = await getConnection();
        const channel = await openShellChannel(connection, size);
        const closeChannel = () => channel.close();
        channel.on('error', closeChannel);
        addAbortListener(signal, closeChannel);
        pipeline(applyEvents(channel, events), channel).then(closeChannel, closeChannel);
        return readOutput(connection, channel);
      },
    },
    async verifyConnection() {
      await getConnection();
    },
    close: dialer.close,
  };
}

function openShellChannel(connection: Client, size: TerminalSize): Promise<ClientChannel> {
  const terminal = { term: 'xterm-256color', cols: size.columnCount, rows: size.rowCount };
  return new Promise((resolve, reject) => {
    connection.shell(terminal, (cause, channel) => {
      if (!cause) return resolve(channel);
      const message = 'The server does not offer a terminal to this user';
      reject(new TuckloftError('remote_failed', message, { cause }));
    });
  });
}

/** Resizes `channel` and yields the typed text, in the order of `events`. */
async function* applyEvents(channel: ClientChannel, events: AsyncIterable<ShellEvent>) {
  for await (const event of events) {
    if (event.type === 'input') yield event.text;
    else channel.setWindow(event.size.rowCount, event.size.columnCount, 0, 0);
  }
}
