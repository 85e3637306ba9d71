import { EventEmitter } from 'node:events';
import type { MessageBus } from './message-bus';

/** The bus of a hub that runs as a single instance. */
export function createMemoryBus(): MessageBus {
  const emitter = new EventEmitter().setMaxListeners(0);
  return {
    publish: async (channel, message) => emitter.emit(channel, message),
    async subscribe(channel, listener) {
      emitter.on(channel, listener);
      return () => emitter.off(channel, listener);
    },
    hasSubscriber: async (channel) => emitter.listenerCount(channel) > 0,
  };
}
