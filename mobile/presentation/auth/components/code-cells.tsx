import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { AppText } from '@/presentation/theme/components/app-text';
import { tw } from '@/presentation/theme/lib/tailwind';

interface CodeCellsProps {
  value: string;
  length: number;
  refused: boolean;
  onChange: (digits: string) => void;
}

/** One real field lies unseen over the cells, so that paste, autofill and screen readers work. */
export function CodeCells({ value, length, refused, onChange }: CodeCellsProps): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <View>
      <View aria-hidden style={tw`flex-row gap-2`}>
        {Array.from({ length }, (_, index) => (
          <View
            key={index}
            style={tw.style(
              'h-16 flex-1 items-center justify-center rounded-2xl border border-line bg-surface',
              index === value.length && 'border-primary',
              refused && 'border-danger',
            )}
          >
            <AppText variant="heading" role="none" tabular>
              {value[index]}
            </AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('code.label')}
        aria-invalid={refused}
        value={value}
        onChangeText={(typed) => onChange(typed.replace(/\D/g, '').slice(0, length))}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        // iOS gives no touches to a view that is wholly transparent.
        style={[tw`absolute inset-0 text-base text-transparent`, { opacity: 0.02 }]}
      />
    </View>
  );
}
