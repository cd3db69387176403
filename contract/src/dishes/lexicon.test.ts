import { expect, test } from 'vitest';
import { DishIndex } from './dish-index';
import { garnishes } from './lexicon/fillings';
import { habits } from './lexicon/habits';
import { shorthand } from './lexicon/small-words';
import { matchDish } from './likeness';
import { readDish } from './read-dish';
import { listed, readLexicon } from './terms';
import { termOf, vocabulary } from './vocabulary';
import { toWords } from './words';

// These guard whoever extends the lexicon. Each failure lists the words at fault.

const entries = readLexicon();
const termsOf = (text: string) =>
  vocabulary()
    .read(toWords(text))
    .flatMap(({ terms }) => terms);

test('every word is read as its own entry', () => {
  const lost = entries.flatMap(({ term, words }) =>
    words.filter((word) => termsOf(word).at(-1)?.id !== term.id),
  );
  expect(lost).toEqual([]);
  expect(new Set(entries.map(({ term }) => term.id)).size).toBe(entries.length);
});

test('no two entries share a stem, unless one is marked with =', () => {
  const owners = new Map<string, string>();
  const clashes: string[] = [];
  for (const { term, words } of entries) {
    for (const word of words.filter((written) => !written.startsWith('='))) {
      const stem = toWords(word)
        .map((one) => one.stem)
        .join(' ');
      if ((owners.get(stem) ?? term.id) !== term.id) clashes.push(`${word}, ${owners.get(stem)}`);
      owners.set(stem, term.id);
    }
  }
  expect(clashes).toEqual([]);
});

test('whatever is referred to is the first word of an entry', () => {
  const ids = [
    ...entries.flatMap(({ term }) => [
      ...term.usual,
      term.parent,
      term.suggests,
      term.animal,
      term.course,
      term.alsoSays,
    ]),
    ...Object.entries(habits).flatMap(([kind, { borrows, plain, reads, alone }]) => [
      kind,
      ...listed(borrows),
      ...listed(plain),
      ...Object.entries({ ...reads, ...alone }).flat(),
    ]),
    ...listed(garnishes),
    ...Object.values(shorthand).flatMap((meaning) => termsOf(meaning).map(({ id }) => id)),
  ];
  expect(ids.filter((id) => id && termOf(id).isUnknown)).toEqual([]);
});

test('any jumble of words is read and searched, and a strange word always makes a difference', () => {
  const words = [
    ...entries.flatMap((entry) => entry.words),
    ...'с без по и 30 0,5 № 1/2 ( constructor __proto__ 99999999 🍕'
      .split(' ')
      .flatMap((word) => Array<string>(30).fill(word)),
  ];
  let seed = 1;
  const anyWord = (): string => words[(seed = (seed * 48_271) % 2_147_483_647) % words.length]!;
  const index = new DishIndex();
  for (let turn = 0; turn < 300; turn += 1) {
    const [name, category] = [`${anyWord()} ${anyWord()} ${anyWord()}`, anyWord()];
    const dish = readDish({ name, category });
    const strange = readDish({ name: `Ктулху ${name}`, category });
    expect(matchDish(dish, strange)?.likeness ?? 'similar', name).toBe('similar');
    expect(Object.values(dish.size).every(Number.isSafeInteger), name).toBe(true);
    index.add(dish);
    index.search(name);
  }
});
