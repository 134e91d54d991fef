import { createEmptyLedger } from '@/domain/ledgerUpdates';

import { useAsyncAction } from './useAsyncAction';
import { useFeedback } from './useFeedback';
import { useServices } from './useServices';
import { useStores } from './useStores';

/** The returned function confirms, authenticates, deletes everything and then calls `onDeleted`. */
export function useDeleteAllData(onDeleted?: () => void): () => void {
  const { files, recoveryFile, region } = useServices();
  const stores = useStores();
  const { requestConfirmation, showSuccess } = useFeedback();

  const [deleteAllData] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Delete all data?',
      message:
        'Every holding, purchase, disposal and recorded price is erased from this phone. Only a backup can bring them back.',
      confirmLabel: 'Delete all',
      isDestructive: true,
    });
    if (!isConfirmed || !(await stores.lock.getState().verifyOwner('Delete all data'))) return;
    await stores.ledger.getState().replaceLedger(createEmptyLedger(region.currencyCode));
    await recoveryFile.deleteFile();
    await files.deleteTemporaryFiles();
    showSuccess('All data deleted');
    onDeleted?.();
  }, "Couldn't delete everything. Try again.");

  return deleteAllData;
}
