import type { MenuCategory } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ParsedDish, TypedDish } from '@/core/menu-editor/dish-form';
import { ChoiceField } from '@/presentation/shared/components/choice-field';
import { PictureField } from '@/presentation/staff/components/picture-field';
import { FormField } from '@/presentation/theme/components/form-field';

interface DishFieldsProps {
  control: Control<TypedDish, unknown, ParsedDish>;
  categories: MenuCategory[];
}

/** What all the sizes of a dish share. */
export function DishFields({ control, categories }: DishFieldsProps): ReactElement {
  const { t } = useTranslation('menuEditor');
  const photo = useController({ control, name: 'photoUrl' }).field;
  const category = useController({ control, name: 'categoryId' });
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
      <FormField
        control={control}
        name="description"
        label={t('dish.description')}
        placeholder={t('dish.optional')}
        multiline
      />
    </>
  );
}
