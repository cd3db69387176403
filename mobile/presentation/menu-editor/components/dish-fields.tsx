import type { MenuCategory } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ParsedDish, TypedDish } from '@/core/menu-editor/dish-form';
import { ChoiceField } from '@/presentation/shared/components/choice-field';
import { PictureField } from '@/presentation/staff/components/picture-field';
import { FormField } from '@/presentation/theme/components/form-field';
import { Toggle } from '@/presentation/theme/components/toggle';
import { tw } from '@/presentation/theme/lib/tailwind';

interface DishFieldsProps {
  control: Control<TypedDish, unknown, ParsedDish>;
  categories: MenuCategory[];
}

export function DishFields({ control, categories }: DishFieldsProps): ReactElement {
  const { t } = useTranslation('menuEditor');
  const photo = useController({ control, name: 'photoUrl' }).field;
  const category = useController({ control, name: 'categoryId' });
  const available = useController({ control, name: 'available' }).field;
  return (
    <>
      <PictureField label={t('dish.photo')} value={photo.value} onChange={photo.onChange} />
      <FormField control={control} name="name" label={t('dish.name')} />
      <ChoiceField
        label={t('dish.category')}
        choices={categories}
        value={category.field.value}
        onChange={category.field.onChange}
        error={category.fieldState.error?.message}
      />
      <View style={tw`flex-row gap-3`}>
        <FormField
          control={control}
          name="price"
          label={t('dish.price')}
          inputMode="numeric"
          trailing="₽"
          style={tw`flex-1`}
        />
        <FormField
          control={control}
          name="weightG"
          label={t('dish.weight')}
          hint={t('dish.optional')}
          inputMode="numeric"
          trailing={t('dish.grams')}
          style={tw`flex-1`}
        />
      </View>
      <FormField
        control={control}
        name="description"
        label={t('dish.description')}
        placeholder={t('dish.optional')}
        multiline
      />
      <FormField
        control={control}
        name="pointsPrice"
        label={t('dish.pointsPrice')}
        hint={t('dish.pointsHint')}
        inputMode="numeric"
      />
      <Toggle
        label={t('dish.available')}
        checked={!!available.value}
        onChange={available.onChange}
      />
    </>
  );
}
