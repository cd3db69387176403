import type { VenuePage } from '@yuzhny-stol/contract';
import type { ComponentProps, ReactElement } from 'react';
import type { MenuRow } from '@/core/venue/menu-rows';
import { AppText } from '@/presentation/theme/components/app-text';
import { List } from '@/presentation/theme/components/list';
import { tw } from '@/presentation/theme/lib/tailwind';
import { useCartAccess } from '../hooks/useCartAccess';
import { DishCard } from './dish-card';

interface MenuListProps extends Omit<ComponentProps<typeof List<MenuRow>>, 'renderItem'> {
  venue: VenuePage;
}

export function MenuList({ venue, ...list }: MenuListProps): ReactElement {
  const access = useCartAccess(venue);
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
          <DishCard venue={venue} dish={item.dish} forPoints={item.forPoints} access={access} />
        )
      }
      {...list}
    />
  );
}
