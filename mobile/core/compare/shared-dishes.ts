import { foldForSearch, splitPortion, type VenuePage } from '@yuzhny-stol/contract';

/** Names to start a search from: those on the most menus, then those that lead their sections. */
export function sharedDishNames(venues: readonly Pick<VenuePage, 'id' | 'categories'>[]): string[] {
  const listed = venues.flatMap(({ id, categories }) =>
    categories.flatMap(({ dishes }) =>
      dishes.flatMap(({ name, available }, place) =>
        available ? { id, name: splitPortion(name).name, place } : [],
      ),
    ),
  );
  const found = new Map<string, { name: string; venueIds: Set<string> }>();
  for (const { id, name } of listed.sort((a, b) => a.place - b.place)) {
    // «Ролл «Филадельфия»» is the next menu's «Филадельфия».
    const key = foldForSearch(name.match(/«(.+)»$/)?.[1] ?? name);
    const entry = found.get(key) ?? { name, venueIds: new Set() };
    if (name.length < entry.name.length) entry.name = name;
    entry.venueIds.add(id);
    found.set(key, entry);
  }
  return [...found.values()]
    .filter(({ venueIds }) => venueIds.size > 1)
    .sort((a, b) => b.venueIds.size - a.venueIds.size)
    .map(({ name }) => name);
}
