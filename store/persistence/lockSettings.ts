import type { KeyValueStorage, SecureStorage } from '@/services/storage';
import { lockSettingsSchema, type LockSettings } from '@/types/settings';

const LOCK_SETTINGS_KEY = 'lockSettings';
const INSTALL_MARKER_KEY = 'installed';

export const DEFAULT_LOCK_SETTINGS: LockSettings = { lockEnabled: true, relockSeconds: 0 };

/** Missing or unreadable settings mean that the lock is on. */
export async function readLockSettings(
  storage: KeyValueStorage,
  secureStorage: SecureStorage,
): Promise<LockSettings> {
  try {
    // Secure storage survives an iOS reinstall. The marker does not.
    if ((await storage.getItem(INSTALL_MARKER_KEY)) === null) {
      await secureStorage.removeItem(LOCK_SETTINGS_KEY);
      await storage.setItem(INSTALL_MARKER_KEY, 'true');
    }
    const json = await secureStorage.getItem(LOCK_SETTINGS_KEY);
    return json === null ? DEFAULT_LOCK_SETTINGS : lockSettingsSchema.parse(JSON.parse(json));
  } catch {
    return DEFAULT_LOCK_SETTINGS;
  }
}

export function writeLockSettings(
  secureStorage: SecureStorage,
  settings: LockSettings,
): Promise<void> {
  return secureStorage.setItem(LOCK_SETTINGS_KEY, JSON.stringify(settings));
}
