import { limits, visibleLine, type MenuColumnField } from '@yuzhny-stol/contract';
import type { Entry, Measure, Unit } from '../entries/entry';
import { isSize } from '../entries/sizes';
import { isBlank } from './cells';
import { holding, pairedMeasures, type Column } from './choose-columns';
import { isQuantity, unitIn } from './headings';
import type { Row } from './sheet';

export interface LoneCell {
  text: string;
  column: number;
  field: MenuColumnField;
}

type Priced = Pick<Entry, 'price' | 'currency' | 'measures'>;

/** One row, read by what its columns hold. */
export class RowCells {
  /** It has a dish's id, so this service wrote it, and each cell means just what it says. */
  readonly isExported: boolean;
  /** The row's only text, which a merged cell may have repeated across it. */
  readonly lone: LoneCell | undefined;
  /** Each price that the row has, with the size and the weight that go with it. */
  readonly prices: Priced[];

  constructor(
    readonly row: Row,
    private readonly columns: Column[],
  ) {
    this.isExported = holding(columns, 'id').some(({ index }) => row.cells[index]);
    this.lone = this.findLoneCell();
    this.prices = this.lone ? [] : this.findPrices();
  }

  /** Undefined where the table has no such column. Of several, the best one that is filled. */
  text(field: MenuColumnField): string | undefined {
    const columns = holding(this.columns, field).sort((a, b) => b.fit - a.fit);
    return columns.length > 0
      ? (columns.map((column) => this.at(column)).find(Boolean) ?? '')
      : undefined;
  }

  line(field: MenuColumnField): string {
    return visibleLine(this.text(field) ?? '');
  }

  /** A printed menu lists the ingredients under the name, or after it in brackets. */
  nameAndIngredients(): { name: string; ingredients?: string } {
    const cell = this.text('name') ?? '';
    const cut = cell.search(cell.length > limits.name ? /[(\n]/ : /\n/);
    const rest = cell.slice(cut).trim();
    if (cut < 1 || this.isExported || rest.split(', ').length < 3)
      return { name: visibleLine(cell) };
    return {
      name: visibleLine(cell.slice(0, cut)),
      ingredients: rest.replace(/^\(([^()]*)\)$/, '$1'),
    };
  }

  private findLoneCell(): LoneCell | undefined {
    const { cells } = this.row;
    const column = cells.findIndex((cell) => !isBlank(cell));
    const text = cells[column];
    // A formula that was drawn down the whole sheet leaves its zero in the rows of sections too.
    const isFormulaZero = (cell: string, index: number): boolean =>
      this.columns[index]?.field === 'ignored' && /^0(?:[.,]0+)?$/.test(cell);
    const isOnly = cells.every(
      (cell, index) => isBlank(cell) || cell === text || isFormulaZero(cell, index),
    );
    if (!text || !isOnly || !/\p{L}/u.test(text)) return undefined;
    return { text: visibleLine(text), column, field: this.columns[column]?.field ?? 'ignored' };
  }

  private findPrices(): Priced[] {
    const priceColumns = holding(this.columns, 'price');
    // Among sizes a zero says that the dish is not made in that one.
    const isFilled = (column: Column): boolean =>
      this.at(column) !== '' && !(priceColumns.length > 1 && /^(?:0|нет)$/i.test(this.at(column)));
    const filled = priceColumns.filter(isFilled);
    const paired = pairedMeasures(this.columns);
    const unpaired = holding(this.columns, 'size', 'weight').filter(
      (column) => !paired.flat().includes(column),
    );

    return filled.map((price, place) => {
      const own = paired.map((measures) => measures[priceColumns.indexOf(price)] as Column);
      const shared = unpaired.filter(({ size }) => !size || size === price.size);
      const measures = [...own, ...shared].map((column): Measure => {
        const field = column.field === 'size' ? 'size' : 'weight';
        const text = this.at(column);
        if (filled.length === 1 || own.includes(column) || column.size)
          return { field, text, unit: this.unitOf(column) };
        // One cell for several prices: «450/600» has a part for each, and «450» is nobody's.
        const parts = text.split(/[/\n]/);
        return {
          field,
          text: parts.length === filled.length ? (parts[place] ?? '').trim() : '',
          unit: this.unitOf(column),
        };
      });
      const size = price.size ?? (measures.some(({ text }) => text) ? '' : this.amountSold());
      const pricedSize: Measure[] = size ? [{ field: 'size', text: size }] : [];
      return {
        price: this.at(price),
        currency: price.currency,
        measures: [...pricedSize, ...measures],
      };
    });
  }

  /** Where nothing else measures a dish, «кг» or «100 г» among the units is what its price buys. */
  private amountSold(): string {
    const unit = this.line('unit').replace(/^(?:кг|kg|л)\.?$/i, '1 $&');
    return isSize(unit) && !/^1 ?шт/.test(unit) ? unit : '';
  }

  /** A column of units often says «шт» or «кг» of how a dish is sold, which is not its weight's unit. */
  private unitOf({ unit, title }: Column): Unit | undefined {
    const beside = unitIn(this.text('unit') ?? '');
    return isQuantity(title) || beside === 'мл' || beside === 'л' ? (beside ?? unit) : unit;
  }

  private at({ index }: Column): string {
    const cell = this.row.cells[index] ?? '';
    const field = this.columns[index]?.field;
    // A dash under «Наличие» is an answer, and a dish may be called «X».
    const keepsMarks =
      field === 'available' || field === 'soldOut' || (field === 'name' && /\p{L}/u.test(cell));
    return !keepsMarks && !this.isExported && isBlank(cell) ? '' : cell;
  }
}
