import { menuNameKey } from '@yuzhny-stol/contract';
import type { LoneCell, RowCells } from './row-cells';
import {
  headsItsKind,
  namesClassOf,
  namesMany,
  namesOneDish,
  soundsLikeDish,
} from './section-words';

const DISHES_TO_JUDGE_BY = 5;

const hasPrice = (row: RowCells | undefined): row is RowCells => Boolean(row?.prices.length);
/** A dash or «#Н/Д» stands beside its only text. */
const hasMark = ({ row, lone }: RowCells): boolean =>
  lone !== undefined && row.cells.some((cell) => cell !== '' && cell !== row.cells[lone.column]);

/** Tells a table's sections from its descriptions and its dishes without a price, by its habits first. */
export class PricelessRows {
  readonly hasCategoryCells: boolean;
  private readonly describesUnderNames: boolean;
  private readonly setsSectionsApart: boolean;
  private readonly marksSections: boolean;
  private readonly hasOneBareName: boolean;
  private readonly places: Map<RowCells, number>;

  constructor(
    private readonly rows: RowCells[],
    private readonly knownDishes: ReadonlySet<string>,
  ) {
    this.places = new Map(rows.map((row, place) => [row, place]));
    const dishes = rows.filter(hasPrice);
    const underDishes = rows.filter((row) => row.lone && hasPrice(this.beside(row, -1)));
    const lists = underDishes.filter(({ lone }) => lone?.text.includes(',')).length;
    const afterGaps = underDishes.filter((row) => this.followsGap(row)).length;
    const isSpaced = dishes.filter((row) => this.followsGap(row)).length * 2 > dishes.length;
    const firstSection = rows.find(({ lone }) => lone);

    this.hasCategoryCells = dishes.some((row) => row.line('category'));
    this.describesUnderNames = lists > 1 && lists * 3 > dishes.length;
    this.setsSectionsApart = !isSpaced && afterGaps > 1 && afterGaps * 2 > underDishes.length;
    this.marksSections = firstSection !== undefined && hasMark(firstSection);
    this.hasOneBareName = firstSection === rows.findLast((row) => row.lone && !hasMark(row));
  }

  /** Whether a cell under a dish is its description. */
  describes({ text, field }: LoneCell): boolean {
    if (field === 'description' || /^\(.*\)\.?$|^\p{Ll}.*,/u.test(text)) return true;
    return this.describesUnderNames && /,| и /.test(text) && !namesClassOf(text, []);
  }

  /** «Завтраки | с 8 до 12» and «Пицца | 30 см», but not «Пельмени | 300». */
  isSectionWithNote(row: RowCells): boolean {
    if (this.hasCategoryCells || /^\d+ ?(?:гр?|мл)?\.?$/.test(row.line('weight'))) return false;
    return namesClassOf(row.line('name'), this.dishesUnder(row));
  }

  /** The venue has a dish of this name, and the name does not head its own kind as «Пельмени» may. */
  isKnownDish(row: RowCells): boolean {
    const name = row.line('name');
    return this.knownDishes.has(menuNameKey(name)) && !headsItsKind(name, this.dishesUnder(row));
  }

  /** Whether a name with no section above it is the first dish of a table that has no sections. */
  opensPlainList(row: RowCells): boolean {
    return this.hasOneBareName && namesOneDish(row.line('name'), this.dishesUnder(row));
  }

  /** Whether a name without a price is one more dish of the section. */
  isDish(row: RowCells, section: string): boolean {
    const name = row.line('name');
    const previous = this.beside(row, -1);
    const above = hasPrice(previous) ? previous.line('name') : undefined;
    if (hasMark(row) && !this.marksSections) return true;
    if (above && this.setsSectionsApart) {
      if (this.followsGap(row)) return false;
      if (!namesMany(name) && !namesClassOf(name, this.dishesUnder(row))) return true;
    }
    return soundsLikeDish(name, { section, above, below: this.dishesUnder(row) });
  }

  private dishesUnder(row: RowCells): string[] {
    const names: string[] = [];
    for (let step = 1; step <= DISHES_TO_JUDGE_BY; step += 1) {
      const dish = this.beside(row, step);
      if (!hasPrice(dish)) break;
      names.push(dish.line('name'));
    }
    return names;
  }

  private followsGap(row: RowCells): boolean {
    return row.row.number - (this.beside(row, -1)?.row.number ?? 0) > 1;
  }

  private beside(row: RowCells, step: number): RowCells | undefined {
    return this.rows[(this.places.get(row) ?? 0) + step];
  }
}
