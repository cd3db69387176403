import { randomInt, randomUUID } from 'node:crypto';
import {
  DAY,
  demoSignIn,
  endpoints,
  HOUR,
  toIso,
  type CartLine,
  type City,
  type CityDraft,
  type Dish,
  type DishDraft,
  type OptionGroup,
  type OptionGroupDraft,
  type Order,
  type PromotionDraft,
  type PromotionListing,
  type Venue,
  type VenueDraft,
} from '@yuzhny-stol/contract';
import { signIn, type Actor } from './api';

// A journey arranges its own city, venues and people, so that journeys can run side by side.

export interface ArrangedVenue<Key extends string = string> extends Venue {
  operator: Actor;
  dishes: Record<Key, Dish>;
}

type DishSketch = Omit<DishDraft, 'categoryId'> & { category?: string };

const alwaysOpen: VenueDraft['hours'] = Object.fromEntries(
  [0, 1, 2, 3, 4, 5, 6].map((day) => [day, ['00:00', '00:00']]),
);

export function newPhone(): string {
  return `+7000${randomInt(1_000_000, 10_000_000)}`;
}

export function administrator(): Promise<Actor> {
  return signIn(demoSignIn.phones.admin, 'Администратор');
}

export async function newCity(draft: Partial<CityDraft> = {}): Promise<City> {
  const body: CityDraft = { name: `Город ${randomInt(1e8, 1e9)}`, region: 'rostov', ...draft };
  return (await administrator()).call(endpoints.addCity, { body });
}

/** Has 1000 points. Without a city, the app first asks for one. */
export async function newCustomer(city?: City, name = 'Анна', phone = newPhone()): Promise<Actor> {
  const actor = await signIn(phone, name);
  if (!city) return actor;
  return { ...actor, ...(await actor.call(endpoints.editMe, { body: { cityId: city.id } })) };
}

/** Always open, with no minimum and no fee unless told otherwise, and with an operator of its own. */
export async function newVenue<Key extends string = never>(
  city: City,
  { dishes: sketches, ...draft }: Partial<VenueDraft> & { dishes?: Record<Key, DishSketch> } = {},
): Promise<ArrangedVenue<Key>> {
  const admin = await administrator();
  const venue = await admin.call(endpoints.addVenue, {
    body: {
      cityId: city.id,
      name: 'Тихий дворик',
      phone: newPhone(),
      cuisines: ['russian'],
      minOrder: 0,
      deliveryFee: 0,
      deliveryMinutes: 40,
      hours: alwaysOpen,
      ...draft,
    },
  });
  const params = { id: venue.id };
  const phone = newPhone();
  await admin.call(endpoints.linkOperator, { params, body: { phone } });
  const operator = await newCustomer(city, 'Олег', phone);

  const categoryIds: Record<string, string> = {};
  const dishes: Record<string, Dish> = {};
  for (const [key, { category = 'Горячее', ...dish }] of Object.entries<DishSketch>(
    sketches ?? {},
  )) {
    const categoryId = (categoryIds[category] ??= (
      await operator.call(endpoints.addCategory, { params, body: { name: category } })
    ).id);
    dishes[key] = await operator.call(endpoints.addDish, { params, body: { ...dish, categoryId } });
  }
  return { ...venue, operator, dishes };
}

export function newGroup(venue: ArrangedVenue, body: OptionGroupDraft): Promise<OptionGroup> {
  return venue.operator.call(endpoints.addOptionGroup, { params: { id: venue.id }, body });
}

/** Live since an hour ago and for a week, unless told otherwise. */
export function newPromotion(
  venue: ArrangedVenue,
  draft: Pick<PromotionDraft, 'title' | 'type'> & Partial<PromotionDraft>,
): Promise<PromotionListing> {
  return venue.operator.call(endpoints.addPromotion, {
    params: { id: venue.id },
    body: { startsAt: toIso(Date.now() - HOUR), endsAt: toIso(Date.now() + 7 * DAY), ...draft },
  });
}

export async function newOrder(
  customer: Actor,
  venue: Venue,
  lines: (Pick<CartLine, 'dishId'> & Partial<CartLine>)[],
  { scheduledAt }: { scheduledAt?: string } = {},
): Promise<Order> {
  const cart = {
    scheduledAt,
    venueId: venue.id,
    lines: lines.map((line) => ({ qty: 1, paidWithPoints: false, ...line })),
  };
  const { quoteHash } = await customer.call(endpoints.quote, { body: cart });
  return customer.call(endpoints.placeOrder, {
    headers: { 'idempotency-key': randomUUID() },
    body: { ...cart, quoteHash, address: { street: 'Садовая', house: '1' }, payMethod: 'cash' },
  });
}

export async function deliver(venue: ArrangedVenue, order: Pick<Order, 'id'>): Promise<void> {
  for (const status of ['accepted', 'cooking', 'on_way', 'delivered'] as const) {
    await venue.operator.call(endpoints.moveOrder, { params: { id: order.id }, body: { status } });
  }
}
