import { formatDecimalCents } from '@vintem/domain';
import Papa from 'papaparse';

import type { FileFormat } from './writeExportFiles';

const BYTE_ORDER_MARK = '\uFEFF';
const LINE_BREAK = '\r\n';
/** Matches text that a spreadsheet would evaluate, but not a negative amount, which must stay a number. */
const FORMULA_PATTERN = /^(?!-\d+,\d{2}$)[=+\-@\t\r]/;

/** A null or undefined value leaves the cell empty. */
export type CsvColumn<Row> = { header: string } & (
  { getText(row: Row): string | null | undefined } | { getCents(row: Row): number | null | undefined }
);

/** -123456 gives "-1234,56". */
export function formatCsvAmount(cents: number): string {
  return `${cents < 0 ? '-' : ''}${formatDecimalCents(cents).replace(/\./g, '')}`;
}

function formatCell<Row>(column: CsvColumn<Row>, row: Row): string {
  if ('getText' in column) return column.getText(row) ?? '';
  const cents = column.getCents(row);
  return typeof cents === 'number' ? formatCsvAmount(cents) : '';
}

function formatLines(lines: string[][]): string {
  return Papa.unparse(lines, { delimiter: ';', newline: LINE_BREAK, escapeFormulae: FORMULA_PATTERN }) + LINE_BREAK;
}

/** CSV as Excel and LibreOffice read it under pt-BR. */
export function createCsvFormat<Row>(columns: CsvColumn<Row>[]): FileFormat<Row> {
  return {
    extension: 'csv',
    mimeType: 'text/csv',
    uti: 'public.comma-separated-values-text',
    header: BYTE_ORDER_MARK + formatLines([columns.map((column) => column.header)]),
    footer: '',
    formatRows: (rows) => formatLines(rows.map((row) => columns.map((column) => formatCell(column, row)))),
  };
}
