import type { Account } from '../client/account';
import type { PreviewStore } from '../ports/preview-store';
import { openPreviewCache, type PreviewCache } from '../previews/preview-cache';
import { migrateTimeline } from '../timeline/timeline-queries';
import { openBackupService, type BackupService } from './backup-service';
import type { BackupSources } from './source-registry';

export interface PhotoParts extends BackupSources {
  openPreviewStore(accountId: string): PreviewStore;
}

export interface PhotoServices {
  backup: BackupService;
  previews: PreviewCache;
}

/** Opens the photo features of `account`. They close with it. */
export async function openPhotoServices(
  account: Account,
  parts: PhotoParts,
): Promise<PhotoServices> {
  await migrateTimeline(account.database);
  const previews = await openPreviewCache(account, parts.openPreviewStore(account.id));
  const backup = await openBackupService(account, parts);
  const unsubscribe = dropPreviewsOfRemovedSpaces(account, previews);
  account.addCloseTask(async (reason) => {
    unsubscribe();
    await backup.close();
    await previews.close();
    if (reason !== 'shutdown') await previews.clear();
  });
  return { backup, previews };
}

function dropPreviewsOfRemovedSpaces(
  { nodes, logger }: Account,
  previews: PreviewCache,
): () => void {
  let retainedKey: string | undefined;
  function retainListedSpaces(): void {
    const state = nodes.store.getState();
    const spaceIds = state.nodes.flatMap(({ spaces }) => spaces.map(({ id }) => id));
    if (!state.isLoaded || spaceIds.join() === retainedKey) return;
    retainedKey = spaceIds.join();
    previews
      .retainSpaces(spaceIds)
      .catch((err: unknown) => logger.error({ err }, 'failed to drop previews of removed spaces'));
  }
  retainListedSpaces();
  return nodes.store.subscribe(retainListedSpaces);
}
