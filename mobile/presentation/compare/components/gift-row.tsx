import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SideBySideRow } from '@/presentation/shared/components/side-by-side';
import { Toggle } from '@/presentation/theme/components/toggle';
import { tw } from '@/presentation/theme/lib/tailwind';
import { declineGiftAt } from '../lib/dinner-actions';
import type { Bill } from '../lib/pricing';
import { useComparison } from '../store/useComparison';

/** The choice between a gift and a lower total, where a venue has both to give. */
export function GiftRow({ bills }: { bills: readonly Bill[] }): ReactElement | null {
  const { t } = useTranslation('compare');
  const giftDeclined = useComparison((comparison) => comparison.giftDeclined);
  const hasChoice = ({ venue, price }: Bill): boolean =>
    price !== undefined && (giftDeclined[venue.id] || price.totalWithoutGift < price.total);
  if (!bills.some(hasChoice)) return null;

  return (
    <SideBySideRow
      label={t('rows.declineGift')}
      cells={bills.map((bill) => {
        if (!hasChoice(bill)) return { text: '—', tone: 'muted' };
        const { id, name } = bill.venue;
        const declined = giftDeclined[id] ?? false;
        return {
          text: t(declined ? 'dinner.giftDeclined' : 'dinner.giftTaken'),
          hasControls: true,
          content: (
            <View style={tw`-my-2`}>
              <Toggle
                hideLabel
                label={`${t('rows.declineGift')}: ${name}`}
                checked={declined}
                onChange={(checked) => declineGiftAt(id, checked)}
              />
            </View>
          ),
        };
      })}
    />
  );
}
