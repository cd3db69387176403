import { SIGNUP_BONUS } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/presentation/auth/hooks/useMe';
import { Notice } from '@/presentation/theme/components/notice';
import { useFormat } from '@/presentation/theme/hooks/useFormat';

/** Greets a user who has just registered. A phone that registers again has got no bonus. */
export function SignupBonus(): ReactElement | null {
  const { t } = useTranslation('cities');
  const format = useFormat();
  const { cityId, name, pointsBalance } = useMe();
  if (cityId || pointsBalance !== SIGNUP_BONUS) return null;
  return (
    <Notice
      tone="success"
      icon="gift-outline"
      title={t('welcome', { name })}
      message={t('bonus', { points: format.points(pointsBalance) })}
    />
  );
}
