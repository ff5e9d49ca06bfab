import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import { useIsMonitored } from '../../hooks/useActiveProfileId';
import { useIsListening } from '../../hooks/useIsListening';
import { useShare } from '../../hooks/useShare';
import { formatTrendCsv } from '../../models/monitor/readingCsv';
import { createFileName } from '../../models/text/fileName';
import { TREND_WINDOWS, type Trend, type TrendWindow } from '../../models/trend/trend';
import { getRegisterName } from '../../models/values/registerDisplay';
import { AppIconButton } from '../common/AppIconButton';
import { AppText } from '../common/AppText';
import { cardSurface, cardStyles } from '../common/cardStyles';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { Segments } from '../form/Segments';
import { TrendChart } from './TrendChart';
import { TrendLegend } from './TrendLegend';

const WINDOW_OPTIONS = TREND_WINDOWS.map((window) => ({ value: window, label: window.label }));

/** children are more buttons for the toolbar. */
interface Props extends PropsWithChildren {
  profileId: string;
  trend: Trend;
  onWindowChange: (window: TrendWindow) => void;
}

export function ChartCard({ profileId, trend, onWindowChange, children }: Props): ReactElement {
  const { clock, readingHistory } = useServices();
  const { addressNotation } = useSettings();
  const { shareText } = useShare();
  const activity = useIsListening(profileId) ? 'listening' : 'polling';
  const isMonitored = useIsMonitored(profileId);
  const [isClearDialogOpen, setIsClearDialogOpen] = useState(false);
  const isEmpty = trend.series.every(({ buckets }) => buckets.length === 0);

  function exportTrend(): void {
    const name = getRegisterName(trend.series[0].register, addressNotation);
    const fileName = createFileName(`Trend ${name}`, clock.getEpochMs(), 'csv');
    void shareText(fileName, formatTrendCsv(trend, addressNotation), 'text/csv');
  }

  return (
    <View style={styles.card}>
      <View style={styles.toolbar}>
        <Segments
          label="Time span"
          value={trend.window}
          options={WINDOW_OPTIONS}
          onChange={onWindowChange}
        />
        {children}
        <View style={styles.buttons}>
          <AppIconButton
            isRound
            icon="delete-outline"
            label="Clear trend"
            disabled={isEmpty}
            onPress={() => setIsClearDialogOpen(true)}
          />
          <AppIconButton
            isRound
            icon="share-variant"
            label="Export trend"
            disabled={isEmpty}
            onPress={exportTrend}
          />
        </View>
      </View>
      {isEmpty ? (
        <AppText color="textSecondary" style={cardStyles.message}>
          {isMonitored
            ? 'Waiting for a good reading.'
            : `Start ${activity} on Monitor to see this value move.`}
        </AppText>
      ) : (
        <>
          <TrendChart trend={trend} />
          <TrendLegend trend={trend} />
        </>
      )}
      {isClearDialogOpen && (
        <ConfirmDialog
          title="Clear this trend?"
          message="The lines on this chart start again. Recordings are kept."
          confirmLabel="Clear"
          onConfirm={() =>
            readingHistory.clearRegisters(trend.series.map(({ register }) => register.id))
          }
          onDismiss={() => setIsClearDialogOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...cardSurface, flexGrow: 1, paddingVertical: 6 },
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 6,
  },
  buttons: { flexDirection: 'row', gap: 8, marginLeft: 'auto' },
});
