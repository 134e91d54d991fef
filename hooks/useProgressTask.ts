import { useEffect, useRef, useState } from 'react';

import { getUserMessage } from '@/utils/errors';

/** Receives a fraction from 0 to 1. Throws once the task is cancelled, which ends the task. */
type ReportProgress = (fraction: number) => void;

export interface ProgressTask {
  /** Null while no task runs. */
  progress: number | null;
  errorMessage: string | undefined;
  /**
   * Resolves with undefined if the task fails or is cancelled. A new task cancels a running one.
   */
  runTask: <Result>(
    task: (reportProgress: ReportProgress) => Promise<Result>,
  ) => Promise<Result | undefined>;
  cancelTask: () => void;
}

export function useProgressTask(failureMessage: string): ProgressTask {
  const [progress, setProgress] = useState<number | null>(null);
  const [errorMessage, setErrorMessage] = useState<string>();
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function cancelTask(): void {
    controllerRef.current?.abort();
    setProgress(null);
    setErrorMessage(undefined);
  }

  async function runTask<Result>(
    task: (reportProgress: ReportProgress) => Promise<Result>,
  ): Promise<Result | undefined> {
    cancelTask();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setProgress(0);
    try {
      const result = await task((fraction) => {
        if (signal.aborted) throw new Error(`task cancelled at fraction ${fraction}`);
        // Whole percentages limit the renders: scrypt reports 10,000 times.
        setProgress(Math.floor(fraction * 100) / 100);
      });
      return signal.aborted ? undefined : result;
    } catch (error) {
      if (!signal.aborted) setErrorMessage(getUserMessage(error, failureMessage));
      return undefined;
    } finally {
      if (!signal.aborted) setProgress(null);
    }
  }

  return { progress, errorMessage, runTask, cancelTask };
}
