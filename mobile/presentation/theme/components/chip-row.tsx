import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useTrailing } from '../hooks/useTrailing';
import { tw } from '../lib/tailwind';
import { Chip } from './chip';
import type { IconName } from './icon';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  count?: number;
}

interface ChipRowProps<Value> {
  label: string;
  options?: readonly Choice<Value>[];
  value?: Value;
  onChange?: (value: Value) => void;
  /** Chips of the caller's own, shown before the options. */
  children?: ReactNode;
}

/** Leaves part of the previous chip in sight, to show that the row scrolls both ways. */
const PEEK = 56;

/** Scrolls sideways through its parent's gutters, and keeps the chosen option in view. */
export function ChipRow<Value extends string | number | null>({
  label,
  options = [],
  value,
  onChange,
  children,
}: ChipRowProps<Value>): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const row = useRef<View>(null);
  const chosen = useRef<View>(null);

  // The scrolling waits for the list that the choice redraws, which it would otherwise slow.
  const settled = useTrailing(value);
  useEffect(() => {
    const scrollTo = (x: number): void => scroller.current?.scrollTo({ x: Math.max(0, x - PEEK) });
    if (row.current && chosen.current) chosen.current.measureLayout(row.current, scrollTo);
    else scrollTo(0);
  }, [settled]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      role="group"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={tw`-mx-4 shrink-0 grow-0`}
    >
      <View ref={row} collapsable={false} style={tw`flex-row gap-2 px-4`}>
        {children}
        {options.map(({ value: option, ...chip }, index) => (
          <View
            key={String(option)}
            // The first option shows the start of the row, with the caller's own chips.
            ref={option === value && index > 0 ? chosen : undefined}
            collapsable={false}
          >
            <Chip {...chip} selected={option === value} onPress={() => onChange?.(option)} />
          </View>
        ))}
      </View>
    </ScrollView>
  );
}
