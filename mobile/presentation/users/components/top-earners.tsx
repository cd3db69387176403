import { EARNING_DAYS, type Earner } from '@yuzhny-stol/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { routes } from '@/constants/routes';
import { QueryState } from '@/presentation/shared/components/query-state';
import { AppText } from '@/presentation/theme/components/app-text';
import { Card } from '@/presentation/theme/components/card';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';
import { useTopEarners } from '../hooks/useAdministeredUsers';
import { UserIdentity } from './user-identity';

function EarnerCard({ user, points, venues }: Earner): ReactElement {
  const { t } = useTranslation('users');
  const format = useFormat();
  return (
    <Card onPress={() => router.push(routes.adminUser(user.id))}>
      <View style={tw`flex-row flex-wrap justify-between gap-2`}>
        <UserIdentity user={user} />
        <AppText weight="medium" tone="success">
          {format.signed(points)}
        </AppText>
      </View>
      <View style={tw`gap-1`}>
        {venues.map(({ id, name, points: earned, orders }) => (
          <AppText key={id} variant="detail" tone="muted">
            {t('earnedAt', { venue: name, points: format.points(earned), count: orders })}
          </AppText>
        ))}
      </View>
    </Card>
  );
}

export function TopEarners(): ReactElement {
  const { t } = useTranslation('users');
  return (
    <>
      <AppText variant="subheading">{t('topEarners', { days: EARNING_DAYS })}</AppText>
      <QueryState query={useTopEarners()}>
        {(earners) =>
          earners.length === 0 ? (
            <AppText tone="muted">{t('noEarners')}</AppText>
          ) : (
            <View style={tw`gap-3`}>
              {earners.map((earner) => (
                <EarnerCard key={earner.user.id} {...earner} />
              ))}
            </View>
          )
        }
      </QueryState>
    </>
  );
}
