import {
  dishCards,
  type DishOption,
  type MenuSection,
  type OptionGroup,
} from '@yuzhny-stol/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { routes } from '@/constants/routes';
import { dishesWith } from '@/core/menu-editor/group-form';
import type { EditedMenu } from '@/core/menu-editor/quick-edit';
import { AppText } from '@/presentation/theme/components/app-text';
import { EmptyState } from '@/presentation/theme/components/empty-state';
import { List } from '@/presentation/theme/components/list';
import { ListRow } from '@/presentation/theme/components/list-row';
import { RoundButton } from '@/presentation/theme/components/round-button';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';
import { useQuickEdit } from '../hooks/useEditedMenu';
import { StockSwitch } from './stock-switch';

function GroupHeading({
  group,
  categories,
}: {
  group: OptionGroup;
  categories: MenuSection[];
}): ReactElement {
  const { t } = useTranslation(['menuEditor', 'common']);
  const { id, venueId, name, min, max } = group;
  const count = dishCards(dishesWith(group, categories)).length;
  const bounds = t(min === max ? 'options.exactly' : min > 0 ? 'options.between' : 'options.upTo', {
    min,
    max,
  });
  const cannotBeFilled = group.options.filter(({ available }) => available).length < min;
  return (
    <View style={tw`mb-1 flex-row items-center gap-3 border-b border-line pb-2 pt-4`}>
      <View style={tw`flex-1`}>
        <AppText variant="subheading">{name}</AppText>
        <AppText variant="small">
          {bounds} · {count > 0 ? t('common:dishes', { count }) : t('options.unused')}
        </AppText>
        {cannotBeFilled && count > 0 && (
          <AppText variant="detail" tone="warning">
            {t('options.cannotBeFilled')}
          </AppText>
        )}
      </View>
      <RoundButton
        icon="create-outline"
        label={t('options.edit', { name })}
        onPress={() => router.push(routes.operatorOptionGroup({ venueId, groupId: id }))}
      />
    </View>
  );
}

interface EditedGroupsProps {
  venueId: string;
  menu: EditedMenu;
  onRefresh: () => Promise<unknown>;
}

export function EditedGroups({ venueId, menu, onRefresh }: EditedGroupsProps): ReactElement {
  const { t } = useTranslation('menuEditor');
  const format = useFormat();
  const quickEdit = useQuickEdit();

  function hintOf({ price, available }: DishOption): string {
    const cost = price > 0 ? `+${format.roubles(price)}` : t('option.free');
    return available ? cost : `${cost} · ${t('soldOut')}`;
  }

  return (
    <List
      data={menu.optionGroups.flatMap((group) => [group, ...group.options])}
      separator="none"
      keyExtractor={({ id }) => id}
      getItemType={(row) => ('options' in row ? 'group' : 'option')}
      onRefresh={onRefresh}
      ListEmptyComponent={
        <EmptyState
          icon="options-outline"
          title={t('options.emptyTitle')}
          message={t('options.emptyMessage')}
        />
      }
      renderItem={({ item: row }) =>
        'options' in row ? (
          <GroupHeading group={row} categories={menu.categories} />
        ) : (
          <ListRow
            label={row.name}
            hint={hintOf(row)}
            trailing={
              <StockSwitch
                kind="option"
                venueId={venueId}
                id={row.id}
                name={row.name}
                available={row.available}
                onQuickEdit={quickEdit}
              />
            }
          />
        )
      }
    />
  );
}
