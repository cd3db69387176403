import { legalPages, legalTextsSchema, type LegalTexts } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formResolver } from '@/core/i18n/form-resolver';
import { saveLegalTexts } from '@/core/legal/services/legal.service';
import { useLeaveGuard } from '@/presentation/shared/hooks/useLeaveGuard';
import { SaveBar } from '@/presentation/staff/components/save-bar';
import { useStaffWrite } from '@/presentation/staff/hooks/useStaffWrite';
import { AppText } from '@/presentation/theme/components/app-text';
import { FormField } from '@/presentation/theme/components/form-field';
import { showToast } from '@/presentation/theme/components/toast';
import { Screen } from '@/presentation/theme/layout/screen';

export function LegalEditor({ stored }: { stored: LegalTexts }): ReactElement {
  const { t } = useTranslation(['legal', 'common']);
  const { control, handleSubmit } = useForm({
    resolver: formResolver(legalTextsSchema),
    defaultValues: stored,
  });
  const leave = useLeaveGuard(useFormState({ control }).isDirty);
  const write = useStaffWrite(saveLegalTexts);
  const save = handleSubmit((texts) =>
    write.mutate(texts, {
      onSuccess: () => {
        showToast(t('common:saved'), { tone: 'success' });
        leave();
      },
    }),
  );

  return (
    <Screen
      title={t('editor.title')}
      back
      footer={<SaveBar control={control} write={write} onSave={save} />}
    >
      <AppText variant="detail" tone="muted">
        {t('editor.intro')}
      </AppText>
      <FormField
        control={control}
        name="support"
        label={t('support')}
        hint={t('editor.supportHint')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      {legalPages.map((page) => (
        <FormField
          key={page}
          control={control}
          name={page}
          label={t(page)}
          hint={page === 'privacy' ? t('editor.privacyHint') : undefined}
          multiline
          numberOfLines={8}
        />
      ))}
    </Screen>
  );
}
