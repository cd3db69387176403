import type { Venue, VenueBrief } from '@yuzhny-stol/contract';
import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { jsonObject } from '../database/json';
import { cities } from '../database/tables/cities';
import { venues } from '../database/tables/venues';

export type VenueRow = typeof venues.$inferSelect;
export const venueRowJson: SQL<VenueRow> = jsonObject(getTableColumns(venues));

const cityOfVenue = eq(cities.id, venues.cityId);
export const takesOrders: SQL<boolean> = sql`(${venues.active} and (select ${cities.active} from ${cities} where ${cityOfVenue}))`;

/** Rounded half up to one decimal, in integers: 87 stars over 20 reviews is 4.4. */
function ratingOf(starCounts: number[]): Pick<Venue, 'ratingAvg' | 'reviewCount'> {
  const reviewCount = starCounts.reduce((sum, count) => sum + count, 0);
  const stars = starCounts.reduce((sum, count, index) => sum + count * (index + 1), 0);
  const tenths = Math.floor((20 * stars + reviewCount) / (2 * reviewCount));
  return { ratingAvg: reviewCount > 0 ? tenths / 10 : null, reviewCount };
}

export function toVenue({ starCounts, ...venue }: VenueRow): Venue {
  const { ratingAvg, reviewCount } = ratingOf(starCounts);
  return { ratingAvg, reviewCount, ...venue };
}

export function toVenueBrief({
  id,
  name,
  logoUrl,
  minOrder,
  deliveryFee,
  hours,
}: VenueBrief): VenueBrief {
  return { id, name, logoUrl, minOrder, deliveryFee, hours };
}
