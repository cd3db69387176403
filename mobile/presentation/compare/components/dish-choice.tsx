import { limits, type VenuePage } from '@yuzhny-stol/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { matchDishes } from '@/core/compare/match-dishes';
import { ServerPicture } from '@/presentation/shared/components/server-picture';
import { AppText } from '@/presentation/theme/components/app-text';
import { OptionRow } from '@/presentation/theme/components/option-row';
import { SearchField } from '@/presentation/theme/components/search-field';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { useDishFacts } from '../hooks/useDishFacts';

const DISHES_SHOWN = 20;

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
      <View role="radiogroup" aria-label={venue.name}>
        {dishes.slice(0, DISHES_SHOWN).map((dish) => (
          <OptionRow
            key={dish.id}
            label={dish.name}
            hint={[format.roubles(dish.price), ...measures(dish)].join(' · ')}
            leading={<ServerPicture path={dish.photoUrl} size={44} />}
            selected={dish.id === pickedId}
            onPress={() => onPick(dish.id)}
          />
        ))}
        <OptionRow
          label={t('dinner.nothingFits')}
          selected={!pickedId}
          onPress={() => onPick(null)}
        />
      </View>
      {dishes.length > DISHES_SHOWN && (
        <AppText variant="small">
          {t('moreMatches', { count: dishes.length - DISHES_SHOWN })}
        </AppText>
      )}
    </>
  );
}
