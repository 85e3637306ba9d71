import type { Client } from '@tuckloft/core/client/client';
import { createContext } from 'react';
import type { AppPlatform } from './app-platform';

/** What an entry point builds before the first screen. It does not depend on React. */
export interface AppRuntime {
  client: Client;
  platform: AppPlatform;
}

export const RuntimeContext = createContext<AppRuntime | null>(null);
