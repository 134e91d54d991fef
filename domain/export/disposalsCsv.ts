import type { Ledger } from '@/types/ledger';

import { listDisposalEntries, type DisposalEntry } from '../disposalLog';
import { calculateFineGrams } from '../fineWeight';
import type { Position } from '../positions';
import { buildAmountCell, buildCsv, buildWeightCell, type CsvCell } from './csv';

const CELL_GETTERS_BY_HEADER: Record<string, (entry: DisposalEntry) => CsvCell> = {
  Date: ({ disposal }) => disposal.date,
  'Disposal type': ({ disposal }) => disposal.type,
  Name: ({ holding }) => holding.name,
  Metal: ({ holding }) => holding.metal,
  Quantity: ({ disposal }) => disposal.quantity,
  'Total fine weight (g)': ({ holding, disposal }) =>
    buildWeightCell(calculateFineGrams(holding, disposal.quantity)),
  Proceeds: ({ disposal }) => buildAmountCell(disposal.proceeds),
  'Cost basis': ({ disposal, realisedGain }) =>
    realisedGain === null ? null : buildAmountCell(disposal.proceeds - realisedGain),
  'Realised gain': ({ realisedGain }) => buildAmountCell(realisedGain),
  Currency: ({ disposal }) => disposal.currency,
  'Holding ID': ({ holding }) => holding.id,
};

export function buildDisposalsCsv(positions: Position[], { snapshots }: Ledger): string {
  const cellGetters = Object.values(CELL_GETTERS_BY_HEADER);
  const rows = listDisposalEntries(positions, snapshots).map((entry) =>
    cellGetters.map((getCell) => getCell(entry)),
  );
  return buildCsv(Object.keys(CELL_GETTERS_BY_HEADER), rows);
}
