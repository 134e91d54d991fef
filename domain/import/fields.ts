/**
 * The fields that a column can be mapped to. `headers` lists the usual header names, most specific
 * first, in lower case and without any unit, currency, "each" or "total".
 */
export const MAPPABLE_FIELDS = {
  name: {
    label: 'Name',
    headers:
      'name, item name, product name, coin name, item, product, description, title, piece, coin, bezeichnung',
  },
  metal: { label: 'Metal', headers: 'metal, metal type, material, composition, metall' },
  form: { label: 'Form', headers: 'form, type, item type, category, format' },
  quantity: {
    label: 'Quantity',
    headers: 'quantity, qty, count, pieces, pcs, number of pieces, anzahl, menge, stuck',
  },
  heldQuantity: {
    label: 'Quantity still held',
    headers: 'quantity held, qty held, remaining, quantity remaining, qty remaining',
  },
  grossWeight: {
    label: 'Gross weight',
    headers: 'gross weight, gross wt, gross, weight, wt, mass, gewicht, size',
  },
  fineWeight: {
    label: 'Fine weight',
    headers:
      'fine weight, agw, apw, fine wt, fine, pure weight, pure, fine content, metal content, gold content, actual gold weight, feingewicht',
  },
  fineSilverWeight: {
    label: 'Fine silver weight',
    headers: 'asw, silver content, actual silver weight',
  },
  weightUnit: { label: 'Weight unit', headers: 'weight unit, unit, uom, unit of measure, einheit' },
  purity: { label: 'Purity', headers: 'purity, fineness, hallmark, feinheit, feingehalt' },
  karat: { label: 'Karat', headers: 'karat, carat, karats, kt, ct' },
  stones: {
    label: 'Stones',
    headers: 'stones, stone weight, stone, stones ct, stone weight ct, stone carats',
  },
  year: { label: 'Year', headers: 'year, mint year, jahr' },
  serialNumber: { label: 'Serial number', headers: 'serial number, serial no, serial' },
  location: {
    label: 'Location',
    headers: 'location, storage location, storage, stored at, kept, where, lagerort',
  },
  notes: { label: 'Notes', headers: 'notes, note, comments, comment, remarks, description' },
  purchaseDate: {
    label: 'Purchase date',
    headers:
      'purchase date, date purchased, date bought, date of purchase, date acquired, acquisition date, order date, bought on, purchased, bought, acquired, date, kaufdatum, datum',
  },
  price: {
    label: 'Price',
    headers:
      'purchase price, price paid, amount paid, buy price, buying price, purchase cost, cost price, price, paid, cost, cost basis, kaufpreis, preis, gesamtpreis, einzelpreis',
  },
  postage: {
    label: 'Postage',
    headers: 'postage, shipping, shipping cost, delivery, p p, versand',
  },
  vat: { label: 'VAT', headers: 'vat, tax, taxes, sales tax, gst, mwst, mw st' },
  currency: { label: 'Currency', headers: 'purchase currency, currency, ccy, wahrung' },
  dealer: {
    label: 'Dealer',
    headers:
      'dealer, seller, vendor, supplier, bought from, sold by, purchased from, source, shop, handler',
  },
  spot: {
    label: 'Spot on the day',
    headers:
      'spot at purchase, spot price at purchase, spot on the day, purchase spot, spot price, spot',
  },
  status: {
    label: 'Status',
    headers: 'status, order status, sold, disposed, disposal type, disposition type',
  },
  saleDate: {
    label: 'Sale date',
    headers:
      'sale date, date of sale, verkauft am, date sold, sold date, sold on, disposal date, disposition date',
  },
  proceeds: {
    label: 'Proceeds',
    headers:
      'proceeds, sale proceeds, sale price, selling price, verkaufspreis, sold for, sold price, disposition amount',
  },
};

export type MappableField = keyof typeof MAPPABLE_FIELDS;
export const MAPPABLE_FIELD_NAMES = Object.keys(MAPPABLE_FIELDS) as MappableField[];

/** Adds the fields that only a known export supplies. */
export type Field =
  | MappableField
  | 'saleCurrency'
  | 'spotSource'
  | 'convertedCost'
  | 'convertedCurrency'
  | 'catalogueId'
  | 'holdingId';

/** The column index of each mapped field. */
export type Mapping = Partial<Record<Field, number>>;
