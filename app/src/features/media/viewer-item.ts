import type { FileEntry } from '@tuckloft/core/contract/models/file-entry';
import type { ContentSource } from '@tuckloft/core/gateway/content-gateway';
import type { IconName } from '../../kit/icon-names';

/** A picture, video or music file that the viewer can show. */
export interface ViewerItem extends Pick<FileEntry, 'id' | 'name' | 'category' | 'sizeBytes'> {
  /** Called when the item's page needs the original bytes. */
  openContent(): ContentSource;
  /** Present for a file in a space, which has cached previews and details. */
  file?: FileEntry;
  /** The item's time on the Timeline. When present, the viewer's title is the date, not the name. */
  localTime?: string;
}

export interface ViewerAction {
  label: string;
  icon: IconName;
  onPress(): void;
}
