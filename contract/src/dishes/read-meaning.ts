import { SET } from './choose-kind';
import { coursesApart } from './courses';
import { homelandsIn, isEpithet } from './epithets';
import { fillingsIn, isBonyCut, isGarnish, tellingFillings, usualOf } from './fillings';
import { habits } from './lexicon/habits';
import { neverOfSauce } from './lexicon/small-words';
import type { Meaning } from './meaning';
import { addedByCategory, withRole, type Category } from './read-category';
import { SAUCE, type Said } from './read-terms';
import { remembering } from './remembering';
import { listed, type Term } from './terms';
import { trimmingsAmong } from './trimmings';
import { termOf } from './vocabulary';

const NONE: readonly string[] = [];
const NEVER_OF_SAUCE = listed(neverOfSauce);

// A city has few different lists and details, so equal ones are one object.
const sharedList = remembering((ids): readonly string[] =>
  ids.split('\n').map((id) => termOf(id).id),
);
const sharedDetails = remembering((pairs): Meaning['details'] =>
  Object.fromEntries(JSON.parse(pairs)),
);

function idsOf(terms: readonly Term[]): readonly string[] {
  return terms.length > 0
    ? sharedList([...new Set(terms.map(({ id }) => id))].sort().join('\n'))
    : NONE;
}

/** A name's terms by the part that each plays. */
interface Parts {
  kind: Term | undefined;
  terms: Term[];
  names: Term[];
  homelands: Term[];
  cooking: Term[];
  /** Those that tell it from others of its kind and name. */
  fillings: Term[];
  /** Those that only go with the main one. */
  trimmings: Term[];
  /** The rest, which it has anyway. */
  usualFillings: Term[];
  /** Where this kind is the same in any sauce. Otherwise they are among the fillings. */
  sauces: Term[];
}

/** The words as this kind of dish means them: a «горячий» roll is in tempura. */
function asMeant(terms: Term[], kind: Term | undefined, literal: readonly string[]): Term[] {
  const { reads, alone } = habits[kind?.id ?? ''] ?? {};
  const isAllThatIsSaid = (id: string, also: Term): boolean =>
    terms.every(
      (other) =>
        other.id === id ||
        also.usual.includes(other.id) ||
        (isGarnish(other) && kind?.id === 'картофель') ||
        (other.role !== 'filling' && other.role !== 'name'),
    );
  return terms.flatMap((term) => {
    const instead = literal.includes(term.id) ? undefined : reads?.[term.id];
    const also = alone?.[term.id];
    const meant = instead ? termOf(instead) : term;
    return also && isAllThatIsSaid(term.id, termOf(also)) ? [meant, termOf(also)] : [meant];
  });
}

/** «С жареным лососем» is about the salmon, but «Жареный с лососем» is about the roll. */
const friesFilling = (said: readonly Said[]): boolean =>
  said.some(({ term, isHead }, at) => {
    const next = said[at + 1];
    return term.id === 'жареный' && next?.term.isProtein && next.isHead === isHead;
  });

/** Words that keep their plain sense here, whatever they usually mean for this kind. */
function literalWords(said: readonly Said[], category: Category): string[] {
  const ways = category.terms.filter(({ role, id }) => role === 'cooking' || id === 'горячий');
  const literal = [];
  if (friesFilling(said) && withRole(ways, 'cooking').length === 0) literal.push('жареный');
  // Where all the rolls are baked, a hot one is not in tempura.
  if (ways.length === 1 && ways[0]?.id === 'запеченный') literal.push('горячий');
  // «Гохан» is boiled rice, and stays so beside a wok.
  if (said.some(({ term }) => term.id === 'гохан')) literal.push('вок');
  return literal;
}

/** Whether the dish is the same in any sauce: a pork knuckle is, but wings and a pizza are not. */
function takesAnySauce(kind: Term | undefined, terms: readonly Term[]): boolean {
  const has = (id: string): boolean => terms.some((term) => term.id === id);
  const isFriedCheese = has('жареный') && idsOf(withRole(terms, 'filling')).join() === 'сыр';
  if (!kind) return !has('крылья') && (has('фри') || isFriedCheese || terms.some(isBonyCut));
  if (listed(habits[kind.id]?.tellingSauces).some(has)) return false;
  const isSavoury = !coursesApart.includes(kind.course ?? '') && kind.course !== 'выпечка';
  return habits[kind.id]?.anySauce ?? (isSavoury && kind.rank !== 'holder');
}

/** «Жареные в кляре» are «в кляре». */
const narrowest = (ways: readonly Term[]): Term[] =>
  ways.filter(({ id }) => !ways.some(({ parent }) => parent === id));

/** «В красном соусе» only says which sauce, while «в соусе болоньезе» names the dish. */
const namesSauce = ({ isSauce, term: { id, role, suggests } }: Said): boolean =>
  isSauce && (role === 'filling' || (role === 'name' && !suggests && !NEVER_OF_SAUCE.includes(id)));

function sortOut(said: readonly Said[], kind: Term | undefined, category: Category): Parts {
  const own = said
    .filter((one, at) => !namesSauce(one) && !isEpithet(said, at))
    .map(({ term }) => term);
  const terms = asMeant(
    [...own, ...addedByCategory(category, own, kind)],
    kind,
    literalWords(said, category),
  );

  const names = terms.filter(({ role }) => role === 'name' || role === 'number');
  const inside = fillingsIn(terms, kind);
  const usual = [
    ...[...names, ...inside.filter(({ isProtein }) => isProtein)].flatMap((term) => term.usual),
    ...usualOf(kind, inside),
  ];
  const isUnusual = ({ id }: Term): boolean => !usual.includes(id);
  const homelands = homelandsIn(names, kind);
  const sauces = [...withRole(terms, 'sauce'), ...said.filter(namesSauce).map(({ term }) => term)];

  // «Паста песто» is about its sauce. «Паста с креветками в соусе песто» is not.
  const isAboutSauce =
    (kind?.id === 'паста' || kind?.id === 'салат') && inside.length + names.length === 0;
  const isAnySauce = takesAnySauce(kind, terms) && !isAboutSauce;
  const all = isAnySauce ? inside : [...inside, ...sauces];
  const minor = trimmingsAmong(all, kind, names, said);
  const fillings = tellingFillings(
    all.filter((term) => !minor.includes(term)),
    kind,
    names,
  );
  const plain = listed(habits[kind?.id ?? '']?.plain);
  const trimmings = minor.filter(
    (term) => isUnusual(term) && !isGarnish(term) && !plain.includes(term.id),
  );
  return {
    kind,
    terms,
    names: names.filter((name) => isUnusual(name) && !homelands.includes(name)),
    homelands: homelands.filter(isUnusual),
    cooking: narrowest(withRole(terms, 'cooking')).filter(isUnusual),
    fillings,
    trimmings,
    usualFillings: inside.filter((term) => !fillings.includes(term) && !trimmings.includes(term)),
    sauces: isAnySauce ? sauces.filter((term) => isUnusual(term) && !isGarnish(term)) : [],
  };
}

function detailsOf(parts: Parts, category: Category): Meaning['details'] {
  const facets: Record<string, Term[]> = {
    sauce: parts.sauces,
    homeland: parts.homelands,
    trimmings: parts.trimmings,
    protein: parts.usualFillings.filter(
      ({ isProtein, id }) => isProtein && id !== 'мясо' && id !== 'рыба',
    ),
  };
  for (const term of withRole(parts.terms, 'detail')) (facets[term.facet ?? ''] ??= []).push(term);
  // With nothing but a name to go by, the categories must not disagree.
  if (!parts.kind && parts.fillings.length === 0) {
    facets.category = category.terms.filter(({ role }) => role === 'course' || role === 'name');
  }
  const named = Object.entries(facets).filter(([, terms]) => terms.length > 0);
  const pairs = named.map(([facet, terms]) => [facet, idsOf(terms).join()]);
  return sharedDetails(JSON.stringify(pairs.sort()));
}

function isHouseRecipe({ kind, terms, names, fillings, usualFillings, cooking }: Parts): boolean {
  if (kind?.id === SET) return names.length === 0 || names.some(({ suggests }) => !suggests);
  if (names.length + fillings.length + usualFillings.length > 0) return false;
  if (habits[kind?.id ?? '']?.needsRecipe) return true;
  if (cooking.length > 0) return false;
  const takesAnyFilling =
    kind?.rank === 'holder' || ['чай', 'кофе', 'стейк'].includes(kind?.id ?? '');
  return !kind || (takesAnyFilling && terms.some(({ role }) => role === 'house'));
}

function impliedBy({ kind, names, fillings, usualFillings }: Parts, category: Category): Term[] {
  const namesProtein = [...fillings, ...usualFillings].some(({ isProtein }) => isProtein);
  const ofName = names.flatMap(({ usual }) => usual.map(termOf));
  const ofKind = fillings.length === 0 ? (kind?.usual ?? NONE).map(termOf) : [];
  return [
    ...ofName.filter(({ isProtein, role }) => (isProtein ? !namesProtein : role !== 'cooking')),
    ...ofKind.filter(({ isProtein }) => isProtein && !namesProtein),
    ...(kind?.id === 'шашлык' ? [termOf('мангал')] : []),
    // Which of «Кофе и чай» a dish is, only its name can say.
    ...category.terms.filter(({ role, id }) => role !== 'kind' || (!kind && id !== SAUCE)),
  ];
}

export function readMeaning(
  said: readonly Said[],
  kind: Term | undefined,
  category: Category,
): Meaning {
  const parts = sortOut(said, kind, category);
  const course = kind?.course ?? withRole(parts.terms, 'course')[0]?.id ?? category.course ?? null;
  const ownName = idsOf(parts.names);
  const fillings = idsOf(parts.fillings);
  const cooking = idsOf(parts.cooking);

  const telling = [...ownName, ...fillings, ...cooking];
  const filedAs = kind && category.kind === kind ? [kind] : [];
  const written = [
    ...said.map(({ term }) => term),
    ...parts.terms,
    ...parts.usualFillings,
    ...parts.trimmings,
    ...filedAs,
  ];
  const apart = course && coursesApart.includes(course) ? course : '';
  return {
    kind: kind?.id ?? null,
    course,
    ownName,
    fillings,
    cooking,
    details: detailsOf(parts, category),
    asides: idsOf(written.filter(({ id }) => !telling.includes(id))),
    implied: idsOf(impliedBy(parts, category)),
    isHouseRecipe: isHouseRecipe(parts),
    identity: [kind?.id ?? apart, ownName, fillings, cooking].join('|'),
  };
}
