import { groupsById, groupsOf, isSoldOut } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { dishTitle } from '@/core/receipt/line-words';
import { ChoiceField } from '@/presentation/shared/components/choice-field';
import { AppText } from '@/presentation/theme/components/app-text';
import { Notice } from '@/presentation/theme/components/notice';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import type { FormPartProps } from './form-part';

export function GiftField({ control, venue, stored }: FormPartProps): ReactElement {
  const { t } = useTranslation('promotionEditor');
  const format = useFormat();
  const { field, fieldState } = useController({ control, name: 'giftDishId' });

  const groups = groupsById(venue.optionGroups);
  const onMenu = venue.categories.flatMap((category) =>
    category.dishes.map((dish) => {
      const note = isSoldOut(dish, groupsOf(dish, groups)) ? t('form.soldOut') : category.name;
      return {
        id: dish.id,
        name: dishTitle(dish.name, dish.portion),
        picture: dish.photoUrl,
        hint: `${format.roubles(dish.price)} · ${note}`,
      };
    }),
  );
  const gift = stored?.gift;
  const choices =
    gift && !onMenu.some(({ id }) => id === gift.id)
      ? [
          {
            id: gift.id,
            name: dishTitle(gift.name, gift.portion),
            picture: gift.photoUrl,
            hint: t('form.offMenu'),
          },
          ...onMenu,
        ]
      : onMenu;

  if (choices.length === 0) return <Notice tone="warning" message={t('form.noDishes')} />;
  return (
    <>
      <ChoiceField
        label={t('form.gift')}
        choices={choices}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      <AppText variant="small">{t('form.giftHint')}</AppText>
    </>
  );
}
