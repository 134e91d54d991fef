import type { KnownFormat } from './knownFormat';

/** `Currency` is the coin's own and `Estimate` is not a cost, so neither is mapped. */
export const NUMISTA_FORMAT: KnownFormat = {
  name: 'Numista',
  signature: ['N# number (with link)', 'Title', 'Composition'],
  columns: {
    name: { header: 'Title' },
    form: { header: 'Type' },
    // This also holds the fineness, as in "Silver (.500)".
    metal: { header: 'Composition' },
    grossWeight: { header: 'Weight', unit: 'g', basis: 'each' },
    year: { header: 'Year' },
    quantity: { header: 'Quantity' },
    price: { header: 'Buying price', basis: 'each' },
    notes: { header: 'Private comment' },
    location: { header: 'Storage location' },
    dealer: { header: 'Acquisition place' },
    purchaseDate: { header: 'Acquisition date' },
    serialNumber: { header: 'Serial number' },
  },
  answers: { fineWeight: 'gross' },
};
