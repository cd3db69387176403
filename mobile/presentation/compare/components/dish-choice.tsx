import { limits, type VenuePage } from '@yuzhny-stol/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { matchDishes } from '@/core/compare/match-dishes';
import { PagedRows } from '@/presentation/shared/components/paged-rows';
import { ServerPicture } from '@/presentation/shared/components/server-picture';
import { Button } from '@/presentation/theme/components/button';
import { OptionRow } from '@/presentation/theme/components/option-row';
import { SearchField } from '@/presentation/theme/components/search-field';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { useDishFacts } from '../hooks/useDishFacts';

interface DishChoiceProps {
  venue: VenuePage;
  /** The search to start from. */
  initialText: string;
  pickedId: string | undefined;
  onPick: (dishId: string | null) => void;
}

/** Any dish of one venue in place of a course's match, or none at all. */
export function DishChoice({
  venue,
  initialText,
  pickedId,
  onPick,
}: DishChoiceProps): ReactElement {
  const { t } = useTranslation('compare');
  const format = useFormat();
  const { measures } = useDishFacts();
  const [text, setText] = useState(initialText);
  const dishes = text.trim()
    ? matchDishes([venue.categories], text).flat()
    : venue.categories.flatMap((section) => section.dishes).filter((dish) => dish.available);

  return (
    <>
      <SearchField
        label={t('dinner.searchMenu')}
        value={text}
        onChangeText={setText}
        maxLength={limits.name}
      />
      <PagedRows key={text} items={dishes} role="radiogroup" aria-label={venue.name}>
        {(dish) => (
          <OptionRow
            key={dish.id}
            label={dish.name}
            hint={[format.roubles(dish.price), ...measures(dish)].join(' · ')}
            leading={<ServerPicture path={dish.photoUrl} size={44} />}
            selected={dish.id === pickedId}
            onPress={() => onPick(dish.id)}
          />
        )}
      </PagedRows>
      {pickedId !== undefined && (
        <Button
          label={t('dinner.nothingFits')}
          variant="outline"
          size="small"
          onPress={() => onPick(null)}
        />
      )}
    </>
  );
}
