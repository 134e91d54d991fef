import { DISPOSAL_TYPES_WITH_PROCEEDS, type DisposalType } from '@/constants/disposals';
import type { Disposal } from '@/types/disposal';
import { convertToMinorUnits } from '@/utils/units';

import type { PurchaseDraft } from '../../forms/purchaseForm';
import { SkippedRowError } from '../sheet';
import { readDate } from './formattedCells';
import { getBasis, readAmount, resolveCurrency } from './measures';
import { getColumn, readCell, readText, rejectCell, type Row } from './rowReader';

const HELD_STATUS =
  /^(held|hold|holding|own(ed)?|have|keep|active|in stock|in safe|shipped|delivered|completed|received|unsold|not sold|for sale|no|n|false|0)$/i;
const AFFIRMATIVE = /^(yes|y|true|x)$/i;
const SALE_WORD = /\b(sold|sell|sale|verkauft?)\b/i;
const STATUS_PATTERNS: [RegExp, DisposalType][] = [
  [/^(sold|sell|sale|verkauft|traded|returned|disposed)$/i, 'sold'],
  [/^(gifted|given|donated)$/i, 'gifted'],
  [/^(melted|scrapped)$/i, 'melted'],
  [/^(lost|stolen)$/i, 'lost'],
];

function readStatus(row: Row, quantity: number): DisposalType | 'held' | undefined {
  const cell = readCell(row, 'status');
  if (cell === undefined) {
    const isSale = [
      row.section,
      readText(row, 'form'),
      row.context.table.format ? '' : readText(row, 'name'),
    ].some((text) => SALE_WORD.test(text ?? ''));
    return isSale ? 'sold' : undefined;
  }
  const text = String(cell);
  if (HELD_STATUS.test(text)) return 'held';
  // For a row of several pieces, "1" could be a count rather than a yes.
  const isAffirmative = AFFIRMATIVE.test(text) || text === String(quantity);
  if (isAffirmative && /sold|disposed/i.test(getColumn(row, 'status').header)) return 'sold';
  return (
    STATUS_PATTERNS.find(([pattern]) => pattern.test(text))?.[1] ??
    rejectCell(row, 'status', "doesn't say whether it is held")
  );
}

/**
 * Returns the disposal of the whole row, or null if it is held. A sale date or proceeds imply a
 * sale.
 */
export function readDisposal(
  row: Row,
  quantity: number,
  purchase: PurchaseDraft | null,
): Omit<Disposal, 'id' | 'holdingId'> | null {
  const status = readStatus(row, quantity);
  if (status === 'held') return null;
  const date = readDate(row, 'saleDate');
  const amount = readAmount(row, 'proceeds');
  if (!status && !date && !amount?.value) return null;

  const type = status ?? 'sold';
  if (!date) {
    throw new SkippedRowError('It is no longer held, and has no sale date for the disposal log.');
  }
  if (purchase?.date && date < purchase.date) rejectCell(row, 'saleDate', 'is before the purchase');
  if (!DISPOSAL_TYPES_WITH_PROCEEDS.includes(type)) {
    return {
      type,
      date,
      quantity,
      proceeds: 0,
      currency: purchase?.currency ?? row.context.displayCurrency,
    };
  }
  if (!amount) {
    throw new SkippedRowError('It is no longer held, and has no proceeds for the disposal log.');
  }

  const currencyField = readCell(row, 'saleCurrency') === undefined ? 'currency' : 'saleCurrency';
  const proceeds = convertToMinorUnits(
    getBasis(row, 'proceeds', quantity) === 'each' ? amount.value * quantity : amount.value,
  );
  return {
    type,
    date,
    quantity,
    proceeds,
    currency: resolveCurrency(row, 'proceeds', amount, currencyField),
  };
}
