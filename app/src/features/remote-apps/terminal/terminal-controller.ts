import type { TerminalSize } from '@tuckloft/core/contract/node/remote-routes';
import type { RemoteSession } from '@tuckloft/core/remote-apps/remote-app-service';
import { openRemoteShell, type OpenShell } from '@tuckloft/core/remote-apps/remote-shell';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { NO_MODIFIERS, type Modifiers } from './terminal-keys';
import type { TerminalCommand, TerminalEvent } from './terminal-protocol';

/** Output pauses at this many unprocessed writes, so that fast output cannot exhaust the page's memory. */
export const MAX_PENDING_WRITE_COUNT = 32;

export interface TerminalState {
  status: 'connecting' | 'open' | 'ended' | 'failed';
  error?: unknown;
  modifiers: Modifiers;
}

interface TerminalControllerParts {
  session: RemoteSession;
  sendCommand(command: TerminalCommand): void;
}

/** Joins the terminal page to a remote shell. It connects once the page has reported its size. */
export interface TerminalController {
  store: StoreApi<TerminalState>;
  handleEvent(event: Exclude<TerminalEvent, { type: 'text' }>): void;
  toggleModifier(name: keyof Modifiers): void;
  reconnect(): void;
  disconnect(): void;
}

export function createTerminalController({
  session,
  sendCommand,
}: TerminalControllerParts): TerminalController {
  const store = createStore<TerminalState>(() => ({
    status: 'connecting',
    modifiers: NO_MODIFIERS,
  }));
  let size: TerminalSize | null = null;
  let shell: OpenShell | null = null;
  let attempt = new AbortController();
  let pendingWriteCount = 0;
  let resumeOutput: (() => void) | undefined;

  function setPendingWriteCount(count: number) {
    pendingWriteCount = Math.max(0, count);
    resumeOutput?.();
  }

  async function runShell(initialSize: TerminalSize, signal: AbortSignal) {
    store.setState({ status: 'connecting' });
    try {
      shell = await openRemoteShell(session, initialSize, signal);
      if (size && size !== initialSize) shell.resize(size);
      sendCommand({ type: 'prepareShell' });
      store.setState({ status: 'open' });
      for await (const text of shell.output) {
        sendCommand({ type: 'write', text });
        pendingWriteCount += 1;
        if (pendingWriteCount >= MAX_PENDING_WRITE_COUNT) {
          await new Promise<void>((resolve) => (resumeOutput = resolve));
        }
      }
      store.setState({ status: 'ended' });
    } catch (error) {
      if (!signal.aborted) store.setState({ status: 'failed', error });
    }
  }

  function disconnect() {
    attempt.abort();
    shell = null;
    setPendingWriteCount(0);
  }

  function reconnect() {
    disconnect();
    attempt = new AbortController();
    if (size) void runShell(size, attempt.signal);
  }

  return {
    store,
    reconnect,
    disconnect,

    handleEvent(event) {
      switch (event.type) {
        case 'input':
          return shell?.sendInput(event.text);
        case 'written':
          return setPendingWriteCount(pendingWriteCount - 1);
        case 'modifiersReleased':
          return store.setState({ modifiers: NO_MODIFIERS });
        case 'resize': {
          const isFirstSize = size === null;
          size = event.size;
          // A page that the system restarted reports its size again, and has lost its pending writes.
          setPendingWriteCount(0);
          return isFirstSize ? reconnect() : shell?.resize(size);
        }
      }
    },

    toggleModifier(name) {
      const current = store.getState().modifiers;
      const modifiers = { ...current, [name]: !current[name] };
      store.setState({ modifiers });
      sendCommand({ type: 'setModifiers', modifiers });
    },
  };
}
