/** Replaces a private value in stealth mode. */
export const MASK = '••••';

/** Replaces a value that has no price. */
export const MISSING_VALUE = '—';
