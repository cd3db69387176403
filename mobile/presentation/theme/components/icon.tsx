// The package's index would bundle every icon font that it has.
import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { inks, palette, type Ink } from '@/constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

const colours = { ...inks, star: palette.star, outline: palette.outline };

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Ink | 'star' | 'outline';
}

/** Decoration only: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, tone = 'default' }: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={colours[tone]} aria-hidden />;
}
