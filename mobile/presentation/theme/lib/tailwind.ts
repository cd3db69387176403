import { StyleSheet } from 'react-native';
import { create, type ClassInput, type Style } from 'twrnc';
import { metrics, palette, tints } from '@/constants/theme';

const tailwind = create({
  theme: {
    colors: { ...palette, tint: tints, transparent: 'transparent' },
    extend: { maxWidth: { readable: `${metrics.readableWidth}px` } },
  },
});

const registered = new WeakSet<Style>();

/** In a browser a registered style is a CSS class. Any other is worked out at every render. */
function register(style: Style): Style {
  if (!registered.has(style)) registered.add(StyleSheet.create({ style }).style);
  return style;
}

/** Knows only the theme's colours: `bg-surface`, `border-line`, `bg-tint-success`. */
export const tw = Object.assign((classes: TemplateStringsArray) => register(tailwind(classes)), {
  style: (...classes: ClassInput[]) => register(tailwind.style(...classes)),
});
