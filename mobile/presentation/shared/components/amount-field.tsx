import { amountField, optionalTypedNumber, toFieldProblem } from '@yuzhny-stol/contract';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { wordFieldProblem } from '@/core/i18n/form-resolver';
import { AppText } from '@/presentation/theme/components/app-text';
import { Chip } from '@/presentation/theme/components/chip';
import { Field } from '@/presentation/theme/components/field';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';

interface AmountFieldProps {
  label: string;
  value: number | null;
  /** Called once typing pauses. Null for an empty field, or for text that is not an amount. */
  onChange: (amount: number | null) => void;
}

/** As many as fit beside the field on a small phone. */
const PRESETS = [1000, 2000, 3000];
const TYPING_PAUSE_MS = 300;
const typedAmount = optionalTypedNumber(amountField);

function readAmount(text: string): { amount: number | null; error?: string } {
  const { data, error } = typedAmount.safeParse(text);
  const issue = error?.issues[0];
  return { amount: data ?? null, error: issue && wordFieldProblem(toFieldProblem(issue)) };
}

/** An order's worth of food in roubles: typed, or picked from round figures. */
export function AmountField({ label, value, onChange }: AmountFieldProps): ReactElement {
  const format = useFormat();
  const [typed, setTyped] = useState<{ text: string; over: number | null }>();
  const pause = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(pause.current), []);

  // Typed text gives way when another screen sets the amount.
  const isCurrent = typed && (value === typed.over || value === readAmount(typed.text).amount);
  const text = isCurrent ? typed.text : value === null ? '' : format.number(value);
  const { amount, error } = readAmount(text);

  function type(next: string): void {
    setTyped({ text: next, over: value });
    clearTimeout(pause.current);
    pause.current = setTimeout(() => {
      const settled = readAmount(next).amount;
      onChange(settled);
      setTyped({ text: next, over: settled });
    }, TYPING_PAUSE_MS);
  }

  function pick(preset: number): void {
    clearTimeout(pause.current);
    setTyped(undefined);
    onChange(preset);
  }

  return (
    <View style={tw`gap-1.5`}>
      <AppText variant="detail" weight="medium" aria-hidden>
        {label}
      </AppText>
      <View style={tw`flex-row flex-wrap items-center gap-x-1`}>
        <Field
          label={label}
          hideLabel
          value={text}
          onChangeText={type}
          error={error}
          trailing="₽"
          inputMode="numeric"
          enterKeyHint="done"
          selectTextOnFocus
          style={error ? tw`flex-1` : tw`w-24 max-w-40 grow`}
        />
        {!error && (
          <View
            role="group"
            aria-label={`${label}, ₽`}
            style={tw`shrink flex-row flex-wrap gap-x-1`}
          >
            {PRESETS.map((preset) => (
              <Chip
                key={preset}
                label={format.number(preset)}
                selected={preset === amount}
                onPress={() => pick(preset)}
              />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}
