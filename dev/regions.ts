import type { Region } from '@/types/region';

export const BRITISH_REGION: Region = {
  locale: 'en-GB',
  currencyCode: 'GBP',
  decimalSeparator: '.',
  groupingSeparator: ',',
};

export const GERMAN_REGION: Region = {
  locale: 'de-DE',
  currencyCode: 'EUR',
  decimalSeparator: ',',
  groupingSeparator: '.',
};
