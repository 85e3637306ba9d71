import type { Clock } from '@tuckloft/core/ports/clock';
import type { MessageBus } from './message-bus';

/** Buffers the messages of one channel for a single reader. */
export interface MessageQueue {
  /** Resolves with the buffered messages once there is one, or with none on timeout or abort. */
  takeMessages(timeoutMs: number, signal?: AbortSignal): Promise<unknown[]>;
  close(): void;
}

export async function openMessageQueue(
  bus: MessageBus,
  channel: string,
  clock: Clock,
): Promise<MessageQueue> {
  const messages: unknown[] = [];
  let resumeReader: (() => void) | undefined;
  const endWait = () => resumeReader?.();
  const close = await bus.subscribe(channel, (message) => {
    messages.push(message);
    endWait();
  });

  return {
    async takeMessages(timeoutMs, signal) {
      if (messages.length === 0 && !signal?.aborted) {
        const cancelTimer = clock.setTimeout(endWait, timeoutMs);
        signal?.addEventListener('abort', endWait);
        await new Promise<void>((resolve) => (resumeReader = resolve));
        cancelTimer();
        signal?.removeEventListener('abort', endWait);
      }
      return messages.splice(0);
    },
    close,
  };
}
