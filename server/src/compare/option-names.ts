import {
  foldForSearch,
  matchDish,
  readDish,
  type DishOption,
  type DishReading,
  type OptionGroup,
} from '@yuzhny-stol/contract';
import { oncePer } from '../platform/once-per';

/** An option with what its name means. */
export interface ReadOption extends DishOption {
  words: string;
  reading: DishReading;
}

/** Words that say that it is an option, and not which. */
const FILLER = /(?<![а-я])(доп|дополнительн[а-я]+|добавить|выберите|(на )?выбор)(?![а-я])/g;
const LONE_ADJECTIVE = /^[а-я-]+(ый|ий|ой|ая|яя|ое|ее|ые|ие)$/;

const plainWords = (name: string): string =>
  foldForSearch(name)
    .replace(FILLER, ' ')
    .match(/[\p{L}\p{N}-]+/gu)
    ?.join(' ') ?? name;

/** «Сырный» is a crust in one group and a sauce in another, so it is read with its group's name. */
export const readOptions = oncePer((group: OptionGroup): ReadOption[] =>
  group.options.map((option) => {
    const own = plainWords(option.name);
    const words = LONE_ADJECTIVE.test(own) ? `${own} ${plainWords(group.name)}` : own;
    return { ...option, words, reading: readDish({ name: words }) };
  }),
);

const inStockByIdentity = oncePer((group: OptionGroup) => {
  const index = new Map<string, ReadOption[]>();
  for (const option of readOptions(group).filter(({ available }) => available)) {
    const { identity } = option.reading.meaning;
    index.set(identity, [...(index.get(identity) ?? []), option]);
  }
  return index;
});

/** The group's options in stock that could pass a test below. Trying them all would be quadratic. */
export function optionsLike(wanted: ReadOption, group: OptionGroup): readonly ReadOption[] {
  return inStockByIdentity(group).get(wanted.reading.meaning.identity) ?? [];
}

export type SameOptionTest = (wanted: ReadOption, offered: ReadOption) => boolean;

const sameId: SameOptionTest = (a, b) => a.id === b.id;
const sameWords: SameOptionTest = (a, b) => a.words === b.words;
const sameMeaning: SameOptionTest = (a, b) => matchDish(a.reading, b.reading)?.likeness === 'same';

/** The surest first: all options try one test before any tries the next. */
export const sameOptionTests = [sameId, sameWords, sameMeaning];
