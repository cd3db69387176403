import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Change } from '@/core/receipt/changes';
import { AppText } from '@/presentation/theme/components/app-text';
import { Divider } from '@/presentation/theme/components/divider';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';
import { useChangeText } from '../hooks/useChangeText';

interface ChangeRowProps {
  label: string;
  was?: string;
  now: string;
  large?: boolean;
}

function ChangeRow({ label, was, now, large }: ChangeRowProps): ReactElement {
  const { t } = useTranslation('receipt');
  const text = { variant: large ? 'subheading' : 'detail', role: 'none' } as const;
  return (
    <View
      accessible
      role="listitem"
      aria-label={was && t('change.spoken', { label, was, now })}
      style={tw`flex-row flex-wrap justify-between gap-x-3`}
    >
      <AppText {...text} style={tw`shrink`}>
        {label}
      </AppText>
      <AppText {...text} weight="semibold" style={tw`shrink`}>
        {was ? (
          <AppText {...text} tone="muted" weight="regular">
            {was} →{' '}
          </AppText>
        ) : null}
        {now}
      </AppText>
    </View>
  );
}

interface ChangeListProps {
  changes: readonly Change[];
  /** Ends the list with the new total, and the old one where it differs. */
  total?: {
    was?: number;
    now: number;
    /** It leaves out what is sold out or gone. */
    ofRest: boolean;
  };
}

export function ChangeList({ changes, total }: ChangeListProps): ReactElement {
  const { t } = useTranslation('receipt');
  const { roubles } = useFormat();
  const wordChange = useChangeText();
  return (
    <View role="list" aria-label={t('change.title')} style={tw`gap-2.5`}>
      {changes.map((change, index) => (
        <ChangeRow key={index} {...wordChange(change)} />
      ))}
      {total && (
        <>
          <Divider />
          <ChangeRow
            large
            label={t(total.ofRest ? 'change.totalOfRest' : 'total')}
            was={
              total.was === undefined || total.was === total.now ? undefined : roubles(total.was)
            }
            now={roubles(total.now)}
          />
        </>
      )}
    </View>
  );
}
