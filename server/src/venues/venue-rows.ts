import type { StaffVenue, Venue, VenueBrief } from '@yuzhny-stol/contract';
import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { jsonObject } from '../database/json';
import { cities } from '../database/tables/cities';
import { venueOperators, venues } from '../database/tables/venues';

export type VenueRow = Omit<StaffVenue, 'ratingAvg' | 'reviewCount'> & { starCounts: number[] };

const cityOfVenue = eq(cities.id, venues.cityId);
const linkToVenue = eq(venueOperators.venueId, venues.id);

/** Customers see it, and can call it. */
export const isListed: SQL<boolean> = sql`(${venues.active} and (select ${cities.active} from ${cities} where ${cityOfVenue}))`;

/** Online orders also need someone to answer them. */
export const takesOrders: SQL<boolean> = sql`(${isListed} and exists(select from ${venueOperators} where ${linkToVenue}))`;

const { lastAutomaticPauseAt, ...rowColumns } = getTableColumns(venues);

export const venueRowJson: SQL<VenueRow> = jsonObject({ ...rowColumns, takesOrders });

/** Rounded half up to one decimal, in integers: 87 stars over 20 reviews is 4.4. */
function ratingOf(starCounts: number[]): Pick<Venue, 'ratingAvg' | 'reviewCount'> {
  const reviewCount = starCounts.reduce((sum, count) => sum + count, 0);
  const stars = starCounts.reduce((sum, count, index) => sum + count * (index + 1), 0);
  const tenths = Math.floor((20 * stars + reviewCount) / (2 * reviewCount));
  return { ratingAvg: reviewCount > 0 ? tenths / 10 : null, reviewCount };
}

export function toVenue({ starCounts, seller, pausedAutomatically, ...venue }: VenueRow): Venue {
  const { ratingAvg, reviewCount } = ratingOf(starCounts);
  return { ratingAvg, reviewCount, ...venue };
}

export function toStaffVenue(row: VenueRow): StaffVenue {
  return { seller: row.seller, pausedAutomatically: row.pausedAutomatically, ...toVenue(row) };
}

export function toVenueBrief(venue: VenueBrief): VenueBrief {
  const { id, name, logoUrl, minOrder, deliveryFee } = venue;
  const { takesOrders, hours, closedDates, pausedUntil } = venue;
  return { id, name, logoUrl, minOrder, deliveryFee, takesOrders, hours, closedDates, pausedUntil };
}
