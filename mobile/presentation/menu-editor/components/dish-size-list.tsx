import type { Dish, VenuePage } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useFieldArray, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { typedSize, type ParsedDish, type TypedDish } from '@/core/menu-editor/dish-form';
import { AppText } from '@/presentation/theme/components/app-text';
import { Button } from '@/presentation/theme/components/button';
import { Card } from '@/presentation/theme/components/card';
import { Notice } from '@/presentation/theme/components/notice';
import { RoundButton } from '@/presentation/theme/components/round-button';
import { tw } from '@/presentation/theme/lib/tailwind';
import { useGiftWarning } from '../hooks/useGiftWarning';
import { SizeFields } from './size-fields';

interface DishSizeListProps {
  form: UseFormReturn<TypedDish, unknown, ParsedDish>;
  venue: VenuePage;
  stored: readonly Dish[];
}

/** A dish of one size shows plain fields. With more, each size is a card. */
export function DishSizeList({ form, venue, stored }: DishSizeListProps): ReactElement {
  const { t } = useTranslation('menuEditor');
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'sizes' });
  const removedIds = useWatch({ control, name: 'removedIds' });
  const removed = stored.filter(({ id }) => removedIds.includes(id));
  const giftWarning = useGiftWarning(venue.id, removed)('');

  function addSize(): void {
    const size = typedSize({ optionGroupIds: form.getValues('sizes').at(-1)?.optionGroupIds });
    append(size, { focusName: `sizes.${fields.length}.portion` });
  }

  function removeSize(index: number): void {
    // Even a size added here: a save whose reply was lost may have stored it.
    form.setValue('removedIds', [...removedIds, form.getValues(`sizes.${index}.id`)]);
    remove(index);
  }

  return (
    <>
      {fields.map(({ id }, index) => {
        const size = (
          <SizeFields key={id} control={control} index={index} groups={venue.optionGroups} />
        );
        const title = t('size.title', { number: index + 1 });
        return fields.length === 1 ? (
          size
        ) : (
          <Card key={id} role="group" aria-label={title}>
            <View style={tw`flex-row items-center gap-3`}>
              <AppText variant="subheading" style={tw`flex-1`}>
                {title}
              </AppText>
              <RoundButton
                icon="trash-outline"
                label={t('size.remove', { number: index + 1 })}
                onPress={() => removeSize(index)}
              />
            </View>
            {size}
          </Card>
        );
      })}
      {giftWarning ? <Notice tone="warning" message={giftWarning} /> : null}
      <Button label={t('size.add')} icon="add" variant="secondary" onPress={addSize} />
    </>
  );
}
