import { useMutation } from '@tanstack/react-query';
import { fromMoscowClock, MINUTE, moscowDate, type DateRange } from '@yuzhny-stol/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { queryKeys } from '@/core/query/query-keys';
import { MOST_DAYS, rangeProblem, weekUpTo } from '@/core/statements/days';
import { fetchStatement, saveStatementFile } from '@/core/statements/services/statements.service';
import { useFromNow } from '@/presentation/clock/hooks/useNow';
import { QueryState } from '@/presentation/shared/components/query-state';
import { useLiveQuery } from '@/presentation/shared/hooks/useLiveQuery';
import { showError } from '@/presentation/shared/lib/errors';
import { VenueListScreen } from '@/presentation/staff/components/venue-list-screen';
import { useOperatedVenue } from '@/presentation/staff/hooks/useOperatedVenue';
import { AppText } from '@/presentation/theme/components/app-text';
import { DayField } from '@/presentation/theme/components/day-field';
import { EmptyState } from '@/presentation/theme/components/empty-state';
import { FieldNote } from '@/presentation/theme/components/field-note';
import { List } from '@/presentation/theme/components/list';
import { ListRow } from '@/presentation/theme/components/list-row';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';
import { DailyChart } from './daily-chart';
import { StatementSums } from './statement-sums';

export function StatementScreen(): ReactElement {
  const { t } = useTranslation('statements');
  const format = useFormat();
  const { venueId } = useOperatedVenue();
  const today = useFromNow(MINUTE, moscowDate);
  const [picked, setRange] = useState<DateRange>();
  const range = picked ?? weekUpTo(today);
  const problem = rangeProblem(range);
  const query = useLiveQuery({
    queryKey: queryKeys.statement(venueId, range),
    queryFn: ({ signal }) => fetchStatement(venueId, range, signal),
    enabled: !problem,
  });
  const download = useMutation({
    mutationFn: () => saveStatementFile(venueId, range),
    onError: showError,
  });

  const header = (
    <>
      <View style={tw`flex-row flex-wrap gap-3`}>
        {(['from', 'to'] as const).map((end) => (
          <View key={end} style={tw`shrink grow basis-40`}>
            <DayField
              label={t(end)}
              value={range[end]}
              onChange={(day) => setRange({ ...range, [end]: day })}
            />
          </View>
        ))}
      </View>
      <FieldNote hint={t('hint')} error={problem && t(`problem.${problem}`, { days: MOST_DAYS })} />
      {!problem && (
        <QueryState query={query}>
          {(statement) =>
            statement.days.length === 0 ? (
              <EmptyState icon="bar-chart-outline" title={t('none')} message={t('noneHint')} />
            ) : (
              <>
                <StatementSums sums={statement} />
                <AppText variant="subheading">{t('byDay')}</AppText>
                <DailyChart statement={statement} range={range} />
              </>
            )
          }
        </QueryState>
      )}
    </>
  );

  return (
    <VenueListScreen
      title={t('title')}
      mainButton={{
        label: t('download'),
        icon: 'download-outline',
        disabled: !!problem,
        loading: download.isPending,
        onPress: () => download.mutate(),
      }}
    >
      <List
        data={query.data?.days ?? []}
        separator="line"
        keyExtractor={({ date }) => date}
        ListHeaderComponent={header}
        renderItem={({ item: day }) => (
          <ListRow
            testID={day.date}
            label={format.date(fromMoscowClock(day.date))}
            hint={t('delivered', { total: day.delivered })}
            value={format.roubles(day.total)}
          />
        )}
      />
    </VenueListScreen>
  );
}
