import type { Metal } from '@/constants/metals';
import type { PieceForm } from '@/constants/pieces';
import type { CatalogueItem } from '@/types/catalogue';
import type { Holding } from '@/types/holding';
import type { Region } from '@/types/region';

import { getCatalogueWeight } from '../catalogue';
import type { Position } from '../positions';
import type { FormContext } from './formContext';
import { buildPurchaseValues, type PurchaseValues } from './purchaseForm';
import { buildWeightValues, type WeightValues } from './weightForm';

export interface HoldingValues {
  /** Blank for a piece entered by hand. */
  catalogueId: string;
  name: string;
  metal: Metal;
  form: PieceForm;
  quantity: string;
  weight: WeightValues;
  location: string;
  year: string;
  serialNumber: string;
  notes: string;
  hasPurchase: boolean;
  purchase: PurchaseValues;
}

export function buildBlankValues(context: FormContext): HoldingValues {
  return {
    catalogueId: '',
    name: '',
    metal: 'gold',
    form: 'coin',
    quantity: '1',
    weight: {
      grossWeight: '',
      weightUnit: 'g',
      purity: { mode: 'karat', karat: '', fineness: '' },
      stoneGrams: '',
    },
    location: '',
    year: '',
    serialNumber: '',
    notes: '',
    hasPurchase: false,
    purchase: buildPurchaseValues(null, context),
  };
}

export function applyCatalogueItem(
  values: HoldingValues,
  item: CatalogueItem,
  region: Region,
): HoldingValues {
  const { id: catalogueId, name, metal, form } = item;
  return {
    ...values,
    catalogueId,
    name,
    metal,
    form,
    weight: buildWeightValues(getCatalogueWeight(item), region),
  };
}

/** Returns values for a new lot of the same piece in the same location. */
export function buildCopyValues(holding: Holding, context: FormContext): HoldingValues {
  const { catalogueId = '', name, metal, form, location = '' } = holding;
  return {
    ...buildBlankValues(context),
    catalogueId,
    name,
    metal,
    form,
    location,
    weight: buildWeightValues(holding, context.region),
  };
}

export function buildEditValues(
  { holding, purchase }: Position,
  context: FormContext,
): HoldingValues {
  return {
    ...buildCopyValues(holding, context),
    quantity: String(holding.quantity),
    year: String(holding.year ?? ''),
    serialNumber: holding.serialNumber ?? '',
    notes: holding.notes ?? '',
    hasPurchase: purchase !== null,
    purchase: buildPurchaseValues(purchase, context),
  };
}
