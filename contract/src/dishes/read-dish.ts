import { foldForSearch } from '../input/search';
import type { DishFacts, DishReading } from './meaning';
import { takeMeasures } from './measures';

export function readDish({ name, category = '', portion, weightG }: DishFacts): DishReading {
  const { size, rest } = takeMeasures(`${portion ?? ''}; ${name}`);
  if (weightG) size.grams ??= weightG;
  const ownName = (foldForSearch(rest).match(/\p{L}+/gu) ?? []).sort();
  const kind = foldForSearch(category).slice(0, 4) || null;
  const identity = `${kind}|${ownName.join()}`;
  const rests = { fillings: [], cooking: [], details: [], asides: [] };
  return { meaning: { kind, course: null, ownName, identity, ...rests }, size };
}
