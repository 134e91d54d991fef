import type { Currency } from '@/constants/currencies';
import type { MinorUnits, Money } from '@/types/primitives';
import { convertToMinorUnits, convertUnitPrice } from '@/utils/units';

import { prorateAmount } from '../../cost';
import type { PurchaseDraft } from '../../forms/purchaseForm';
import { GRAMS_PER_KILOGRAM, type SheetWeightUnit } from '../cells/weightUnit';
import type { Field } from '../fields';
import { readDate } from './formattedCells';
import { getBasis, readAmount, resolveCurrency } from './measures';
import { getColumn, readText, rejectCell, type Row } from './rowReader';

/** Returns an amount that must be in the purchase's `currency`, or 0 for an empty cell. */
function readAmountInCurrency(row: Row, field: Field, currency: Currency): number {
  const amount = readAmount(row, field);
  if (amount?.value && !amount.currencies.includes(currency)) {
    rejectCell(row, field, `isn't in ${currency}, as the price is`);
  }
  return amount?.value ?? 0;
}

/** Postage and VAT are for the whole row unless the header says otherwise. */
function readCharge(row: Row, field: Field, currency: Currency, quantity: number): MinorUnits {
  const multiplier = getColumn(row, field).basis === 'each' ? quantity : 1;
  return convertToMinorUnits(readAmountInCurrency(row, field, currency) * multiplier);
}

/** A column headed only "Spot" often holds today's price, which would give a false premium. */
function getSpotUnit(row: Row): SheetWeightUnit | 'current' {
  const { header, unit } = getColumn(row, 'spot');
  if (/purchase|day/i.test(header)) return unit ?? 'ozt';
  const units: SheetWeightUnit[] = unit ? [unit] : ['ozt', 'g'];
  return row.context.getAnswer<SheetWeightUnit | 'current'>('spot', header, () => ({
    prompt: `Which price is under ${header}?`,
    options: [
      ...units.map((value) => ({ value, label: `Per ${value}, on the day of purchase` })),
      { value: 'current', label: 'A later price', description: 'Leave it out' },
    ],
  }));
}

function includesCharges(row: Row): boolean {
  const { header } = getColumn(row, 'price');
  if (!/paid|cost|^total$|gesamt/i.test(header)) return false;
  const answer = row.context.getAnswer('charges', header, () => ({
    prompt: `Does ${header} already include postage and VAT?`,
    options: [
      { value: 'included', label: 'Yes, they are included' },
      { value: 'extra', label: 'No, they came on top' },
    ],
  }));
  return answer === 'included';
}

function readSpot(
  row: Row,
  currency: Currency,
): Pick<PurchaseDraft, 'spotAtPurchase' | 'spotSource'> {
  const price = readAmountInCurrency(row, 'spot', currency);
  if (price === 0) return {};
  const unit = getSpotUnit(row);
  if (unit === 'current') return {};
  return {
    spotAtPurchase:
      unit === 'kg'
        ? convertUnitPrice(price / GRAMS_PER_KILOGRAM, 'g', 'ozt')
        : convertUnitPrice(price, unit, 'ozt'),
    spotSource: readText(row, 'spotSource') === 'recorded' ? 'recorded' : 'manual',
  };
}

function readConvertedCost(row: Row): Money | undefined {
  const amount = readAmount(row, 'convertedCost');
  return (
    amount && {
      amount: convertToMinorUnits(amount.value),
      currency: resolveCurrency(row, 'convertedCost', amount, 'convertedCurrency'),
    }
  );
}

/** A blank or zero price means that there is no purchase. */
export function readPurchase(row: Row, quantity: number): PurchaseDraft | null {
  const price = readAmount(row, 'price');
  if (!price || (price.value === 0 && !row.context.table.format?.isZeroPriceValid)) return null;
  const currency = resolveCurrency(row, 'price', price, 'currency');
  const lotPrice = convertToMinorUnits(
    getBasis(row, 'price', quantity) === 'each' ? price.value * quantity : price.value,
  );
  const postage = readCharge(row, 'postage', currency, quantity);
  const vat = readCharge(row, 'vat', currency, quantity);
  return {
    date: readDate(row, 'purchaseDate'),
    price: postage + vat > 0 && includesCharges(row) ? lotPrice - postage - vat : lotPrice,
    postage,
    vat,
    currency,
    dealer: readText(row, 'dealer'),
    convertedCost: readConvertedCost(row),
    ...readSpot(row, currency),
  };
}

/**
 * Returns the held pieces' share of `purchase`. Running totals are prorated, so that the cost is
 * exact.
 */
export function proratePurchase(
  purchase: PurchaseDraft,
  heldQuantity: number,
  quantity: number,
): PurchaseDraft {
  if (heldQuantity === quantity) return purchase;

  function getHeldShare(amount: MinorUnits): MinorUnits {
    return amount - prorateAmount(amount, quantity - heldQuantity, quantity);
  }

  const { price, postage, vat, convertedCost } = purchase;
  return {
    ...purchase,
    price: getHeldShare(price),
    postage: getHeldShare(price + postage) - getHeldShare(price),
    vat: getHeldShare(price + postage + vat) - getHeldShare(price + postage),
    convertedCost: convertedCost && {
      ...convertedCost,
      amount: getHeldShare(convertedCost.amount),
    },
  };
}
