import { dishCards } from '@yuzhny-stol/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useVenuePage } from '@/presentation/venue-facts/hooks/useVenuePage';
import { DishEditor } from '@/presentation/menu-editor/components/dish-editor';
import { QueryState } from '@/presentation/shared/components/query-state';
import { useFirstSeen } from '@/presentation/staff/hooks/useFirstSeen';
import { useOnceFresh } from '@/presentation/staff/hooks/useOnceFresh';
import { useOperatedVenue } from '@/presentation/staff/hooks/useOperatedVenue';
import { EmptyState } from '@/presentation/theme/components/empty-state';
import { Screen } from '@/presentation/theme/layout/screen';

export function DishEditorScreen(): ReactElement {
  const { t } = useTranslation('menuEditor');
  const params = useLocalSearchParams<{ venueId?: string; categoryId?: string; dishId?: string }>();
  const operated = useOperatedVenue();
  const page = useVenuePage(params.venueId ?? operated.venueId);
  const fresh = useOnceFresh(page);
  const isAsked = ({ id }: { id: string }): boolean => id === params.dishId;
  const section = fresh.data?.categories.find(({ dishes }) => dishes.some(isAsked));
  const sizes = useFirstSeen(dishCards(section?.dishes ?? []).find((card) => card.some(isAsked)));

  if (page.data && (sizes || !params.dishId)) {
    return <DishEditor venue={page.data} sizes={sizes} categoryId={params.categoryId} />;
  }
  return (
    <Screen title={t('dish.title')} back>
      <QueryState query={fresh}>
        {() => <EmptyState icon="restaurant-outline" title={t('dish.gone')} />}
      </QueryState>
    </Screen>
  );
}
