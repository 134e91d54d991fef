import type { FeedbackState } from '@/store/feedbackStore';

import { useStores } from './useStores';

export function useFeedback(): Pick<
  FeedbackState,
  'showSuccess' | 'showError' | 'requestConfirmation'
> {
  return useStores().feedback.getState();
}
