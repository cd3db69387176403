import { useState, type ReactElement } from 'react';
import { PickerField } from '@/presentation/theme/components/picker-field';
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
    <PickerField label={label} shown={name} error={error} onPress={() => setOpen(true)}>
      <ChoiceSheet
        open={open}
        onClose={() => setOpen(false)}
        title={label}
        choices={choices}
        selectedId={value}
        onPick={onChange}
      />
    </PickerField>
  );
}
