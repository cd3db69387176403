import type { Order } from '@yuzhny-stol/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import type { Ink } from '@/constants/theme';
import { AppText } from '@/presentation/theme/components/app-text';
import { Card } from '@/presentation/theme/components/card';
import { Icon } from '@/presentation/theme/components/icon';
import { Tap } from '@/presentation/theme/components/tap';
import { tw } from '@/presentation/theme/lib/tailwind';

interface OrderRowProps extends Pick<ViewProps, 'style' | 'onLayout'> {
  order: Order;
  /** Beside the number. */
  figure: ReactNode;
  /** One line under the number. */
  summary: string;
  /** Takes the summary's place. */
  alert?: { text: string; tone: Ink };
  trailing: ReactNode;
  open: boolean;
  onToggle: () => void;
  /** Shown while it is open. */
  children: ReactNode;
}

/** An order in two lines, so that a rush fits the screen. A tap opens the rest. */
export function OrderRow({
  order,
  figure,
  summary,
  alert,
  trailing,
  open,
  onToggle,
  children,
  ...view
}: OrderRowProps): ReactElement {
  const { t } = useTranslation(['incoming', 'orders']);
  const { number } = order;
  return (
    <Card rows role="article" aria-label={t('orders:number', { number })} {...view}>
      <View style={tw`-mr-2 flex-row flex-wrap items-center justify-end gap-x-2 py-1`}>
        <Tap aria-expanded={open} onPress={onToggle} style={tw`min-h-11 shrink grow-[99] basis-30`}>
          <View style={tw`flex-row flex-wrap items-baseline gap-x-2`}>
            <AppText weight="semibold">{t('number', { number })}</AppText>
            {figure}
          </View>
          <View style={tw`flex-row items-center gap-1`}>
            <Icon name={open ? 'chevron-up' : 'chevron-down'} size={14} tone="muted" />
            <AppText
              variant="detail"
              tone={alert?.tone ?? 'muted'}
              numberOfLines={1}
              style={tw`flex-1`}
            >
              {alert?.text ?? summary}
            </AppText>
          </View>
        </Tap>
        <View style={tw`min-w-33 grow`}>{trailing}</View>
      </View>
      {open && <View style={tw`gap-3 pb-2 pt-2`}>{children}</View>}
    </Card>
  );
}
