export interface Place {
  sheet: string | null;
  row: number;
  name: string;
}

/** `volume` is millilitres or litres, whichever the number suits. */
export type Unit = 'г' | 'кг' | 'мл' | 'л' | 'см' | 'шт' | 'volume';

export interface Measure {
  field: 'weight' | 'size';
  text: string;
  /** Of a number that names none. */
  unit?: Unit;
}

/** One price of a file, with what the file says beside it, still as text. Every format gives these. */
export interface Entry extends Place {
  category: string | null;
  price: string;
  /** Where the file names one that is not the rouble. */
  currency?: string;
  measures: Measure[];
  // These are undefined where the file has no column for them.
  id?: string;
  description?: string;
  available?: string;
  soldOut?: string;
  pointsPrice?: string;
}

/** A dish as the file has it. What is undefined stays on the menu as it is. */
export interface FileDish extends Place {
  /** Only in a file that this service exported. Such a row is taken to the letter. */
  id?: string;
  category: string | null;
  price: number;
  portion?: string | null;
  weightG?: number | null;
  description?: string | null;
  available?: boolean;
  pointsPrice?: number | null;
}
