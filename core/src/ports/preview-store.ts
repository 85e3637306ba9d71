export interface PreviewHandle {
  /** Valid for an image view until `release` is called. */
  uri: string;
  release(): void;
}

/** Storage for cached JPEG previews. Keys match `[\w.-]+`. */
export interface PreviewStore {
  /** Returns null when the key is absent, which the system may cause at any time. */
  open(key: string): Promise<PreviewHandle | null>;
  /** Opens a preview that is not stored yet, where an image view can show it from memory. */
  openBytes?(bytes: Uint8Array): PreviewHandle;
  write(key: string, bytes: Uint8Array): Promise<void>;
  remove(keys: string[]): Promise<void>;
}
