import { matchesSearch, type VenueListing } from '@yuzhny-stol/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { foundCards, type FoundCard } from '@/core/dish-search/found-cards';
import { useFoundDishes } from '@/presentation/compare/hooks/useFoundDishes';
import { useOnline } from '@/presentation/connection/hooks/useOnline';
import { FoundDishCard } from '@/presentation/dish-search/components/found-dish-card';
import { errorMessage } from '@/presentation/shared/lib/errors';
import { EmptyState } from '@/presentation/theme/components/empty-state';
import { List } from '@/presentation/theme/components/list';
import { Notice } from '@/presentation/theme/components/notice';
import { SegmentedTabs } from '@/presentation/theme/components/segmented-tabs';
import { Skeleton } from '@/presentation/theme/components/skeleton';
import { useTopOnChange } from '@/presentation/theme/hooks/useTopOnChange';
import { VenueCard } from './venue-card';

type Result = FoundCard | VenueListing;
type Kind = 'dishes' | 'venues';

interface SearchResultsProps {
  text: string;
  venues: readonly VenueListing[];
  onClear: () => void;
}

/** The city's dishes and venues that a text finds. Venues are found on the device, so offline too. */
export function SearchResults({ text, venues, onClear }: SearchResultsProps): ReactElement {
  const { t } = useTranslation(['dishSearch', 'common']);
  const online = useOnline();
  const found = useFoundDishes({ q: text });
  const [chosen, setChosen] = useState<Kind>();

  const cuisinesOf = (venue: VenueListing): string[] =>
    venue.cuisines.map((id) => t(`common:cuisine.${id}`));
  const results: Record<Kind, Result[]> = {
    dishes: online && found.data ? foundCards(found.data) : [],
    venues: venues.filter((venue) =>
      matchesSearch([venue.name, ...cuisinesOf(venue)].join(' '), text),
    ),
  };
  const kinds = (['dishes', 'venues'] as const).filter((kind) => results[kind].length > 0);
  const waiting = online && !found.data && !found.error;
  const kind = kinds.find((one) => one === chosen) ?? kinds[0] ?? 'dishes';
  const list = useTopOnChange<Result>(`${kind} ${text}`);

  return (
    <List
      ref={list}
      data={waiting ? [] : results[kind]}
      keyExtractor={(result) => ('sizes' in result ? result.key : result.id)}
      getItemType={() => kind}
      keyboardDismissMode="on-drag"
      renderItem={({ item }) =>
        'sizes' in item ? (
          <FoundDishCard card={item} query={text} />
        ) : (
          <VenueCard venue={item} wantsFreeDelivery={false} />
        )
      }
      ListHeaderComponent={
        <>
          {!online && <Notice icon="cloud-offline-outline" message={t('offline')} />}
          {online && found.error && (
            <Notice
              tone="danger"
              title={t('failed')}
              message={errorMessage(found.error)}
              action={{ label: t('common:retry'), onPress: () => found.refetch() }}
            />
          )}
          {kinds.length > 1 && (
            <SegmentedTabs
              label={t('kinds.label')}
              options={kinds.map((value) => ({
                value,
                label: t(`kinds.${value}`),
                count: results[value].length,
              }))}
              value={kind}
              onChange={setChosen}
            />
          )}
        </>
      }
      ListEmptyComponent={
        waiting ? (
          <Skeleton height={240} count={2} />
        ) : online && found.data ? (
          <EmptyState
            icon="search-outline"
            title={t('nothing')}
            message={t('nothingHint')}
            action={{ label: t('toCatalogue'), onPress: onClear }}
          />
        ) : null
      }
    />
  );
}
