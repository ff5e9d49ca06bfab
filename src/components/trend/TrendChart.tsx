import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';

import { colors, seriesColors } from '../../constants/colors';
import { ALARM_NAMES } from '../../models/monitor/alarm';
import type { Trend } from '../../models/trend/trend';
import { createChartModel, formatAxisValue, getSeriesKey } from '../../models/trend/trendChart';

const CHART_THEME = {
  background: colors.surface,
  plotBackground: colors.surface,
  grid: colors.divider,
  axis: colors.outline,
  text: colors.textPrimary,
  mutedText: colors.textSecondary,
  typography: { axisLabelSize: 12, fontFamily: 'sans-serif' },
};

function Plot({ trend, size }: { trend: Trend; size: LayoutRectangle }): ReactElement {
  const { rows, ticks, yRange } = createChartModel(trend);
  const { alarmLow, alarmHigh, unit } = trend.series[0].register;
  const limitLines = [
    { y: alarmLow, name: ALARM_NAMES.low },
    { y: alarmHigh, name: ALARM_NAMES.high },
  ].flatMap(({ y, name }) =>
    y !== null && y >= yRange.min && y <= yRange.max
      ? {
          y,
          label: `${name} ${y}`,
          labelPosition: 'start' as const,
          color: colors.error,
          labelColor: colors.error,
          strokeDasharray: [4, 4],
        }
      : [],
  );
  return (
    <LineChart
      // Without a label, chart-kit builds one from all the rows on each render.
      accessibilityLabel="Chart"
      width={size.width}
      height={size.height}
      theme={CHART_THEME}
      data={rows}
      xKey="x"
      series={trend.series.map((_, index) => ({
        yKey: getSeriesKey(index),
        color: seriesColors[index],
        strokeWidth: 1.5,
      }))}
      yDomain={yRange}
      referenceLines={limitLines}
      // chart-kit labels the first row of each run of equal labels, which is the row of a tick.
      formatXLabel={(x) => ticks.findLast((tick) => tick.x <= Number(x))?.label ?? ''}
      // chart-kit estimates the width from the length. Without the leading space, wide glyphs clip the sign.
      formatYLabel={(value) => ` ${formatAxisValue(value, yRange)} ${unit}`}
      labelStrategy="skip"
      labelMinGap={0}
      decimation={false}
      legend={false}
      showDots={false}
      showHorizontalGridLines
      showVerticalGridLines
    />
  );
}

/** Fills its parent. It draws the alarm limits of the first series where they are in range. */
export function TrendChart({ trend }: { trend: Trend }): ReactElement {
  const [size, setSize] = useState<LayoutRectangle | null>(null);
  return (
    <View
      accessible
      role="img"
      aria-label={`Chart over ${trend.window.label}`}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={styles.box}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {size && size.width > 0 && <Plot trend={trend} size={size} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ box: { flexGrow: 1, minHeight: 170 } });
