import type { StoreApi } from 'zustand/vanilla';
import type { User } from '../contract/models/user';
import type { HubClient } from '../hub-client/hub-client';
import type { NodeConnection } from '../link/node-connection';
import type { SecureStore } from '../ports/secure-store';
import type { SqlDatabase } from '../ports/sql-database';
import type { ConnectionManager } from '../routing/connection-manager';
import type { SyncService } from '../sync/sync-service';
import type { TransferQueue } from '../transfers/transfer-queue';
import type { Uploader } from '../transfers/upload';
import type { ClientParts } from './client-parts';
import type { FileReader } from './file-reader';
import type { NodeDirectory } from './node-directory';

/** `tokenRefused` erases the account's secrets, and `signOut` also its database. */
export type CloseReason = 'signOut' | 'tokenRefused' | 'shutdown';

/** Everything that exists while one user is signed in. Features are built on it. */
export interface Account extends Pick<
  ClientParts,
  'device' | 'clock' | 'logger' | 'networkMonitor' | 'createHasher'
> {
  /** Identifies this user on this hub. It is stable across sign-ins and safe in a file name. */
  id: string;
  installId: string;
  /** The key that identifies this signed-in device to nodes. */
  devicePublicKey: string;
  hubUrl: string;
  userStore: StoreApi<{ user: User }>;
  /** Saves a user that the hub returned, as from `PATCH /account`. */
  setUser(user: User): Promise<void>;
  /** Sends the token. A refused token signs out, and each outcome updates `isHubReachable`. */
  hub: HubClient;
  /** Holds the replica's `files` table. Features add their tables with `migrateDatabase`. */
  database: SqlDatabase;
  /** Scoped to this installation and account. The session's end erases every key written here. */
  secureStore: SecureStore;
  nodes: NodeDirectory;
  connections: ConnectionManager;
  /** The connection to the node that holds the space now. Throws when no listed node does. */
  getSpaceConnection(spaceId: string): NodeConnection;
  files: FileReader;
  sync: SyncService;
  /** Uploads that are not shown in Transfers, such as backups. */
  uploader: Uploader;
  transfers: TransferQueue;
  /** `task` is awaited before the database closes. Returns a function that unregisters it. */
  addCloseTask(task: (reason: CloseReason) => Promise<void> | void): () => void;
}
