import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Ink } from '@/constants/theme';
import { AppText } from '@/presentation/theme/components/app-text';
import { tw } from '@/presentation/theme/lib/tailwind';

interface ReceiptRowProps {
  label: string;
  value: string;
  /** What the label's price is made of, a line each. */
  parts?: readonly string[];
  note?: string;
  noteTone?: Ink;
  /** A price that is not charged, struck through beside the value. */
  waived?: string;
  tone?: Ink;
  large?: boolean;
}

export function ReceiptRow({
  label,
  value,
  parts = [],
  note,
  noteTone,
  waived,
  tone,
  large,
}: ReceiptRowProps): ReactElement {
  const text = { variant: large ? 'subheading' : 'detail', role: 'none' } as const;
  return (
    <View accessible role="listitem" style={tw`flex-row items-start gap-2`}>
      <View style={tw`flex-1`}>
        <AppText {...text}>{label}</AppText>
        {parts.map((part, index) => (
          <AppText key={index} variant="small">
            {part}
          </AppText>
        ))}
        {note ? (
          <AppText variant="small" tone={noteTone}>
            {note}
          </AppText>
        ) : null}
      </View>
      {waived ? (
        <AppText {...text} tone="muted" strike>
          {waived}
        </AppText>
      ) : null}
      <AppText {...text} tone={tone} weight={large ? 'semibold' : 'medium'}>
        {value}
      </AppText>
    </View>
  );
}
