import { v4 as createUuid } from 'uuid';
import * as z from 'zod';
import { userSchema } from '../contract/models/user';
import { openSavedValue } from '../database/saved-value';
import type { ClientParts } from './client-parts';
import { scopeSecureStore } from './secure-scopes';

const DATABASE_NAME = 'installation';
const CREDENTIALS_KEY = 'session';

const settingsSchema = z.object({
  installId: z.uuid(),
  hubUrl: z.string().nullable(),
  /** Email of the account whose token the hub refused. */
  expiredEmail: z.string().nullable(),
});
type Settings = z.infer<typeof settingsSchema>;

/** The token is saved with the URL of the hub that issued it, and is sent to no other. */
const credentialsSchema = z.object({
  hubUrl: z.string(),
  accessToken: z.string(),
  serializedIdentity: z.string(),
  user: userSchema,
});
export type Credentials = z.infer<typeof credentialsSchema>;

export type Installation = Awaited<ReturnType<typeof openInstallation>>;

/** Opens the state that belongs to this copy of the app rather than to an account. */
export async function openInstallation(parts: Pick<ClientParts, 'databases' | 'secureStore'>) {
  const database = await parts.databases.openDatabase(DATABASE_NAME);
  const savedSettings = await openSavedValue(database, 'settings', settingsSchema);
  const existingSettings = await savedSettings.read();
  let settings = existingSettings ?? { installId: createUuid(), hubUrl: null, expiredEmail: null };
  if (!existingSettings) await savedSettings.write(settings);

  // The iOS keychain survives a reinstall and the database does not, so old secrets become unreadable.
  const secureStore = scopeSecureStore(parts.secureStore, settings.installId);

  return {
    secureStore,
    getSettings: () => settings,
    async updateSettings(changes: Partial<Omit<Settings, 'installId'>>): Promise<void> {
      settings = { ...settings, ...changes };
      await savedSettings.write(settings);
    },
    /** Rejects while the secure store is locked. */
    async readCredentials(): Promise<Credentials | null> {
      const json = await secureStore.getItem(CREDENTIALS_KEY);
      return json === null ? null : (credentialsSchema.safeParse(JSON.parse(json)).data ?? null);
    },
    writeCredentials: (credentials: Credentials) =>
      secureStore.setItem(CREDENTIALS_KEY, JSON.stringify(credentials)),
    deleteCredentials: () => secureStore.deleteItem(CREDENTIALS_KEY),
    close: () => database.close(),
  };
}
