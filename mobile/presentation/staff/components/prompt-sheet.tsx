import type { ReactElement, ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { z } from 'zod';
import { formResolver } from '@/core/i18n/form-resolver';
import { confirmDiscard } from '@/presentation/shared/hooks/useLeaveGuard';
import { errorMessage } from '@/presentation/shared/lib/errors';
import type { FieldProps } from '@/presentation/theme/components/field';
import { FormField } from '@/presentation/theme/components/form-field';
import { Sheet } from '@/presentation/theme/components/sheet';
import { tw } from '@/presentation/theme/lib/tailwind';
import type { SheetControls } from '@/presentation/shared/hooks/useSheetFor';
import { useStaffWrite } from '../hooks/useStaffWrite';
import { WriteButton } from './write-button';

interface PromptSheetProps extends SheetControls {
  title: string;
  field: Pick<FieldProps, 'label' | 'hint' | 'placeholder' | 'inputMode' | 'multiline'>;
  /** The contract's rule for the field. */
  rule: z.ZodType<string, string>;
  initial?: string;
  submitLabel: string;
  write: (text: string) => Promise<unknown>;
  wordError?: (error: Error) => string;
  children?: ReactNode;
}

/** Asks for one piece of text and saves it. A refusal leaves the sheet open, with the text. */
export function PromptSheet({
  open,
  onClose,
  title,
  field,
  rule,
  initial = '',
  submitLabel,
  write,
  wordError = errorMessage,
  children,
}: PromptSheetProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: formResolver(z.object({ text: rule })),
    defaultValues: { text: initial },
  });
  const { isDirty } = useFormState({ control });
  const save = useStaffWrite(write);

  const submit = handleSubmit(({ text }) => {
    if (open && !save.isPending) save.mutate(text, { onSuccess: onClose });
  });

  async function close(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      open={open}
      onClose={close}
      title={title}
      footer={
        <WriteButton
          label={submitLabel}
          loading={save.isPending}
          onPress={() => submit()}
          style={tw`flex-1`}
        />
      }
    >
      <FormField
        control={control}
        name="text"
        error={save.error ? wordError(save.error) : undefined}
        onSubmitEditing={field.multiline ? undefined : () => submit()}
        {...field}
      />
      {children}
    </Sheet>
  );
}
