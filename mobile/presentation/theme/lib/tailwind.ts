import { create } from 'twrnc';
import { metrics, palette, tints } from '@/constants/theme';

/** Knows only the theme's colours: `bg-surface`, `border-line`, `bg-tint-success`. */
export const tw = create({
  theme: {
    colors: { ...palette, tint: tints, transparent: 'transparent' },
    extend: { maxWidth: { readable: `${metrics.readableWidth}px` } },
  },
});
