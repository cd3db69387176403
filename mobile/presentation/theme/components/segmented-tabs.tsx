import type { ReactElement } from 'react';
import { View } from 'react-native';
import { tw } from '../lib/tailwind';
import { AppText } from './app-text';
import type { Choice } from './chip-row';
import { Tap } from './tap';

interface SegmentedTabsProps<Value> {
  label: string;
  options: readonly Omit<Choice<Value>, 'icon'>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedTabs<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedTabsProps<Value>): ReactElement {
  return (
    <View role="tablist" aria-label={label} style={tw`flex-row rounded-full bg-surface`}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Tap
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={tw`shrink grow rounded-full p-1`}
          >
            <View
              style={tw.style(
                'min-h-10 grow flex-row flex-wrap content-center items-center justify-center gap-x-1.5 rounded-full border px-2',
                selected ? 'border-line bg-canvas' : 'border-transparent',
              )}
            >
              <AppText
                variant="detail"
                weight="medium"
                tone={selected ? 'default' : 'muted'}
                centred
                style={tw`shrink`}
              >
                {option.label}
              </AppText>
              {option.count !== undefined && (
                <AppText variant="detail" tone="muted" tabular>
                  {option.count}
                </AppText>
              )}
            </View>
          </Tap>
        );
      })}
    </View>
  );
}
