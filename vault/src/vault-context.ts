import type { HubMethods } from '@tuckloft/core/contract/control/hub-methods';
import type { NodePlatform } from '@tuckloft/core/contract/models/storage-node';
import type { NodeRouteName } from '@tuckloft/core/contract/node-routes';
import type { UploadRequest } from '@tuckloft/core/contract/node/upload-routes';
import type { ControlChannel } from '@tuckloft/core/control-channel/control-channel';
import type { Identity } from '@tuckloft/core/link/identity';
import type { NetworkParts, StartPipeListener } from '@tuckloft/core/link/network-parts';
import type { NodeHandlers } from '@tuckloft/core/link/node-connection';
import type { Clock } from '@tuckloft/core/ports/clock';
import type { CreateHasher } from '@tuckloft/core/ports/hashing';
import type { Logger } from '@tuckloft/core/ports/logger';
import type { NetworkMonitor } from '@tuckloft/core/ports/network-monitor';
import type { SecureStore } from '@tuckloft/core/ports/secure-store';
import type { SqlDatabase } from '@tuckloft/core/ports/sql-database';
import type { ByteStream } from '@tuckloft/core/streams/byte-stream';
import type { StoreApi } from 'zustand/vanilla';
import type { AccessState } from './access/access-store';
import type { Caller, Gate } from './access/gate';
import type { Catalog } from './catalog/catalog';
import type { StoredFile } from './catalog/stored-file';
import type { Disk } from './disk/disk';
import type { MediaProcessor } from './media/media-processor';
import type { RemoteConnector } from './remotes/remote-connector';

/** The SQLite file of the index. It is opened only while the marker is present. */
export interface IndexFile {
  open(): Promise<SqlDatabase>;
  /** Deletes the closed database, so that the next `open` starts empty. */
  delete(): Promise<void>;
}

/** What a platform supplies to run a node. */
export interface VaultParts {
  hubUrl: string;
  /** Offered when pairing. Afterwards the owner's name for the node applies. */
  name: string;
  platform: NodePlatform;
  agentVersion: string;
  disk: Disk;
  indexFile: IndexFile;
  /** Holds the node's key and access list, apart from the disk and from a signed-in app's keys. */
  stateStore: SecureStore;
  network: NetworkParts;
  networkMonitor: NetworkMonitor;
  /** Absent on phones, which are reached over WebRTC or the relay. */
  startListener?: StartPipeListener;
  mediaProcessor?: MediaProcessor;
  remoteConnector?: RemoteConnector;
  hasSamba?: boolean;
  createHasher: CreateHasher;
  clock: Clock;
  logger: Logger;
}

export interface SpaceDirectories {
  /** Holds the space's files. */
  contentPath: string;
  /** Never listed, and erased with the space. A feature keeps its files in a subdirectory. */
  metadataPath: string;
}

export interface NewFile extends Pick<
  UploadRequest,
  'path' | 'sizeBytes' | 'modifiedAt' | 'mimeType' | 'gallery'
> {
  spaceId: string;
  content: ByteStream;
  signal?: AbortSignal;
}

/** What a verified permit lets another node do: upload below `parentPath`, acting as `caller`. */
export interface UploadGrant {
  caller: Caller;
  spaceId: string;
  parentPath: string;
}

export interface UploadPermits {
  /** Throws a `TuckloftError` unless `permit` was issued to the node with `peerPublicKey`. */
  verifyPermit(permit: string, peerPublicKey: string): Promise<UploadGrant>;
  /** Decides whether a key that is not on the access list may open a link. */
  hasPermit(peerPublicKey: string): Promise<boolean>;
}

/** What each feature of a node receives. It stays valid while the disk comes and goes. */
export interface VaultContext extends VaultParts {
  identity: Identity;
  access: StoreApi<AccessState>;
  gate: Gate;
  /** The index. It rejects with `disk_missing` while closed, and may be deleted and rebuilt. */
  database: SqlDatabase;
  catalog: Catalog;
  getSpaceDirectories(spaceId: string): SpaceDirectories;
  uploads: {
    /** True while any upload is receiving or verifying bytes. */
    isActive(): boolean;
    /** Stores a stream as an upload would: access, quota, missing parents, keep-both, read-back. */
    storeFile(caller: Caller, file: NewFile): Promise<StoredFile>;
  };
  /** Rejects with `hub_unreachable` while the control socket is down. */
  callHub: ControlChannel<HubMethods>['call'];
}

/** A feature that uses the disk or the index. */
export interface StorageFeature<Names extends NodeRouteName = never> {
  handlers: NodeHandlers<Names>;
  /** Runs each time the storage opens, before any request is authorized. Migrate here. */
  start(): Promise<void>;
  /** Runs before the storage closes, also after a failed `start`. Ends all background work. */
  stop(): Promise<void>;
}
