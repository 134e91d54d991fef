import { useRef, useState } from 'react';

import { getUserMessage } from '@/utils/errors';

import { useFeedback } from './useFeedback';

/** Wraps `action` so that a call made while it runs is ignored and a failure is displayed. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  failureMessage: string,
): [runAction: (...args: Args) => Promise<void>, isRunning: boolean] {
  const { showError } = useFeedback();
  const [isRunning, setIsRunning] = useState(false);
  // Two taps can arrive before the render that follows the first.
  const isRunningRef = useRef(false);

  async function runAction(...args: Args): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } catch (error) {
      showError(getUserMessage(error, failureMessage));
    }
    isRunningRef.current = false;
    setIsRunning(false);
  }

  return [runAction, isRunning];
}
