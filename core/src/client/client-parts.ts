import type { ClientPlatform } from '../contract/models/user';
import type { HubFetch } from '../hub-client/hub-client';
import type { NetworkParts } from '../link/network-parts';
import type { Clock } from '../ports/clock';
import type { CreateHasher } from '../ports/hashing';
import type { LocalFiles } from '../ports/local-files';
import type { Logger } from '../ports/logger';
import type { NetworkMonitor } from '../ports/network-monitor';
import type { SecureStore } from '../ports/secure-store';
import type { SqlDatabase } from '../ports/sql-database';

/** SQLite databases that an uninstall removes. Names match `[\w-]+` and have no extension. */
export interface DatabaseStore {
  openDatabase(name: string): Promise<SqlDatabase>;
  /** Deletes a closed database. */
  deleteDatabase(name: string): Promise<void>;
}

/** What a platform supplies to `createClient`. */
export interface ClientParts {
  /** Used until the user sets a server address. */
  defaultHubUrl: string | null;
  /** Shown in the list of signed-in devices and in the names of conflict copies. */
  device: { name: string; platform: ClientPlatform };
  /** True in the app. False in commands, which start neither the sync loop nor the transfer queue. */
  runsBackgroundWork: boolean;
  secureStore: SecureStore;
  databases: DatabaseStore;
  localFiles: LocalFiles;
  fetch: HubFetch;
  network: NetworkParts;
  networkMonitor: NetworkMonitor;
  createHasher: CreateHasher;
  clock: Clock;
  logger: Logger;
}
