import pLimit from 'p-limit';
import type { StoreApi } from 'zustand/vanilla';
import type { BackupDirectories } from '../ports/backup-directories';
import { isReadable, type BackupSource } from '../ports/backup-source';
import type { Gallery } from '../ports/gallery';
import { joinPath } from '../rules/paths';
import type { BackupContext } from './backup-context';
import {
  DIRECTORY_BACKUPS_PATH,
  GALLERY_SOURCE_ID,
  PHOTOS_PATH,
  type BackupPlan,
} from './backup-plan';
import type { BackupState, SourceStatus } from './backup-state';
import { countItems } from './item-ledger';
import { scanSource } from './scan-source';

/** What this device can back up. A part is null where the platform has none. */
export interface BackupSources {
  gallery: Gallery | null;
  directories: BackupDirectories | null;
}

export interface SourceRegistry {
  listPlans(): BackupPlan[];
  findSource(sourceId: string): BackupSource | undefined;
  /** Scans every source, publishes its status and counts, and returns the readable ones. */
  scanSources(): Promise<BackupPlan[]>;
  refreshCounts(): Promise<void>;
}

export function createSourceRegistry(
  { database, logger }: BackupContext,
  { gallery, directories }: BackupSources,
  store: StoreApi<BackupState>,
): SourceRegistry {
  const runExclusive = pLimit(1);
  const directorySources = new Map<string, BackupSource>();

  function listPlans(): BackupPlan[] {
    const { includeVideos, albumIds, directories: chosenDirectories } = store.getState().settings;
    const plans: BackupPlan[] = [];
    if (gallery) {
      plans.push({
        sourceId: GALLERY_SOURCE_ID,
        source: gallery,
        destinationPath: PHOTOS_PATH,
        includeVideos,
        albumIds,
      });
    }
    if (!directories) return plans;
    for (const { id, uri, name } of chosenDirectories) {
      const source = directorySources.get(uri) ?? directories.openDirectory(uri);
      directorySources.set(uri, source);
      plans.push({
        sourceId: id,
        source,
        destinationPath: joinPath(DIRECTORY_BACKUPS_PATH, name),
        includeVideos: true,
        albumIds: null,
      });
    }
    return plans;
  }

  async function inspectSource(plan: BackupPlan): Promise<SourceStatus> {
    const permission = await plan.source.getPermission();
    try {
      if (isReadable(permission)) await scanSource(database, plan);
      return { permission, isUnreadable: false };
    } catch (err) {
      logger.warn({ err, sourceId: plan.sourceId }, 'failed to list a backup source');
      return { permission, isUnreadable: true };
    }
  }

  async function refreshCounts(): Promise<void> {
    const { spaceId } = store.getState().settings;
    const counts: BackupState['counts'] = {};
    for (const { sourceId } of listPlans()) {
      // No space has the empty id, so without a target every item counts as pending.
      counts[sourceId] = await countItems(database, { spaceId: spaceId ?? '', sourceId });
    }
    if (store.getState().settings.spaceId === spaceId) store.setState({ counts });
  }

  async function scanSources(): Promise<BackupPlan[]> {
    const sources: BackupState['sources'] = {};
    const readablePlans: BackupPlan[] = [];
    for (const plan of listPlans()) {
      const status = await inspectSource(plan);
      sources[plan.sourceId] = status;
      if (isReadable(status.permission) && !status.isUnreadable) readablePlans.push(plan);
    }
    // Screens add a running pass's progress to the counts, so the counts must not include it yet.
    if (!store.getState().progress) await refreshCounts();
    store.setState({ sources });
    return readablePlans;
  }

  return {
    listPlans,
    findSource: (sourceId) => listPlans().find((plan) => plan.sourceId === sourceId)?.source,
    refreshCounts,
    scanSources: () => runExclusive(scanSources),
  };
}
