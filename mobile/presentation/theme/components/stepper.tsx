import { limits } from '@yuzhny-stol/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { haptics } from '@/helpers/haptics';
import { tw } from '../lib/tailwind';
import { AppText } from './app-text';
import { RoundButton } from './round-button';

interface StepperProps {
  /** What is counted, so that each pair of buttons on a screen has a name of its own. */
  name: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
  disabled?: boolean;
}

export function Stepper({
  name,
  value,
  onChange,
  min = 0,
  max = limits.quantity,
  disabled,
}: StepperProps): ReactElement {
  const { t } = useTranslation();

  function step(by: number): void {
    haptics.tick();
    onChange(value + by);
  }

  return (
    <View style={tw`flex-row items-center`}>
      <RoundButton
        icon="remove"
        label={t('fewer', { name })}
        disabled={disabled || value <= min}
        // At zero the stepper gives its place to something else.
        repeatable={value > 1}
        onPress={() => step(-1)}
      />
      <AppText weight="medium" tabular centred aria-live="polite" style={tw`min-w-9`}>
        {value}
      </AppText>
      <RoundButton
        icon="add"
        label={t('more', { name })}
        disabled={disabled || value >= max}
        repeatable
        onPress={() => step(1)}
      />
    </View>
  );
}
