import { Readable } from 'node:stream';
import type { FileEntry } from '@tuckloft/core/contract/models/file-entry';
import { getBaseName, getParentPath, joinPath, ROOT_PATH } from '@tuckloft/core/rules/paths';
import {
  ForbiddenError,
  MethodNotSupportedError,
  ResourceExistsError,
  type Adapter,
  type Resource,
} from 'nephele';
import { createDriveProperties, type PropertyValue, type PropertyValues } from './drive-properties';
import { parseDrivePath, toDriveUrl } from './drive-url';
import type { LockTable } from './lock-table';
import type { RemoteDrive } from './remote-drive';

const SUPPORTED_LOCKS = {
  lockentry: ['exclusive', 'shared'].map((scope) => ({
    lockscope: { [scope]: {} },
    locktype: { write: {} },
  })),
};

/** What all requests of one mount share. */
export interface MountState {
  drive: RemoteDrive;
  locks: LockTable;
  /** By file id, so that they follow a move. The root's key is its path. */
  deadProperties: Map<string, PropertyValues>;
  startedAt: Date;
}

export interface ResourceLocation {
  path: string;
  isFolder: boolean;
  /** Null for the root of the drive, and for a resource that does not exist yet. */
  entry: FileEntry | null;
}

/** One file or folder, as Nephele sees it. */
export class DriveResource implements Resource {
  constructor(
    private readonly mount: MountState,
    readonly adapter: Adapter,
    readonly baseUrl: URL,
    readonly location: ResourceLocation,
  ) {}

  getEntry(): FileEntry {
    if (!this.location.entry) throw new ForbiddenError('The root of the drive cannot be changed');
    return this.location.entry;
  }

  async getLocks() {
    return this.mount.locks.listLocks(this.location.path);
  }

  getLocksByUser() {
    return this.getLocks();
  }

  async createLockForUser() {
    return this.mount.locks.createLock(this, this.location.path);
  }

  async getProperties() {
    const { deadProperties } = this.mount;
    const key = this.location.entry?.id ?? this.location.path;
    return createDriveProperties({
      resource: this,
      liveValues: await this.getLiveProperties(),
      deadValues: new Map(deadProperties.get(key)),
      saveDeadValues: (values) => deadProperties.set(key, values),
    });
  }

  private async getLiveProperties(): Promise<PropertyValues> {
    const { entry, isFolder } = this.location;
    const modifiedAt = entry ? new Date(entry.modifiedAt) : this.mount.startedAt;
    const values = new Map<string, PropertyValue>([
      ['creationdate', modifiedAt.toISOString()],
      ['getlastmodified', modifiedAt.toUTCString()],
      ['getetag', JSON.stringify(await this.getEtag())],
      ['resourcetype', isFolder ? { collection: {} } : {}],
      ['supportedlock', SUPPORTED_LOCKS],
    ]);
    if (isFolder) {
      const { usedBytes, availableBytes } = this.mount.drive.getUsage();
      values
        .set('quota-used-bytes', String(usedBytes))
        .set('quota-available-bytes', String(availableBytes));
    } else if (entry) {
      values.set('getcontentlength', String(entry.sizeBytes)).set('getcontenttype', entry.mimeType);
    }
    return values;
  }

  getStream(range?: { start: number; end: number }) {
    const byteRange = range && { offset: range.start, length: range.end - range.start + 1 };
    return this.mount.drive.readContent(this.getEntry(), byteRange);
  }

  async setStream(content: Readable) {
    const { path, entry, isFolder } = this.location;
    if (isFolder) throw new MethodNotSupportedError('A folder has no content');
    this.location.entry = await this.mount.drive.writeContent(path, content, entry);
  }

  async create() {
    const { path, isFolder } = this.location;
    if (path === ROOT_PATH || (await this.mount.drive.findEntry(path))) {
      throw new ResourceExistsError('That name is already in use');
    }
    if (isFolder) this.location.entry = await this.mount.drive.createFolder(path);
    else await this.setStream(Readable.from([]));
  }

  /** Moves the entry, with everything below it, to the trash. */
  async delete() {
    await this.mount.drive.runOperation({ type: 'delete', fileId: this.getEntry().id });
    await this.releaseLocks();
  }

  async copy(destination: URL) {
    const copy = await this.mount.drive.runOperation({
      type: 'copy',
      ...this.describeRelocation(destination),
    });
    const deadValues = this.mount.deadProperties.get(this.getEntry().id);
    if (deadValues) this.mount.deadProperties.set(copy.id, deadValues);
  }

  async move(destination: URL) {
    await this.mount.drive.runOperation({ type: 'move', ...this.describeRelocation(destination) });
    await this.releaseLocks();
  }

  private describeRelocation(destination: URL) {
    const path = this.mount.drive.toSpacePath(parseDrivePath(destination));
    return { fileId: this.getEntry().id, parentPath: getParentPath(path), name: getBaseName(path) };
  }

  private async releaseLocks(): Promise<void> {
    for (const lock of this.mount.locks.listLocksWithin(this.location.path)) await lock.delete();
  }

  async getLength() {
    return this.location.entry?.sizeBytes ?? 0;
  }

  async getEtag() {
    const { entry } = this.location;
    return entry ? `${entry.id}-${entry.version}` : String(this.mount.startedAt.getTime());
  }

  async getMediaType() {
    const { entry, isFolder } = this.location;
    return isFolder ? null : (entry?.mimeType ?? null);
  }

  async getCanonicalName() {
    return getBaseName(this.location.path);
  }

  async getCanonicalPath() {
    const { path, isFolder } = this.location;
    return isFolder ? joinPath(path, '') : path;
  }

  async getCanonicalUrl() {
    return toDriveUrl(await this.getCanonicalPath(), this.baseUrl);
  }

  async isCollection() {
    return this.location.isFolder;
  }

  async getInternalMembers() {
    const members: DriveResource[] = [];
    for await (const entry of this.mount.drive.iterateChildren(this.location.path)) {
      const location = {
        path: joinPath(this.location.path, entry.name),
        isFolder: entry.isFolder,
        entry,
      };
      members.push(new DriveResource(this.mount, this.adapter, this.baseUrl, location));
    }
    return members;
  }
}
