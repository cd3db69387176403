import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { tints } from '@/constants/theme';
import type { CartVerdict } from '@/core/compare/cart-verdict';
import { AppText } from '@/presentation/theme/components/app-text';
import { Icon } from '@/presentation/theme/components/icon';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';

const looks = {
  cheaper: { tone: 'success', icon: 'trending-down' },
  already: { tone: 'success', icon: 'checkmark-circle' },
  instead: { tone: 'accent', icon: 'storefront-outline' },
  nobody: { tone: 'warning', icon: 'alert-circle-outline' },
} as const;

interface CartVerdictBannerProps {
  verdict: CartVerdict;
  /** What the verdict leaves out or takes for granted. */
  notes: readonly string[];
}

/** The answer to "is my cart cheaper elsewhere?", before any detail. */
export function CartVerdictBanner({ verdict, notes }: CartVerdictBannerProps): ReactElement {
  const { t } = useTranslation('compare');
  const format = useFormat();
  const { tone, icon } = looks[verdict.outcome];

  function explain(): string {
    if (verdict.outcome === 'nobody') return t('elsewhere.why.nobody');
    const { venue, quote } = verdict.winner;
    const values = { venue: venue.name, total: format.roubles(quote.total) };
    if (verdict.outcome === 'instead') return t('elsewhere.why.instead', values);
    if (verdict.outcome === 'cheaper') {
      const was = format.roubles(quote.total + verdict.saving);
      return t('elsewhere.why.cheaper', { ...values, was });
    }
    if (verdict.tied) return t('elsewhere.why.tied', values);
    return verdict.margin === null
      ? t('elsewhere.why.alone', values)
      : t('elsewhere.why.ahead', { ...values, margin: format.roubles(verdict.margin) });
  }

  const saving = verdict.outcome === 'cheaper' ? format.roubles(verdict.saving) : '';
  return (
    <View
      role="status"
      aria-live="polite"
      style={[tw`gap-1 rounded-3xl p-4`, { backgroundColor: tints[tone] }]}
    >
      <View style={tw`flex-row items-center gap-2`}>
        <AppText variant="heading" weight="semibold" tone={tone} style={tw`flex-1`}>
          {t(`elsewhere.verdict.${verdict.outcome}`, { saving })}
        </AppText>
        <Icon name={icon} size={28} tone={tone} />
      </View>
      <AppText variant="detail">{explain()}</AppText>
      {notes.map((note) => (
        <AppText key={note} variant="small" tone="default">
          {note}
        </AppText>
      ))}
    </View>
  );
}
