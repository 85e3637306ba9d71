import { readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createBackgroundTask } from '@tuckloft/core/async/background-task';
import { nodeReportSchema } from '@tuckloft/core/contract/models/node-status';
import type { Vault } from '@tuckloft/vault/create-vault';
import { parseJson } from '@tuckloft/vault/disk/disk-files';
import * as z from 'zod';
import { hasSystemCode, ignoreMissingPath } from '../disk/system-errors';

const RETRY_DELAY_MS = 60_000;

const agentStatusSchema = nodeReportSchema
  .pick({ capacityBytes: true, usedBytes: true, health: true })
  .extend({
    processId: z.int(),
    nodeId: z.uuid(),
    name: z.string(),
    platform: z.string(),
    agentVersion: z.string(),
    status: z.enum(['online', 'offline', 'unclaimed']),
    hubUrl: z.string(),
    connectionError: z.string().nullable(),
    pairingCode: z.string().nullable(),
    storageDirectory: z.string(),
    quotaBytes: z.int().nullable(),
    fileCount: z.int(),
  });
export type AgentStatus = z.infer<typeof agentStatusSchema>;

function getStatusPath(nodeDirectory: string): string {
  return join(nodeDirectory, 'status.json');
}

function getAgentStatus(
  { nodeId, context, hubStatus, report }: Vault,
  storageDirectory: string,
): AgentStatus {
  const { accessList } = context.access.getState();
  const { isConnected, connectionError, pairing } = hubStatus.getState();
  const { capacityBytes, usedBytes, health, spaceUsage } = report.getState();
  const connectedStatus = accessList ? 'online' : 'unclaimed';
  return {
    processId: process.pid,
    nodeId,
    name: accessList?.nodeName ?? context.name,
    platform: context.platform,
    agentVersion: context.agentVersion,
    status: isConnected ? connectedStatus : 'offline',
    hubUrl: context.hubUrl,
    connectionError,
    pairingCode: pairing?.code ?? null,
    storageDirectory,
    capacityBytes,
    usedBytes,
    quotaBytes: accessList?.quotaBytes ?? null,
    fileCount: spaceUsage.reduce((total, { fileCount }) => total + fileCount, 0),
    health,
  };
}

/** Keeps the file that `tuckloft status` reads up to date. Returns the function that removes it. */
export function startStatusFile(
  vault: Vault,
  nodeDirectory: string,
  storageDirectory: string,
): () => Promise<void> {
  const statusPath = getStatusPath(nodeDirectory);
  const task = createBackgroundTask({
    ...vault.context,
    name: 'status file',
    retryDelayMs: RETRY_DELAY_MS,
    async run() {
      await writeFile(
        `${statusPath}.tmp`,
        JSON.stringify(getAgentStatus(vault, storageDirectory)),
        { mode: 0o600 },
      );
      await rename(`${statusPath}.tmp`, statusPath);
    },
  });
  vault.hubStatus.subscribe(() => task.schedule());
  vault.report.subscribe(() => task.schedule());
  vault.context.access.subscribe((state, previous) => {
    if (state.accessList !== previous.accessList) task.schedule();
  });
  task.start();
  return async () => {
    await task.stop();
    await rm(statusPath, { force: true });
  };
}

function isProcessRunning(processId: number): boolean {
  try {
    // Signal 0 only checks that the process exists.
    return process.kill(processId, 0);
  } catch (error) {
    return hasSystemCode(error, 'EPERM');
  }
}

/** Returns null unless a node with this home directory is running. */
export async function readAgentStatus(nodeDirectory: string): Promise<AgentStatus | null> {
  const text = await ignoreMissingPath(readFile(getStatusPath(nodeDirectory), 'utf8'));
  const status = parseJson(text ?? '', agentStatusSchema);
  return status && isProcessRunning(status.processId) ? status : null;
}
