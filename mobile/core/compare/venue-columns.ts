import type { ComparedVenue, VenueListing } from '@yuzhny-stol/contract';

type Profile = ComparedVenue['venue'];

/** Known only from the catalogue, a venue lacks its spread of stars and its dishes for points. */
export type VenueColumn = VenueListing & Partial<Profile>;

interface Answer<Item> {
  items: readonly Item[] | undefined;
  receivedAt: number;
}

/** What two cached answers know of a venue. Where they disagree, the later one is right. */
export function venueColumn(
  id: string,
  catalogue: Answer<VenueListing>,
  profiles: Answer<Profile>,
): VenueColumn | undefined {
  const listing = catalogue.items?.find((venue) => venue.id === id);
  const profile = profiles.items?.find((venue) => venue.id === id);
  return listing && catalogue.receivedAt > profiles.receivedAt
    ? { ...profile, ...listing }
    : (profile ?? listing);
}
