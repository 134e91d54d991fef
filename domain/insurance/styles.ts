import { A4_PAGE_POINTS } from '@/constants/paper';
import { LIGHT_PALETTE as COLORS } from '@/constants/theme';

// Every length is in points. Pagination and the style sheet share these values.

const FONT_SIZE = 8.5;
const MARGIN = 40;
/** Less than A4, so that a print engine's rounding cannot push a page onto a second sheet. */
const PAGE_HEIGHT = A4_PAGE_POINTS.height - 12;
const FOOTER_HEIGHT = 28;
const CONTENT_WIDTH = A4_PAGE_POINTS.width - 2 * MARGIN;

// These three are whole CSS pixels, so that no engine rounds a row's height.
const CELL_PADDING = 3.75;
const BORDER_WIDTH = 0.75;
export const LINE_HEIGHT = 11.25;

export const ROW_PADDING = 2 * CELL_PADDING + BORDER_WIDTH;
export const TITLE_HEIGHT = 136;
export const CONTENT_HEIGHT = PAGE_HEIGHT - 2 * MARGIN - FOOTER_HEIGHT;

export const COLUMNS = [
  { header: 'Piece', width: 165 },
  { header: 'Year', width: 26 },
  { header: 'Qty', width: 44 },
  { header: 'Gross, each', width: 64 },
  { header: 'Fineness', width: 46 },
  { header: 'Fine weight', width: 84 },
  { header: 'Melt value', width: 86 },
];

/** In ems. */
export const TEXT_WIDTHS = {
  pieceColumn: COLUMNS[0].width / FONT_SIZE,
  page: CONTENT_WIDTH / FONT_SIZE,
};

/** In CSS pixels: the page with a margin on each side. */
export const PREVIEW_VIEWPORT_WIDTH = 870;

export const STYLE_SHEET = `
@page { size: A4; margin: 0; }
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  font: ${FONT_SIZE}pt/${LINE_HEIGHT}pt Helvetica, Arial, Roboto, sans-serif; color: ${COLORS.foreground};
  -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact;
}
section {
  position: relative; width: ${A4_PAGE_POINTS.width}pt; height: ${PAGE_HEIGHT}pt; padding: ${MARGIN}pt;
  background: ${COLORS.background}; overflow: hidden;
}
section + section { page-break-before: always; }
header { height: ${TITLE_HEIGHT}pt; }
.title { display: flex; justify-content: space-between; height: 52pt; border-bottom: 2pt solid ${COLORS.primary}; }
.title svg { width: 36pt; height: 36pt; fill: ${COLORS.primary}; }
h1 { font-size: 21pt; line-height: 27pt; letter-spacing: -0.4pt; }
.summary { display: flex; justify-content: space-between; height: 64pt; margin-top: 10pt; padding: 13pt 11pt 0; background: ${COLORS.tinted}; white-space: nowrap; }
.summary b { display: block; font-size: 9.5pt; line-height: 14pt; }
.summary .total { text-align: right; }
.summary .total b { font-size: 13pt; line-height: 18pt; }
small { display: block; font-size: 7.5pt; color: ${COLORS.muted}; }
p, td, th { white-space: nowrap; }
table { width: 100%; table-layout: fixed; border-spacing: 0; }
td, th { text-align: right; vertical-align: top; border: 0 solid ${COLORS.border}; }
tr:first-child > * { padding-top: ${CELL_PADDING}pt; }
tr:last-child > * { padding-bottom: ${CELL_PADDING}pt; border-bottom-width: ${BORDER_WIDTH}pt; }
td:first-child, th:first-child { text-align: left; }
.heading, .subtotal, .grand-total { font-weight: bold; }
.heading { color: ${COLORS.link}; text-transform: uppercase; letter-spacing: 0.6pt; }
th, .subtotal td { border-color: ${COLORS.primary}; }
.grand-total td { border-color: ${COLORS.primary}; background: ${COLORS.tinted}; font-size: 9.5pt; }
footer { position: absolute; left: ${MARGIN}pt; right: ${MARGIN}pt; bottom: ${MARGIN - 8}pt; display: flex; justify-content: space-between; }
footer small:last-child { margin-left: 120pt; white-space: nowrap; }
@media screen {
  section { margin: 28pt auto; box-shadow: 0 4pt 16pt rgba(0, 0, 0, 0.16); content-visibility: auto; }
}`;
