import { menuNameKey, splitPortion } from '@yuzhny-stol/contract';
import type { Entry, Place } from '../entries/entry';
import { rowProblem, type Findings } from '../entries/problems';
import { isLetterSize, isSize } from '../entries/sizes';
import { isPriceLike, isWords } from './cells';
import { holding, type Column } from './choose-columns';
import type { Table } from './find-tables';
import { PricelessRows } from './priceless-rows';
import { RowCells, type LoneCell } from './row-cells';
import { isNote } from './section-words';
import { inCapitals, Sections, type SectionRow } from './sections';
import type { Row } from './sheet';

/** A table, with those after it whose headers only name a section and its sizes. */
export interface Run {
  tables: Table[];
  columns: Column[];
}

const totals = /^(?:итого|всего|(?:sub|grand )?total|сумма)(?!\p{L})(?:\s*:|\s+(?:по|за|к)\s|$)/iu;

/** A header such as «Напитки | 0,3 л | 0,5 л» brings new prices, and keeps the other columns. */
function columnsUnder({ headings, titles }: Table, columns: Column[]): Column[] {
  return Array.from({ length: Math.max(columns.length, headings.length) }, (_, index): Column => {
    const [column, heading] = [columns[index], headings[index]];
    const blank = {
      index,
      title: titles[index] ?? '',
      values: [],
      field: 'ignored',
      fit: 0,
    } as const satisfies Column;
    if (column?.field === 'name' || column?.title === blank.title) return column;
    if (heading && heading.fit > 0) return { ...blank, ...heading };
    return column?.field === 'price' ? { ...column, size: undefined } : (column ?? blank);
  });
}

/** «Маргарита» without a price, above «30 см | 590» or «Маргарита 30 см | 590». */
function headsSizes(row: RowCells, next: RowCells, hasCategoryCells: boolean): boolean {
  const [priced] = next.prices;
  const nextName = next.line('name');
  if (!priced) return false;
  if (nextName === '') return priced.measures.some(({ text }) => text !== '');
  if (isSize(nextName)) return true;
  // «Чай» alone above «Чай 0,3 л» may as well open a section.
  if (row.lone && !hasCategoryCells) return false;
  const { name, portion } = splitPortion(nextName);
  return portion !== null && menuNameKey(name) === menuNameKey(row.line('name'));
}

/** Reads one sheet downward, since a row takes its category, and at times its name, from those above. */
class SheetReader {
  private readonly sections: Sections;
  /** Rows of one cell since the last dish. The next dish shows which of them are sections. */
  private waiting: (SectionRow & Place)[] = [];
  /** The dish whose further sizes may follow without its name. */
  private card?: { name: string; description?: string; hasPrice?: boolean };
  private lastEntries: Entry[] = [];
  private hasDishes = false;

  constructor(
    private readonly sheet: string | null,
    sheetCategory: string,
    private readonly knownDishes: ReadonlySet<string>,
    private readonly found: Findings<Entry>,
    private readonly repeatsHeader: boolean,
  ) {
    this.sections = new Sections(sheetCategory);
  }

  readTable(table: Table, columns: Column[], titleIsSection: boolean): void {
    const rows = table.rows.map((row) => new RowCells(row, columns));
    const nameColumn = holding(columns, 'name')[0]?.index ?? 0;
    this.readPreamble(table.preamble, columns, rows);
    const title = table.titles[nameColumn];
    if (titleIsSection && title) {
      this.giveUpOn(this.waiting.splice(0));
      this.sections.followRows([{ text: title, column: -1 }]);
    }
    this.card = undefined;
    const priceless = new PricelessRows(rows, this.knownDishes);
    rows.forEach((row, index) => this.readRow(row, rows[index + 1], priceless));
  }

  finish(): void {
    this.giveUpOn(this.waiting);
  }

  private readPreamble(preamble: Row[], columns: Column[], rows: RowCells[]): void {
    for (const row of preamble.map((one) => new RowCells(one, columns))) {
      const isDish =
        isWords(row.line('name')) &&
        row.prices.some(({ price }) => isPriceLike(price) && price.length < 8);
      if (isDish) this.found.problems.push(rowProblem(this.placeOf(row), 'above_header'));
    }
    // Where each section has its own header, the row above the first header is a section too.
    const above = preamble.at(-1) && new RowCells(preamble.at(-1) as Row, columns);
    if (above?.lone && !rows[0]?.lone && rows.at(-1)?.lone && this.repeatsHeader) {
      this.waiting.push({ ...above.lone, ...this.placeOf(above) });
    }
  }

  private readRow(row: RowCells, next: RowCells | undefined, priceless: PricelessRows): void {
    const { prices, lone } = row;
    const name = row.line('name');
    const place = this.placeOf(row);
    if (row.row.isShifted) {
      this.found.problems.push(rowProblem(place, 'stray_comma'));
    } else if (!row.isExported && totals.test(name || (row.row.cells.find(Boolean) ?? ''))) {
      this.found.problems.push(rowProblem(place, 'total'));
    } else if (prices.length > 0) {
      this.readDish(row);
    } else if (name && next && headsSizes(row, next, priceless.hasCategoryCells)) {
      this.enterSection(row);
      this.card = { name, description: row.text('description') };
    } else if (!name && (row.line('category') || row.line('subcategory'))) {
      this.sections.followCells(row.line('category'), row.line('subcategory'));
      this.card = undefined;
    } else if (lone) {
      this.readLoneRow(row, lone, priceless);
    } else if (priceless.isSectionWithNote(row)) {
      const column = row.row.cells.indexOf(row.text('name') ?? '');
      this.readLoneRow(row, { text: name, column, field: 'name' }, priceless);
    } else if (name || row.row.cells.some(isWords)) {
      this.enterSection(row);
      this.found.problems.push(rowProblem(place, name ? 'no_price' : 'no_name'));
      this.card = name ? { name } : undefined;
      this.lastEntries = [];
    }
  }

  private readLoneRow(row: RowCells, lone: LoneCell, priceless: PricelessRows): void {
    if (priceless.describes(lone) && this.lastEntries.length > 0) {
      for (const entry of this.lastEntries)
        entry.description = [entry.description, lone.text].filter(Boolean).join('\n');
      return;
    }
    this.lastEntries = [];
    this.card = undefined;
    const place = { ...this.placeOf(row), name: lone.text };
    if (this.isSection(row, lone, priceless)) this.waiting.push({ ...lone, ...place });
    else this.giveUpOn([place]);
  }

  /** Among the names a lone cell is a dish without a price, unless this sheet puts sections there. */
  private isSection(
    row: RowCells,
    { text, column, field }: LoneCell,
    priceless: PricelessRows,
  ): boolean {
    if (isNote(text)) return false;
    if (field !== 'name') return true;
    if (priceless.hasCategoryCells || priceless.isKnownDish(row)) return false;
    if (inCapitals(text)) return true;
    const above = this.waiting.at(-1)?.text ?? this.sections.category;
    if (above ? priceless.isDish(row, above) : priceless.opensPlainList(row)) return false;
    return !this.hasDishes || this.sections.columns.has(column);
  }

  private readDish(row: RowCells): void {
    const { prices, isExported } = row;
    this.enterSection(row);
    const { name: written, ingredients } = row.nameAndIngredients();
    const hasMeasures = prices.some(({ measures }) => measures.some(({ text }) => text !== ''));
    const namesSize = isSize(written) && !(this.card?.hasPrice && isLetterSize(written));
    const card = !isExported && (written === '' ? hasMeasures : namesSize) ? this.card : undefined;
    const name = card?.name ?? written;
    const isOfCard =
      !isExported &&
      this.card &&
      menuNameKey(splitPortion(name).name) === menuNameKey(this.card.name);
    const own = ingredients
      ? [ingredients, row.text('description')].join('\n')
      : row.text('description');
    const description = own || (isOfCard && this.card?.description) || own;

    this.lastEntries = prices.map(({ measures, ...price }) => ({
      ...this.placeOf(row),
      ...price,
      name,
      description,
      category: (isExported && row.line('category')) || this.sections.category,
      measures: card && written ? [{ field: 'size', text: written }, ...measures] : measures,
      id: row.text('id'),
      available: row.text('available'),
      soldOut: row.text('soldOut'),
      pointsPrice: row.text('pointsPrice'),
    }));
    this.found.items.push(...this.lastEntries);
    if (!isOfCard) this.card = name ? { name, description, hasPrice: true } : undefined;
  }

  private enterSection(row: RowCells): void {
    const before = this.sections.category;
    this.giveUpOn(this.sections.followRows(this.waiting.splice(0)));
    this.sections.followCells(row.line('category'), row.line('subcategory'));
    if (this.sections.category !== before) this.card = undefined;
    this.hasDishes = true;
  }

  private giveUpOn(places: Place[]): void {
    for (const place of places) this.found.problems.push(rowProblem(place, 'no_price'));
  }

  private placeOf(row: RowCells): Place {
    return { sheet: this.sheet, row: row.row.number, name: row.line('name') };
  }
}

/** Adds the entries of one sheet, and its rows that hold no dish, to `found`. */
export function readRows(
  runs: Run[],
  sheetCategory: string,
  knownDishes: ReadonlySet<string>,
  found: Findings<Entry>,
): void {
  const reader = new SheetReader(
    runs[0]?.tables[0]?.sheet ?? null,
    sheetCategory,
    knownDishes,
    found,
    runs.length > 1,
  );
  for (const { tables, columns } of runs) {
    const nameColumn = holding(columns, 'name')[0]?.index ?? 0;
    for (const [index, table] of tables.entries()) {
      const titleIsSection = tables.length > 1 && table.headings[nameColumn]?.field !== 'name';
      reader.readTable(table, index === 0 ? columns : columnsUnder(table, columns), titleIsSection);
    }
  }
  reader.finish();
}
