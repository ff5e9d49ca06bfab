import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useFileRead, type FileRead } from '../../hooks/useFileRead';
import type { RecordingColumn, TimeSpan } from '../../models/recording/recordingSummary';
import type { Trend } from '../../models/trend/trend';
import type { FileInfo } from '../../platform/FileStore';
import { readColumnTrend } from '../../services/recording/readRecording';
import { AppText } from '../common/AppText';
import { cardSurface, cardStyles } from '../common/cardStyles';
import { StatTiles } from '../common/StatTiles';
import { SelectBox } from '../form/Select';
import { TrendChart } from '../trend/TrendChart';
import { createTrendStats } from '../trend/trendStats';
import { ChartColumnDialog } from './ChartColumnDialog';
import { ReadProgress } from './ReadProgress';

interface Props {
  file: FileInfo;
  columns: RecordingColumn[];
  initialColumnIndex?: number;
  span: TimeSpan;
}

function ChartBody({ read }: { read: FileRead<Trend> }): ReactElement {
  if (read.status === 'reading') {
    return <ReadProgress progress={read.progress} />;
  }
  if (read.status === 'finished' && read.result.series[0].buckets.length > 0) {
    return <TrendChart trend={read.result} />;
  }
  return (
    <AppText color="textSecondary" style={cardStyles.message}>
      {read.status === 'failed'
        ? 'Could not read the recording.'
        : 'This column has no numbers in this time.'}
    </AppText>
  );
}

/** A chart of any column of a recording over span, with its three statistics. */
export function ColumnChartCard({
  file,
  columns,
  initialColumnIndex = 0,
  span: { startMs, endMs },
}: Props): ReactElement {
  const { platform } = useServices();
  const [columnIndex, setColumnIndex] = useState(initialColumnIndex);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const read = useFileRead(
    useCallback(
      (control) => readColumnTrend(platform, file, { columnIndex, startMs, endMs }, control),
      [platform, file, columnIndex, startMs, endMs],
    ),
  );
  const series = read.status === 'finished' ? read.result.series[0] : null;

  return (
    <View style={styles.group}>
      <View style={styles.card}>
        <SelectBox
          label="Column"
          text={columns[columnIndex].title}
          onPress={() => setIsDialogOpen(true)}
        />
        <View style={styles.chart}>
          <ChartBody read={read} />
        </View>
      </View>
      <StatTiles stats={createTrendStats(series)} />
      {isDialogOpen && (
        <ChartColumnDialog
          columns={columns}
          onSelect={setColumnIndex}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 8 },
  card: { ...cardSurface, padding: 8 },
  chart: { minHeight: 190, marginHorizontal: -8 },
});
