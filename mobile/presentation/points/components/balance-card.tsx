import { EARN_PERCENT } from '@yuzhny-stol/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMe } from '@/presentation/auth/hooks/useMe';
import { AppText } from '@/presentation/theme/components/app-text';
import { Card } from '@/presentation/theme/components/card';
import { Icon } from '@/presentation/theme/components/icon';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';

export function BalanceCard({ footer }: { footer?: ReactNode }): ReactElement {
  const { t } = useTranslation('points');
  const format = useFormat();
  const { pointsBalance } = useMe();
  return (
    <Card variant="filled" footer={footer}>
      <View style={tw`gap-1`}>
        <View style={tw`flex-row items-center gap-2`}>
          <Icon name="sparkles" tone="accent" />
          <AppText variant="heading" tone="accent" style={tw`shrink`}>
            {format.points(pointsBalance)}
          </AppText>
        </View>
        <AppText variant="detail" tone="muted">
          {t('howEarned', { percent: EARN_PERCENT })}
        </AppText>
      </View>
    </Card>
  );
}
