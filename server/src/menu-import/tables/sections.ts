import { categoryName } from '../entries/category-name';

export interface SectionRow {
  text: string;
  column: number;
}

export const inCapitals = (text: string): boolean => text === text.toUpperCase();

/** What sets one level of headings apart from another: its column, capitals, or a number such as «1.2». */
function styleOf({ text, column }: SectionRow): string {
  const depth = /^(?:\d+\.)+\d*/.exec(text)?.[0].split('.').filter(Boolean).length ?? 0;
  return [column, inCapitals(text), depth].join();
}

const titleOf = ({ text }: SectionRow): string => text.replace(/^(?:\d+\.)+\d* |\s*:$/g, '');

/** «Компот» above «СУПЫ» is a dish without a price, and not a wider section. */
function isPlainRowAbove(above: SectionRow, below: SectionRow): boolean {
  return above.column > below.column || (inCapitals(below.text) && !inCapitals(above.text));
}

/** The category that holds while a sheet is read downward, from its columns or from rows of its own. */
export class Sections {
  private parent = '';
  private child = '';
  private parentStyle?: string;
  /** The columns in which sections' names have stood. */
  readonly columns = new Set<number>();

  constructor(private readonly fallback: string) {}

  get category(): string | null {
    return categoryName(this.parent, this.child) ?? (this.fallback || null);
  }

  /** An empty cell continues the one above, as a merged cell is stored. */
  followCells(category: string, subcategory: string): void {
    if (category && category !== this.parent) [this.parent, this.child] = [category, ''];
    if (subcategory) this.child = subcategory;
  }

  /** Takes the rows that stand together above a dish, and returns those that head nothing. */
  followRows<Given extends SectionRow>(rows: Given[]): Given[] {
    const [last, before] = rows.toReversed();
    if (!last) return [];
    const hasParent =
      before !== undefined &&
      styleOf(before) !== styleOf(last) &&
      (this.parentStyle ?? styleOf(before)) === styleOf(before) &&
      !isPlainRowAbove(before, last);
    this.columns.add(last.column);
    if (hasParent) {
      [this.parent, this.parentStyle] = [titleOf(before), styleOf(before)];
    }
    if (this.parentStyle !== undefined && styleOf(last) !== this.parentStyle)
      this.child = titleOf(last);
    else [this.parent, this.child] = [titleOf(last), ''];
    return rows.slice(0, hasParent ? -2 : -1);
  }
}
