import { buildCsv } from '../export/csv';

const TEMPLATE_HEADERS = [
  'Name',
  'Metal',
  'Form',
  'Quantity',
  'Gross weight each',
  'Weight unit',
  'Purity',
  'Stones each (g)',
  'Year',
  'Serial number',
  'Location',
  'Purchase date',
  'Total price',
  'Postage',
  'VAT',
  'Currency',
  'Dealer',
  'Spot at purchase (per ozt)',
  'Notes',
];

export function buildTemplateCsv(): string {
  return buildCsv(TEMPLATE_HEADERS, []);
}
