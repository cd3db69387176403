import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError, hasErrorCode } from '@/core/api/api-error';
import { errorMessage } from '@/presentation/shared/lib/errors';
import { Notice } from '@/presentation/theme/components/notice';
import type { MenuImporting } from '../hooks/useMenuImport';

const counted = ['dishes', 'categories', 'rows', 'columns'] as const;

/** The general wordings of these errors speak of photos and of forms. */
export function wordImportError(t: TFunction<'menuImport'>, error: Error): string {
  if (hasErrorCode(error, 'too_large')) return t('refusal.too_large');
  const [problem] = error instanceof ApiError ? error.problems : [];
  const what = counted.find((field) => field === problem?.field);
  return what && problem?.limit
    ? t(`limit.${what}`, { limit: problem.limit })
    : errorMessage(error);
}

/** Why the file gave no preview, with the one tap that may mend it. */
export function FileRefusal({ importing }: { importing: MenuImporting }): ReactElement | null {
  const { t } = useTranslation(['menuImport', 'common']);
  const { error, refusal, readAgain } = importing;
  if (!error) return null;

  if (refusal?.encoding) {
    const { encoding } = refusal;
    const name = encoding.toUpperCase().replace('WINDOWS', 'Windows');
    const action = { label: t('readAs', { name }), onPress: () => readAgain({ encoding }) };
    return <Notice tone="warning" message={t('otherEncoding', { name })} action={action} />;
  }
  const retry = { label: t('common:retry'), onPress: () => readAgain() };
  return (
    <Notice
      tone="danger"
      message={refusal ? t(`refusal.${refusal.cause}`) : wordImportError(t, error)}
      action={error instanceof ApiError && error.isTransient ? retry : undefined}
    />
  );
}
