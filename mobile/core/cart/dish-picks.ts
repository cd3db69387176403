import { menuNameKey, type DishOption, type OptionGroup } from '@yuzhny-stol/contract';

export function pickedIn({ options }: OptionGroup, pickedIds: readonly string[]): DishOption[] {
  return options.filter(({ id }) => pickedIds.includes(id));
}

/** The picks after a tap on an option. In a group of one it takes the other's place. */
export function afterTapOn(
  optionId: string,
  group: OptionGroup,
  pickedIds: readonly string[],
): string[] {
  const picked = pickedIn(group, pickedIds).map(({ id }) => id);
  if (group.max === 1) {
    const undone = picked.includes(optionId) && group.min === 0;
    return [...pickedIds.filter((id) => !picked.includes(id)), ...(undone ? [] : [optionId])];
  }
  if (picked.includes(optionId)) return pickedIds.filter((id) => id !== optionId);
  return picked.length < group.max ? [...pickedIds, optionId] : [...pickedIds];
}

/**
 * The picks on another size. Venues price extras by size, in a group for each, so a pick follows
 * its name into such a group. One that was free never becomes one that is paid for.
 */
export function picksOnOtherSize(
  pickedIds: readonly string[],
  from: readonly OptionGroup[],
  to: readonly OptionGroup[],
): string[] {
  const left = from.filter((group) => !to.includes(group));
  const homeless = left.flatMap((group) => pickedIn(group, pickedIds));
  const wasPicked = ({ name, price }: DishOption): boolean =>
    homeless.some(
      (old) => menuNameKey(old.name) === menuNameKey(name) && (old.price > 0 || price === 0),
    );
  return to
    .flatMap((group) =>
      from.includes(group)
        ? pickedIn(group, pickedIds)
        : group.options.filter(wasPicked).slice(0, group.max),
    )
    .map(({ id }) => id);
}
