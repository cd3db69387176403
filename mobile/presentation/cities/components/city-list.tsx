import type { City } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cityRows } from '@/core/cities/city-choice';
import { AppText } from '@/presentation/theme/components/app-text';
import { EmptyState } from '@/presentation/theme/components/empty-state';
import { List } from '@/presentation/theme/components/list';
import { Notice } from '@/presentation/theme/components/notice';
import { OptionRow } from '@/presentation/theme/components/option-row';
import { tw } from '@/presentation/theme/lib/tailwind';
import { SignupBonus } from './signup-bonus';

interface CityListProps {
  cities: City[];
  /** The user is here because the service has left their city. */
  retired: boolean;
  search: string;
  selectedId: string | undefined;
  onPick: (city: City) => void;
}

export function CityList({
  cities,
  retired,
  search,
  selectedId,
  onPick,
}: CityListProps): ReactElement {
  const { t } = useTranslation(['cities', 'common']);
  return (
    <View role="radiogroup" aria-label={t('title')} style={tw`flex-1`}>
      <List
        // Each search starts from the top.
        key={search}
        data={cityRows(cities, search)}
        extraData={selectedId}
        separator="none"
        keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
        getItemType={(row) => typeof row}
        ListHeaderComponentStyle={tw`gap-3 pt-1`}
        ListHeaderComponent={
          search ? null : (
            <>
              {retired && (
                <Notice tone="warning" title={t('retired.title')} message={t('retired.message')} />
              )}
              <SignupBonus />
              <AppText variant="detail" tone="muted">
                {t('regionsNote')}
              </AppText>
            </>
          )
        }
        ListEmptyComponent={
          <EmptyState icon="location-outline" title={t('notFound')} message={t('regionsNote')} />
        }
        renderItem={({ item: row }) =>
          typeof row === 'string' ? (
            <AppText variant="subheading" style={tw`pb-1 pt-5`}>
              {t(`common:region.${row}`)}
            </AppText>
          ) : (
            <OptionRow
              label={row.name}
              selected={row.id === selectedId}
              onPress={() => onPick(row)}
            />
          )
        }
      />
    </View>
  );
}
