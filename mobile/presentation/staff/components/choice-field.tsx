import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { AppText } from '@/presentation/theme/components/app-text';
import { FieldNote } from '@/presentation/theme/components/field-note';
import { Icon } from '@/presentation/theme/components/icon';
import { Tap } from '@/presentation/theme/components/tap';
import { tw } from '@/presentation/theme/lib/tailwind';
import { ChoiceSheet, type SheetChoice } from './choice-sheet';

interface ChoiceFieldProps {
  label: string;
  choices: readonly SheetChoice[];
  value: string;
  onChange: (id: string) => void;
  error?: string;
}

/** Looks like a text field, and opens a sheet of choices. */
export function ChoiceField({
  label,
  choices,
  value,
  onChange,
  error,
}: ChoiceFieldProps): ReactElement {
  const [open, setOpen] = useState(false);
  const name = choices.find(({ id }) => id === value)?.name ?? '';
  return (
    <View style={tw`gap-1.5`}>
      <AppText variant="detail" weight="medium" aria-hidden>
        {label}
      </AppText>
      <Tap
        aria-label={`${label}: ${name}`}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
        style={tw.style(
          'min-h-12.5 flex-row items-center gap-2 rounded-3xl border bg-surface px-4 py-2',
          error ? 'border-danger' : 'border-surface',
        )}
      >
        <AppText style={tw`flex-1`}>{name}</AppText>
        <Icon name="chevron-down" size={18} tone="muted" />
      </Tap>
      <FieldNote error={error} />
      <ChoiceSheet
        open={open}
        onClose={() => setOpen(false)}
        title={label}
        choices={choices}
        selectedId={value}
        onPick={onChange}
      />
    </View>
  );
}
