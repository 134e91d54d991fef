import { z } from 'zod';

import type { Currency } from '@/constants/currencies';
import type { Metal } from '@/constants/metals';
import { DISPLAY_UNITS, type DisplayUnit } from '@/constants/units';
import {
  amountSchema,
  currencySchema,
  labelSchema,
  type CalendarDate,
  type MinorUnits,
} from '@/types/primitives';
import { purchaseSchema, type Purchase } from '@/types/purchase';
import { formatDate } from '@/utils/dates';
import { formatAmountInput, formatNumberInput } from '@/utils/numberInput';

import { calculateCost } from '../cost';
import { findRateOnDate } from '../exchangeRates';
import type { Position } from '../positions';
import { findSnapshot, getSnapshotSpot } from '../snapshotLookup';
import {
  createAmountField,
  createOptionalAmountField,
  createPastDateSchema,
  createSpotField,
  createTextField,
  parseDependentField,
} from './fieldSchemas';
import type { FormContext } from './formContext';

export interface PurchaseValues {
  date: CalendarDate | null;
  currency: Currency;
  price: string;
  priceBasis: 'each' | 'total';
  postage: string;
  vat: string;
  dealer: string;
  /** Typed spot. While it is blank, the recorded spot applies. */
  spot: string;
  spotUnit: DisplayUnit;
  /** In the display currency. */
  convertedCost: string;
}

export type PurchaseDraft = Omit<Purchase, 'id' | 'holdingId'>;

export interface PurchaseContext extends FormContext {
  metal: Metal;
  quantity: number;
  /** The stored position, when the form edits one. */
  original: Position | null;
}

type PurchaseDay = Pick<PurchaseValues, 'date' | 'currency'>;

/**
 * Returns the stored spot while its date, metal and currency are unchanged, or else the day's
 * snapshot's.
 */
export function findRecordedSpot(
  { date, currency }: PurchaseDay,
  { metal, original, snapshots }: Omit<PurchaseContext, 'quantity'>,
): number | null {
  const stored = original?.holding.metal === metal ? original.purchase : null;
  if (
    stored?.spotSource === 'recorded' &&
    (stored.date ?? null) === date &&
    stored.currency === currency
  ) {
    return stored.spotAtPurchase ?? null;
  }
  const snapshot = date === null ? null : findSnapshot(snapshots, date);
  return snapshot && getSnapshotSpot(snapshot, metal, currency);
}

/** True for a foreign purchase whose date has no recorded exchange rate. */
export function needsConvertedCost(
  { date, currency }: PurchaseDay,
  { displayCurrency, snapshots }: FormContext,
): boolean {
  if (currency === displayCurrency) return false;
  return date === null || findRateOnDate(snapshots, date, currency, displayCurrency) === null;
}

function resolveSpot(
  typedSpot: number | undefined,
  recordedSpot: number | null,
): Pick<Purchase, 'spotAtPurchase' | 'spotSource'> {
  if (typedSpot !== undefined) return { spotAtPurchase: typedSpot, spotSource: 'manual' };
  return recordedSpot === null ? {} : { spotAtPurchase: recordedSpot, spotSource: 'recorded' };
}

/**
 * The form does not display a cost typed under another display currency. It holds until the cost
 * changes.
 */
function resolveConvertedCost(
  typedCost: MinorUnits | undefined,
  draft: PurchaseDraft,
  { displayCurrency, original }: PurchaseContext,
): Purchase['convertedCost'] {
  if (typedCost !== undefined) return { amount: typedCost, currency: displayCurrency };
  const stored = original?.purchase;
  const isSameCost =
    stored?.currency === draft.currency && calculateCost(stored) === calculateCost(draft);
  return isSameCost && stored.convertedCost?.currency !== displayCurrency
    ? stored.convertedCost
    : undefined;
}

function createPurchaseDateSchema({ today, original }: PurchaseContext): z.ZodType<CalendarDate> {
  const schema = createPastDateSchema(today, original?.purchase?.date);
  const firstDisposalDate = original?.disposals[0]?.date;
  if (firstDisposalDate === undefined) return schema;
  return schema.refine(
    (date) => date <= firstDisposalDate,
    `The purchase can't be after its disposal on ${formatDate(firstDisposalDate)}.`,
  );
}

/** Reads `PurchaseValues`. */
export function createPurchaseSchema(context: PurchaseContext): z.ZodType<PurchaseDraft> {
  const { region, quantity } = context;
  return z
    .object({
      date: createPurchaseDateSchema(context).nullable(),
      currency: currencySchema,
      price: createAmountField(region, amountSchema),
      priceBasis: z.enum(['each', 'total']),
      postage: createAmountField(region, amountSchema.default(0)),
      vat: createAmountField(region, amountSchema.default(0)),
      dealer: createTextField(labelSchema.optional()),
      spot: z.string(),
      spotUnit: z.enum(DISPLAY_UNITS),
      convertedCost: z.string(),
    })
    .transform(
      ({ priceBasis, spot, spotUnit, convertedCost, ...fields }, issues): PurchaseDraft => {
        const typedSpot = parseDependentField(
          createSpotField(region, spotUnit),
          spot,
          'spot',
          issues,
        );
        const displayedCost = needsConvertedCost(fields, context) ? convertedCost : '';
        const typedCost = parseDependentField(
          createOptionalAmountField(region),
          displayedCost,
          'convertedCost',
          issues,
        );
        const draft = {
          ...fields,
          date: fields.date ?? undefined,
          price: priceBasis === 'each' ? fields.price * quantity : fields.price,
          ...resolveSpot(typedSpot, findRecordedSpot(fields, context)),
        };
        return { ...draft, convertedCost: resolveConvertedCost(typedCost, draft, context) };
      },
    )
    .pipe(purchaseSchema.omit({ id: true, holdingId: true }));
}

export function buildPurchaseValues(
  purchase: Purchase | null,
  { region, today, displayCurrency }: FormContext,
): PurchaseValues {
  const blankValues: PurchaseValues = {
    date: today,
    currency: displayCurrency,
    price: '',
    priceBasis: 'each',
    postage: '',
    vat: '',
    dealer: '',
    spot: '',
    spotUnit: 'ozt',
    convertedCost: '',
  };
  if (!purchase) return blankValues;

  const { postage, vat, spotAtPurchase, spotSource, convertedCost } = purchase;
  return {
    ...blankValues,
    date: purchase.date ?? null,
    currency: purchase.currency,
    price: formatAmountInput(purchase.price, region),
    priceBasis: 'total',
    postage: postage > 0 ? formatAmountInput(postage, region) : '',
    vat: vat > 0 ? formatAmountInput(vat, region) : '',
    dealer: purchase.dealer ?? '',
    spot:
      spotAtPurchase !== undefined && spotSource !== 'recorded'
        ? formatNumberInput(spotAtPurchase, region)
        : '',
    convertedCost:
      convertedCost?.currency === displayCurrency
        ? formatAmountInput(convertedCost.amount, region)
        : '',
  };
}
