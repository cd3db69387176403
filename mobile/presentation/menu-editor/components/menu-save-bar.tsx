import type { ReactElement } from 'react';
import type { Control, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ApiError } from '@/core/api/api-error';
import { SaveBar } from '@/presentation/staff/components/save-bar';
import { Notice } from '@/presentation/theme/components/notice';

const limitedFields = ['dishes', 'optionGroups', 'optionGroupIds'] as const;

interface MenuSaveBarProps<Typed extends FieldValues, Parsed> {
  control: Control<Typed, unknown, Parsed>;
  write: { isPending: boolean; error: Error | null };
  onSave: () => void;
}

/** Also words the limits of the menu as a whole, which belong to no field of the form. */
export function MenuSaveBar<Typed extends FieldValues, Parsed>({
  write,
  ...bar
}: MenuSaveBarProps<Typed, Parsed>): ReactElement {
  const { t } = useTranslation('menuEditor');
  const [problem] = write.error instanceof ApiError ? write.error.problems : [];
  const field = limitedFields.find((name) => name === problem?.field);
  if (!field || problem?.rule !== 'too_many') return <SaveBar write={write} {...bar} />;
  return (
    <>
      <Notice tone="danger" message={t(`limit.${field}`, { limit: problem.limit })} />
      <SaveBar write={{ isPending: write.isPending, error: null }} {...bar} />
    </>
  );
}
