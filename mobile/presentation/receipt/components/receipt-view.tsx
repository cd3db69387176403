import { EARN_PERCENT, type Receipt } from '@yuzhny-stol/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/presentation/theme/components/app-text';
import { Card } from '@/presentation/theme/components/card';
import { Divider } from '@/presentation/theme/components/divider';
import { Icon } from '@/presentation/theme/components/icon';
import { Tap } from '@/presentation/theme/components/tap';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';
import { ReceiptLineRow } from './receipt-line-row';
import { ReceiptRow } from './receipt-row';

/** `expected` until delivery, then `earned`; `refunded` once rejected or cancelled. */
export type ReceiptStage = 'expected' | 'earned' | 'refunded' | 'operator';

interface ReceiptViewProps {
  /** A quote or an order. */
  receipt: Receipt;
  /** The figures are of an earlier cart, and new ones are awaited. */
  updating?: boolean;
  /** It leaves out what the cart holds but cannot be had. */
  ofRest?: boolean;
  stage?: ReceiptStage;
}

/** The one receipt that the customer and the operator both see. Every figure is the server's. */
export function ReceiptView({
  receipt,
  updating = false,
  ofRest = false,
  stage = 'expected',
}: ReceiptViewProps): ReactElement {
  const { t } = useTranslation('receipt');
  const { roubles, points, signed } = useFormat();
  const [explained, setExplained] = useState(false);
  const { promotion, discount, deliveryFee, venueDeliveryFee, pointsSpent, pointsEarned } = receipt;

  return (
    <Card variant="filled" role="group" aria-label={t('title')} aria-busy={updating}>
      <View role="list" style={tw.style('gap-2.5', updating && 'opacity-50')}>
        {receipt.lines.map((line, index) => (
          <ReceiptLineRow key={index} line={line} />
        ))}
        {receipt.lines.length > 0 && <Divider />}
        <ReceiptRow label={t('subtotal')} value={roubles(receipt.subtotal)} />
        {promotion && (
          <ReceiptRow
            label={t('promotion', { title: promotion.title })}
            value={discount > 0 ? roubles(-discount) : t(`applied.${promotion.type}`)}
            tone="success"
          />
        )}
        <ReceiptRow
          label={t('delivery')}
          waived={deliveryFee < venueDeliveryFee ? roubles(venueDeliveryFee) : undefined}
          value={roubles(deliveryFee)}
        />
        <ReceiptRow label={t('serviceFee')} value={roubles(0)} />
        <Divider />
        <ReceiptRow
          large
          label={t(ofRest ? 'change.totalOfRest' : 'total')}
          value={roubles(receipt.total)}
        />
        {receipt.saving > 0 && (
          <ReceiptRow label={t('saved')} value={roubles(receipt.saving)} tone="success" />
        )}
        {pointsSpent > 0 && (
          <ReceiptRow
            label={t(stage === 'refunded' ? 'pointsRefunded' : 'pointsSpent')}
            value={signed(stage === 'refunded' ? pointsSpent : -pointsSpent)}
            tone="accent"
          />
        )}
        {stage !== 'refunded' && (
          <ReceiptRow
            label={t(`pointsEarned.${stage}`)}
            value={signed(pointsEarned)}
            tone="accent"
          />
        )}
      </View>
      <Tap
        aria-expanded={explained}
        onPress={() => setExplained(!explained)}
        style={tw`-my-2 min-h-11 flex-row items-center gap-2`}
      >
        <Icon name="shield-checkmark-outline" size={18} tone="muted" />
        <AppText variant="detail" tone="muted" style={tw`flex-1`}>
          {t('explain.ask')}
        </AppText>
        <Icon name={explained ? 'chevron-up' : 'chevron-down'} size={16} tone="muted" />
      </Tap>
      {explained && (
        <View style={tw`gap-2`}>
          <AppText variant="detail">
            {t('explain.money', { total: roubles(receipt.total) })}
          </AppText>
          <AppText variant="detail">
            {t(stage === 'refunded' ? 'explain.noPoints' : 'explain.points', {
              percent: EARN_PERCENT,
              total: roubles(receipt.total),
              points: points(pointsEarned),
            })}
          </AppText>
        </View>
      )}
    </Card>
  );
}
