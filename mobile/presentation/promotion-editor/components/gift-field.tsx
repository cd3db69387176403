import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/presentation/shared/components/choice-field';
import { Notice } from '@/presentation/theme/components/notice';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import type { FormPartProps } from './form-part';

export function GiftField({ control, venue, stored }: FormPartProps): ReactElement {
  const { t } = useTranslation('promotionEditor');
  const format = useFormat();
  const { field, fieldState } = useController({ control, name: 'giftDishId' });

  const onMenu = venue.categories.flatMap((category) =>
    category.dishes.map(({ id, name, price, available, photoUrl }) => ({
      id,
      name,
      picture: photoUrl,
      hint: `${format.roubles(price)} · ${available ? category.name : t('form.soldOut')}`,
    })),
  );
  const gift = stored?.gift;
  const choices =
    gift && !onMenu.some(({ id }) => id === gift.id)
      ? [
          { id: gift.id, name: gift.name, picture: gift.photoUrl, hint: t('form.offMenu') },
          ...onMenu,
        ]
      : onMenu;

  if (choices.length === 0) return <Notice tone="warning" message={t('form.noDishes')} />;
  return (
    <ChoiceField
      label={t('form.gift')}
      choices={choices}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
