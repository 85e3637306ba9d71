import type { StorageNode } from '@tuckloft/core/contract/models/storage-node';
import { categoryColors, usageColors } from '../../../theme/colors';

export interface StorageShare {
  label: string;
  byteCount: number;
  color: string;
}

/** Splits a node's used bytes into the kinds of content in space `spaceId`, and everything else. */
export function listStorageShares(
  node: Pick<StorageNode, 'usedBytes' | 'spaceUsage'>,
  spaceId: string | undefined,
): StorageShare[] {
  const usage = node.spaceUsage.find((each) => each.spaceId === spaceId);
  const spaceShares = usage ? listSpaceShares(usage) : [];
  const spaceBytes = spaceShares.reduce((total, share) => total + share.byteCount, 0);
  return [
    ...spaceShares,
    { label: 'Other spaces', byteCount: node.usedBytes - spaceBytes, color: usageColors.elsewhere },
  ].filter((share) => share.byteCount > 0);
}

function listSpaceShares(usage: StorageNode['spaceUsage'][number]): StorageShare[] {
  const { image, video, music, document, other } = usage.bytesByCategory;
  return [
    { label: 'Images', byteCount: image, color: categoryColors.image },
    { label: 'Videos', byteCount: video, color: categoryColors.video },
    { label: 'Music', byteCount: music, color: categoryColors.music },
    { label: 'Documents', byteCount: document, color: categoryColors.document },
    { label: 'Other', byteCount: other, color: categoryColors.other },
    { label: 'Trash', byteCount: usage.trashBytes, color: usageColors.trash },
    { label: 'Old versions', byteCount: usage.versionBytes, color: usageColors.versions },
  ];
}
