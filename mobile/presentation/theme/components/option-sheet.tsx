import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { PanResponder, View } from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { metrics } from '@/constants/theme';
import { useQuickChoice } from '../hooks/useQuickChoice';
import { SLIDE_MS, useSheetMounted } from '../hooks/useSheetMounted';
import { SheetLayer } from '../layout/sheet-layer';
import { tw } from '../lib/tailwind';
import type { Choice } from './chip-row';
import { OptionRow } from './option-row';
import { SheetContext, SheetHeader, SheetScrim } from './sheet-parts';

const slide = {
  animationDuration: SLIDE_MS,
  animationTimingFunction: 'ease-out',
  animationFillMode: 'both',
} as const;
const slides: Record<'in' | 'out', CSSAnimationProperties> = {
  // From halfway, so that the first frame already shows options.
  in: { ...slide, animationName: { from: { transform: [{ translateY: '50%' }] } } },
  out: { ...slide, animationName: { to: { transform: [{ translateY: '100%' }] } } },
};

const PULL_STARTS = 10;
const PULL_CLOSES = 60;

/** Follows a finger that pulls it down, and closes when let go far enough. */
function Ground({ onClose, children }: { onClose: () => void; children: ReactNode }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const [pulled, setPulled] = useState(0);
  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponderCapture: (_, { dy }) => dy > PULL_STARTS,
        onPanResponderMove: (_, { dy }) => setPulled(Math.max(0, dy)),
        onPanResponderRelease: (_, { dy }) => (dy > PULL_CLOSES ? onClose() : setPulled(0)),
        onPanResponderTerminate: () => setPulled(0),
      }),
    [onClose],
  );
  return (
    <View
      {...panHandlers}
      // The option that a pull began on moves with it, and must not take its end for a click.
      pointerEvents={pulled > 0 ? 'box-only' : 'auto'}
      style={[
        tw`rounded-t-3xl bg-canvas`,
        { paddingBottom: metrics.gutter + bottom, transform: [{ translateY: pulled }] },
      ]}
    >
      {children}
    </View>
  );
}

interface OptionSheetProps<Value> {
  open: boolean;
  onClose: () => void;
  title: string;
  options: readonly Pick<Choice<Value>, 'value' | 'label'>[];
  value: Value;
  onChange: (value: Value) => void;
}

/**
 * Picks one of a few fixed options and closes. It looks like a `Sheet`, but has no scrolling or
 * keyboard to allow for, so it measures nothing before it slides in, and slides off the JS thread.
 */
export function OptionSheet<Value extends string>({
  open,
  onClose,
  title,
  options,
  value,
  onChange,
}: OptionSheetProps<Value>): ReactElement | null {
  const [chosen, choose] = useQuickChoice(value, onChange);
  const mounted = useSheetMounted(open);
  if (!mounted) return null;
  return (
    <SheetLayer title={title} onClose={onClose}>
      <SheetScrim open={open} onPress={onClose} />
      <Animated.View
        style={[tw`mt-auto w-full max-w-readable self-center`, open ? slides.in : slides.out]}
      >
        <Ground onClose={onClose}>
          <SheetContext value={{ title, onClose }}>
            <SheetHeader />
          </SheetContext>
          <View role="radiogroup" aria-label={title} style={tw`px-4 pt-1`}>
            {options.map((option) => (
              <OptionRow
                key={option.value}
                label={option.label}
                selected={option.value === chosen}
                onPress={() => {
                  choose(option.value);
                  onClose();
                }}
              />
            ))}
          </View>
        </Ground>
      </Animated.View>
    </SheetLayer>
  );
}
