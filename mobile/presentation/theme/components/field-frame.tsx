import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { tw } from '../lib/tailwind';
import { AppText } from './app-text';
import { FieldNote } from './field-note';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
}

/** The label above a control that is not a text input, and the note under it. */
export function FieldFrame({
  label,
  children,
  ...note
}: FieldFrameProps & { children: ReactNode }): ReactElement {
  return (
    <View style={tw`gap-1.5`}>
      <AppText variant="detail" weight="medium" aria-hidden>
        {label}
      </AppText>
      {children}
      <FieldNote {...note} />
    </View>
  );
}
