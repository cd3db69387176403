import { spellPhone, type Order } from '@yuzhny-stol/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { routes } from '@/constants/routes';
import { useTextRoom } from '@/presentation/cart/hooks/useTextRoom';
import { VenueLogo } from '@/presentation/shared/components/venue-logo';
import { Card } from '@/presentation/theme/components/card';
import { ListRow } from '@/presentation/theme/components/list-row';
import { RoundButton } from '@/presentation/theme/components/round-button';
import { tw } from '@/presentation/theme/lib/tailwind';
import { dial } from '../lib/dial';

/** A call about an order is not a new order, so it leaves no stub in the history. */
export function VenueContact({ order: { venue, channel } }: { order: Order }): ReactElement {
  const { t } = useTranslation('orders');
  const room = useTextRoom();
  const phone = spellPhone(venue.phone);
  return (
    <Card rows>
      <View style={tw`flex-row items-center gap-2 py-1`}>
        <View style={tw`flex-1`}>
          <ListRow
            leading={room === 'tight' ? undefined : <VenueLogo path={venue.logoUrl} size={44} />}
            label={venue.name}
            hint={phone}
            trailing={channel === 'online' ? false : undefined}
            onPress={() => router.push(routes.venue(venue.id))}
          />
        </View>
        {channel === 'online' && (
          <RoundButton
            icon="call-outline"
            label={t('call.venue', { phone })}
            onPress={() => dial(venue.phone)}
          />
        )}
      </View>
    </Card>
  );
}
