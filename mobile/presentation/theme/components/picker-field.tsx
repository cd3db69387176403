import type { ReactElement, ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { tw } from '../lib/tailwind';
import { AppText } from './app-text';
import { FieldFrame, type FieldFrameProps } from './field-frame';
import { Icon, type IconName } from './icon';
import { Tap } from './tap';

interface PickerFieldProps extends FieldFrameProps {
  /** The chosen value, in words. */
  shown: string;
  icon?: IconName;
  onPress: () => void;
  /** The picker that it opens. */
  children?: ReactNode;
}

/** Looks like a text field, and opens a picker. */
export function PickerField({
  shown,
  icon = 'chevron-down',
  onPress,
  children,
  ...frame
}: PickerFieldProps): ReactElement {
  return (
    <FieldFrame {...frame}>
      <Tap
        aria-label={`${frame.label}: ${shown}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={tw.style(
          'min-h-12.5 flex-row items-center gap-2 rounded-3xl border bg-surface px-4 py-2',
          frame.error ? 'border-danger' : 'border-surface',
        )}
      >
        <AppText style={tw`flex-1`}>{shown}</AppText>
        <Icon name={icon} size={18} tone="muted" />
      </Tap>
      {children}
    </FieldFrame>
  );
}
