import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '@/presentation/theme/components/notice';
import { tw } from '@/presentation/theme/lib/tailwind';
import { useComparison } from '../store/useComparison';

/** Says why a column is gone. */
export function DepartureNotice({
  unlisted,
}: {
  unlisted: readonly string[];
}): ReactElement | null {
  const { t } = useTranslation('compare');
  const departed = useComparison((comparison) => comparison.departed);
  const names = [...departed, ...unlisted];
  if (names.length === 0) return null;
  const dismiss = {
    label: t('understood'),
    onPress: () => useComparison.setState({ departed: [] }),
  };
  return (
    <View style={tw`pt-3`}>
      <Notice
        tone="warning"
        message={names.map((name) => t('departed', { name })).join('\n')}
        action={departed.length > 0 ? dismiss : undefined}
      />
    </View>
  );
}
