import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { DOUBLE_TAP, swallowTap, useLastTap } from '../lib/double-tap';
import { tw } from '../lib/tailwind';

const { ms, reach } = DOUBLE_TAP;

/** Covers the place of the last tap for a moment, so that whatever has moved there is not hit. */
export function DoubleTapShield(): ReactElement | null {
  const { point, doubled } = useLastTap();

  // Counted from the drawing, not from the tap: a slow screen must not use the moment up.
  useEffect(() => {
    if (!point) return;
    const timer = setTimeout(() => useLastTap.setState({ point: null }), ms);
    return () => clearTimeout(timer);
  }, [point, doubled]);

  if (!point) return null;
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderGrant={swallowTap}
      // A browser would take the taps that land here for a wish to select the screen's text.
      style={[
        tw`select-none`,
        {
          position: 'absolute',
          left: point.x - reach,
          top: point.y - reach,
          width: 2 * reach,
          height: 2 * reach,
          pointerEvents: 'auto',
        },
      ]}
    />
  );
}
