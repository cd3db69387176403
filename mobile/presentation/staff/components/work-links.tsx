import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { routes } from '@/constants/routes';
import { useMe } from '@/presentation/auth/hooks/useMe';
import { Button } from '@/presentation/theme/components/button';
import { Card } from '@/presentation/theme/components/card';
import { ListRow } from '@/presentation/theme/components/list-row';
import { tw } from '@/presentation/theme/lib/tailwind';

const operatorLinks = [
  { name: 'menu', icon: 'restaurant-outline', href: routes.operatorMenu },
  { name: 'promotions', icon: 'pricetags-outline', href: routes.operatorPromotions },
] as const;

const adminLinks = [
  { name: 'venues', icon: 'storefront-outline', href: routes.adminVenues },
  { name: 'cities', icon: 'location-outline', href: routes.adminCities },
  { name: 'reviews', icon: 'chatbubbles-outline', href: routes.adminReviews },
] as const;

/** The Work tab's way into the editors and the administrator's screens. */
export function WorkLinks(): ReactElement {
  const { t } = useTranslation(['admin', 'menuEditor']);
  const { role, operatedVenueIds } = useMe();
  return (
    <View style={tw`gap-3`}>
      {operatedVenueIds.length > 0 && (
        <View style={tw`flex-row gap-3`}>
          {operatorLinks.map(({ name, icon, href }) => (
            <Button
              key={name}
              label={t(`menuEditor:links.${name}`)}
              icon={icon}
              variant="secondary"
              size="small"
              onPress={() => router.push(href)}
              style={tw`flex-1`}
            />
          ))}
        </View>
      )}
      {role === 'admin' && (
        <Card rows>
          {adminLinks.map(({ name, icon, href }) => (
            <ListRow
              key={name}
              label={t(`${name}.title`)}
              hint={t(`${name}.purpose`)}
              icon={icon}
              onPress={() => router.push(href)}
            />
          ))}
        </Card>
      )}
    </View>
  );
}
