import type { Venue } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { AppText } from '@/presentation/theme/components/app-text';
import { VenueIdentity } from '@/presentation/venue-facts/components/venue-identity';
import { VenueTerms } from '@/presentation/venue-facts/components/venue-terms';
import { useTodaysHours } from '@/presentation/venue-facts/hooks/useOpeningText';

/** A longer name is set smaller, or it would push the menu off a small screen. */
const SHORT_NAME = 18;

/** What the catalogue also knows of a venue: who it is, and its terms. */
export function VenueHead({ venue }: { venue: Venue }): ReactElement {
  const today = useTodaysHours(venue);
  return (
    <>
      <VenueIdentity venue={venue}>
        <AppText variant={venue.name.length > SHORT_NAME ? 'subheading' : 'heading'} aria-level={1}>
          {venue.name}
        </AppText>
      </VenueIdentity>
      <VenueTerms venue={venue} todaysHours={today} />
    </>
  );
}
