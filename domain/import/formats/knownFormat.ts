import type { Currency } from '@/constants/currencies';

import type { Column } from '../columns';
import type { Field } from '../fields';
import type { Answers } from '../questions';

/** Describes another app's export for the general importer. */
export interface KnownFormat {
  name: string;
  /** Headers that together identify the export. */
  signature: string[];
  /** The column of each field, with any facts that its header does not state. */
  columns: Partial<Record<Field, Column>>;
  /** Answers that hold for every file of this format. */
  answers?: Answers;
  /** True if a price of zero is a purchase rather than a missing price. */
  isZeroPriceValid?: boolean;
  /**
   * True if numbers never have a thousands separator, whichever decimal mark a spreadsheet gave
   * them.
   */
  hasUngroupedNumbers?: boolean;
  /** Skips a row whose lower-case text under `header` has a reason in `reasonsByText`. */
  skipRule?: { header: string; reasonsByText: Map<string, string> };
  /** Returns a caution for the review, given the currency of the prices. */
  getNotice?: (currency: Currency) => string | undefined;
}
