/** The phone's regional conventions. */
export interface Region {
  /** BCP 47 tag used to format numbers, such as `en-GB`. */
  locale: string;
  /** ISO 4217 code of the region's currency, which may be unsupported. */
  currencyCode: string | null;
  decimalSeparator: string;
  groupingSeparator: string;
}
