import { matchesSearch, regions, type City, type Region } from '@yuzhny-stol/contract';

/** A region's heading, or a city under it. */
export type CityRow = Region | City;

export function cityRows(cities: readonly City[], search: string): CityRow[] {
  // "ростов-на-дону" and "ростов на дону" are one search.
  const words = search.replace(/[-\u2010-\u2015]/g, ' ');
  return regions.flatMap((region) => {
    const found = cities.filter(
      (city) => city.region === region && matchesSearch(city.name, words),
    );
    return found.length > 0 ? [region, ...found] : [];
  });
}

/** The first of `pickedIds` that is still active; failing that, in Russia, the first city. */
export function preselectCity(
  cities: readonly City[],
  pickedIds: readonly (string | null)[],
  deviceRegion: string | null,
): City | undefined {
  const [picked] = pickedIds.flatMap((id) => cities.filter((city) => city.id === id));
  return picked ?? (deviceRegion === 'RU' ? cities[0] : undefined);
}
