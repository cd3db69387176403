import type { ReactElement } from 'react';
import { fontFaces, metrics, palette, typeScale } from '@/constants/theme';
import type { DayFieldProps } from './day-field';
import { FieldFrame } from './field-frame';

/** The browser's own date input. Its value is empty while a date is half typed. */
export function DayField({ value, onChange, ...frame }: DayFieldProps): ReactElement {
  return (
    <FieldFrame {...frame}>
      <input
        type="date"
        aria-label={frame.label}
        aria-invalid={!!frame.error}
        min="2000-01-01"
        max="2999-12-31"
        value={value}
        onChange={(event) => onChange(event.target.value)}
        style={{
          boxSizing: 'border-box',
          width: '100%',
          minHeight: 50,
          paddingInline: metrics.gutter,
          border: `1px solid ${frame.error ? palette.danger : palette.surface}`,
          borderRadius: metrics.radius,
          backgroundColor: palette.surface,
          color: palette.ink,
          fontFamily: fontFaces.regular,
          fontSize: typeScale.body.fontSize,
        }}
      />
    </FieldFrame>
  );
}
