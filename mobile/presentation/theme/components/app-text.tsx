import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import {
  fontFaces,
  inks,
  typeScale,
  type FontWeight,
  type Ink,
  type TextVariant,
} from '@/constants/theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Ink;
  weight?: FontWeight;
  strike?: boolean;
  /** Digits of one width, for columns of figures and counters. */
  tabular?: boolean;
  centred?: boolean;
}

const headingLevels: Partial<Record<TextVariant, number>> = { title: 1, heading: 2, subheading: 3 };

/** The three large variants are headings; give `role="none"` to one that is only a big figure. */
export function AppText({
  variant = 'body',
  tone,
  weight,
  strike,
  tabular,
  centred,
  role,
  style,
  ...text
}: AppTextProps): ReactElement {
  const level = headingLevels[variant];
  const color = inks[tone ?? (variant === 'small' ? 'muted' : 'default')];
  const isHeading = level !== undefined && role === undefined;
  return (
    <Text
      role={isHeading ? 'heading' : role}
      aria-level={isHeading ? level : undefined}
      maxFontSizeMultiplier={level ? 1.4 : 2}
      style={[
        typeScale[variant],
        { color, fontFamily: fontFaces[weight ?? (level ? 'medium' : 'regular')] },
        strike && { textDecorationLine: 'line-through' },
        tabular && { fontVariant: ['tabular-nums'] },
        centred && { textAlign: 'center' },
        style,
      ]}
      {...text}
    />
  );
}
