import { EventEmitter } from 'node:events';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { Logger } from '@tuckloft/core/ports/logger';
import { Redis } from 'ioredis';
import type { MessageBus } from './message-bus';

const CHANNEL_PREFIX = 'tuckloft:';
const COMMAND_TIMEOUT_MS = 5_000;

/** The client reconnects by itself, and fails commands at once while it is disconnected. */
export async function connectRedis(redisUrl: string, logger: Logger): Promise<Redis> {
  const redis = new Redis(redisUrl, {
    lazyConnect: true,
    enableOfflineQueue: false,
    autoResubscribe: false,
    commandTimeout: COMMAND_TIMEOUT_MS,
  });
  redis.on('error', (error) => logger.warn({ err: error }, 'Redis connection failed'));
  try {
    await redis.connect();
  } catch (cause) {
    redis.disconnect();
    throw new Error('cannot connect to Redis at REDIS_URL', { cause });
  }
  return redis;
}

function throwUnavailable(cause: unknown): never {
  throw new TuckloftError('unavailable', undefined, { cause });
}

/** `subscriber` must be a connection of its own, because subscribing restricts its commands. */
export function createRedisBus(publisher: Redis, subscriber: Redis, logger: Logger): MessageBus {
  const emitter = new EventEmitter().setMaxListeners(0);
  const logFailure = (error: unknown) => logger.warn({ err: error }, 'Redis subscription failed');

  subscriber.on('message', (redisChannel: string, text: string) => {
    try {
      emitter.emit(redisChannel, JSON.parse(text));
    } catch (error) {
      logFailure(error);
    }
  });
  // The client's own resubscription would also restore channels that were left during the outage.
  subscriber.on('ready', () => {
    const redisChannels = emitter.eventNames().map(String);
    if (redisChannels.length > 0) subscriber.subscribe(...redisChannels).catch(logFailure);
  });

  return {
    async publish(channel, message) {
      const text = JSON.stringify(message);
      return (await publisher.publish(CHANNEL_PREFIX + channel, text).catch(throwUnavailable)) > 0;
    },
    async subscribe(channel, listener) {
      const redisChannel = CHANNEL_PREFIX + channel;
      function unsubscribe() {
        emitter.off(redisChannel, listener);
        if (emitter.listenerCount(redisChannel) === 0 && subscriber.status === 'ready') {
          subscriber.unsubscribe(redisChannel).catch(logFailure);
        }
      }
      emitter.on(redisChannel, listener);
      await subscriber.subscribe(redisChannel).catch((error) => {
        unsubscribe();
        throwUnavailable(error);
      });
      return unsubscribe;
    },
    async hasSubscriber(channel) {
      const reply = await publisher
        .pubsub('NUMSUB', CHANNEL_PREFIX + channel)
        .catch(throwUnavailable);
      return Number(reply[1]) > 0;
    },
  };
}
