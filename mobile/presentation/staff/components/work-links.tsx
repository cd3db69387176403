import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { routes } from '@/constants/routes';
import { useMe } from '@/presentation/auth/hooks/useMe';
import { Card } from '@/presentation/theme/components/card';
import { Chip } from '@/presentation/theme/components/chip';
import { ChipRow } from '@/presentation/theme/components/chip-row';
import { ListRow } from '@/presentation/theme/components/list-row';

const operatorLinks = [
  { name: 'menu', href: routes.operatorMenu },
  { name: 'promotions', href: routes.operatorPromotions },
  { name: 'hours', href: routes.operatorHours },
  { name: 'endedOrders', href: routes.operatorEndedOrders },
  { name: 'statement', href: routes.operatorStatement },
] as const;

const adminLinks = [
  { name: 'venues', icon: 'storefront-outline', href: routes.adminVenues },
  { name: 'cities', icon: 'location-outline', href: routes.adminCities },
  { name: 'reviews', icon: 'chatbubbles-outline', href: routes.adminReviews },
  { name: 'users', icon: 'people-outline', href: routes.adminUsers },
  { name: 'legal', icon: 'document-text-outline', href: routes.adminLegal },
] as const;

/** The way into an operator's other screens. It is one line, since the orders need the room. */
export function OperatorLinks({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation('admin', { keyPrefix: 'links' });
  return (
    <ChipRow label={t('title')}>
      {children}
      {operatorLinks.map(({ name, href }) => (
        <Chip key={name} label={t(name)} onPress={() => router.push(href)} />
      ))}
    </ChipRow>
  );
}

export function AdminLinks(): ReactElement | null {
  const { t } = useTranslation('admin', { keyPrefix: 'links' });
  if (useMe().role !== 'admin') return null;
  return (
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
  );
}
