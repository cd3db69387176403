import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { NamedDish } from '@/core/compare/dinner';
import type { VenueColumn } from '@/core/compare/venue-columns';
import type { FoundDishes } from '@/core/dish-search/services/dish-search.service';
import { dishTitle } from '@/core/receipt/line-words';
import { QueryState } from '@/presentation/shared/components/query-state';
import { ServerPicture } from '@/presentation/shared/components/server-picture';
import { Icon } from '@/presentation/theme/components/icon';
import { ListRow } from '@/presentation/theme/components/list-row';
import { Notice } from '@/presentation/theme/components/notice';
import { Skeleton } from '@/presentation/theme/components/skeleton';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { useFoundDishes } from '../hooks/useFoundDishes';
import { useMeasureText } from '../hooks/useMeasureText';

interface DinnerSearchProps {
  text: string;
  venues: readonly VenueColumn[];
  onPick: (dish: NamedDish) => void;
}

/** What the text finds on the compared menus, each dish and size once. A tap makes it a course. */
export function DinnerSearch({ text, venues, onPick }: DinnerSearchProps): ReactElement {
  const { t } = useTranslation('compare');
  const format = useFormat();
  const measureText = useMeasureText();
  const found = useFoundDishes({ q: text, venueId: venues.map(({ id }) => id) });

  function rowsOf({ groups, items }: FoundDishes): ReactElement[] {
    return groups.flatMap((group) => {
      const dishes = items.filter(({ groupId }) => groupId === group.id);
      const [cheapest] = dishes;
      if (!cheapest) return [];
      const portion = measureText.size(group.size) ?? null;
      const servedAt = new Set(dishes.map(({ venueId }) => venueId)).size;
      const price = format.roubles(cheapest.price);
      return (
        <ListRow
          key={group.id}
          label={dishTitle(group.name, portion)}
          hint={
            servedAt > 1
              ? t('dinner.servedAt', { price, count: servedAt })
              : `${price} · ${cheapest.venue.name}`
          }
          leading={<ServerPicture path={cheapest.photoUrl} size={44} />}
          trailing={<Icon name="add-circle-outline" size={26} />}
          onPress={() => onPick({ id: cheapest.id, name: group.name, portion })}
        />
      );
    });
  }

  return (
    <QueryState query={found} skeleton={<Skeleton height={52} count={3} />}>
      {(dishes) =>
        dishes.items.length === 0 ? (
          <Notice message={t('dinner.nowhere')} />
        ) : (
          <View role="group" aria-label={t('dinner.matches')}>
            {rowsOf(dishes)}
          </View>
        )
      }
    </QueryState>
  );
}
