import type { Dish, VenuePage } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formResolver } from '@/core/i18n/form-resolver';
import { dishFormSchema, typedDish, type ParsedDish } from '@/core/menu-editor/dish-form';
import { addDish, editDish, removeDish } from '@/core/menu-editor/services/menu-editor.service';
import { changedFields } from '@/core/staff/changed-fields';
import { useLeaveGuard } from '@/presentation/shared/hooks/useLeaveGuard';
import { showFieldProblems } from '@/presentation/shared/lib/errors';
import { RemoveButton } from '@/presentation/staff/components/remove-button';
import { SaveBar } from '@/presentation/staff/components/save-bar';
import { useStaffWrite } from '@/presentation/staff/hooks/useStaffWrite';
import { showToast } from '@/presentation/theme/components/toast';
import { Screen } from '@/presentation/theme/layout/screen';
import { DishFields } from './dish-fields';

interface DishEditorProps {
  venue: VenuePage;
  /** As it was when the editor opened. Without it, the editor adds a dish. */
  dish?: Dish;
  categoryId?: string;
}

export function DishEditor({ venue, dish, categoryId }: DishEditorProps): ReactElement {
  const { t } = useTranslation(['menuEditor', 'common']);
  const initial = typedDish(dish ?? { categoryId: categoryId ?? venue.categories[0]?.id });
  const form = useForm({ resolver: formResolver(dishFormSchema), defaultValues: initial });
  const { control } = form;
  const leave = useLeaveGuard(useFormState({ control }).isDirty);

  const write = useStaffWrite((draft: ParsedDish) =>
    dish
      ? editDish(dish.id, changedFields(dishFormSchema.parse(initial), draft))
      : addDish(venue.id, draft),
  );
  const save = form.handleSubmit((draft) =>
    write.mutate(draft, {
      onSuccess: ({ name }) => {
        showToast(t('common:saved'), { tone: 'success', detail: name });
        leave();
      },
      onError: (error) => showFieldProblems(form, error),
    }),
  );

  return (
    <Screen
      title={t(dish ? 'dish.title' : 'dish.new')}
      subtitle={venue.name}
      back
      footer={<SaveBar control={control} write={write} onSave={save} />}
    >
      <DishFields control={control} categories={venue.categories} />
      {dish && (
        <RemoveButton
          label={t('dish.remove')}
          title={t('dish.removeTitle', { name: dish.name })}
          message={t('dish.removeMessage')}
          write={() => removeDish(dish.id)}
          onDone={leave}
        />
      )}
    </Screen>
  );
}
