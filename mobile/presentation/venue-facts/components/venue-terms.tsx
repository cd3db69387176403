import type { Venue } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/presentation/theme/components/app-text';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';

interface VenueTermsProps {
  venue: Pick<Venue, 'deliveryMinutes' | 'minOrder' | 'deliveryFee'>;
  todaysHours?: string;
}

interface TermProps {
  label: string;
  value: string;
  good?: boolean;
  /** A third of the row, so that the figures line up from card to card. */
  even?: boolean;
}

function Term({ label, value, good, even }: TermProps): ReactElement {
  return (
    <View accessible style={tw.style('grow', even && 'min-w-[30%]')}>
      <AppText variant="small">{label}</AppText>
      <AppText variant="detail" weight="semibold" tone={good ? 'success' : 'default'}>
        {value}
      </AppText>
    </View>
  );
}

/** What delivery takes and costs, said before the first dish is chosen. */
export function VenueTerms({ venue, todaysHours }: VenueTermsProps): ReactElement {
  const { t } = useTranslation(['catalogue', 'common']);
  const format = useFormat();
  const { deliveryMinutes, minOrder, deliveryFee } = venue;
  const even = !todaysHours;
  return (
    <View style={tw`flex-row flex-wrap gap-2 rounded-2xl bg-surface px-3 py-2`}>
      <Term even={even} label={t('terms.time')} value={format.minutes(deliveryMinutes)} />
      <Term
        even={even}
        label={t('terms.minOrder')}
        value={minOrder === 0 ? t('terms.noMinimum') : format.roubles(minOrder)}
      />
      <Term
        even={even}
        label={t('terms.fee')}
        value={deliveryFee === 0 ? t('common:free') : format.roubles(deliveryFee)}
        good={deliveryFee === 0}
      />
      {todaysHours ? <Term label={t('terms.today')} value={todaysHours} /> : null}
    </View>
  );
}
