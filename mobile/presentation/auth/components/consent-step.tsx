import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LegalRows } from '@/presentation/legal/components/legal-rows';
import { errorMessage } from '@/presentation/shared/lib/errors';
import { AppText } from '@/presentation/theme/components/app-text';
import { Button } from '@/presentation/theme/components/button';
import { Notice } from '@/presentation/theme/components/notice';
import { Tick } from '@/presentation/theme/components/tick';
import { Screen } from '@/presentation/theme/layout/screen';

interface ConsentStepProps {
  sending: boolean;
  error: Error | null;
  onAgreed: () => void;
}

export function ConsentStep({ sending, error, onAgreed }: ConsentStepProps): ReactElement {
  const { t } = useTranslation('auth', { keyPrefix: 'consent' });
  const [agreed, setAgreed] = useState(false);
  return (
    <Screen title={t('title')} back>
      <AppText tone="muted">{t('intro')}</AppText>
      <LegalRows />
      <Tick label={t('box')} checked={agreed} disabled={sending} onChange={setAgreed} />
      {error && <Notice tone="danger" message={errorMessage(error)} />}
      <Button
        label={t('confirm')}
        size="large"
        disabled={!agreed}
        loading={sending}
        onPress={onAgreed}
      />
    </Screen>
  );
}
