import { useRecyclingState } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { bestValues } from '@/core/compare/best-values';
import type { FoundCard } from '@/core/dish-search/found-cards';
import { useFoundDishes } from '@/presentation/compare/hooks/useFoundDishes';
import { useMeasureText } from '@/presentation/compare/hooks/useMeasureText';
import { ServerPicture } from '@/presentation/shared/components/server-picture';
import { errorMessage } from '@/presentation/shared/lib/errors';
import { AppText } from '@/presentation/theme/components/app-text';
import { Button } from '@/presentation/theme/components/button';
import { Card } from '@/presentation/theme/components/card';
import { Chip } from '@/presentation/theme/components/chip';
import { Notice } from '@/presentation/theme/components/notice';
import { tw } from '@/presentation/theme/lib/tailwind';
import { FoundDishRow } from './found-dish-row';

const FIRST_ROWS = 3;
const MORE_ROWS = 10;

interface FoundDishCardProps {
  card: FoundCard;
  /** What found it, which the rest of a long group is asked for with. */
  query: string;
}

/** One dish across the city: a chip for each size, and that size's venues, the cheapest first. */
export function FoundDishCard({ card, query }: FoundDishCardProps): ReactElement {
  const { t } = useTranslation('dishSearch');
  const measureText = useMeasureText();
  const [view, setView] = useRecyclingState({ sizeId: card.best.id, rows: FIRST_ROWS }, [
    card.best.id,
  ]);
  const size = card.sizes.find(({ id }) => id === view.sizeId) ?? card.best;
  const wantsRest = Math.min(view.rows, size.dishCount) > size.dishes.length;
  const rest = useFoundDishes(wantsRest ? { q: query, groupId: size.id } : null);
  const whole = rest.data?.items.filter(({ groupId }) => groupId === size.id) ?? [];
  const dishes = whole.length > 0 ? whole : size.dishes;
  const shown = dishes.slice(0, view.rows);
  const hidden = (whole.length > 0 ? whole.length : size.dishCount) - shown.length;
  const sizeLabel = measureText.size(size.size);
  const cheapest = bestValues(
    dishes.map(({ price }) => price),
    'lower',
  );
  const per = dishes.find(({ unitPrice }) => unitPrice)?.unitPrice?.per;
  const bestValue = bestValues(
    dishes.map(({ unitPrice }) => (unitPrice?.per === per ? unitPrice?.price : null)),
    'lower',
  );
  const photoUrl = card.sizes.flatMap((one) => one.dishes).find((dish) => dish.photoUrl)?.photoUrl;
  const title = card.best.name;

  return (
    <Card rows role="group" aria-label={title}>
      <View style={tw`gap-2 py-3`}>
        <View style={tw`flex-row items-center gap-3`}>
          <ServerPicture path={photoUrl} size={56} />
          <View style={tw`flex-1`}>
            <AppText variant="subheading" aria-level={2}>
              {title}
            </AppText>
            <AppText variant="detail" tone="muted">
              {[sizeLabel, t('choices', { count: size.dishCount })].filter(Boolean).join(' · ')}
            </AppText>
          </View>
        </View>
        {card.sizes.length > 1 && (
          <View role="group" aria-label={t('sizes')} style={tw`flex-row flex-wrap gap-x-2`}>
            {card.sizes.map(({ id, size: measures }) => (
              <Chip
                key={id}
                label={measureText.size(measures) ?? t('size.unknown')}
                selected={id === size.id}
                onPress={() => setView({ sizeId: id, rows: FIRST_ROWS })}
              />
            ))}
          </View>
        )}
      </View>
      {shown.map((dish, place) => (
        <FoundDishRow
          key={dish.id}
          dish={dish}
          title={title}
          cheapest={cheapest[place] ?? false}
          bestValue={bestValue[place] ?? false}
        />
      ))}
      {rest.error && <Notice tone="danger" message={errorMessage(rest.error)} />}
      {hidden > 0 && (
        <Button
          label={t('more', { count: hidden })}
          variant="secondary"
          size="small"
          loading={rest.isFetching && whole.length === 0}
          onPress={() => {
            setView({ sizeId: size.id, rows: view.rows + MORE_ROWS });
            if (rest.error) void rest.refetch();
          }}
          style={tw`mb-3 mt-1`}
        />
      )}
    </Card>
  );
}
