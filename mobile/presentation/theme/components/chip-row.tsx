import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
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
  const offsets = useRef(new Map<Value | undefined, number>());

  function reveal(offset: number | undefined, animated: boolean): void {
    if (offset === undefined) return;
    scroller.current?.scrollTo({ x: Math.max(0, offset - PEEK), animated });
  }

  useEffect(() => reveal(offsets.current.get(value), true), [value]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      role="group"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={tw`-mx-4 shrink-0 grow-0`}
      contentContainerStyle={tw`gap-2 px-4`}
    >
      {children}
      {options.map(({ value: option, ...chip }) => (
        <View
          key={String(option)}
          onLayout={({ nativeEvent: { layout } }) => {
            offsets.current.set(option, layout.x);
            if (option === value && !children) reveal(layout.x, false);
          }}
        >
          <Chip {...chip} selected={option === value} onPress={() => onChange?.(option)} />
        </View>
      ))}
    </ScrollView>
  );
}
