export interface Clock {
  /** Wall-clock time, which the user can change. */
  getNow(): Date;
  /** Never decreases, but stops while the phone sleeps. */
  getMonotonicMs(): number;
}

export interface RandomSource {
  /** Cryptographically secure bytes. */
  getBytes(byteCount: number): Uint8Array;
  createId(): string;
}

export interface Haptics {
  playSuccess(): void;
  playSelection(): void;
}

export interface ScreenPrivacy {
  /** Blanks the app switcher preview and blocks screenshots on Android. Does nothing on iOS. */
  setPreviewHidden(isHidden: boolean): Promise<void>;
}

export const systemClock: Clock = {
  getNow: () => new Date(),
  getMonotonicMs: () => performance.now(),
};
