import type { Account } from '@tuckloft/core/client/account';
import { openSavedValue } from '@tuckloft/core/database/saved-value';
import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

const preferencesSchema = z.object({
  filesSpaceId: z.uuid().nullable().default(null),
  filesLayout: z.enum(['list', 'grid']).default('list'),
  filesSort: z.enum(['name', 'modifiedAt', 'sizeBytes']).default('name'),
  filesOrder: z.enum(['asc', 'desc']).default('asc'),
  photosSpaceId: z.uuid().nullable().default(null),
  notifyBackupResults: z.boolean().default(true),
  notifyBackupOverdue: z.boolean().default(true),
  notifySharedChanges: z.boolean().default(true),
  /** Starts the overdue reminder's three days when no backup has succeeded since. */
  backupEnabledAtMs: z.number().nullable().default(null),
});
export type Preferences = z.infer<typeof preferencesSchema>;
export type PreferencesStore = StoreApi<Preferences>;

/** Opens the account's settings on this device. Each `setState` is saved in its database. */
export async function openPreferences(
  account: Pick<Account, 'database' | 'logger' | 'addCloseTask'>,
): Promise<PreferencesStore> {
  const savedValue = await openSavedValue(account.database, 'preferences', preferencesSchema);
  const initialState = (await savedValue.read()) ?? preferencesSchema.parse({});
  const store = createStore(() => initialState);
  const unsubscribe = store.subscribe((preferences) => {
    savedValue
      .write(preferences)
      .catch((err: unknown) => account.logger.error({ err }, 'failed to save preferences'));
  });
  account.addCloseTask(unsubscribe);
  return store;
}
