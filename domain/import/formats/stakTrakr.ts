import type { KnownFormat } from './knownFormat';

/** With these units, `Weight(oz)` holds a denomination or a face value. */
const SKIP_REASONS_BY_UNIT = new Map([
  ['gb', 'A Goldback is listed by denomination, not by weight.'],
  ['sb', 'A Silverback is listed by denomination, not by weight.'],
  ['cu', 'This is listed by face value, not by weight. Add it from the catalogue.'],
]);

export const STAKTRAKR_FORMAT: KnownFormat = {
  name: 'StakTrakr',
  signature: ['Weight(oz)', 'Purchase Price', 'Purchase Location', 'Melt Value'],
  columns: {
    purchaseDate: { header: 'Date' },
    metal: { header: 'Metal' },
    form: { header: 'Type' },
    name: { header: 'Name' },
    year: { header: 'Year' },
    quantity: { header: 'Qty' },
    // This is in troy ounces whatever `Weight Unit` says.
    grossWeight: { header: 'Weight(oz)', unit: 'ozt', basis: 'each' },
    purity: { header: 'Purity' },
    price: { header: 'Purchase Price', basis: 'each' },
    dealer: { header: 'Purchase Location' },
    location: { header: 'Storage Location' },
    serialNumber: { header: 'Serial Number' },
    notes: { header: 'Notes' },
    status: { header: 'Disposition Type' },
    saleDate: { header: 'Disposition Date' },
    proceeds: { header: 'Disposition Amount', basis: 'total' },
    saleCurrency: { header: 'Disposition Currency' },
  },
  skipRule: { header: 'Weight Unit', reasonsByText: SKIP_REASONS_BY_UNIT },
  getNotice: (currency) =>
    currency === 'USD'
      ? undefined
      : "StakTrakr converted these prices from US dollars at the export day's rate, so they may differ from what you paid.",
};
