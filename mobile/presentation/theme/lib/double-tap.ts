import type { GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

/** How long after a tap, and how near to it, another is taken for the same gesture. */
export const DOUBLE_TAP = { ms: 500, reach: 28 };

interface LastTap {
  point: { x: number; y: number } | null;
  /** A second tap has come, and the moment runs from that one, so as to hold a third too. */
  doubled: boolean;
}

export const useLastTap = create<LastTap>(() => ({ point: null, doubled: false }));

/** Only the second tap renews the moment, or one who keeps tapping would never get through. */
export function swallowTap(): void {
  useLastTap.setState({ doubled: true });
}

let touchedAtY: number | undefined;

export function noteTouch(event: GestureResponderEvent | undefined): void {
  touchedAtY = event?.nativeEvent?.pageY;
}

/** Notes a tap, and says whether it counts: not the rest of a double or triple tap, nor the end of a drag. */
export function admitTap(event: GestureResponderEvent | undefined): boolean {
  const { pageX: x = 0, pageY: y = 0 } = event?.nativeEvent ?? {};
  // A keyboard or a screen reader presses a control, not a place.
  if (x === 0 && y === 0) return true;
  // A row of a sheet that is pulled stays under the finger, and a browser ends that with a click.
  const dragged = Math.abs(y - (touchedAtY ?? y)) > DOUBLE_TAP.reach;
  touchedAtY = undefined;
  if (dragged) return false;
  const last = useLastTap.getState().point;
  if (last && Math.hypot(x - last.x, y - last.y) < DOUBLE_TAP.reach) {
    swallowTap();
    return false;
  }
  useLastTap.setState({ point: { x, y }, doubled: false });
  return true;
}
