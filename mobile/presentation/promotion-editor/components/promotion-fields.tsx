import { promotionTypes } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '@/presentation/theme/components/form-field';
import { SegmentedTabs } from '@/presentation/theme/components/segmented-tabs';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import type { FormPartProps } from './form-part';
import { GiftField } from './gift-field';
import { PromotionDayField } from './promotion-day-field';

export function PromotionFields(part: FormPartProps): ReactElement {
  const { t } = useTranslation(['promotionEditor', 'promotions']);
  const format = useFormat();
  const { control, venue } = part;
  // Another type leaves behind the refusal of a field that is no longer shown.
  const {
    field: { value: type, onChange: setType },
  } = useController({ control, name: 'type', rules: { deps: ['value', 'giftDishId'] } });

  return (
    <>
      <SegmentedTabs
        label={t('form.type')}
        options={promotionTypes.map((value) => ({ value, label: t(`promotions:type.${value}`) }))}
        value={type}
        onChange={setType}
      />
      <FormField
        control={control}
        name="title"
        label={t('form.title')}
        placeholder={t('form.titlePlaceholder')}
      />
      {type === 'percent' && (
        <FormField
          control={control}
          name="value"
          label={t('form.value')}
          trailing="%"
          inputMode="numeric"
        />
      )}
      {type === 'gift_dish' && <GiftField {...part} />}
      <FormField
        control={control}
        name="minOrder"
        label={t('form.minOrder')}
        hint={
          venue.minOrder > 0
            ? t('form.minOrderFloor', { amount: format.roubles(venue.minOrder) })
            : t('form.minOrderHint')
        }
        trailing="₽"
        inputMode="numeric"
      />
      <PromotionDayField {...part} which="startsAt" />
      <PromotionDayField {...part} which="endsAt" />
    </>
  );
}
