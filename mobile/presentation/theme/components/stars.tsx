import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { haptics } from '@/helpers/haptics';
import { tw } from '../lib/tailwind';
import { Icon } from './icon';
import { Tap } from './tap';

const scale = [1, 2, 3, 4, 5];

function Star({ lit, size }: { lit: boolean; size: number }): ReactElement {
  return <Icon name={lit ? 'star' : 'star-outline'} tone={lit ? 'star' : 'outline'} size={size} />;
}

export function Stars({ value, size = 16 }: { value: number; size?: number }): ReactElement {
  const { t } = useTranslation();
  const lit = Math.round(value);
  return (
    <View
      accessible
      role="img"
      aria-label={t('stars', { count: lit })}
      style={tw`flex-row gap-0.5`}
    >
      {scale.map((star) => (
        <Star key={star} lit={star <= lit} size={size} />
      ))}
    </View>
  );
}

interface StarsInputProps {
  label: string;
  /** 0 until a star is chosen. */
  value: number;
  onChange: (stars: number) => void;
}

export function StarsInput({ label, value, onChange }: StarsInputProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={label} style={tw`flex-row justify-center`}>
      {scale.map((star) => (
        <Tap
          key={star}
          role="radio"
          aria-label={t('stars', { count: star })}
          aria-checked={star === value}
          onPress={() => {
            haptics.tick();
            onChange(star);
          }}
          style={tw`p-2`}
        >
          <Star lit={star <= value} size={36} />
        </Tap>
      ))}
    </View>
  );
}
