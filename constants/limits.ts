export const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_HOLDING_COUNT = 20_000;
export const MAX_LABEL_LENGTH = 120;
export const MAX_NOTES_LENGTH = 2_000;
export const MAX_QUANTITY = 1_000_000;
export const MAX_GROSS_GRAMS = 1_000_000;
/** In minor units. */
export const MAX_AMOUNT = 1_000_000_000_000;
/** Per troy ounce. */
export const MAX_SPOT_PRICE = 10_000_000;

export const MAX_LEDGER_BYTES = 20 * BYTES_PER_MEGABYTE;
export const MAX_IMPORT_BYTES = 10 * BYTES_PER_MEGABYTE;
export const MAX_BACKUP_BYTES = 25 * BYTES_PER_MEGABYTE;
