import {
  createMenuSearch,
  limits,
  type DinnerMatch,
  type Venue,
  type VenuePage,
} from '@yuzhny-stol/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Course, Swap } from '@/core/compare/dinner';
import { swapChoices } from '@/core/compare/swap-choices';
import { PagedRows } from '@/presentation/shared/components/paged-rows';
import { QueryState } from '@/presentation/shared/components/query-state';
import { ServerPicture } from '@/presentation/shared/components/server-picture';
import type { SheetControls } from '@/presentation/shared/hooks/useSheetFor';
import { AppText } from '@/presentation/theme/components/app-text';
import { Chip } from '@/presentation/theme/components/chip';
import { OptionRow } from '@/presentation/theme/components/option-row';
import { SearchField } from '@/presentation/theme/components/search-field';
import { Sheet } from '@/presentation/theme/components/sheet';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';
import { useVenuePage } from '@/presentation/venue-facts/hooks/useVenuePage';
import { useMeasureText } from '../hooks/useMeasureText';

/** One course at one venue, and the dish that stands for it there. */
export interface SwapTarget {
  course: Course;
  venue: Pick<Venue, 'id' | 'name'>;
  match: DinnerMatch | null;
}

interface MenuChoiceProps {
  menu: VenuePage;
  currentId: string | undefined;
  onSwap: (swap: Swap) => void;
}

function MenuChoice({ menu, currentId, onSwap }: MenuChoiceProps): ReactElement {
  const { t } = useTranslation('compare');
  const format = useFormat();
  const measureText = useMeasureText();
  const [text, setText] = useState('');
  const inStock = swapChoices(menu, currentId);
  const find = createMenuSearch(menu.categories);
  const dishes = text.trim() ? find(text).filter((dish) => inStock.includes(dish)) : inStock;

  return (
    <>
      <SearchField
        label={t('swap.search')}
        value={text}
        onChangeText={setText}
        maxLength={limits.name}
      />
      <PagedRows key={text} items={dishes} role="radiogroup" aria-label={menu.name}>
        {(dish) => (
          <OptionRow
            key={dish.id}
            label={dish.name}
            hint={[measureText.portion(dish), format.roubles(dish.price)]
              .filter(Boolean)
              .join(' · ')}
            leading={<ServerPicture path={dish.photoUrl} size={44} />}
            selected={dish.id === currentId}
            onPress={() => onSwap(dish)}
          />
        )}
      </PagedRows>
    </>
  );
}

interface SwapSheetProps extends SheetControls {
  target: SwapTarget;
  onSwap: (swap: Swap) => void;
}

/** Any dish of one venue in place of a course's match, or none at all. */
export function SwapSheet({ target, open, onClose, onSwap }: SwapSheetProps): ReactElement {
  const { t } = useTranslation('compare');
  const { course, venue, match } = target;
  const menu = useVenuePage(venue.id);

  function swapAndClose(swap: Swap): void {
    // The sheet can still be tapped while it slides away.
    if (open) onSwap(swap);
    onClose();
  }

  return (
    <Sheet open={open} onClose={onClose} title={venue.name}>
      <View style={tw`gap-1`}>
        <AppText variant="detail" tone="muted">
          {t('swap.insteadOf', { course: course.title })}
        </AppText>
        <View style={tw`flex-row flex-wrap gap-x-2`}>
          {match && (
            <Chip icon="close" label={t('swap.none')} onPress={() => swapAndClose('none')} />
          )}
          {course.picks?.[venue.id] !== undefined && (
            <Chip
              icon="refresh"
              label={t('swap.nearest')}
              onPress={() => swapAndClose('nearest')}
            />
          )}
        </View>
      </View>
      <QueryState query={menu}>
        {(page) => <MenuChoice menu={page} currentId={match?.dishId} onSwap={swapAndClose} />}
      </QueryState>
    </Sheet>
  );
}
