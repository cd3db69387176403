import { codeRequestSchema, spellPhone } from '@yuzhny-stol/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { routes } from '@/constants/routes';
import { hasErrorCode } from '@/core/api/api-error';
import { formResolver } from '@/core/i18n/form-resolver';
import { showFieldProblems } from '@/presentation/shared/lib/errors';
import { Button } from '@/presentation/theme/components/button';
import { FormField } from '@/presentation/theme/components/form-field';
import { Notice } from '@/presentation/theme/components/notice';
import { useResumedSignIn } from '../hooks/useResumedSignIn';
import { useSendCode } from '../hooks/useSignIn';
import { whyNoCode } from '../lib/sign-in-problems';

export function PhoneForm(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const sendCode = useSendCode();
  const resumed = useResumedSignIn();
  const form = useForm({
    resolver: formResolver(codeRequestSchema),
    defaultValues: { phone: spellPhone(resumed?.phone ?? ''), name: resumed?.name ?? '' },
  });

  const submit = form.handleSubmit((request) => {
    if (sendCode.isPending) return;
    sendCode.mutate(request, {
      onSuccess: () => router.navigate(routes.signInCode),
      onError: (error) => showFieldProblems(form, error),
    });
  });

  return (
    <>
      <FormField
        control={form.control}
        name="phone"
        label={t('phone')}
        icon="call-outline"
        placeholder="+7 900 000-00-00"
        inputMode="tel"
        autoComplete="tel"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('name')}
      />
      <FormField
        control={form.control}
        name="name"
        label={t('name')}
        icon="person-outline"
        placeholder={t('namePlaceholder')}
        autoCapitalize="words"
        autoComplete="given-name"
        enterKeyHint="send"
        onSubmitEditing={() => submit()}
      />
      {sendCode.error && !hasErrorCode(sendCode.error, 'invalid_input') && (
        <Notice tone="danger" message={whyNoCode(sendCode.error)} />
      )}
      <Button
        label={t(hasErrorCode(sendCode.error, 'timeout') ? 'common:retry' : 'getCode')}
        size="large"
        loading={sendCode.isPending}
        onPress={() => submit()}
      />
    </>
  );
}
