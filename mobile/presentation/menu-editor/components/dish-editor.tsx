import type { DishSizes, VenuePage } from '@yuzhny-stol/contract';
import { useState, type ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/core/api/api-error';
import { formResolver } from '@/core/i18n/form-resolver';
import {
  dishFormSchema,
  typedDish,
  withoutGoneGroups,
  type ParsedDish,
} from '@/core/menu-editor/dish-form';
import { removeDishCard, saveDishCard } from '@/core/menu-editor/services/menu-editor.service';
import { useLeaveGuard } from '@/presentation/shared/hooks/useLeaveGuard';
import { showFieldProblems } from '@/presentation/shared/lib/errors';
import { RemoveButton } from '@/presentation/staff/components/remove-button';
import { useStaffWrite } from '@/presentation/staff/hooks/useStaffWrite';
import { showToast } from '@/presentation/theme/components/toast';
import { Screen } from '@/presentation/theme/layout/screen';
import { useGiftWarning } from '../hooks/useGiftWarning';
import { DishFields } from './dish-fields';
import { DishSizeList } from './dish-size-list';
import { MenuSaveBar } from './menu-save-bar';

interface DishEditorProps {
  venue: VenuePage;
  /** As they were when the editor opened. Without them, the editor adds a dish. */
  sizes?: DishSizes;
  categoryId?: string;
}

export function DishEditor({ venue, sizes, categoryId }: DishEditorProps): ReactElement {
  const { t } = useTranslation(['menuEditor', 'common']);
  const [initial] = useState(() =>
    typedDish(sizes ?? [{ categoryId: categoryId ?? venue.categories[0]?.id }]),
  );
  const form = useForm({ resolver: formResolver(dishFormSchema), defaultValues: initial });
  const { control } = form;
  const leave = useLeaveGuard(useFormState({ control }).isDirty);
  const withGiftWarning = useGiftWarning(venue.id, sizes ?? []);

  const write = useStaffWrite((draft: ParsedDish) =>
    saveDishCard(venue.id, withoutGoneGroups(draft, venue.optionGroups)),
  );
  function showRefusal(error: Error): void {
    if (hasErrorCode(error, 'already_exists')) {
      const portion = `sizes.${Number(error.details.size)}.portion` as const;
      form.setError(portion, { message: t('size.exists') }, { shouldFocus: true });
      // Or the save bar would go on reporting it after the field is mended.
      write.reset();
    } else showFieldProblems(form, error);
  }
  const save = form.handleSubmit((draft) =>
    write.mutate(draft, {
      onSuccess: () => {
        showToast(t('common:saved'), { tone: 'success', detail: draft.name });
        leave();
      },
      onError: showRefusal,
    }),
  );

  return (
    <Screen
      title={t(sizes ? 'dish.title' : 'dish.new')}
      subtitle={venue.name}
      back
      footer={<MenuSaveBar control={control} write={write} onSave={save} />}
    >
      <DishFields control={control} categories={venue.categories} />
      <DishSizeList form={form} venue={venue} stored={sizes ?? []} />
      {sizes && (
        <RemoveButton
          label={t('dish.remove')}
          title={t('dish.removeTitle', { name: sizes[0].name })}
          message={withGiftWarning(t(sizes.length > 1 ? 'dish.removeSizes' : 'dish.removeMessage'))}
          write={() =>
            removeDishCard(
              venue.id,
              sizes.map(({ id }) => id),
            )
          }
          onDone={leave}
        />
      )}
    </Screen>
  );
}
