import { pushable } from 'it-pushable';
import type { ShellEvent, TerminalSize } from '../contract/node/remote-routes';
import type { ByteStream } from '../streams/byte-stream';
import { encodeJsonLine } from '../streams/json-lines';
import type { RemoteSession } from './remote-app-service';

/** Splits a long paste below the limit of one JSON line, and never inside a surrogate pair. */
const INPUT_CHUNK_PATTERN = /[\s\S]{1,8192}/gu;

export interface OpenShell {
  /** Ends when the shell exits, and throws when the connection is lost. */
  output: AsyncIterable<string>;
  sendInput(text: string): void;
  resize(size: TerminalSize): void;
}

/** Starts a login shell on the entry's server. Aborting `signal` hangs up. */
export function openRemoteShell(
  session: RemoteSession,
  size: TerminalSize,
  signal: AbortSignal,
): Promise<OpenShell> {
  return session.runRequest(async (node) => {
    const events = pushable();
    const sendEvent = (event: ShellEvent) => events.push(encodeJsonLine(event));
    signal.addEventListener('abort', () => events.end());
    const input = { id: session.remoteApp.id, size };
    const { body } = await node.openStream('POST /remote/:id/shell', input, {
      body: events,
      signal,
    });
    return {
      output: decodeText(body),
      sendInput(text) {
        for (const chunk of text.match(INPUT_CHUNK_PATTERN) ?? [])
          sendEvent({ type: 'input', text: chunk });
      },
      resize: (newSize) => sendEvent({ type: 'resize', size: newSize }),
    };
  });
}

async function* decodeText(body: ByteStream): AsyncIterable<string> {
  const decoder = new TextDecoder();
  for await (const bytes of body) yield decoder.decode(bytes, { stream: true });
}
