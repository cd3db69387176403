import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/presentation/theme/components/app-text';
import { Button } from '@/presentation/theme/components/button';
import { tw } from '@/presentation/theme/lib/tailwind';

interface UndoRowProps {
  message: string;
  onUndo: () => void;
}

/** Stands in the screen. A toast would cover what has changed, and follow to the next screens. */
export function UndoRow({ message, onUndo }: UndoRowProps): ReactElement {
  const { t } = useTranslation('cart');
  return (
    <View
      role="status"
      aria-live="polite"
      style={tw`flex-row flex-wrap items-center justify-end gap-2 rounded-3xl bg-surface py-2 pl-4 pr-2`}
    >
      <AppText variant="detail" tone="muted" style={tw`shrink grow basis-36`}>
        {message}
      </AppText>
      <Button label={t('undo')} variant="outline" size="small" onPress={onUndo} />
    </View>
  );
}
