import type { KnownFormat } from './knownFormat';

export const TROYSTACK_FORMAT: KnownFormat = {
  name: 'TroyStack',
  signature: ['Product', 'OZT', 'Unit Price', 'Total Premium'],
  columns: {
    metal: { header: 'Metal' },
    name: { header: 'Product' },
    dealer: { header: 'Source' },
    purchaseDate: { header: 'Date' },
    fineWeight: { header: 'OZT', basis: 'each' },
    quantity: { header: 'Qty' },
    price: { header: 'Unit Price', currencies: ['USD'] },
    vat: { header: 'Taxes' },
    postage: { header: 'Shipping' },
    spot: { header: 'Spot' },
  },
  answers: { spot: 'ozt' },
  hasUngroupedNumbers: true,
};
