import { dishCards, type MenuSection } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { orderAfterMove } from '@/core/menu-editor/quick-edit';
import { Icon } from '@/presentation/theme/components/icon';
import { List } from '@/presentation/theme/components/list';
import { ListRow } from '@/presentation/theme/components/list-row';
import { RoundButton } from '@/presentation/theme/components/round-button';
import { tw } from '@/presentation/theme/lib/tailwind';
import { useQuickEdit } from '../hooks/useEditedMenu';
import { EmptyMenu } from './empty-menu';

const moves = [
  { step: -1, icon: 'arrow-up', label: 'category.up' },
  { step: 1, icon: 'arrow-down', label: 'category.down' },
] as const;

interface EditedCategoriesProps {
  menu: MenuSection[];
  onOpen: (section: MenuSection) => void;
}

export function EditedCategories({ menu, onOpen }: EditedCategoriesProps): ReactElement {
  const { t } = useTranslation(['menuEditor', 'common']);
  const quickEdit = useQuickEdit();
  return (
    <List
      data={menu}
      separator="line"
      keyExtractor={({ id }) => id}
      ListEmptyComponent={<EmptyMenu />}
      renderItem={({ item: section, index }) => (
        <View style={tw`flex-row items-center gap-2`}>
          <View style={tw`flex-1 pr-2`}>
            <ListRow
              label={section.name}
              hint={t('common:dishes', { count: dishCards(section.dishes).length })}
              trailing={<Icon name="create-outline" tone="muted" />}
              onPress={() => onOpen(section)}
            />
          </View>
          {moves.map(({ step, icon, label }) => (
            <RoundButton
              key={step}
              icon={icon}
              label={t(label, { name: section.name })}
              disabled={!menu[index + step]}
              onPress={() =>
                quickEdit({
                  kind: 'order',
                  venueId: section.venueId,
                  categoryIds: orderAfterMove(menu, index, step),
                })
              }
            />
          ))}
        </View>
      )}
    />
  );
}
