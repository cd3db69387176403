export const palette = {
  primary: '#1c1c1e',
  canvas: '#ffffff',
  surface: '#f4f6f8',
  ink: '#0f172a',
  muted: '#5b6b80',
  /** Outlines of controls that have no label inside them, such as an empty tick. */
  outline: '#8390a3',
  line: '#e2e8f0',
  divider: '#f1f5f9',
  accent: '#0e5a8a',
  success: '#15733a',
  warning: '#a8480b',
  danger: '#b91c1c',
  star: '#d97706',
  scrim: '#0f172a66',
} as const;

/** Text and icon colours. */
export const inks = {
  default: palette.ink,
  muted: palette.muted,
  inverse: palette.canvas,
  accent: palette.accent,
  success: palette.success,
  warning: palette.warning,
  danger: palette.danger,
} as const;
export type Ink = keyof typeof inks;

/** The ground under a status. Its text takes the ink of the same name. */
export const tints = {
  muted: palette.surface,
  accent: '#e8f2f9',
  success: '#e9f9ef',
  warning: '#fef1e8',
  danger: '#fdecec',
} as const;
export type Tint = keyof typeof tints;

export const fontFaces = {
  regular: 'Onest_400Regular',
  medium: 'Onest_500Medium',
  semibold: 'Onest_600SemiBold',
} as const;
export type FontWeight = keyof typeof fontFaces;

export const typeScale = {
  title: { fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  heading: { fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  subheading: { fontSize: 18, lineHeight: 24 },
  body: { fontSize: 16, lineHeight: 24 },
  detail: { fontSize: 14, lineHeight: 20 },
  small: { fontSize: 12, lineHeight: 16 },
} as const;
export type TextVariant = keyof typeof typeScale;

export const metrics = {
  gutter: 16,
  radius: 24,
  /** The widest that content grows on a tablet or in a desktop window. */
  readableWidth: 720,
  tabBarHeight: 64,
} as const;

export const floatingShadow = '0 6px 24px #0f172a29';

/** The opacity of what stands in for content that is loading. */
export const pulse = { from: 0.7, to: 0.3, ms: 800 } as const;
