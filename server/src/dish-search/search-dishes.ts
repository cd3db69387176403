import {
  needsChoice,
  readDish,
  splitPortion,
  unitPriceOf,
  type DishGroup,
  type EndpointInput,
  type EndpointResult,
  type endpoints,
  type Found,
  type FoundDish,
  type Meaning,
} from '@yuzhny-stol/contract';
import { digest } from '../platform/digest';
import { jsonBytes, listJson, type JsonBytes } from '../platform/json-bytes';
import { oncePer } from '../platform/once-per';
import { toVenueBrief } from '../venues/venue-rows';
import type { CityMenus } from './city-menus';
import { cheapestOf, gatherSameDishes, splitBySize } from './group-dishes';
import type { IndexedDish, VenueMenu } from './venue-menu';

type Search = EndpointInput<typeof endpoints.searchDishes>['query'];
type Results = EndpointResult<typeof endpoints.searchDishes>;
type Group = Omit<DishGroup, 'name' | 'dishCount'> & {
  namedAfter: IndexedDish;
  dishes: IndexedDish[];
};

const MOST_ITEMS = 30;
/** Across a city, fewer dishes leave room to show several venues for each. */
const MOST_DISHES = 10;
const MOST_GROUPS = 20;
const MOST_OF_ONE_GROUP = 200;

function searchVenues(city: CityMenus, q: string, venueIds: string[]): Found<IndexedDish> {
  const byMeaning = new Map<Meaning, IndexedDish[]>();
  for (const dish of [...new Set(venueIds)].flatMap((id) => city.menus.get(id)?.dishes ?? [])) {
    const alike = byMeaning.get(dish.meaning);
    if (alike) alike.push(dish);
    else byMeaning.set(dish.meaning, [dish]);
  }
  return city.index.search(q, ({ meaning }) => byMeaning.get(meaning) ?? []);
}

/** Whole dishes, with all their sizes, for as long as there is room. */
function findGroups(city: CityMenus, { q, venueId: venueIds = [] }: Search): Group[] {
  const isCityWide = venueIds.length === 0;
  const found = isCityWide ? city.index.search(q) : searchVenues(city, q, venueIds);
  const room = isCityWide ? MOST_GROUPS : MOST_ITEMS;
  const groups: Group[] = [];
  for (const same of gatherSameDishes(found.hits, isCityWide ? MOST_DISHES : MOST_ITEMS)) {
    const sizes = splitBySize(same, found).slice(0, room);
    if (groups.length + sizes.length > room) break;
    const dishKey = digest(same.key).slice(0, 10);
    const namedAfter = same.hits[0]?.dishes[0] as IndexedDish;
    for (const { key, size, dishes } of sizes) {
      groups.push({ id: `${dishKey}.${key}`, dishKey, namedAfter, size, dishes });
    }
  }
  return groups;
}

/** How many of each group fit in the answer, if each gets one more in turn. */
function shareOut(groups: readonly Group[], room: number): number[] {
  const counts = groups.map(() => 0);
  for (let round = 0, left = room; round < room && left > 0; round += 1) {
    groups.forEach(({ dishes }, at) => {
      if (left === 0 || round >= dishes.length) return;
      counts[at] = round + 1;
      left -= 1;
    });
  }
  return counts;
}

/** Opening hours are most of an item, and the same in every answer. */
const venueJson = oncePer(({ venue: { row } }: VenueMenu) =>
  jsonBytes({
    venueId: row.id,
    venue: { ...toVenueBrief(row), deliveryMinutes: row.deliveryMinutes },
  }),
);

function ownFields(dish: IndexedDish, groupId: string): Omit<FoundDish, 'venue' | 'venueId'> {
  return Object.assign(dish.unpack(), {
    available: true,
    needsChoice: needsChoice(dish.groups),
    size: dish.size,
    unitPrice: unitPriceOf(dish.price, dish.size),
    groupId,
  });
}

/** «Индейка» means dumplings only under its heading, so then the heading comes along. */
const standaloneName = oncePer((dish: IndexedDish): string => {
  const { name: fullName, categoryName } = dish.unpack();
  const { name } = splitPortion(fullName);
  const standsAlone = readDish({ name }).meaning.identity === dish.meaning.identity;
  return standsAlone ? name : `${categoryName}: ${name}`;
});

export function searchCity(city: CityMenus, search: Search): JsonBytes<Results> {
  const found = findGroups(city, search);
  const groups = search.groupId ? found.filter(({ id }) => id === search.groupId) : found;
  const counts = shareOut(groups, search.groupId ? MOST_OF_ONE_GROUP : MOST_ITEMS);
  const shown = groups.map(({ dishes }, at) => cheapestOf(dishes, counts[at] ?? 0));
  const items = groups.flatMap(({ id }, at) =>
    (shown[at] ?? []).map((dish) => ({ ready: venueJson(dish.menu), more: ownFields(dish, id) })),
  );
  return listJson(items, {
    groups: groups.map(({ id, dishKey, namedAfter, size, dishes }) => ({
      id,
      dishKey,
      name: standaloneName(namedAfter),
      size,
      dishCount: dishes.length,
    })),
  });
}
