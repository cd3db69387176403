import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import {
  fontFaces,
  inks,
  typeScale,
  type FontWeight,
  type Ink,
  type TextVariant,
} from '@/constants/theme';
import { tw } from '../lib/tailwind';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Ink;
  weight?: FontWeight;
  strike?: boolean;
  /** Digits of one width, for columns of figures and counters. */
  tabular?: boolean;
  centred?: boolean;
}

function stylesOf(property: keyof TextStyle, values: object): Record<string, TextStyle> {
  const styles = Object.entries(values).map(([name, value]) => [name, { [property]: value }]);
  return StyleSheet.create(Object.fromEntries(styles));
}

const sizes = StyleSheet.create(typeScale);
const colours = stylesOf('color', inks);
const faces = stylesOf('fontFamily', fontFaces);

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
  const isHeading = level !== undefined && role === undefined;
  return (
    <Text
      role={isHeading ? 'heading' : role}
      aria-level={isHeading ? level : undefined}
      maxFontSizeMultiplier={level ? 1.4 : 2}
      style={[
        sizes[variant],
        colours[tone ?? (variant === 'small' ? 'muted' : 'default')],
        faces[weight ?? (level ? 'medium' : 'regular')],
        strike && tw`line-through`,
        tabular && tw`tabular-nums`,
        centred && tw`text-center`,
        style,
      ]}
      {...text}
    />
  );
}
