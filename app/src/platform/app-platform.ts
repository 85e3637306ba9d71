import type { Account } from '@tuckloft/core/client/account';
import type { FilePlatform } from '../features/files/file-platform';
import type { Notifier } from '../features/notifications/notifier';
import type { PushChannel } from '../features/notifications/push-channel';
import type { QrScanner } from '../features/pairing/qr-scanner';
import type { PhotoPlatform } from '../features/photos/photo-platform';
import type { PurchaseStore } from '../features/plus/purchase-store';
import type { RemoteAppsPlatform } from '../features/remote-apps/remote-apps-platform';
import type { StorageMode } from '../features/storage-mode/storage-mode';
import type { AppLog } from '../log/app-log';

/** What an entry point supplies to the screens. They hide whatever an absent part would do. */
export interface AppPlatform {
  appVersion: string;
  /** False in the browser build, which talks to the hub that served it. */
  canChangeServer: boolean;
  log: AppLog;
  /** Hands a text file to the user, through the share sheet or as a download. */
  exportTextFile(name: string, text: string): Promise<void>;
  /** Opens the system's share sheet. Cancelling it is not an error. */
  shareText?(text: string): Promise<void>;
  qrScanner?: QrScanner;
  purchaseStore?: PurchaseStore;
  notifier?: Notifier;
  createPushChannel?(account: Account): PushChannel;
  storageMode?: StorageMode;
  files: FilePlatform;
  photos: PhotoPlatform;
  remoteApps: RemoteAppsPlatform;
}
