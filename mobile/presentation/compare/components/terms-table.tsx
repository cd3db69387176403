import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { differ } from '@/core/compare/best-values';
import type { VenueColumn } from '@/core/compare/venue-columns';
import { SideBySide, SideBySideRow } from '@/presentation/shared/components/side-by-side';
import { Notice } from '@/presentation/theme/components/notice';
import { Toggle } from '@/presentation/theme/components/toggle';
import { tw } from '@/presentation/theme/lib/tailwind';
import { useTermRows } from '../hooks/useTermRows';
import { useComparison } from '../store/useComparison';

export function TermsTable({ venues }: { venues: readonly VenueColumn[] }): ReactElement {
  const { t } = useTranslation('compare');
  const differencesOnly = useComparison((comparison) => comparison.differencesOnly);
  const several = venues.length > 1;
  const rows = useTermRows(venues).filter(
    ({ cells }) => !(several && differencesOnly) || differ(cells.map(({ text }) => text)),
  );
  return (
    <View>
      {several && (
        <View style={tw`border-b border-divider px-1.5`}>
          <Toggle
            label={t('differencesOnly')}
            checked={differencesOnly}
            onChange={(checked) => useComparison.setState({ differencesOnly: checked })}
          />
        </View>
      )}
      {rows.length === 0 ? (
        <Notice message={t('noDifferences')} />
      ) : (
        <SideBySide label={t('modes.terms')} columns={venues.map(({ name }) => name)}>
          {rows.map((row) => (
            <SideBySideRow key={row.label} {...row} />
          ))}
        </SideBySide>
      )}
    </View>
  );
}
