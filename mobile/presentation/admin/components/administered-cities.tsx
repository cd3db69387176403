import type { City } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { setCityActive } from '@/core/admin/services/cities.service';
import { cityRows } from '@/core/cities/city-choice';
import { showError } from '@/presentation/shared/lib/errors';
import { useConfirmedWrite } from '@/presentation/staff/hooks/useConfirmedWrite';
import { useStaffWrite } from '@/presentation/staff/hooks/useStaffWrite';
import { AppText } from '@/presentation/theme/components/app-text';
import { Button } from '@/presentation/theme/components/button';
import { EmptyState } from '@/presentation/theme/components/empty-state';
import { List } from '@/presentation/theme/components/list';
import { ListRow } from '@/presentation/theme/components/list-row';
import { tw } from '@/presentation/theme/lib/tailwind';

function AdministeredCity({ city: { id, name, active } }: { city: City }): ReactElement {
  const { t } = useTranslation('admin');
  const restore = useStaffWrite(() => setCityActive(id, true));
  const retire = useConfirmedWrite({
    title: t('cities.retireTitle', { name }),
    message: t('cities.retireMessage'),
    confirmLabel: t('cities.retireConfirm'),
    write: () => setCityActive(id, false),
  });
  const action = t(active ? 'cities.retire' : 'cities.restore');
  return (
    <ListRow
      label={name}
      hint={active ? undefined : t('cities.retired')}
      trailing={
        <Button
          label={action}
          aria-label={`${action}: ${name}`}
          variant={active ? 'secondary' : 'primary'}
          size="small"
          loading={retire.isPending || restore.isPending}
          onPress={active ? retire.ask : () => restore.mutate(undefined, { onError: showError })}
        />
      }
    />
  );
}

interface AdministeredCitiesProps {
  cities: City[];
  search: string;
  onRefresh: () => Promise<unknown>;
}

export function AdministeredCities({
  cities,
  search,
  onRefresh,
}: AdministeredCitiesProps): ReactElement {
  const { t } = useTranslation(['cities', 'common']);
  return (
    <List
      data={cityRows(cities, search)}
      separator="none"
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
          <AdministeredCity city={row} />
        )
      }
    />
  );
}
