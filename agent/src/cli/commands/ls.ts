import type { Account } from '@tuckloft/core/client/account';
import { hasErrorCode } from '@tuckloft/core/contract/errors';
import type { FileEntry } from '@tuckloft/core/contract/models/file-entry';
import type { FilePage, FileQueryInput } from '@tuckloft/core/contract/models/file-query';
import { iterateFiles } from '@tuckloft/core/file-index/file-pages';
import { formatBytes } from '@tuckloft/core/format/format-bytes';
import { rejectOnAbort } from '@tuckloft/core/async/cancellation';
import { foldCase, getBaseName, ROOT_PATH, splitPath } from '@tuckloft/core/rules/paths';
import { isConnectivityError } from '@tuckloft/core/transfers/retries';
import dayjs from 'dayjs';
import {
  createMissingPathError,
  formatRemotePath,
  loadNodes,
  resolveRemotePath,
  type RemotePath,
} from '../remote-path';
import { toTerminalText } from '../terminal-text';
import { withAccount } from '../with-account';

const DIAL_TIMEOUT_MS = 2_000;
const SIZE_COLUMN_WIDTH = 7;

export interface ListOptions {
  json?: boolean;
  recursive?: boolean;
}

type FetchPage = (query: FileQueryInput) => Promise<FilePage>;

/** Prefers the node, because the hub's copy of a listing can lag behind a `put` that just ended. */
async function chooseListingSource(
  account: Account,
  { node, space }: RemotePath,
): Promise<FetchPage> {
  try {
    await rejectOnAbort(account.connections.connect(node.id), AbortSignal.timeout(DIAL_TIMEOUT_MS));
  } catch (error) {
    if (!isConnectivityError(error)) throw error;
    return (query) => account.files.listFiles(space.id, query);
  }
  const connection = account.getSpaceConnection(space.id);
  return (query) => connection.call('GET /spaces/:id/files', { ...query, id: space.id });
}

async function listEntries(fetchPage: FetchPage, remotePath: RemotePath, recursive?: boolean) {
  const { path } = remotePath;
  const entries: FileEntry[] = [];
  try {
    for await (const entry of iterateFiles(fetchPage, { path, recursive })) entries.push(entry);
    return recursive ? entries.sort((left, right) => (left.path < right.path ? -1 : 1)) : entries;
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) throw error;
  }
  // `path` is not a folder, so it may be a file.
  for await (const entry of iterateFiles(fetchPage, { search: getBaseName(path) })) {
    if (foldCase(entry.path) === foldCase(path)) return [entry];
  }
  throw createMissingPathError(remotePath);
}

function formatEntry(entry: FileEntry, listedPath: string): string {
  const size = entry.isFolder ? '-' : formatBytes(entry.sizeBytes);
  const modifiedAt = dayjs(entry.modifiedAt).format('YYYY-MM-DD HH:mm');
  const name = splitPath(entry.path).slice(splitPath(listedPath).length).join('/') || entry.name;
  return `${size.padStart(SIZE_COLUMN_WIDTH)}  ${modifiedAt}  ${name}${entry.isFolder ? '/' : ''}`;
}

function printListing(values: unknown[], lines: string[], options: ListOptions): void {
  if (options.json) console.log(JSON.stringify(values, null, 2));
  else if (lines.length > 0) console.log(lines.map(toTerminalText).join('\n'));
}

async function printSpaces(account: Account, options: ListOptions): Promise<void> {
  const nodes = await loadNodes(account);
  const lines = nodes.flatMap((node) =>
    node.spaces.map(
      (space) => `${formatRemotePath({ node, space, path: ROOT_PATH })}  (${node.status})`,
    ),
  );
  printListing(nodes, lines.length > 0 ? lines : ['No storage device yet'], options);
}

export function runList(text: string | undefined, options: ListOptions): Promise<void> {
  return withAccount(async (account) => {
    if (text === undefined) return printSpaces(account, options);
    const remotePath = await resolveRemotePath(account, text);
    const fetchPage = await chooseListingSource(account, remotePath);
    const entries = await listEntries(fetchPage, remotePath, options.recursive);
    printListing(
      entries,
      entries.map((entry) => formatEntry(entry, remotePath.path)),
      options,
    );
  });
}
