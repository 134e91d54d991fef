import { METAL_LABELS, type Metal } from '@/constants/metals';
import { formatDate } from '@/utils/dates';
import type { Formatter } from '@/utils/formatter';
import { joinDetails } from '@/utils/text';

import { calculateHeldCost } from '../cost';
import type { Position } from '../positions';
import type { Schedule, ScheduleOptions } from './schedule';
import { LINE_HEIGHT, ROW_PADDING, TEXT_WIDTHS } from './styles';
import { wrapText } from './wrapText';

export interface TableRow {
  type: 'heading' | 'piece' | 'subtotal' | 'grand-total';
  /** The text of the first column. */
  titleLines: string[];
  /** Small text that spans every column, under the title. */
  detailLines: string[];
  /** The text of the other columns. */
  figures: string[];
}

export function getRowHeight({ titleLines, detailLines }: TableRow): number {
  return ROW_PADDING + LINE_HEIGHT * (titleLines.length + detailLines.length);
}

function describePurchase(position: Position, formatter: Formatter): string | undefined {
  if (!position.purchase) return undefined;
  const { date, dealer, currency } = position.purchase;
  const costText = formatter.formatMoney(calculateHeldCost(position, currency, []), currency);
  return joinDetails([
    `Cost ${costText}`,
    date && formatDate(date),
    dealer && formatter.formatPrivateText(dealer),
  ]);
}

function buildPieceRow(
  position: Position,
  options: ScheduleOptions,
  formatter: Formatter,
): TableRow {
  const { holding } = position;
  const details = joinDetails([
    holding.serialNumber && `Serial ${formatter.formatPrivateText(holding.serialNumber)}`,
    holding.stoneGrams > 0 &&
      `Stones ${formatter.formatEnteredWeight(holding.stoneGrams, 'g')} each`,
    options.hasLocations &&
      holding.location &&
      `Location: ${formatter.formatPrivateText(holding.location)}`,
    options.hasPurchases && describePurchase(position, formatter),
  ]);
  return {
    type: 'piece',
    titleLines: wrapText(holding.name, TEXT_WIDTHS.pieceColumn),
    detailLines: wrapText(details, TEXT_WIDTHS.page),
    figures: [
      String(holding.year ?? ''),
      formatter.formatNumber(position.heldQuantity),
      formatter.formatEnteredWeight(holding.grossWeight, holding.weightUnit),
      formatter.formatFineness(holding.fineness),
      formatter.formatWeight(position.fineGrams),
      formatter.formatMoney(position.meltValue),
    ],
  };
}

function buildSummaryRow(
  type: TableRow['type'],
  title: string,
  { quantity = '', weight = '', value = '' } = {},
): TableRow {
  return {
    type,
    titleLines: [title],
    detailLines: [],
    figures: ['', quantity, '', '', weight, value],
  };
}

function buildMetalRows(
  metal: Metal,
  { positions, totals, options }: Schedule,
  formatter: Formatter,
): TableRow[] {
  const { pieceCount, fineGrams, meltValue } = totals.byMetal[metal];
  return [
    buildSummaryRow('heading', METAL_LABELS[metal]),
    ...positions
      .filter(({ holding }) => holding.metal === metal)
      .map((position) => buildPieceRow(position, options, formatter)),
    buildSummaryRow('subtotal', `${METAL_LABELS[metal]} subtotal`, {
      quantity: formatter.formatNumber(pieceCount),
      weight: formatter.formatWeight(fineGrams),
      value: formatter.formatMoney(meltValue),
    }),
  ];
}

export function buildTableRows(schedule: Schedule, formatter: Formatter): TableRow[] {
  const { heldMetals, meltValue } = schedule.totals;
  return [
    ...heldMetals.flatMap((metal) => buildMetalRows(metal, schedule, formatter)),
    buildSummaryRow('grand-total', 'Total melt value', { value: formatter.formatTotal(meltValue) }),
  ];
}
