import escapeHtml from 'escape-html';

import { BRAND_MARK_PATH, DISCLAIMER } from '@/constants/brand';
import { METAL_LABELS, type Metal } from '@/constants/metals';
import { MISSING_VALUE } from '@/constants/placeholders';
import { formatDate, formatFullTimestamp } from '@/utils/dates';
import type { Formatter } from '@/utils/formatter';
import { joinDetails } from '@/utils/text';

import { paginateRows } from './pagination';
import type { Schedule } from './schedule';
import {
  COLUMNS,
  LINE_HEIGHT,
  PREVIEW_VIEWPORT_WIDTH,
  STYLE_SHEET,
  TEXT_WIDTHS,
  TITLE_HEIGHT,
} from './styles';
import { buildTableRows, type TableRow } from './tableRows';
import { wrapText } from './wrapText';

const TITLE = 'Schedule of precious metals';

const HEAD_HTML = `<head><meta charset="utf-8"><title>${TITLE}</title>
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<meta name="viewport" content="width=${PREVIEW_VIEWPORT_WIDTH}"><style>${STYLE_SHEET}</style></head>`;

const HEADER_CELLS_HTML = COLUMNS.map(
  ({ header, width }) => `<th style="width:${width}pt">${header}</th>`,
).join('');

export interface ScheduleFormatters {
  /** Formats the user's data, and masks it for a preview in stealth mode. */
  formatter: Formatter;
  spotFormatter: Formatter;
}

function renderSpot(
  metal: Metal,
  { prices, staleMetals }: Schedule,
  spotFormatter: Formatter,
): string {
  const quote = prices[metal];
  const labelHtml = `<small>${METAL_LABELS[metal]} spot</small>`;
  if (!quote) return `<div>${labelHtml}<b>${MISSING_VALUE}</b><small>No price</small></div>`;
  const marks = joinDetails([
    quote.isManual && "Owner's price",
    staleMetals.includes(metal) && 'Stale',
  ]);
  return `<div>${labelHtml}<b>${spotFormatter.formatUnitPrice(quote.price)} / ozt</b>
<small>${formatFullTimestamp(quote.fetchedAt)}</small><small>${marks}</small></div>`;
}

function renderTitle(schedule: Schedule, { formatter, spotFormatter }: ScheduleFormatters): string {
  const { totals, valuationDate, options } = schedule;
  const subtitle = joinDetails([
    `Valued on ${formatDate(valuationDate, 'd MMMM yyyy')}`,
    formatter.formatCount(totals.holdingCount, 'holding'),
    options.locationKeys.length > 0 && 'selected locations only',
  ]);
  return `<header><div class="title"><div><h1>${TITLE}</h1><p>${subtitle}</p></div>
<svg viewBox="0 0 100 100"><path fill-rule="evenodd" d="${BRAND_MARK_PATH}"/></svg></div>
<div class="summary">${totals.heldMetals.map((metal) => renderSpot(metal, schedule, spotFormatter)).join('')}
<div class="total"><small>Total melt value</small><b>${formatter.formatTotal(totals.meltValue)}</b></div></div></header>`;
}

function buildIntroductionLines(
  { ownerName, policyNumber, undatedCount }: Schedule,
  formatter: Formatter,
): string[] {
  return [
    ownerName && `Owner: ${formatter.formatPrivateText(ownerName)}`,
    policyNumber && `Policy number: ${formatter.formatPrivateText(policyNumber)}`,
    undatedCount > 0 &&
      `Leaves out ${formatter.formatCount(undatedCount, 'holding')} with no purchase date, recorded after this day.`,
  ].flatMap((text) => wrapText(text || '', TEXT_WIDTHS.page));
}

/** `figures` hold no text that the user wrote, so they need no escaping. */
function renderRow({ type, titleLines, detailLines, figures }: TableRow): string {
  const titleHtml = titleLines.map(escapeHtml).join('<br>');
  const detailsHtml = detailLines.map(
    (line) => `<tr><td colspan="${COLUMNS.length}"><small>${escapeHtml(line)}</small></td></tr>`,
  );
  return `<tbody class="${type}"><tr><td>${titleHtml}</td><td>${figures.join('</td><td>')}</td></tr>${detailsHtml.join('')}</tbody>`;
}

/**
 * Returns the document that is both previewed and printed. WebKit repeats no table header, so each
 * page has its own table.
 */
export function renderSchedule(
  schedule: Schedule,
  formatters: ScheduleFormatters,
): { html: string; pageCount: number } {
  const introductionLines = buildIntroductionLines(schedule, formatters.formatter);
  const introductionHtml =
    renderTitle(schedule, formatters) +
    introductionLines.map((line) => `<p>${escapeHtml(line)}</p>`).join('');
  const pages = paginateRows(
    buildTableRows(schedule, formatters.formatter),
    TITLE_HEIGHT + introductionLines.length * LINE_HEIGHT,
  );
  const pagesHtml = pages.map(
    (rows, index) => `<section>${index === 0 ? introductionHtml : ''}
<table><thead><tr>${HEADER_CELLS_HTML}</tr></thead>${rows.map(renderRow).join('')}</table>
<footer><small>${DISCLAIMER}</small><small>Page ${index + 1} of ${pages.length}</small></footer></section>`,
  );
  return {
    html: `<!DOCTYPE html><html lang="en-GB">${HEAD_HTML}<body>${pagesHtml.join('')}</body></html>`,
    pageCount: pages.length,
  };
}
