import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { Redis } from 'ioredis';
import { RateLimiterMemory, RateLimiterRedis, RateLimiterRes } from 'rate-limiter-flexible';

const MINUTE_SECONDS = 60;
const DAY_SECONDS = 24 * 60 * MINUTE_SECONDS;

/** `points` uses in each window of `duration` seconds. */
export const RATE_LIMITS = {
  anonymousRequestsPerAddress: { points: 1200, duration: MINUTE_SECONDS },
  requestsPerUser: { points: 30_000, duration: MINUTE_SECONDS },
  unusedCodesPerEmail: { points: 5, duration: 15 * MINUTE_SECONDS },
  unusedCodesPerAddress: { points: 60, duration: 15 * MINUTE_SECONDS },
  failedSignInsPerEmail: { points: 50, duration: DAY_SECONDS },
  failedCodesPerUser: { points: 10, duration: 10 * MINUTE_SECONDS },
  failedCodesPerAddress: { points: 100, duration: 10 * MINUTE_SECONDS },
  unclaimedSocketsPerAddress: { points: 300, duration: MINUTE_SECONDS },
  controlMessagesPerSocket: { points: 30_000, duration: MINUTE_SECONDS },
  pairingCodesPerNode: { points: 60, duration: 10 * MINUTE_SECONDS },
  memberEmailsPerOwner: { points: 50, duration: DAY_SECONDS },
} as const;

type LimitName = keyof typeof RATE_LIMITS;

/** A refusal is `rate_limited`, with `details.retryAfterSeconds`. */
export interface RateLimiter {
  consumePoint(name: LimitName, key: string): Promise<void>;
  refundPoint(name: LimitName, key: string): Promise<void>;
  /** Pays before `operation` and is refunded on success, so parallel guesses are all counted. */
  limitFailures<Result>(
    name: LimitName,
    key: string,
    operation: () => Promise<Result>,
  ): Promise<Result>;
}

/** With `redis` the counters are shared by all instances; during its outage each counts alone. */
export function createRateLimiter(redis: Redis | null): RateLimiter {
  const limiters: Partial<Record<LimitName, RateLimiterMemory | RateLimiterRedis>> = {};

  function createLimiter(name: LimitName) {
    const options = { ...RATE_LIMITS[name], keyPrefix: `tuckloft:${name}` };
    const memoryLimiter = new RateLimiterMemory(options);
    if (!redis) return memoryLimiter;
    return new RateLimiterRedis({
      ...options,
      storeClient: redis,
      insuranceLimiter: memoryLimiter,
    });
  }

  const getLimiter = (name: LimitName) => (limiters[name] ??= createLimiter(name));

  async function consumePoint(name: LimitName, key: string): Promise<void> {
    try {
      await getLimiter(name).consume(key);
    } catch (refusal) {
      if (!(refusal instanceof RateLimiterRes)) throw refusal;
      const retryAfterSeconds = String(Math.ceil(refusal.msBeforeNext / 1000));
      const message =
        RATE_LIMITS[name].duration === DAY_SECONDS
          ? 'Too many tries. Try again tomorrow'
          : undefined;
      throw new TuckloftError('rate_limited', message, { details: { retryAfterSeconds } });
    }
  }

  async function refundPoint(name: LimitName, key: string): Promise<void> {
    await getLimiter(name).reward(key);
  }

  return {
    consumePoint,
    refundPoint,
    async limitFailures(name, key, operation) {
      await consumePoint(name, key);
      const result = await operation();
      await refundPoint(name, key);
      return result;
    },
  };
}
