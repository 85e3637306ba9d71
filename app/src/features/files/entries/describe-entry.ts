import { formatBytes } from '@tuckloft/core/format/format-bytes';
import { formatCount } from '@tuckloft/core/format/format-count';
import { splitPath } from '@tuckloft/core/rules/paths';
import { formatDate } from '../../../format/format-date';
import { joinDetails } from '../../../format/join-details';
import type { BrowserEntry } from '../browser/browser-source';

/** "2.4 MB · 7 Jan 2027" */
export function describeEntry({ isFolder, sizeBytes, modifiedAt }: BrowserEntry): string {
  return joinDetails(
    isFolder ? 'Folder' : formatBytes(sizeBytes),
    modifiedAt && formatDate(modifiedAt),
  );
}

/** "“notes.txt”", or "3 items" */
export function describeSubject(entries: { name: string }[]): string {
  const [first] = entries;
  return first && entries.length === 1 ? `“${first.name}”` : formatCount(entries.length, 'item');
}

/** "Private › Trips › Rome" */
export function describeLocation(rootTitle: string, path: string): string {
  return [rootTitle, ...splitPath(path)].join(' › ');
}
