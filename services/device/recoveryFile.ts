import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { RecoveryFile } from '../storage';

export function createDeviceRecoveryFile(namespace: string): RecoveryFile {
  // iCloud backs up the document directory. On Android, backup is off for the whole app.
  const directory = Platform.OS === 'ios' ? Paths.cache : Paths.document;

  /** Returns new instances, because `move` changes the path of a `File`. */
  function getFiles(): [current: File, pending: File] {
    return [
      new File(directory, `${namespace}-recovery.json`),
      new File(directory, `${namespace}-recovery.pending`),
    ];
  }

  return {
    async readText() {
      // `move` deletes its destination first, so an interruption can leave only the pending file.
      const file = getFiles().find(({ exists }) => exists);
      return file ? file.text() : null;
    },
    async writeText(text) {
      const [currentFile, pendingFile] = getFiles();
      pendingFile.create({ overwrite: true });
      pendingFile.write(text);
      await pendingFile.move(currentFile, { overwrite: true });
    },
    async deleteFile() {
      for (const file of getFiles()) if (file.exists) file.delete();
    },
  };
}
