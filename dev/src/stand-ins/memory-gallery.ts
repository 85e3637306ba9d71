import { TuckloftError } from '@tuckloft/core/contract/errors';
import {
  isReadable,
  type AssetLimitation,
  type DeletionEffect,
  type OpenAsset,
  type SourceAsset,
  type SourcePermission,
} from '@tuckloft/core/ports/backup-source';
import type { Gallery, GalleryAlbum } from '@tuckloft/core/ports/gallery';
import type { FileSink, FileSource } from '@tuckloft/core/ports/local-files';
import { getCategory } from '@tuckloft/core/rules/categories';
import { streamBytes, type ByteStream } from '@tuckloft/core/streams/byte-stream';
import { concat } from 'uint8arrays/concat';
import { v4 as createUuid } from 'uuid';

const READ_BYTES = 256 * 1024;
const DEFAULT_FILE_TIME_MS = Date.UTC(2020, 0, 1);

export interface MemoryPart {
  name: string;
  bytes: Uint8Array;
  /** `truncate` ends a read halfway, as when the file is still being written. */
  readFault?: 'fail' | 'hang' | 'truncate';
  /** Awaited before each buffer is read. */
  onRead?(offset: number): void | Promise<void>;
}

export interface MemoryAssetInput extends MemoryPart {
  id?: string;
  createdAtMs?: number | null;
  album?: string;
  companions?: MemoryPart[];
  limitation?: AssetLimitation;
  videoFrame?: Uint8Array;
  /** Whether the asset is listed under `limited` permission. */
  isShared?: boolean;
  /** The system refuses to delete the asset. */
  isProtected?: boolean;
}

export interface MemoryAsset extends MemoryAssetInput {
  id: string;
  editCount: number;
}

export interface MemoryGalleryOptions {
  permission?: SourcePermission;
  deletionEffect?: DeletionEffect;
}

/** A photo library in memory. Its public fields inject faults and report what the app did. */
export class MemoryGallery implements Gallery {
  readonly assets = new Map<string, MemoryAsset>();
  readonly deleter;
  permission: SourcePermission;
  /** How many assets fit in temporary storage at once. */
  temporaryFileLimit = Infinity;
  temporaryFileCount = 0;
  readByteCount = 0;
  /** The user's answer to the system's deletion dialog. */
  confirmDeletion: () => boolean | Promise<boolean> = () => true;

  private readonly listeners = new Set<() => void>();

  constructor(options: MemoryGalleryOptions = {}) {
    this.permission = options.permission ?? 'granted';
    this.deleter = {
      effect: options.deletionEffect ?? 'permanent',
      deleteAssets: async (assetIds: string[]) => {
        if (!(await this.confirmDeletion())) throw new Error('deletion dialog was cancelled');
        for (const id of assetIds) if (!this.assets.get(id)?.isProtected) this.removeAsset(id);
      },
    };
  }

  addAsset(input: MemoryAssetInput): MemoryAsset {
    const asset = { ...input, id: input.id ?? createUuid(), editCount: 0 };
    this.assets.set(asset.id, asset);
    this.notifyListeners();
    return asset;
  }

  editAsset(assetId: string, bytes: Uint8Array): void {
    const asset = this.getVisibleAsset(assetId);
    asset.bytes = bytes;
    asset.editCount += 1;
    this.notifyListeners();
  }

  removeAsset(assetId: string): void {
    this.assets.delete(assetId);
    this.notifyListeners();
  }

  setPermission(permission: SourcePermission): void {
    this.permission = permission;
    this.notifyListeners();
  }

  async getPermission(): Promise<SourcePermission> {
    return this.permission;
  }

  async requestPermission(): Promise<void> {
    if (this.permission === 'undetermined') this.setPermission('granted');
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async listAlbums(): Promise<GalleryAlbum[]> {
    const titles = new Set([...this.assets.values()].flatMap(({ album }) => album ?? []));
    return [...titles].map((title) => ({ id: title, title }));
  }

  async *listAssets(albumId?: string): AsyncIterable<SourceAsset[]> {
    yield [...this.assets.values()]
      .filter((asset) => this.isVisible(asset) && (!albumId || asset.album === albumId))
      .map(({ id, name, createdAtMs = null, editCount }) => ({
        id,
        name,
        type: getCategory(name) === 'video' ? 'video' : 'photo',
        createdAtMs,
        revision: String(editCount),
      }));
  }

  async getRevision(assetId: string): Promise<string | null> {
    const asset = this.assets.get(assetId);
    return asset && this.isVisible(asset) ? String(asset.editCount) : null;
  }

  getDisplayUri(assetId: string): string {
    return `memory:${assetId}`;
  }

  async openAsset({ id }: SourceAsset): Promise<OpenAsset> {
    const asset = this.getVisibleAsset(id);
    if (this.temporaryFileCount >= this.temporaryFileLimit) throw new TuckloftError('disk_full');
    this.temporaryFileCount += 1;
    const { videoFrame, companions = [] } = asset;
    return {
      parts: [asset, ...companions].map((part) => ({
        name: part.name,
        source: this.createSource(part, asset.createdAtMs ?? DEFAULT_FILE_TIME_MS),
      })),
      limitation: asset.limitation ?? null,
      readVideoFrame: videoFrame && (async () => videoFrame),
      close: async () => {
        this.temporaryFileCount -= 1;
      },
    };
  }

  async openSink(name: string): Promise<FileSink> {
    let buffers: Uint8Array[] = [];
    return {
      getSize: async () => concat(buffers).byteLength,
      read: () => streamBytes(concat(buffers)),
      async write(offset, content) {
        buffers = [concat(buffers).subarray(0, offset)];
        for await (const buffer of content) buffers.push(buffer);
      },
      commit: async ({ modifiedAtMs }) =>
        this.addAsset({ name, bytes: concat(buffers), createdAtMs: modifiedAtMs, isShared: true })
          .id,
      async discard() {
        buffers = [];
      },
    };
  }

  async clearTemporaryFiles(): Promise<void> {
    this.temporaryFileCount = 0;
  }

  private createSource(part: MemoryPart, modifiedAtMs: number): FileSource {
    return {
      stat: async () => ({ sizeBytes: part.bytes.byteLength, modifiedAtMs }),
      read: (offset) => this.readPart(part, offset),
    };
  }

  private async *readPart(part: MemoryPart, startOffset: number): ByteStream {
    if (part.readFault === 'fail') throw new Error(`injected read failure: ${part.name}`);
    if (part.readFault === 'hang') await new Promise(() => {});
    const isTruncated = part.readFault === 'truncate';
    const bytes = isTruncated ? part.bytes.subarray(0, part.bytes.byteLength / 2) : part.bytes;
    for (let offset = startOffset; offset < bytes.byteLength; offset += READ_BYTES) {
      await part.onRead?.(offset);
      const buffer = bytes.subarray(offset, offset + READ_BYTES);
      this.readByteCount += buffer.byteLength;
      yield buffer;
    }
  }

  private isVisible(asset: MemoryAsset): boolean {
    return this.permission === 'limited' ? asset.isShared === true : isReadable(this.permission);
  }

  private getVisibleAsset(assetId: string): MemoryAsset {
    const asset = this.assets.get(assetId);
    if (!asset || !this.isVisible(asset)) throw new Error(`asset not found: ${assetId}`);
    return asset;
  }

  private notifyListeners(): void {
    for (const listener of this.listeners) listener();
  }
}
