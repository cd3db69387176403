import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { minOrderSteps, ratingSteps } from '@/core/catalogue/filter-choices';
import { AppText } from '@/presentation/theme/components/app-text';
import { Chip } from '@/presentation/theme/components/chip';
import { Toggle } from '@/presentation/theme/components/toggle';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';
import { CuisineChips, type FilterControlProps } from './cuisine-chips';

const switches = ['openNow', 'freeDelivery', 'hasPromotion'] as const;

function ChipGroup({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View role="group" aria-label={label} style={tw`gap-1`}>
      <AppText weight="medium">{label}</AppText>
      <View style={tw`flex-row flex-wrap gap-x-2`}>{children}</View>
    </View>
  );
}

export function FilterFields({ cuisines, filters, onChange }: FilterControlProps): ReactElement {
  const { t } = useTranslation('catalogue');
  const format = useFormat();

  function stepChip(name: 'minRating' | 'maxMinOrder', step: number, label: string): ReactElement {
    const selected = filters[name] === step;
    return (
      <Chip
        key={step}
        label={label}
        selected={selected}
        onPress={() => onChange({ ...filters, [name]: selected ? undefined : step })}
      />
    );
  }

  return (
    <>
      <View>
        {switches.map((name) => (
          <Toggle
            key={name}
            label={t(`filters.${name}`)}
            hint={name === 'freeDelivery' ? t('filters.freeDeliveryHint') : undefined}
            checked={filters[name] ?? false}
            onChange={(checked) => onChange({ ...filters, [name]: checked })}
          />
        ))}
      </View>
      <ChipGroup label={t('filters.minRating')}>
        {ratingSteps.map((step) =>
          stepChip('minRating', step, t('filters.ratingFrom', { rating: format.rating(step) })),
        )}
      </ChipGroup>
      <ChipGroup label={t('filters.maxMinOrder')}>
        {minOrderSteps.map((step) =>
          stepChip(
            'maxMinOrder',
            step,
            step === 0
              ? t('filters.noMinimum')
              : t('filters.upTo', { amount: format.roubles(step) }),
          ),
        )}
      </ChipGroup>
      <ChipGroup label={t('filters.cuisine')}>
        <CuisineChips cuisines={cuisines} filters={filters} onChange={onChange} />
      </ChipGroup>
    </>
  );
}
