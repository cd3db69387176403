import type { Dish, DishSizes } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/presentation/theme/components/app-text';
import { Tap } from '@/presentation/theme/components/tap';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';
import type { DishChoice } from '../hooks/useDishChoice';

interface SizePillsProps {
  sizes: DishSizes;
  choice: DishChoice;
}

/** In characters, all together. Longer labels wrap, and a pill alone in its row is not stretched. */
const SHORT_LABELS = 24;

export function SizePills({ sizes, choice }: SizePillsProps): ReactElement {
  const { t } = useTranslation('venue');
  const format = useFormat();

  const fillsRow = sizes.map(({ portion }) => portion).join('').length <= SHORT_LABELS;

  function pill(size: Dish): ReactElement {
    const selected = size.id === choice.dish.id;
    const soldOut = choice.isSoldOut(size);
    const label = size.portion ?? (size.weightG ? format.weight(size.weightG) : t('dish.portion'));
    return (
      <Tap
        key={size.id}
        role="radio"
        aria-checked={selected}
        disabled={soldOut && !selected}
        onPress={() => choice.pickSize(size)}
        style={tw.style(
          'min-h-13 min-w-24 max-w-full items-center justify-center rounded-full border px-4 py-1',
          fillsRow && 'min-w-0 grow',
          selected ? 'border-primary bg-primary' : 'border-line bg-canvas',
        )}
      >
        <AppText variant="detail" weight="medium" tone={selected ? 'inverse' : 'default'} centred>
          {label}
        </AppText>
        <AppText variant="small" tone={selected ? 'inverse' : 'muted'}>
          {soldOut ? t('soldOut') : format.roubles(size.price)}
        </AppText>
      </Tap>
    );
  }

  return (
    <View role="radiogroup" aria-label={t('dish.size')} style={tw`flex-row flex-wrap gap-2`}>
      {sizes.map(pill)}
    </View>
  );
}
