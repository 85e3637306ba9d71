import { scopeSecureStore } from '@tuckloft/core/client/secure-scopes';
import type { SecureStore } from '@tuckloft/core/ports/secure-store';
import { createVault, type Vault } from '@tuckloft/vault/create-vault';
import type { VaultParts } from '@tuckloft/vault/vault-context';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  readStorageSettings,
  writeStorageSettings,
  type SettingsStorage,
  type StorageSettings,
} from './storage-settings';

export interface StorageModeParts {
  /** Runs before each start of the node, so an app that never serves creates nothing. */
  openNodeParts(): Promise<Omit<VaultParts, 'hubUrl' | 'stateStore' | 'logger'>>;
  /** Lowers the brightness. Resolves to the function that restores it. */
  dimScreen(): Promise<() => Promise<void>>;
  settingsStorage: SettingsStorage;
  secureStore: SecureStore;
  logger: VaultParts['logger'];
}

export interface StorageModeState {
  settings: StorageSettings;
  /** Non-null while the node runs. */
  vault: Vault | null;
  /** Why the node did not start, or null. */
  startError: unknown;
}

/** Runs a storage node in the app. It belongs to the installation, and needs no signed-in user. */
export interface StorageMode extends Pick<StorageModeParts, 'dimScreen'> {
  store: StoreApi<StorageModeState>;
  /** Also retries after `startError`. */
  turnOn(hubUrl: string): Promise<void>;
  /** Keeps the files, the key and the pairing. */
  turnOff(): Promise<void>;
  /**
   * The node runs only in the foreground. Android keeps the sockets of a background app open but
   * stops its timers, so it would look online and not answer. It never rejects.
   */
  setForeground(isForeground: boolean): Promise<void>;
}

export async function openStorageMode(parts: StorageModeParts): Promise<StorageMode> {
  const { settingsStorage, logger } = parts;
  const savedSettings = await readStorageSettings(settingsStorage);
  const stateStore = scopeSecureStore(parts.secureStore, savedSettings.secretScope);
  const store = createStore<StorageModeState>(() => ({
    settings: savedSettings,
    vault: null,
    startError: null,
  }));
  const runExclusive = pLimit(1);
  let isAppInForeground = false;

  async function saveSettings(changes: Partial<StorageSettings>): Promise<void> {
    const settings = { ...store.getState().settings, ...changes };
    await writeStorageSettings(settingsStorage, settings);
    store.setState({ settings });
  }

  async function startNode(): Promise<void> {
    const { hubUrl } = store.getState().settings;
    if (!hubUrl || !isAppInForeground || store.getState().vault) return;
    store.setState({ startError: null });
    try {
      const nodeParts = await parts.openNodeParts();
      const vault = await createVault({ ...nodeParts, hubUrl, stateStore, logger });
      store.setState({ vault });
      await saveSettings({ nodeId: vault.nodeId });
    } catch (err) {
      logger.error({ err }, 'failed to start the storage node');
      store.setState({ startError: err });
    }
  }

  async function stopNode(): Promise<void> {
    const { vault } = store.getState();
    store.setState({ vault: null, startError: null });
    await vault
      ?.close()
      .catch((err: unknown) => logger.error({ err }, 'failed to close the storage node'));
  }

  function setHubUrl(hubUrl: string | null): Promise<void> {
    return runExclusive(async () => {
      await saveSettings({ hubUrl });
      await stopNode();
      await startNode();
    });
  }

  return {
    store,
    dimScreen: parts.dimScreen,
    turnOn: setHubUrl,
    turnOff: () => setHubUrl(null),
    setForeground(isForeground) {
      isAppInForeground = isForeground;
      return runExclusive(isForeground ? startNode : stopNode);
    },
  };
}
