import type { LockSettings } from '@/types/settings';

/** After a successful prompt, the app has this long to become active before it counts as away. */
const PROMPT_RETURN_TIMEOUT_MS = 3000;

export type AppVisibility = 'active' | 'inactive' | 'background';

export interface ClockReading {
  wallMs: number;
  monotonicMs: number;
}

export interface LockState {
  isLocked: boolean;
  isAuthenticating: boolean;
  /** True until the one prompt that opens without a tap has started. */
  isPromptPending: boolean;
  visibility: AppVisibility;
  /**
   * `isDuringPrompt` is true if it began under our own prompt, which Android reports as
   * `background`.
   */
  absence: { start: ClockReading; isDuringPrompt: boolean } | null;
}

export type LockEvent =
  | { type: 'visibilityChanged'; visibility: AppVisibility }
  | { type: 'authenticationStarted' }
  | { type: 'authenticationSettled'; isSuccess: boolean };

export function createLockState(
  { lockEnabled }: LockSettings,
  visibility: AppVisibility,
): LockState {
  return {
    isLocked: lockEnabled,
    isAuthenticating: false,
    isPromptPending: lockEnabled,
    visibility,
    absence: null,
  };
}

export function shouldPrompt(state: LockState): boolean {
  return (
    state.isLocked &&
    state.isPromptPending &&
    !state.isAuthenticating &&
    state.visibility === 'active'
  );
}

/**
 * The monotonic clock stops during sleep and the wall clock can be changed, so both are checked.
 */
function hasDelayElapsed(start: ClockReading, now: ClockReading, delayMs: number): boolean {
  const wallElapsedMs = now.wallMs - start.wallMs;
  return (
    wallElapsedMs < 0 || Math.max(wallElapsedMs, now.monotonicMs - start.monotonicMs) >= delayMs
  );
}

function startAbsence(state: LockState, settings: LockSettings, now: ClockReading): LockState {
  if (state.absence) return state;
  const isDuringPrompt = state.isAuthenticating;
  const isLockImmediate = settings.lockEnabled && settings.relockSeconds === 0 && !isDuringPrompt;
  return {
    ...state,
    absence: { start: now, isDuringPrompt },
    isLocked: state.isLocked || isLockImmediate,
  };
}

function endAbsence(state: LockState, settings: LockSettings, now: ClockReading): LockState {
  // While a prompt is open, its result decides what the absence means.
  if (!state.absence || state.isAuthenticating) return state;
  const { start, isDuringPrompt } = state.absence;
  const delayMs = Math.max(
    settings.relockSeconds * 1000,
    isDuringPrompt ? PROMPT_RETURN_TIMEOUT_MS : 0,
  );
  const isLocked = state.isLocked || (settings.lockEnabled && hasDelayElapsed(start, now, delayMs));
  return { ...state, absence: null, isLocked, isPromptPending: isLocked };
}

function acceptAuthentication(state: LockState, now: ClockReading): LockState {
  const isStillAbsent = state.absence !== null && state.visibility !== 'active';
  const absence = isStillAbsent ? { start: now, isDuringPrompt: true } : null;
  return { ...state, isAuthenticating: false, isLocked: false, absence };
}

/** An absence under a prompt that did not succeed may have been the owner leaving, so it locks. */
function rejectAuthentication(state: LockState, settings: LockSettings): LockState {
  const isLocked = state.isLocked || (settings.lockEnabled && state.absence !== null);
  return { ...state, isAuthenticating: false, isLocked, absence: null };
}

export function reduceLock(
  state: LockState,
  event: LockEvent,
  settings: LockSettings,
  now: ClockReading,
): LockState {
  switch (event.type) {
    case 'authenticationStarted':
      return { ...state, isAuthenticating: true, isPromptPending: false };
    case 'authenticationSettled':
      return event.isSuccess
        ? acceptAuthentication(state, now)
        : rejectAuthentication(state, settings);
    case 'visibilityChanged': {
      const nextState = { ...state, visibility: event.visibility };
      if (event.visibility === 'background') return startAbsence(nextState, settings, now);
      // iOS reports `inactive` for the Face ID prompt itself, so that starts no absence.
      return event.visibility === 'active' ? endAbsence(nextState, settings, now) : nextState;
    }
  }
}
