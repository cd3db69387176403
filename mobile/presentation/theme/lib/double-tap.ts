import type { GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

/** How long after a tap, and how near to it, another is taken for the same gesture. */
export const DOUBLE_TAP = { ms: 500, reach: 28 };

export const useLastTap = create<{ point: { x: number; y: number } | null }>(() => ({
  point: null,
}));

/** Notes a tap, and says whether it is one of its own, not the second half of a double tap. */
export function admitTap(event: GestureResponderEvent | undefined): boolean {
  const { pageX: x = 0, pageY: y = 0 } = event?.nativeEvent ?? {};
  // A keyboard or a screen reader presses a control, not a place.
  if (x === 0 && y === 0) return true;
  const last = useLastTap.getState().point;
  if (last && Math.hypot(x - last.x, y - last.y) < DOUBLE_TAP.reach) return false;
  useLastTap.setState({ point: { x, y } });
  return true;
}
