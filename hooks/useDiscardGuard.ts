import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

import { useFeedback } from './useFeedback';

/**
 * Asks before the screen closes while `hasChanges` is true. The returned function marks the changes
 * as saved, which lifts the guard and then calls `closeScreen`. `closeScreen` must be stable.
 */
export function useDiscardGuard(hasChanges: boolean, closeScreen: () => void): () => void {
  const navigation = useNavigation();
  const { requestConfirmation } = useFeedback();
  const [isSaved, setIsSaved] = useState(false);

  usePreventRemove(hasChanges && !isSaved, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: 'Discard your changes?',
      message: "What you entered hasn't been saved.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (isSaved) closeScreen();
  }, [isSaved, closeScreen]);

  return () => setIsSaved(true);
}
