import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { NodeHealth } from '@tuckloft/core/contract/models/node-status';
import { formatBytes } from '@tuckloft/core/format/format-bytes';
import { formatCount, formatNumber } from '@tuckloft/core/format/format-count';
import { getHomeDirectory } from '../cli/home-directory';
import { toTerminalText } from '../cli/terminal-text';
import { getNodeDirectory } from './node-directory';
import { readAgentStatus, type AgentStatus } from './status-file';

const LABEL_WIDTH = 14;

export const DISK_STATE_LABELS: Record<NodeHealth['disk'], string> = {
  ok: 'Disk OK',
  nearlyFull: 'Disk nearly full',
  full: 'Disk full',
  missing: 'Disk missing',
  filesMissing: 'Files are missing. Open this device in the app to decide what to do',
};

function formatStatus(status: AgentStatus): string {
  const { health, quotaBytes } = status;
  const { indexing, damagedFileCount } = health;
  const rows = {
    Name: status.name,
    Status: status.connectionError ? `${status.status} (${status.connectionError})` : status.status,
    'Pairing code': status.pairingCode,
    Server: status.hubUrl,
    Storage: status.storageDirectory,
    Health: DISK_STATE_LABELS[health.disk],
    Used: `${formatBytes(status.usedBytes)} of ${formatBytes(status.capacityBytes)}`,
    Quota: quotaBytes === null ? null : formatBytes(quotaBytes),
    Files: formatNumber(status.fileCount),
    Damaged: damagedFileCount === 0 ? null : formatCount(damagedFileCount, 'file'),
    Indexing:
      indexing &&
      `${formatNumber(indexing.doneCount)} of ${formatCount(indexing.totalCount, 'file')}`,
    Version: status.agentVersion,
  };
  return Object.entries(rows)
    .flatMap(([label, value]) =>
      value === null ? [] : `${label}:`.padEnd(LABEL_WIDTH) + toTerminalText(value),
    )
    .join('\n');
}

export async function runStatus({ json }: { json?: boolean }): Promise<void> {
  const status = await readAgentStatus(getNodeDirectory(getHomeDirectory()));
  if (!status) {
    throw new TuckloftError(
      'node_offline',
      'No node is running on this computer. Start one with "tuckloft serve"',
    );
  }
  console.log(json ? JSON.stringify(status, null, 2) : formatStatus(status));
}
