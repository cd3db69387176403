import type { DishOption, OptionGroup } from '@yuzhny-stol/contract';
import {
  optionsLike,
  readOptions,
  sameOptionTests,
  type ReadOption,
  type SameOptionTest,
} from './option-names';

/** An option of the dish that was asked for. */
export interface WantedOption extends ReadOption {
  /** It answers a required choice. Any other is an extra. */
  required: boolean;
}

export interface OptionChoice {
  options: DishOption[];
  /** Those of `options` that were taken as the cheapest of a required group. */
  defaults: DishOption[];
  missing: WantedOption[];
  /** Something that the customer added, or paid for, has nothing in its place. */
  lacksExtra: boolean;
}

const plain: OptionChoice = { options: [], defaults: [], missing: [], lacksExtra: false };

/** A group's first `min` picks answer it, and the rest are extras. Unknown ids are left out. */
export function wantedOptions(
  groups: readonly OptionGroup[],
  optionIds: readonly string[] = [],
): WantedOption[] {
  if (optionIds.length === 0) return [];
  const picked = new Set(optionIds);
  return groups.flatMap((group) =>
    readOptions(group)
      .filter(({ id }) => picked.has(id))
      .map((option, place) => ({ ...option, required: place < group.min })),
  );
}

interface Filling {
  group: OptionGroup;
  taken: DishOption[];
}

function takeMatch(
  fillings: readonly Filling[],
  wanted: WantedOption,
  isSame: SameOptionTest,
): boolean {
  // «Терияки» may be both a wok's sauce and an extra cup of it.
  const inRole = ({ group }: Filling): number => Number(group.min > 0 === wanted.required);
  const open = fillings.filter(({ group, taken }) => taken.length < group.max);
  for (const { group, taken } of open.sort((a, b) => inRole(b) - inRole(a))) {
    const option = optionsLike(wanted, group).find(
      (offered) => !taken.includes(offered) && isSame(wanted, offered),
    );
    if (!option) continue;
    taken.push(option);
    return true;
  }
  return false;
}

function takeCheapest({ group, taken }: Filling): DishOption[] {
  const lacking = group.min - taken.length;
  if (lacking <= 0) return [];
  return readOptions(group)
    .filter((option) => option.available && !taken.includes(option))
    .sort((a, b) => a.price - b.price)
    .slice(0, lacking);
}

/** The wanted options on a dish with these groups: the matching ones, then the cheapest required. */
export function chooseOptions(
  wanted: readonly WantedOption[],
  groups: readonly OptionGroup[],
): OptionChoice {
  if (wanted.length === 0 && groups.length === 0) return plain;
  const fillings = groups.map((group): Filling => ({ group, taken: [] }));
  let missing = [...wanted];
  for (const isSame of sameOptionTests) {
    missing = missing.filter((option) => !takeMatch(fillings, option, isSame));
  }
  const defaults = fillings.flatMap(takeCheapest);
  const paidChoices = missing.filter(({ required, price }) => required && price > 0);
  return {
    options: [...fillings.flatMap(({ taken }) => taken), ...defaults],
    defaults,
    missing,
    lacksExtra: missing.some(({ required }) => !required) || paidChoices.length > defaults.length,
  };
}
