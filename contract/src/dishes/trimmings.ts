import { isClassic } from './classics';
import { DRINK } from './courses';
import { isBonyCut, isGarnish, isRecipe } from './fillings';
import { accompaniments } from './lexicon/fillings';
import { habits } from './lexicon/habits';
import { SAUCE, type Said } from './read-terms';
import { listed, type Term } from './terms';
import { lineageOf } from './vocabulary';

const ACCOMPANIMENTS = listed(accompaniments);

export const isAccompaniment = ({ id }: Term): boolean =>
  lineageOf(id).some((wider) => ACCOMPANIMENTS.includes(wider));

/** «Говяжьи щёчки» and «Судак» are dishes, while «Курица» is only the start of one. */
const isDishByItself = (term: Term): boolean => isBonyCut(term) || term.parent === 'рыба';

/** Whether the name has said what the food is before any «с», so that the rest comes beside it. */
function isSaidWhole(
  kind: Term | undefined,
  names: readonly Term[],
  main: readonly Term[],
): boolean {
  if (!kind) return main.some(isDishByItself);
  if (kind.course === DRINK) return false;
  if (habits[kind.id]?.isPlated && main.some(({ isProtein }) => isProtein)) return true;
  const hasFilling = main.some(({ role }) => role === 'filling');
  const isCreamSoup = kind.id === 'суп' && names.some(({ id }) => id === 'крем');
  return isCreamSoup || kind.id === 'тарелка' ? hasFilling : isClassic(kind, names);
}

/** «Пюре с зеленью» is sprinkled with them, while «Кутаб с зеленью» is filled. */
const isOnlySprinkled = (kind: Term | undefined): boolean =>
  kind?.id === SAUCE || ['гарнир', 'завтрак'].includes(kind?.course ?? '');

/** Those that only go with the main thing: the cucumber of «Салат с тунцом и огурцом». */
export function trimmingsAmong(
  fillings: readonly Term[],
  kind: Term | undefined,
  names: readonly Term[],
  said: readonly Said[],
): Term[] {
  const { trimmings, servedWith } = habits[kind?.id ?? ''] ?? {};
  const namesProtein = fillings.some(({ isProtein }) => isProtein);
  const hasMain = namesProtein || names.some(isRecipe);
  const minor = [...listed(servedWith), ...(hasMain ? listed(trimmings) : [])];

  const main = said.filter(({ isMain }) => isMain).map(({ term }) => term);
  const isWhole = isSaidWhole(kind, names, main);
  const comesBeside = (term: Term): boolean => {
    if (main.includes(term) || !said.some((one) => one.term === term)) return false;
    if (isGarnish(term)) return isWhole || isOnlySprinkled(kind);
    // «Том ям с овощами» has no prawns, and «Судак с пюре» is a whole meal.
    if (term.id === 'овощи' && !namesProtein && kind?.id !== 'стейк') return false;
    if (!kind && term.role === 'kind') return false;
    return isWhole && isAccompaniment(term);
  };
  return fillings.filter((term) => minor.includes(term.id) || comesBeside(term));
}
