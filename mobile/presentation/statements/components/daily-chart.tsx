import { fromMoscowClock, type DateRange, type Statement } from '@yuzhny-stol/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { dailyTotals } from '@/core/statements/days';
import { AppText } from '@/presentation/theme/components/app-text';
import { useFormat } from '@/presentation/theme/hooks/useFormat';
import { tw } from '@/presentation/theme/lib/tailwind';
import { downloadedChunk, useChunk } from '@/presentation/theme/lib/chunk';

const HEIGHT = 140;

/** The chart library is large, and only this screen needs it. */
const chartCode = downloadedChunk(() => import('./bars'));

interface DailyChartProps {
  statement: Statement;
  range: DateRange;
}

/** A screen reader is given the list of days that follows it instead. */
export function DailyChart({ statement, range }: DailyChartProps): ReactElement {
  const { t } = useTranslation('statements');
  const format = useFormat();
  const chart = useChunk(chartCode);
  const [width, setWidth] = useState(0);
  const totals = dailyTotals(statement, range);
  return (
    <View
      aria-hidden
      testID="daily-chart"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <AppText variant="small">
        {t('bestDay', { sum: format.roubles(Math.max(...totals)) })}
      </AppText>
      <View pointerEvents="none" style={[tw`overflow-hidden`, { height: HEIGHT + 16 }]}>
        {chart && width > 0 && <chart.Bars values={totals} width={width} height={HEIGHT} />}
      </View>
      <View style={tw`flex-row flex-wrap justify-between gap-x-2`}>
        {[...new Set([range.from, range.to])].map((day) => (
          <AppText key={day} variant="small">
            {format.date(fromMoscowClock(day))}
          </AppText>
        ))}
      </View>
    </View>
  );
}
