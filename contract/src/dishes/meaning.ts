import type { DishSize } from './measures';

/** What a menu says of a dish. */
export interface DishFacts {
  name: string;
  category?: string;
  portion?: string | null;
  weightG?: number | null;
}

/** What a dish is, whatever its size. Words stand for all their synonyms, and lists are sorted. */
export interface Meaning {
  /** «пицца», «суп». Null where neither the name nor the category says. */
  kind: string | null;
  /** «напиток», «десерт»: a wider class than the kind. */
  course: string | null;
  /** «маргарита», «борщ», and every word that the lexicon lacks. */
  ownName: readonly string[];
  fillings: readonly string[];
  cooking: readonly string[];
  /** A sauce, trimmings, a cut: they tell dishes apart only where both name theirs. `plate` never does. */
  details: Readonly<Record<string, string>>;
  /** The name's other terms. They make no difference to the dish, but search finds them. */
  asides: readonly string[];
  /** What it has without saying so, and what its category says. Search finds these last. */
  implied: readonly string[];
  /** A set or a house special, whose name does not tell what is in it. */
  isHouseRecipe: boolean;
  /** Equal for dishes of one kind, own name, filling and way of cooking. */
  identity: string;
}

export interface DishReading {
  meaning: Meaning;
  size: DishSize;
}
