import type { BackupSource } from './backup-source';

export interface PickedDirectory {
  /** Opaque, and valid across restarts. */
  uri: string;
  name: string;
}

/** Directories on this device that the user can choose to back up. */
export interface BackupDirectories {
  /** Shows the system's picker. Returns null when the user cancels. */
  pickDirectory(): Promise<PickedDirectory | null>;
  openDirectory(uri: string): BackupSource;
}
