import type { FileEntry } from '@tuckloft/core/contract/models/file-entry';
import type { ContentSource } from '@tuckloft/core/gateway/content-gateway';

/** A picture, video or music file that the viewer can show. */
export interface ViewerItem extends Pick<FileEntry, 'id' | 'name' | 'category' | 'sizeBytes'> {
  /** Called once, when the item's page first needs the original bytes. */
  openContent(): ContentSource;
  /** Present for a file in a space, which has cached previews and details. */
  file?: FileEntry;
}
