import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Field, type FieldProps } from './field';

interface FormFieldProps<Typed extends FieldValues, Parsed> extends Omit<
  FieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'ref'
> {
  control: Control<Typed, unknown, Parsed>;
  name: FieldPath<Typed>;
}

export function FormField<Typed extends FieldValues, Parsed>({
  control,
  name,
  error,
  ...field
}: FormFieldProps<Typed, Parsed>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      ref={ref}
      value={String(value ?? '')}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message ?? error}
      {...field}
    />
  );
}
