import { limits, type RowProblem, type RowReason } from '@yuzhny-stol/contract';
import type { Place } from './entry';

/** What a step of reading took from the file, and the rows that it could not take. */
export interface Findings<Item> {
  items: Item[];
  problems: RowProblem[];
}

/** Why a cell spoils its row. */
export class Fault {
  constructor(
    readonly reason: RowReason,
    readonly value = '',
    readonly limit?: number,
  ) {}
}

const wording: Record<RowReason, (value: string, limit?: number) => string> = {
  no_name: () => 'The row has no name',
  no_price: () => 'The row has no price',
  kopecks: (value) => `The price "${value}" has kopecks; prices are whole roubles`,
  bad_price: (value) => `The price "${value}" cannot be read as one number`,
  several_prices: (value) => `The cell "${value}" has several prices, but no size for each`,
  price_range: (value) => `The price "${value}" must be from 1 to ${limits.price}`,
  currency: (value) => `The price is in ${value}, not in roubles`,
  bad_weight: (value) => `The weight "${value}" must be from 1 to ${limits.weightG} grams`,
  bad_points_price: (value) =>
    `The points price "${value}" must be a whole number from 1 to ${limits.price}`,
  bad_availability: (value) => `The availability "${value}" is neither yes nor no`,
  too_long: (value, limit) => `The text "${value}" must have at most ${limit} characters`,
  date: (value) => `The spreadsheet has turned a cell into the date ${value}; format it as text`,
  garbled: (value) => `The text "${value}" is garbled: it was saved in another encoding`,
  repeat: (value) => `The row repeats the dish of row ${value}, in the same size`,
  total: () => 'The row is a total, not a dish',
  above_header: () => 'The row stands above the header',
  stray_comma: () =>
    'The row has more cells than the header; put a value that holds a comma in quotation marks',
  skipped_sheet: () => 'The sheet is left out: it is hidden, a sample, or has no names and prices',
};

const shortened = (text: string): string => (text.length > 60 ? `${text.slice(0, 59)}…` : text);

export function rowProblem({ sheet, row, name }: Place, cause: RowReason | Fault): RowProblem {
  const { reason, value, limit } = cause instanceof Fault ? cause : new Fault(cause);
  const shown = shortened(value.replaceAll('\n', ' '));
  return {
    row,
    sheet,
    name: shortened(name),
    reason,
    value: shown,
    limit,
    message: wording[reason](shown, limit),
  };
}
