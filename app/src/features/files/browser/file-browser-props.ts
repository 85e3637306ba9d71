import type { Transfer } from '@tuckloft/core/transfers/transfer';
import type { ReactNode } from 'react';
import type { BrowserAction } from '../actions/browser-action';
import type { BrowserEntry, BrowserSource } from './browser-source';

export interface FileBrowserProps<Entry extends BrowserEntry> {
  source: BrowserSource<Entry>;
  path: string;
  onNavigate(path: string): void;
  /** Runs on Back at the root folder. Without it, the root is the first screen of the Files tab. */
  onExit?(): void;
  /** Runs before the listing is refetched on pull to refresh. It must not reject. */
  onRefresh?(): Promise<unknown>;
  /** Returns true when it has opened the file itself. */
  onOpenFile?(entry: Entry): boolean;
  getExtraActions?(entry: Entry): BrowserAction[];
  /** Added to the header's menu. */
  extraMenuActions?: BrowserAction[];
  /** Changes that wait in Transfers. Each is noted under its entry. */
  queuedActions?: readonly Transfer[];
  /** Shown at the root folder, in place of the breadcrumb. */
  locationBar?: ReactNode;
  banner?: ReactNode;
  statusBar?: ReactNode;
  /** Replaces the default error state. */
  renderError?(error: unknown, retry: () => void): ReactNode;
}
