import { profileChangesSchema } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formResolver } from '@/core/i18n/form-resolver';
import { useEditMe } from '@/presentation/auth/hooks/useEditMe';
import { useMe } from '@/presentation/auth/hooks/useMe';
import type { SheetControls } from '@/presentation/shared/hooks/useSheetFor';
import { showError } from '@/presentation/shared/lib/errors';
import { Button } from '@/presentation/theme/components/button';
import { FormField } from '@/presentation/theme/components/form-field';
import { Sheet } from '@/presentation/theme/components/sheet';
import { tw } from '@/presentation/theme/lib/tailwind';

export function NameSheet({ open, onClose }: SheetControls): ReactElement {
  const { t } = useTranslation(['account', 'auth', 'common']);
  const { name } = useMe();
  const editMe = useEditMe();
  const form = useForm({ resolver: formResolver(profileChangesSchema), defaultValues: { name } });
  // A failure is a toast, since the sheet may have been closed by then.
  const save = form.handleSubmit((changes) =>
    editMe.mutateAsync(changes, { onSuccess: onClose }).catch(showError),
  );
  return (
    <Sheet
      open={open}
      onClose={onClose}
      title={t('changeName')}
      footer={
        <Button
          label={t('common:save')}
          loading={editMe.isPending}
          onPress={() => save()}
          style={tw`flex-1`}
        />
      }
    >
      <FormField
        control={form.control}
        name="name"
        label={t('auth:name')}
        icon="person-outline"
        autoCapitalize="words"
        onSubmitEditing={() => save()}
      />
    </Sheet>
  );
}
