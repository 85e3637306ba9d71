import type { SourceAsset } from '@tuckloft/core/ports/backup-source';
import { devGallerySchema } from '@tuckloft/dev/server/dev-api-contract';
import { MemoryGallery } from '@tuckloft/dev/stand-ins/memory-gallery';
import { callDevApi } from '../dev-api';

/** The gallery stand-in, filled from the dev server when the app first lists it. */
export class SampleGallery extends MemoryGallery {
  private readonly displayUris = new WeakMap<Uint8Array, string>();
  private loading: Promise<void> | undefined;

  loadSamples(): Promise<void> {
    this.loading ??= this.fetchSamples();
    return this.loading;
  }

  override async *listAssets(albumId?: string): AsyncIterable<SourceAsset[]> {
    await this.loadSamples();
    yield* super.listAssets(albumId);
  }

  override getDisplayUri(assetId: string): string {
    const bytes = this.assets.get(assetId)?.bytes;
    if (!bytes) return '';
    const uri = this.displayUris.get(bytes) ?? URL.createObjectURL(new Blob([bytes.slice()]));
    this.displayUris.set(bytes, uri);
    return uri;
  }

  private async fetchSamples(): Promise<void> {
    const { items } = await callDevApi('gallery', devGallerySchema);
    for (const { id, name, albumName, createdAtMs } of items) {
      const response = await fetch(`/dev-api/gallery/${id}`);
      if (!response.ok)
        throw new Error(`gallery item ${name} answered with status ${response.status}`);
      this.addAsset({
        id,
        name,
        createdAtMs,
        album: albumName,
        bytes: new Uint8Array(await response.arrayBuffer()),
      });
    }
  }
}
