import { withTimeout } from '@tuckloft/core/async/with-timeout';
import {
  openPhotoServices,
  type PhotoParts,
  type PhotoServices,
} from '@tuckloft/core/backup/photo-services';
import type { Account } from '@tuckloft/core/client/account';
import { systemClock } from '@tuckloft/core/ports/clock';
import pLimit from 'p-limit';

const FRAME_TIMEOUT_MS = 30_000;

export interface PhotoPlatformParts extends PhotoParts {
  /** Decodes a frame of the video at `url` to a JPEG. */
  readVideoFrame(url: string): Promise<Uint8Array>;
  /** Present where the system can run a backup while the app is closed. */
  scheduleBackgroundBackup?(isEnabled: boolean): Promise<void>;
  /** Keeps the screen on until the returned function is called. */
  keepAwake?(): () => void;
  /** Opens the system's page of the app's permissions. */
  openSystemSettings?(): Promise<void>;
  /** Present where there is a keyboard. `key` is as in `KeyboardEvent.key`. */
  subscribeToKeys?(listener: (key: string) => void): () => void;
}

/** What the photo screens need from the device that they run on. */
export interface PhotoPlatform extends PhotoPlatformParts {
  /** Opens an account's services once, so that the screens and the background task share them. */
  getServices(account: Account): Promise<PhotoServices>;
}

export function createPhotoPlatform<Parts extends PhotoPlatformParts>(
  parts: Parts,
): Parts & PhotoPlatform {
  const servicesByAccount = new WeakMap<Account, Promise<PhotoServices>>();
  // Phones have few hardware decoders.
  const limitDecoding = pLimit(1);
  const frameTimeout = {
    clock: systemClock,
    timeoutMs: FRAME_TIMEOUT_MS,
    createTimeoutError: () => new Error('readVideoFrame timed out'),
  };
  return {
    ...parts,
    readVideoFrame: (url: string) =>
      limitDecoding(() => withTimeout(parts.readVideoFrame(url), frameTimeout)),
    async getServices(account) {
      const services = servicesByAccount.get(account) ?? openPhotoServices(account, parts);
      servicesByAccount.set(account, services);
      try {
        return await services;
      } catch (error) {
        servicesByAccount.delete(account);
        throw error;
      }
    },
  };
}
