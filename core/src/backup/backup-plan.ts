import dayjs from 'dayjs';
import type { BackupSource, SourceAsset } from '../ports/backup-source';
import { getParentPath, joinPath } from '../rules/paths';

export const GALLERY_SOURCE_ID = 'gallery';
export const PHOTOS_PATH = '/Photos';
export const DIRECTORY_BACKUPS_PATH = '/Backups';

/** What to take from one source, and where it goes in the target space. */
export interface BackupPlan {
  /** Identifies the source in the ledger. */
  sourceId: string;
  source: BackupSource;
  destinationPath: string;
  includeVideos: boolean;
  albumIds: string[] | null;
}

/** Photos and videos are filed by year and month. Other files keep their relative path. */
export function getDestinationDirectory(
  plan: BackupPlan,
  asset: SourceAsset,
  dateMs: number,
): string {
  return asset.type === 'file'
    ? getParentPath(joinPath(plan.destinationPath, asset.id))
    : joinPath(plan.destinationPath, dayjs(dateMs).format('YYYY/MM'));
}
