import { habits } from './lexicon/habits';
import { openNames } from './lexicon/names';
import { listed, type Term } from './terms';

const OPEN_NAMES = listed(openNames);

/**
 * Whether everyone makes it to one recipe, so that the rest of its name only describes it: «Борщ»,
 * «Оливье», «Лобио». A roll or a pizza is none, since one more word there is another recipe.
 */
export function isClassic(kind: Term | undefined, names: readonly Term[]): boolean {
  if (!kind) return false;
  const classic = habits[kind.id]?.classic;
  if (classic === 'by name')
    return names.some(({ id, suggests }) => suggests === kind.id && !OPEN_NAMES.includes(id));
  return classic ? classic === 'always' : kind.rank === 'plain' && kind.course === 'горячее';
}
