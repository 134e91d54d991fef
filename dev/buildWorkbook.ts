import escapeXml from 'escape-html';
import { strToU8, zipSync } from 'fflate';

/** `dateSerial` is written with a date format, as a spreadsheet stores a date. */
type WorkbookCell = string | number | null | { dateSerial: number };

const MAIN_NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const RELATIONSHIP_NAMESPACE =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

function getColumnName(index: number): string {
  const letter = String.fromCharCode(65 + (index % 26));
  return index < 26 ? letter : getColumnName(Math.floor(index / 26) - 1) + letter;
}

function renderCell(cell: WorkbookCell, reference: string): string {
  if (cell === null) return '';
  if (typeof cell === 'number') return `<c r="${reference}"><v>${cell}</v></c>`;
  if (typeof cell === 'string') {
    return `<c r="${reference}" t="inlineStr"><is><t>${escapeXml(cell)}</t></is></c>`;
  }
  return `<c r="${reference}" s="1"><v>${cell.dateSerial}</v></c>`;
}

/** Returns a compressed xlsx file with one sheet. */
export function buildWorkbook(rows: WorkbookCell[][]): Uint8Array {
  const rowsXml = rows.map(
    (cells, rowIndex) =>
      `<row r="${rowIndex + 1}">${cells.map((cell, index) => renderCell(cell, getColumnName(index) + (rowIndex + 1))).join('')}</row>`,
  );
  const xmlByPath = {
    'xl/workbook.xml': `<workbook xmlns="${MAIN_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}"><sheets><sheet name="Stack" sheetId="1" r:id="rId1"/></sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships><Relationship Id="rId1" Type="${RELATIONSHIP_NAMESPACE}/worksheet" Target="worksheets/sheet1.xml"/><Relationship Id="rId2" Type="${RELATIONSHIP_NAMESPACE}/styles" Target="styles.xml"/></Relationships>`,
    'xl/styles.xml': `<styleSheet xmlns="${MAIN_NAMESPACE}"><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>`,
    'xl/worksheets/sheet1.xml': `<worksheet xmlns="${MAIN_NAMESPACE}"><sheetData>${rowsXml.join('')}</sheetData></worksheet>`,
  };
  return zipSync(
    Object.fromEntries(
      Object.entries(xmlByPath).map(([entryPath, xml]) => [
        entryPath,
        new Uint8Array(strToU8(xml)),
      ]),
    ),
  );
}
