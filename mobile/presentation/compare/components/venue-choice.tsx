import { matchesSearch, type VenueListing } from '@yuzhny-stol/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { VenueColumn } from '@/core/compare/venue-columns';
import { useCatalogue } from '@/presentation/venue-facts/hooks/useCatalogue';
import { PagedRows } from '@/presentation/shared/components/paged-rows';
import { QueryState } from '@/presentation/shared/components/query-state';
import { VenueLogo } from '@/presentation/shared/components/venue-logo';
import { ListRow } from '@/presentation/theme/components/list-row';
import { SearchField } from '@/presentation/theme/components/search-field';

interface VenueChoiceProps {
  label: string;
  compared: readonly VenueColumn[];
  onPick: (venue: VenueListing) => void;
}

/** The city's other venues. Those of the same cuisines come first, as they are worth comparing. */
export function VenueChoice({ label, compared, onPick }: VenueChoiceProps): ReactElement {
  const { t } = useTranslation(['common', 'compare']);
  const catalogue = useCatalogue();
  const [text, setText] = useState('');
  const cuisines = compared.flatMap((venue) => venue.cuisines);
  const likeness = (venue: VenueListing): number =>
    cuisines.filter((cuisine) => venue.cuisines.includes(cuisine)).length;
  const cuisinesOf = (venue: VenueListing): string =>
    venue.cuisines.map((id) => t(`cuisine.${id}`)).join(', ');

  return (
    <QueryState query={catalogue}>
      {(venues) => {
        const others = venues
          .filter(({ id }) => !compared.some((venue) => venue.id === id))
          .filter((venue) => matchesSearch(`${venue.name} ${cuisinesOf(venue)}`, text))
          .sort((a, b) => likeness(b) - likeness(a));
        return (
          <>
            <SearchField
              label={label}
              hideLabel={false}
              placeholder={t('compare:column.search')}
              value={text}
              onChangeText={setText}
            />
            <PagedRows key={text} items={others}>
              {(venue) => (
                <ListRow
                  key={venue.id}
                  label={venue.name}
                  hint={cuisinesOf(venue)}
                  leading={<VenueLogo path={venue.logoUrl} size={44} />}
                  onPress={() => onPick(venue)}
                />
              )}
            </PagedRows>
          </>
        );
      }}
    </QueryState>
  );
}
