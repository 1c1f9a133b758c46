import { formatFigure } from '@family/core';
import { stringify } from 'csv-stringify/sync';

/** Text cells are escaped so spreadsheets cannot run them. Amounts are not, to keep a minus. */
type Cell = string | { figure: string } | null;

/** Writes CSV with the reader's decimal mark, so that their spreadsheet sees numbers. */
export function csvWriter<Column extends string>(columns: readonly Column[], locale: string) {
  const figure = (minor: number, currency = 'USD') => ({
    figure: (minor < 0 ? '-' : '') + formatFigure(Math.abs(minor), { currency, locale }),
  });
  const csv = (rows: Partial<Record<Column, Cell>>[], bom = false) =>
    stringify(rows, {
      bom,
      columns,
      delimiter: figure(0).figure.includes(',') ? ';' : ',',
      record_delimiter: 'windows',
      escape_formulas: true,
      cast: { object: (cell) => ({ value: String(cell.figure), escape_formulas: false }) },
    });
  return { figure, csv };
}
