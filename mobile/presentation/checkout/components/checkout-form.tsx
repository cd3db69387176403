import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import { useCityId } from '@/presentation/auth/hooks/useMe';
import { BlockerNotice } from '@/presentation/cart/components/blocker-notice';
import { CartReceipt } from '@/presentation/cart/components/cart-receipt';
import { CartStatus } from '@/presentation/cart/components/cart-status';
import { SlotSheet } from '@/presentation/cart/components/slot-sheet';
import { TotalButton } from '@/presentation/cart/components/total-button';
import { usePricedCart } from '@/presentation/cart/hooks/usePricedCart';
import { useCart, type CartVenue } from '@/presentation/cart/store/useCart';
import { useVenuePage } from '@/presentation/venue-facts/hooks/useVenuePage';
import { useCities } from '@/presentation/cities/hooks/useCities';
import { useOnline } from '@/presentation/connection/hooks/useOnline';
import { AppText } from '@/presentation/theme/components/app-text';
import { Screen } from '@/presentation/theme/layout/screen';
import { tw } from '@/presentation/theme/lib/tailwind';
import { useArmed } from '../hooks/useArmed';
import { useConfirmOrder } from '../hooks/useConfirmOrder';
import { useDeliveryForm } from '../hooks/useDeliveryForm';
import { AddressFields } from './address-fields';
import { ChangesSheet } from './changes-sheet';
import { LostReplyNotice } from './lost-reply-notice';
import { PayMethodChoice } from './pay-method-choice';
import { TimeChoice } from './time-choice';

function Part(props: { title: string; aside?: string; children: ReactNode }): ReactElement {
  return (
    <View style={tw`gap-3 pb-1`}>
      <View style={tw`flex-row flex-wrap items-baseline justify-between gap-x-3`}>
        <AppText variant="subheading">{props.title}</AppText>
        <AppText variant="detail" tone="muted">
          {props.aside}
        </AppText>
      </View>
      {props.children}
    </View>
  );
}

export function CheckoutForm({ venue }: { venue: CartVenue }): ReactElement {
  const { t } = useTranslation('checkout');
  const online = useOnline();
  const scroller = useRef<ScrollView>(null);
  const [pickingSlot, setPickingSlot] = useState(false);

  const terms = useVenuePage(venue.id).data;
  const ownCityId = useCityId();
  // The cart may have been filled before the customer moved to another city.
  const cityId = terms?.cityId ?? ownCityId;
  const city = useCities().data?.find(({ id }) => id === cityId);

  const priced = usePricedCart(useCart());
  const delivery = useDeliveryForm(cityId);
  const { confirmOrder, sending, outdated, dropOutdated } = useConfirmOrder(delivery.form, () =>
    scroller.current?.scrollTo({ y: 0 }),
  );
  const { current, shown, changes } = priced;
  const armed = useArmed(venue.id);
  const confirmable = armed && online && changes.length === 0 && current?.blockers.length === 0;

  return (
    <Screen
      title={t('title')}
      subtitle={venue.name}
      back
      scrollRef={scroller}
      footer={
        <>
          <CartStatus priced={priced} />
          <TotalButton
            label={t('confirm')}
            priced={priced}
            loading={sending}
            disabled={!confirmable}
            onPress={() => current && confirmOrder(current)}
          />
        </>
      }
    >
      <LostReplyNotice />
      {shown?.blockers.map((blocker, index) => (
        <BlockerNotice key={index} blocker={blocker} onPickSlot={() => setPickingSlot(true)} />
      ))}
      <Part title={t('address.title')} aside={city?.name}>
        <AddressFields {...delivery} />
      </Part>
      <Part title={t('time.title')} aside={t('time.zone')}>
        <TimeChoice venue={terms} onPickSlot={() => setPickingSlot(true)} />
      </Part>
      <Part title={t('payment.title')} aside={t('payment.when')}>
        <PayMethodChoice form={delivery.form} />
      </Part>
      <CartReceipt priced={priced} />
      <SlotSheet venueId={venue.id} open={pickingSlot} onClose={() => setPickingSlot(false)} />
      <ChangesSheet
        priced={priced}
        onConfirm={outdated ? confirmOrder : undefined}
        onDismiss={dropOutdated}
      />
    </Screen>
  );
}
