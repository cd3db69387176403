import type { OptionGroup } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ParsedDish, TypedDish } from '@/core/menu-editor/dish-form';
import { FormField } from '@/presentation/theme/components/form-field';
import { Toggle } from '@/presentation/theme/components/toggle';
import { tw } from '@/presentation/theme/lib/tailwind';
import { GroupsField } from './groups-field';

interface SizeFieldsProps {
  control: Control<TypedDish, unknown, ParsedDish>;
  index: number;
  groups: OptionGroup[];
}

export function SizeFields({ control, index, groups }: SizeFieldsProps): ReactElement {
  const { t } = useTranslation('menuEditor');
  const size = `sizes.${index}` as const;
  const available = useController({ control, name: `${size}.available` }).field;
  const groupIds = useController({ control, name: `${size}.optionGroupIds` }).field;
  return (
    <>
      <FormField
        control={control}
        name={`${size}.portion`}
        label={t('dish.portion')}
        hint={t('dish.portionHint')}
      />
      <View style={tw`flex-row gap-3`}>
        <FormField
          control={control}
          name={`${size}.price`}
          label={t('dish.price')}
          inputMode="numeric"
          trailing="₽"
          style={tw`flex-1`}
        />
        <FormField
          control={control}
          name={`${size}.weightG`}
          label={t('dish.weight')}
          inputMode="numeric"
          trailing={t('dish.grams')}
          style={tw`flex-1`}
        />
      </View>
      <FormField
        control={control}
        name={`${size}.pointsPrice`}
        label={t('dish.pointsPrice')}
        hint={t('dish.pointsHint')}
        inputMode="numeric"
      />
      {groups.length > 0 && (
        <GroupsField groups={groups} value={groupIds.value} onChange={groupIds.onChange} />
      )}
      <Toggle label={t('dish.available')} checked={available.value} onChange={available.onChange} />
    </>
  );
}
