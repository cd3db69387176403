import type { ShelfDish } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/presentation/auth/hooks/useMe';
import { useWayToCatalogue } from '@/presentation/shared/hooks/useWayToCatalogue';
import { QueryState } from '@/presentation/shared/components/query-state';
import { AppText } from '@/presentation/theme/components/app-text';
import { EmptyState } from '@/presentation/theme/components/empty-state';
import { List } from '@/presentation/theme/components/list';
import { tw } from '@/presentation/theme/lib/tailwind';
import { usePointsShelf } from '../hooks/usePoints';
import { BalanceCard } from './balance-card';
import { ShelfCard } from './shelf-card';

type Heading = 'withinReach' | 'furtherOff';

function underHeadings(dishes: ShelfDish[], balance: number): (Heading | ShelfDish)[] {
  const section = (heading: Heading, items: ShelfDish[]): (Heading | ShelfDish)[] =>
    items.length > 0 ? [heading, ...items] : [];
  return [
    ...section(
      'withinReach',
      dishes.filter(({ pointsPrice }) => pointsPrice <= balance),
    ),
    ...section(
      'furtherOff',
      dishes.filter(({ pointsPrice }) => pointsPrice > balance),
    ),
  ];
}

export function PointsShelf(): ReactElement {
  const { t } = useTranslation('points');
  const toCatalogue = useWayToCatalogue();
  const { pointsBalance } = useMe();
  const shelf = usePointsShelf();
  return (
    <QueryState query={shelf} padded>
      {(dishes) => (
        <List
          data={underHeadings(dishes, pointsBalance)}
          keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
          getItemType={(row) => typeof row}
          renderItem={({ item }) =>
            typeof item === 'string' ? (
              <AppText variant="subheading" style={tw`pt-2`}>
                {t(`shelf.${item}`)}
              </AppText>
            ) : (
              <ShelfCard dish={item} balance={pointsBalance} />
            )
          }
          ListHeaderComponent={<BalanceCard />}
          ListEmptyComponent={
            <EmptyState
              icon="sparkles-outline"
              title={t('shelf.empty')}
              message={t('shelf.emptyHint')}
              action={toCatalogue}
            />
          }
          paging={shelf}
          onRefresh={shelf.refetch}
        />
      )}
    </QueryState>
  );
}
