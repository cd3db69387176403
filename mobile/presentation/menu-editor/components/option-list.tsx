import { limits } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useFieldArray, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { blankOption, type ParsedGroup, type TypedGroup } from '@/core/menu-editor/group-form';
import { Button } from '@/presentation/theme/components/button';
import { Card } from '@/presentation/theme/components/card';
import { FormField } from '@/presentation/theme/components/form-field';
import { Notice } from '@/presentation/theme/components/notice';
import { RoundButton } from '@/presentation/theme/components/round-button';
import { tw } from '@/presentation/theme/lib/tailwind';

export function OptionList({
  control,
}: {
  control: Control<TypedGroup, unknown, ParsedGroup>;
}): ReactElement {
  const { t } = useTranslation('menuEditor');
  const { fields, append, remove } = useFieldArray({ control, name: 'options' });
  return (
    <>
      {fields.map(({ id }, index) => {
        const number = index + 1;
        return (
          <Card key={id} role="group" aria-label={t('option.name', { number })}>
            <FormField
              control={control}
              name={`options.${index}.name`}
              label={t('option.name', { number })}
            />
            <View style={tw`flex-row items-start gap-3`}>
              <FormField
                control={control}
                name={`options.${index}.price`}
                label={t('option.price')}
                hideLabel
                placeholder={t('option.free')}
                icon="add"
                inputMode="numeric"
                trailing="₽"
                style={tw`flex-1`}
              />
              {fields.length > 1 && (
                <RoundButton
                  icon="trash-outline"
                  label={t('option.remove', { number })}
                  onPress={() => remove(index)}
                />
              )}
            </View>
          </Card>
        );
      })}
      {fields.length < limits.optionsPerGroup ? (
        <Button
          label={t('option.add')}
          icon="add"
          variant="secondary"
          onPress={() => append(blankOption)}
        />
      ) : (
        <Notice message={t('limit.options', { limit: limits.optionsPerGroup })} />
      )}
    </>
  );
}
