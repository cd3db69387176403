import type { Statement, StatementDay, StatementFigures } from '@yuzhny-stol/contract';
import { toSpreadsheet, type SpreadsheetColumn } from '../platform/spreadsheet';

const headings: Record<keyof StatementFigures, string> = {
  delivered: 'Доставлено',
  rejected: 'Отклонено',
  cancelled: 'Отменено',
  subtotal: 'Блюда, ₽',
  discount: 'Скидки, ₽',
  deliveryFee: 'Доставка, ₽',
  total: 'Получено, ₽',
  cash: 'Наличными, ₽',
  card: 'Картой, ₽',
  gifts: 'Подарки по ценам меню, ₽',
  dishesForPoints: 'Блюда за баллы по ценам меню, ₽',
  pointsSpent: 'Баллов списано',
  pointsEarned: 'Баллов начислено',
};

const columns: SpreadsheetColumn<StatementDay>[] = [
  { heading: 'День', width: 12, value: ({ date }) => date },
  ...Object.entries(headings).map(([name, heading]) => ({
    heading,
    width: heading.length + 3,
    value: (row: StatementDay) => row[name as keyof StatementFigures],
  })),
];

/** A row for each day on which an order ended, and then their sums. */
export function toStatementFile({ days, ...sums }: Statement): Promise<Buffer> {
  return toSpreadsheet('Отчёт', columns, [...days, { date: 'Итого', ...sums }]);
}
