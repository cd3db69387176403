import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { UndoRow } from '@/presentation/shared/components/undo-row';
import { tw } from '@/presentation/theme/lib/tailwind';
import { restoreComparison } from '../lib/dinner-actions';
import { forgetReplacedComparison, useReplacedComparison } from '../store/useReplacedComparison';

export function ReplacedDinnerRow(): ReactElement | null {
  const { t } = useTranslation('compare');
  const { before } = useReplacedComparison();
  useFocusEffect(useCallback(() => forgetReplacedComparison, []));
  if (!before) return null;
  return (
    <View style={tw`pt-3`}>
      <UndoRow message={t('dinner.replaced')} onUndo={() => restoreComparison(before)} />
    </View>
  );
}
