import type { ReactElement } from 'react';
import { BarChart } from 'react-native-gifted-charts';
import { palette } from '@/constants/theme';

const WIDEST_BAR = 40;

interface BarsProps {
  values: number[];
  width: number;
  height: number;
}

/** Only the bars, fitted to the width. The library's own labels do not follow large text. */
export function Bars({ values, width, height }: BarsProps): ReactElement {
  const step = width / values.length;
  const barWidth = Math.min(WIDEST_BAR, step * 0.7);
  const spacing = step - barWidth;
  return (
    <BarChart
      data={values.map((value) => ({ value }))}
      width={width}
      height={height}
      maxValue={Math.max(1, ...values)}
      noOfSections={2}
      barWidth={barWidth}
      spacing={spacing}
      initialSpacing={spacing / 2}
      endSpacing={0}
      barBorderTopLeftRadius={barWidth / 5}
      barBorderTopRightRadius={barWidth / 5}
      frontColor={palette.primary}
      rulesType="solid"
      rulesColor={palette.line}
      xAxisColor={palette.outline}
      xAxisLabelsHeight={0}
      yAxisThickness={0}
      yAxisLabelWidth={0}
      hideYAxisText
      disablePress
      disableScroll
    />
  );
}
