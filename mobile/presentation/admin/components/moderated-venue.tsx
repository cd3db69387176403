import type { Venue } from '@yuzhny-stol/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QueryState } from '@/presentation/shared/components/query-state';
import { AppText } from '@/presentation/theme/components/app-text';
import { MoreToCome } from '@/presentation/theme/components/more-to-come';
import { OptionRow } from '@/presentation/theme/components/option-row';
import { PickerField } from '@/presentation/theme/components/picker-field';
import { SearchField } from '@/presentation/theme/components/search-field';
import { Sheet } from '@/presentation/theme/components/sheet';
import { Skeleton } from '@/presentation/theme/components/skeleton';
import { useAllCities, useAllVenues } from '../hooks/useAdministered';

export type NamedVenue = Pick<Venue, 'id' | 'name'>;

interface ModeratedVenueProps {
  /** Without one, moderation lists the reviews of every venue. */
  venue: NamedVenue | undefined;
  onChange: (venue: NamedVenue | undefined) => void;
}

function VenueChoices({ venue, onChange }: ModeratedVenueProps): ReactElement {
  const { t } = useTranslation(['reviews', 'admin', 'common']);
  const [search, setSearch] = useState('');
  const venues = useAllVenues(search);
  const cities = useAllCities().data;
  return (
    <>
      <SearchField label={t('admin:venues.search')} value={search} onChangeText={setSearch} />
      <View role="radiogroup" aria-label={t('moderation.venue')}>
        <OptionRow
          label={t('moderation.allVenues')}
          selected={!venue}
          onPress={() => onChange(undefined)}
        />
        {venues.data?.map(({ id, name, cityId }) => (
          <OptionRow
            key={id}
            label={name}
            hint={cities?.find((city) => city.id === cityId)?.name}
            selected={id === venue?.id}
            onPress={() => onChange({ id, name })}
          />
        ))}
      </View>
      <QueryState query={venues} skeleton={<Skeleton height={44} count={4} />}>
        {(found) =>
          found.length === 0 ? (
            <AppText tone="muted" centred>
              {t('common:nothingFound')}
            </AppText>
          ) : (
            venues.hasNextPage && <MoreToCome paging={venues} />
          )
        }
      </QueryState>
    </>
  );
}

/** Picks the venue whose reviews are listed. The server searches, as there may be thousands. */
export function ModeratedVenue({ venue, onChange }: ModeratedVenueProps): ReactElement {
  const { t } = useTranslation('reviews');
  const [open, setOpen] = useState(false);
  return (
    <PickerField
      label={t('moderation.venue')}
      shown={venue?.name ?? t('moderation.allVenues')}
      onPress={() => setOpen(true)}
    >
      <Sheet open={open} onClose={() => setOpen(false)} title={t('moderation.venue')}>
        <VenueChoices
          venue={venue}
          onChange={(picked) => {
            onChange(picked);
            setOpen(false);
          }}
        />
      </Sheet>
    </PickerField>
  );
}
