import writeExcelFile from 'write-excel-file/node';

export interface SpreadsheetColumn<Row> {
  heading: string;
  /** In characters. */
  width: number;
  value(row: Row): string | number | null;
}

/** One sheet of XLSX under a fixed header. Text stays text in its cell, a leading `=` too. */
export function toSpreadsheet<Row>(
  sheet: string,
  columns: SpreadsheetColumn<Row>[],
  rows: Row[],
): Promise<Buffer> {
  const header = columns.map(({ heading }) => ({ value: heading, fontWeight: 'bold' as const }));
  const cells = rows.map((row) =>
    columns.map((column) => {
      const value = column.value(row);
      // The text format keeps it so when someone edits the cell.
      return typeof value === 'string' ? { value, type: String, format: '@' } : value;
    }),
  );
  return writeExcelFile([header, ...cells], {
    sheet,
    columns: columns.map(({ width }) => ({ width })),
    stickyRowsCount: 1,
  }).toBuffer();
}
