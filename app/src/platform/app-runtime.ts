import type { Account } from '@tuckloft/core/client/account';
import type { Client } from '@tuckloft/core/client/client';
import { createContext } from 'react';
import type { PreferencesStore } from '../account/preferences';
import type { AppPlatform } from './app-platform';

/** What an entry point builds before the first screen. It does not depend on React. */
export interface AppRuntime {
  client: Client;
  platform: AppPlatform;
  /** Resolves to the same store for as long as `account` is open. */
  getPreferences(account: Account): Promise<PreferencesStore>;
}

export const RuntimeContext = createContext<AppRuntime | null>(null);
