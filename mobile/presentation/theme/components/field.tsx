import { useId, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  View,
  type StyleProp,
  type TextInput,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { fontFaces, palette, typeScale } from '@/constants/theme';
import { tw } from '../lib/tailwind';
import { AppText } from './app-text';
import { BareInput } from './bare-input';
import { FieldNote } from './field-note';
import { Icon, type IconName } from './icon';

export interface FieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  icon?: IconName;
  /** A unit such as "₽", or a control, at the end of the field. */
  trailing?: ReactNode;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

const typed = {
  color: palette.ink,
  fontFamily: fontFaces.regular,
  fontSize: typeScale.body.fontSize,
  // The frame around the input shows the focus.
  outlineStyle: 'solid',
  outlineWidth: 0,
} as const;

export function Field({
  label,
  hideLabel,
  icon,
  trailing,
  hint,
  error,
  style,
  onFocus,
  onBlur,
  ...input
}: FieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  const noteId = useId();
  return (
    <View style={[tw`gap-1.5`, style]}>
      {!hideLabel && (
        <AppText variant="detail" weight="medium" aria-hidden>
          {label}
        </AppText>
      )}
      <View
        style={tw.style(
          'flex-row items-center gap-2 rounded-3xl border border-surface bg-surface px-4',
          focused && 'border-primary',
          !!error && 'border-danger',
          input.editable === false && 'opacity-60',
        )}
      >
        {icon && <Icon name={icon} tone="muted" />}
        <BareInput
          aria-label={label}
          aria-invalid={!!error}
          aria-describedby={error || hint ? noteId : undefined}
          placeholderTextColor={palette.muted}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          maxFontSizeMultiplier={2}
          style={[
            tw.style('min-w-0 flex-1 px-0', input.multiline ? 'min-h-28 py-3' : 'min-h-12 py-2'),
            typed,
          ]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {typeof trailing === 'string' ? <AppText tone="muted">{trailing}</AppText> : trailing}
      </View>
      <FieldNote id={noteId} error={error} hint={hint} />
    </View>
  );
}
