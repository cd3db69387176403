import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { errorMessage } from '@/presentation/shared/lib/errors';
import { Notice } from '@/presentation/theme/components/notice';
import { useIsUploading } from '../hooks/usePictureUpload';
import { WriteButton } from './write-button';

interface SaveBarProps<Typed extends FieldValues, Parsed> {
  control: Control<Typed, unknown, Parsed>;
  write: { isPending: boolean; error: Error | null };
  onSave: () => void;
}

/** The footer of a long form, whose refused field may be out of sight. */
export function SaveBar<Typed extends FieldValues, Parsed>({
  control,
  write,
  onSave,
}: SaveBarProps<Typed, Parsed>): ReactElement {
  const { t } = useTranslation(['common', 'errors']);
  const { errors } = useFormState({ control });
  const uploading = useIsUploading();
  const problem =
    Object.keys(errors).length > 0
      ? t('errors:invalid_input')
      : write.error && errorMessage(write.error);
  return (
    <>
      {problem ? <Notice tone="danger" message={problem} /> : null}
      <WriteButton
        label={t('save')}
        loading={write.isPending}
        disabled={uploading}
        onPress={() => onSave()}
      />
    </>
  );
}
