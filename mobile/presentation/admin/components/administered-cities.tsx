import type { City } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { editCity } from '@/core/admin/services/cities.service';
import { cityRows } from '@/core/cities/city-choice';
import { showError } from '@/presentation/shared/lib/errors';
import { useConfirmedWrite } from '@/presentation/staff/hooks/useConfirmedWrite';
import { useStaffWrite } from '@/presentation/staff/hooks/useStaffWrite';
import { AppText } from '@/presentation/theme/components/app-text';
import { Button } from '@/presentation/theme/components/button';
import { EmptyState } from '@/presentation/theme/components/empty-state';
import { Icon } from '@/presentation/theme/components/icon';
import { List } from '@/presentation/theme/components/list';
import { Tap } from '@/presentation/theme/components/tap';
import { tw } from '@/presentation/theme/lib/tailwind';

interface AdministeredCityProps {
  city: City;
  onRename: (city: City) => void;
}

function AdministeredCity({ city, onRename }: AdministeredCityProps): ReactElement {
  const { t } = useTranslation(['admin', 'cities']);
  const { id, name, active } = city;
  const restore = useStaffWrite(() => editCity(id, { active: true }));
  const retire = useConfirmedWrite({
    title: t('cities.retireTitle', { name }),
    message: t('cities.retireMessage'),
    confirmLabel: t('cities.retireConfirm'),
    write: () => editCity(id, { active: false }),
  });
  const action = t(active ? 'cities.retire' : 'cities.restore');
  return (
    <View style={tw`flex-row flex-wrap items-center justify-end gap-x-2 py-1`}>
      <Tap
        aria-label={t('cities:renameNamed', { name })}
        onPress={() => onRename(city)}
        style={tw`min-h-11 max-w-full grow flex-row items-center gap-2 rounded-lg`}
      >
        <View style={tw`shrink`}>
          <AppText>{name}</AppText>
          {!active && (
            <AppText variant="detail" tone="muted">
              {t('cities.retired')}
            </AppText>
          )}
        </View>
        <Icon name="pencil-outline" size={16} tone="muted" />
      </Tap>
      <Button
        label={action}
        aria-label={`${action}: ${name}`}
        variant={active ? 'secondary' : 'primary'}
        size="small"
        loading={retire.isPending || restore.isPending}
        onPress={active ? retire.ask : () => restore.mutate(undefined, { onError: showError })}
      />
    </View>
  );
}

interface AdministeredCitiesProps {
  cities: City[];
  search: string;
  onRename: (city: City) => void;
  onRefresh: () => Promise<unknown>;
}

export function AdministeredCities({
  cities,
  search,
  onRename,
  onRefresh,
}: AdministeredCitiesProps): ReactElement {
  const { t } = useTranslation(['cities', 'common']);
  return (
    <List
      data={cityRows(cities, search)}
      separator="line"
      keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
      getItemType={(row) => typeof row}
      onRefresh={onRefresh}
      ListEmptyComponent={<EmptyState icon="location-outline" title={t('notFound')} />}
      renderItem={({ item: row }) =>
        typeof row === 'string' ? (
          <AppText variant="subheading" style={tw`pt-4`}>
            {t(`common:region.${row}`)}
          </AppText>
        ) : (
          <AdministeredCity city={row} onRename={onRename} />
        )
      }
    />
  );
}
