import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useQuickChoice } from '../hooks/useQuickChoice';
import type { Choice } from './chip-row';
import { OptionRow } from './option-row';
import { Sheet } from './sheet';

interface OptionSheetProps<Value> {
  open: boolean;
  onClose: () => void;
  title: string;
  options: readonly Pick<Choice<Value>, 'value' | 'label'>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Picks one of a few fixed options, and closes. */
export function OptionSheet<Value extends string>({
  options,
  value,
  onChange,
  ...sheet
}: OptionSheetProps<Value>): ReactElement {
  const [chosen, choose] = useQuickChoice(value, onChange);
  return (
    <Sheet {...sheet}>
      <View role="radiogroup" aria-label={sheet.title}>
        {options.map((option) => (
          <OptionRow
            key={option.value}
            label={option.label}
            selected={option.value === chosen}
            onPress={() => {
              choose(option.value);
              sheet.onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
