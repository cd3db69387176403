import { onlineManager } from '@tanstack/react-query';
import { SECOND, type IncomingOrder } from '@yuzhny-stol/contract';
import { useEffect, useState } from 'react';
import { displacesAnOrder, firstDifference, isOrder, type Place } from '@/core/incoming/places';

/** Long enough for a finger that is on its way to land, and for the next tap of a run. */
export const STILL_FOR = 3 * SECOND;
/** Long enough to see that a place holds something else. */
export const TIME_TO_NOTICE = 0.8 * SECOND;

export interface StillPlaces {
  places: Place[];
  /** The list stands as it did, though orders have come, gone or changed their group. */
  held: boolean;
  /** Orders that wait for a place. */
  arrivals: IncomingOrder[];
  /** Orders that have ended, and keep their place for now. */
  endedIds: string[];
  /** Orders that have only just taken their place or their status. They take no tap yet. */
  freshIds: string[];
  /** Call it at each touch of the list. */
  hold: () => void;
}

const stateOf = (place: Place): string => (isOrder(place) ? place.id + place.status : place.id);

function freshIn(next: Place[], shown: Place[]): string[] {
  const unmoved = new Set(shown.slice(0, firstDifference(shown, next)).map(stateOf));
  return next.filter((place) => !unmoved.has(stateOf(place))).map(({ id }) => id);
}

/** Keeps orders from moving under the finger: the list is rearranged only after a quiet moment. */
export function useStillPlaces(wanted: Place[]): StillPlaces {
  const [shown, setShown] = useState({ places: wanted, freshIds: [] as string[] });
  const [released, setReleased] = useState(false);
  const [touches, setTouches] = useState(0);

  const held = !released && displacesAnOrder(shown.places, wanted);
  const current = new Map(wanted.filter(isOrder).map((order) => [order.id, order]));
  const places = held ? shown.places.map((place) => current.get(place.id) ?? place) : wanted;

  if (released) setReleased(false);
  if (places.map(stateOf).join() !== shown.places.map(stateOf).join()) {
    const freshIds = new Set([...shown.freshIds, ...freshIn(places, shown.places)]);
    setShown({ places, freshIds: [...freshIds] });
  }

  useEffect(() => {
    if (!held) return;
    const timer = setTimeout(() => setReleased(true), STILL_FOR);
    return () => clearTimeout(timer);
  }, [held, touches]);

  useEffect(() => {
    if (shown.freshIds.length === 0) return;
    const timer = setTimeout(() => setShown((last) => ({ ...last, freshIds: [] })), TIME_TO_NOTICE);
    return () => clearTimeout(timer);
  }, [shown.freshIds]);

  // The offline banner stands above the list, so every order moves just as its button wakes.
  useEffect(
    () =>
      onlineManager.subscribe(() =>
        setShown((last) => ({ ...last, freshIds: last.places.map(({ id }) => id) })),
      ),
    [],
  );

  const placedIds = places.filter(isOrder).map(({ id }) => id);
  return {
    places,
    held,
    arrivals: [...current.values()].filter(({ id }) => !placedIds.includes(id)),
    endedIds: placedIds.filter((id) => !current.has(id)),
    freshIds: shown.freshIds,
    hold: () => setTouches((count) => count + 1),
  };
}
