import type { OptionGroup, VenuePage } from '@yuzhny-stol/contract';
import { useState, type ReactElement } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formResolver } from '@/core/i18n/form-resolver';
import { groupFormSchema, toGroupDraft, typedGroup } from '@/core/menu-editor/group-form';
import { groupWrites, removeGroup } from '@/core/menu-editor/services/menu-editor.service';
import { useLeaveGuard } from '@/presentation/shared/hooks/useLeaveGuard';
import { showFieldProblems } from '@/presentation/shared/lib/errors';
import { RemoveButton } from '@/presentation/staff/components/remove-button';
import { useSaveRecord } from '@/presentation/staff/hooks/useSaveRecord';
import { FormField } from '@/presentation/theme/components/form-field';
import { showToast } from '@/presentation/theme/components/toast';
import { Screen } from '@/presentation/theme/layout/screen';
import { DishesField } from './dishes-field';
import { MenuSaveBar } from './menu-save-bar';
import { OptionList } from './option-list';

interface GroupEditorProps {
  venue: VenuePage;
  /** As it was when the editor opened. Without it, the editor adds a group. */
  group?: OptionGroup;
}

export function GroupEditor({ venue, group }: GroupEditorProps): ReactElement {
  const { t } = useTranslation(['menuEditor', 'common']);
  const [initial] = useState(() => typedGroup(group, venue.categories));
  const form = useForm({ resolver: formResolver(groupFormSchema), defaultValues: initial });
  const { control } = form;
  const dishIds = useController({ control, name: 'dishIds' }).field;
  const leave = useLeaveGuard(useFormState({ control }).isDirty);

  const write = useSaveRecord(groupWrites(venue.id, group?.id));
  const save = form.handleSubmit((parsed) =>
    write.mutate(toGroupDraft(parsed, venue.categories), {
      onSuccess: ({ name }) => {
        showToast(t('common:saved'), { tone: 'success', detail: name });
        leave();
      },
      onError: (error) => showFieldProblems(form, error),
    }),
  );

  return (
    <Screen
      title={t(group ? 'group.title' : 'group.new')}
      subtitle={venue.name}
      back
      footer={<MenuSaveBar control={control} write={write} onSave={save} />}
    >
      <FormField control={control} name="name" label={t('group.name')} hint={t('group.nameHint')} />
      <DishesField
        categories={venue.categories}
        value={dishIds.value}
        onChange={dishIds.onChange}
      />
      <FormField
        control={control}
        name="min"
        label={t('group.min')}
        hint={t('group.minHint')}
        inputMode="numeric"
      />
      <FormField
        control={control}
        name="max"
        label={t('group.max')}
        hint={t('group.maxHint')}
        inputMode="numeric"
      />
      <OptionList control={control} />
      {group && (
        <RemoveButton
          label={t('group.remove')}
          title={t('dish.removeTitle', { name: group.name })}
          message={t('group.removeMessage')}
          write={() => removeGroup(group.id)}
          onDone={leave}
        />
      )}
    </Screen>
  );
}
