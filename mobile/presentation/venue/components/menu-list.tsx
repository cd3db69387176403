import { groupsById, type VenuePage } from '@yuzhny-stol/contract';
import type { ComponentProps, ReactElement } from 'react';
import type { MenuRow } from '@/core/venue/menu-rows';
import { useCartAccess } from '@/presentation/cart/hooks/useCartAccess';
import type { DishStart } from '@/presentation/cart/hooks/useDishChoice';
import { AppText } from '@/presentation/theme/components/app-text';
import { List } from '@/presentation/theme/components/list';
import { tw } from '@/presentation/theme/lib/tailwind';
import { DishCard } from './dish-card';

interface MenuListProps extends Omit<ComponentProps<typeof List<MenuRow>>, 'renderItem'> {
  venue: VenuePage;
  onOpenDish: (start: DishStart) => void;
}

export function MenuList({ venue, onOpenDish, ...list }: MenuListProps): ReactElement {
  const access = useCartAccess(venue);
  const groups = groupsById(venue.optionGroups);
  return (
    <List
      separator="none"
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      renderItem={({ item }) =>
        item.kind === 'heading' ? (
          <AppText variant="subheading" aria-level={2} style={tw`py-3`}>
            {item.name}
          </AppText>
        ) : (
          <DishCard venue={venue} row={item} groups={groups} access={access} onOpen={onOpenDish} />
        )
      }
      {...list}
    />
  );
}
