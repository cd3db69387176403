import { endpoints, SPREADSHEET_TYPE, type DateRange, type Statement } from '@yuzhny-stol/contract';
import { send } from '@/core/api/send';
import { saveFile } from '@/helpers/adapters/save-file';

export function fetchStatement(
  id: string,
  range: DateRange,
  signal: AbortSignal,
): Promise<Statement> {
  return send(endpoints.statement, { params: { id }, query: range, signal });
}

export async function saveStatementFile(id: string, range: DateRange): Promise<void> {
  const file = await send(endpoints.statementFile, { params: { id }, query: range });
  await saveFile(`statement_${range.from}_${range.to}.xlsx`, SPREADSHEET_TYPE, file);
}
