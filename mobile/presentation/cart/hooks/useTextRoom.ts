import { useWindowDimensions } from 'react-native';

/** Beside a picture, a long word fits on a `narrow` screen, and a stepper too on a `wide` one. */
export type TextRoom = 'wide' | 'narrow' | 'tight';

/** The screen's width as its text feels it: large text makes any phone a small one. */
export function useTextRoom(): TextRoom {
  const { width, fontScale } = useWindowDimensions();
  const room = width / fontScale;
  return room >= 355 ? 'wide' : room >= 300 ? 'narrow' : 'tight';
}
