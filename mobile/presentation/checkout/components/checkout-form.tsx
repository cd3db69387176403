import { router } from 'expo-router';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import { routes } from '@/constants/routes';
import { hasErrorCode } from '@/core/api/api-error';
import { firstOfEachLine } from '@/core/receipt/line-blockers';
import { BlockedNotice } from '@/presentation/auth/components/blocked-notice';
import { useCityId, useMe } from '@/presentation/auth/hooks/useMe';
import { BlockerNotice } from '@/presentation/cart/components/blocker-notice';
import { CartReceipt } from '@/presentation/cart/components/cart-receipt';
import { CartStatus } from '@/presentation/cart/components/cart-status';
import { OtherCityNotice } from '@/presentation/cart/components/other-city-notice';
import { TotalButton } from '@/presentation/cart/components/total-button';
import { useCartSheets } from '@/presentation/cart/hooks/useCartSheets';
import { gistOfChanges, usePricedCart } from '@/presentation/cart/hooks/usePricedCart';
import { useCart, type CartVenue } from '@/presentation/cart/store/useCart';
import { useCities } from '@/presentation/cities/hooks/useCities';
import { useOnline } from '@/presentation/connection/hooks/useOnline';
import { AppText } from '@/presentation/theme/components/app-text';
import { Button } from '@/presentation/theme/components/button';
import { Notice } from '@/presentation/theme/components/notice';
import { Screen } from '@/presentation/theme/layout/screen';
import { tw } from '@/presentation/theme/lib/tailwind';
import { useVenuePage } from '@/presentation/venue-facts/hooks/useVenuePage';
import { useConfirmOrder } from '../hooks/useConfirmOrder';
import { useDeliveryForm } from '../hooks/useDeliveryForm';
import { useHadTimeToRead } from '../hooks/useHadTimeToRead';
import { AddressFields } from './address-fields';
import { ChangesSheet } from './changes-sheet';
import { LostReplyNotice } from './lost-reply-notice';
import { PayMethodChoice } from './pay-method-choice';
import { ReusedComment } from './reused-comment';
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

function WaitingOrdersNotice(): ReactElement {
  const { t } = useTranslation('checkout');
  return (
    <Notice
      tone="warning"
      title={t('waiting.title')}
      message={t('waiting.message')}
      action={{ label: t('waiting.open'), onPress: () => router.dismissTo(routes.orders) }}
    />
  );
}

export function CheckoutForm({ venue }: { venue: CartVenue }): ReactElement {
  const { t } = useTranslation('checkout');
  const online = useOnline();
  const { blocked } = useMe();
  const scroller = useRef<ScrollView>(null);
  const { editors, sheets } = useCartSheets(venue.id);

  const terms = useVenuePage(venue.id).data;
  const ownCityId = useCityId();
  // The cart may have been filled before the customer moved to another city.
  const cityId = terms?.cityId ?? ownCityId;
  const city = useCities().data?.find(({ id }) => id === cityId);

  const priced = usePricedCart(useCart());
  const delivery = useDeliveryForm(cityId);
  const { confirmOrder, sending, refusal, dropRefusal } = useConfirmOrder(delivery.form, () =>
    scroller.current?.scrollTo({ y: 0 }),
  );
  const { current, shown, changes } = priced;
  const blockers = shown?.blockers ?? [];

  const hasChanges = changes.length > 0;
  const [putOff, setPutOff] = useState<string>();
  const hadTime = useHadTimeToRead(hasChanges ? undefined : current?.quoteHash);
  const confirmable = hadTime && online && !blocked && current?.blockers.length === 0;

  return (
    <Screen
      title={t('title')}
      subtitle={venue.name}
      back
      scrollRef={scroller}
      footer={
        <>
          <ReusedComment {...delivery} />
          <CartStatus priced={priced} />
          {hasChanges ? (
            <Button label={t('changed.show')} size="large" onPress={() => setPutOff(undefined)} />
          ) : (
            <TotalButton
              label={t('confirm')}
              priced={priced}
              loading={sending}
              disabled={!confirmable}
              onPress={() => current && confirmOrder(current)}
            />
          )}
        </>
      }
    >
      <BlockedNotice />
      {hasErrorCode(refusal, 'too_many_waiting_orders') && <WaitingOrdersNotice />}
      <LostReplyNotice />
      <OtherCityNotice />
      {firstOfEachLine(blockers).map((blocker, index) => (
        <BlockerNotice key={index} blocker={blocker} among={blockers} editors={editors} />
      ))}
      <Part title={t('address.title')} aside={city?.name}>
        <AddressFields {...delivery} />
      </Part>
      <Part title={t('time.title')} aside={t('time.zone')}>
        <TimeChoice venue={terms} onPickSlot={editors.pickSlot} />
      </Part>
      <Part title={t('payment.title')} aside={t('payment.when')}>
        <PayMethodChoice form={delivery.form} total={shown?.total} />
      </Part>
      <CartReceipt priced={priced} />
      {sheets}
      <ChangesSheet
        priced={priced}
        open={hasChanges && !sending && putOff !== gistOfChanges(priced)}
        onClose={() => {
          setPutOff(gistOfChanges(priced));
          dropRefusal();
        }}
        onConfirm={hasErrorCode(refusal, 'quote_changed') ? confirmOrder : undefined}
      />
    </Screen>
  );
}
