import type { Files } from '@/services/files';
import type { Printer } from '@/services/printer';

import { useServices } from './useServices';
import { useStores } from './useStores';

/**
 * A system sheet appears above the lock screen, so none opens if the app locked while its file was
 * written.
 */
export function useSystemSheets(): {
  openShareSheet: Files['shareExport'];
  openPrintSheet: Printer['printPdf'];
} {
  const { files, printer } = useServices();
  const lockStore = useStores().lock;
  return {
    async openShareSheet(uri, type) {
      if (!lockStore.getState().lock.isLocked) await files.shareExport(uri, type);
    },
    async openPrintSheet(uri) {
      if (!lockStore.getState().lock.isLocked) await printer.printPdf(uri);
    },
  };
}
