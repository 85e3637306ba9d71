import type { ErrorCode } from '@tuckloft/core/contract/errors';
import { mirrorStatusSchema, type MirrorStatus } from '@tuckloft/core/contract/models/node-status';
import pLimit from 'p-limit';
import * as z from 'zod';
import { parseJson } from '../../disk/disk-files';
import type { NodeReporter } from '../../hub/node-report';
import type { StorageServices } from '../../storage-services';

const STATUS_STORE_KEY = 'mirror-status';
const INITIAL_STATUS: MirrorStatus = {
  pendingFileCount: 0,
  lastSyncedAt: null,
  heldDeletionCount: 0,
  error: null,
};

const savedStatusSchema = z.object({
  targetNodeId: z.uuid().nullable(),
  status: mirrorStatusSchema,
});

export interface MirrorStatusStore {
  /** Ignored when `targetNodeId` is no longer the mirror. */
  updateStatus(targetNodeId: string, changes: Partial<MirrorStatus>): void;
  saveStatus(): Promise<void>;
}

/** Says why the copy on `mirrorName` is behind. Every member and the hub see this text. */
export function describeSyncError(code: ErrorCode, mirrorName: string): string {
  switch (code) {
    case 'node_offline':
    case 'hub_unreachable':
    case 'connection_lost':
    case 'timeout':
      return `${mirrorName} cannot be reached. Turn it on to continue.`;
    case 'disk_full':
      return `${mirrorName} is full. Make room on it to continue.`;
    case 'quota_reached':
      return `${mirrorName} has reached its quota. Raise it to continue.`;
    case 'disk_missing':
      return `The disk of ${mirrorName} is missing. Connect it to continue.`;
    case 'file_too_large':
      return `Some files are too large for the disk of ${mirrorName}.`;
    case 'file_damaged':
      return 'Damaged files are not copied until they are repaired.';
    default:
      return 'Some files could not be copied yet. Tuckloft keeps trying.';
  }
}

/** The status is saved off the storage disk, because it matters most when that disk is lost. */
export async function loadMirrorStatus(
  { stateStore, access, logger }: StorageServices,
  reporter: NodeReporter,
): Promise<MirrorStatusStore> {
  const savedJson = (await stateStore.getItem(STATUS_STORE_KEY)) ?? '';
  let state = parseJson(savedJson, savedStatusSchema) ?? {
    targetNodeId: null,
    status: INITIAL_STATUS,
  };

  const runExclusive = pLimit(1);
  const saveStatus = () =>
    runExclusive(() => stateStore.setItem(STATUS_STORE_KEY, JSON.stringify(state)));

  function publishStatus(): void {
    const targetNodeId = access.getState().accessList?.mirrorTarget?.nodeId ?? null;
    if (targetNodeId !== state.targetNodeId) {
      state = { targetNodeId, status: INITIAL_STATUS };
      saveStatus().catch((err: unknown) => logger.warn({ err }, 'mirror status not saved'));
    }
    reporter.setHealth({ mirror: targetNodeId ? state.status : null });
  }

  publishStatus();
  access.subscribe(publishStatus);
  return {
    updateStatus(targetNodeId, changes) {
      if (targetNodeId !== state.targetNodeId) return;
      state = { targetNodeId, status: { ...state.status, ...changes } };
      publishStatus();
    },
    saveStatus,
  };
}
