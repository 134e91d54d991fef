import { updateSettings } from '@/domain/ledgerUpdates';
import type { LedgerUpdater } from '@/store/ledgerStore';
import type { Settings } from '@/types/settings';
import { getUserMessage } from '@/utils/errors';

import { useFeedback } from './useFeedback';
import { useStores } from './useStores';

export const SAVE_FAILURE_MESSAGE =
  "Couldn't save. Check that this phone has free space, then try again.";

/** The returned function resolves true once the change is stored, and displays any failure. */
export function useSaveLedger(): (
  updater: LedgerUpdater,
  successMessage?: string,
) => Promise<boolean> {
  const { updateLedger } = useStores().ledger.getState();
  const { showSuccess, showError } = useFeedback();
  return async (updater, successMessage) => {
    try {
      await updateLedger(updater);
    } catch (error) {
      showError(getUserMessage(error, SAVE_FAILURE_MESSAGE));
      return false;
    }
    if (successMessage) showSuccess(successMessage);
    return true;
  };
}

export function useSaveSettings(): (changes: Partial<Settings>) => Promise<boolean> {
  const saveLedger = useSaveLedger();
  return (changes) => saveLedger((ledger) => updateSettings(ledger, changes));
}
