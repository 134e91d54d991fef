/** Only `setItem` is atomic. A value over about 2 MB cannot be read back on Android. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  removeItems(keys: readonly string[]): Promise<void>;
}

/** The keychain or keystore, for small values. On iOS its contents survive a reinstall. */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** One text file outside the operating system's cloud backup. */
export interface RecoveryFile {
  /** Resolves with null if the file does not exist. Rejects if it exists and is unreadable. */
  readText(): Promise<string | null>;
  /** An interrupted write leaves the previous text or the new text. */
  writeText(text: string): Promise<void>;
  deleteFile(): Promise<void>;
}
