import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { routes } from '@/constants/routes';
import { BlockedNotice } from '@/presentation/auth/components/blocked-notice';
import { LegalRows } from '@/presentation/legal/components/legal-rows';
import { BalanceCard } from '@/presentation/points/components/balance-card';
import { AppText } from '@/presentation/theme/components/app-text';
import { Button } from '@/presentation/theme/components/button';
import { Notice } from '@/presentation/theme/components/notice';
import { tw } from '@/presentation/theme/lib/tailwind';
import { useLeaving } from '../hooks/useLeaving';
import { ProfileCard } from './profile-card';

/** All that stands above the ledger, which can be long. */
export function AccountHeader(): ReactElement {
  const { t } = useTranslation(['account', 'points']);
  const { askToSignOut, askToDelete, deleting, unanswered } = useLeaving();
  return (
    <>
      <BlockedNotice />
      <BalanceCard
        footer={
          <Button label={t('points:shelf.title')} onPress={() => router.push(routes.points)} />
        }
      />
      <ProfileCard />
      <LegalRows />
      {unanswered && <Notice tone="warning" message={t(`deletion.${unanswered}`)} />}
      <View style={tw`flex-row flex-wrap justify-between gap-2`}>
        <Button
          label={t('signOut.confirm')}
          icon="log-out-outline"
          variant="secondary"
          size="small"
          onPress={askToSignOut}
        />
        <Button
          label={t('deletion.start')}
          variant="text"
          size="small"
          destructive
          loading={deleting}
          onPress={askToDelete}
        />
      </View>
      <AppText variant="subheading" style={tw`pt-2`}>
        {t('points:ledger')}
      </AppText>
    </>
  );
}
