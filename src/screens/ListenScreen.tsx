import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { NoticeLine } from '../components/common/NoticeLine';
import { Screen } from '../components/common/Screen';
import { InterruptionBanner } from '../components/discovery/InterruptionBanner';
import { ToolActions } from '../components/discovery/ToolActions';
import { createSlaveOptions, type Option } from '../components/form/options';
import { Segments } from '../components/form/Segments';
import { Select } from '../components/form/Select';
import { DetectionBanner } from '../components/listen/DetectionBanner';
import { ListenMenu } from '../components/listen/ListenMenu';
import { TrafficView, type TrafficViewName } from '../components/listen/TrafficView';
import { useServices } from '../context/ServicesContext';
import { useIsLandscape } from '../hooks/useIsLandscape';
import { useListenActions } from '../hooks/useListenActions';
import { useStore } from '../hooks/useStore';
import { isAnsweredRange } from '../models/discovery/busTraffic';
import { describeSlaves } from '../models/text/slaveText';

const VIEW_OPTIONS: Option<TrafficViewName>[] = [
  { value: 'traffic', label: 'Traffic' },
  { value: 'summary', label: 'Summary' },
];

export function ListenScreen(): ReactElement {
  const { profileListener, recordingGuard, sniffer } = useServices();
  const { status, entries, slaves, writes, unreadableRunLength, wasDisconnected } =
    useStore(sniffer);
  const { detectSettings, makeProfile } = useListenActions();
  const isLandscape = useIsLandscape();
  const hasProfiles = profileListener.assignmentsBySlaveId.getState().size > 0;
  const [view, setView] = useState<TrafficViewName>(hasProfiles ? 'summary' : 'traffic');
  const [slaveFilter, setSlaveFilter] = useState<number | 'all'>('all');
  if (slaveFilter !== 'all' && !slaves.some(({ slaveId }) => slaveId === slaveFilter)) {
    setSlaveFilter('all');
  }
  const shownSlaves = slaves.filter(
    ({ slaveId }) => slaveFilter === 'all' || slaveId === slaveFilter,
  );
  const ranges = shownSlaves.flatMap((slave) => slave.ranges);
  const unansweredIds = slaves.filter((slave) => slave.isUnanswered).map(({ slaveId }) => slaveId);
  const slaveOptions: Option<number | 'all'>[] = [
    { value: 'all', label: 'All slaves' },
    ...createSlaveOptions(slaves.map(({ slaveId }) => slaveId)),
  ];

  function showUnansweredSlave(): void {
    setView('summary');
    setSlaveFilter(unansweredIds[0]);
  }

  const actions = (
    <ToolActions
      isRunning={status !== 'stopped'}
      startAction={{ onPress: () => void sniffer.start() }}
      onStop={() => recordingGuard.confirmEnd(() => void sniffer.stop())}
      onMakeProfile={
        ranges.some(isAnsweredRange)
          ? () => recordingGuard.confirmEnd(() => makeProfile(ranges))
          : undefined
      }
    />
  );

  return (
    <Screen title="Listen" headerAction={<ListenMenu />}>
      <View style={isLandscape ? styles.split : styles.fill}>
        <View style={isLandscape && styles.sidePanel}>
          <ScrollView contentContainerStyle={styles.controls}>
            <View style={styles.toolbar}>
              <Segments label="View" value={view} options={VIEW_OPTIONS} onChange={setView} />
              <Select
                label="Slave filter"
                value={slaveFilter}
                options={slaveOptions}
                onChange={setSlaveFilter}
              />
            </View>
            {wasDisconnected && (
              <InterruptionBanner status="disconnected" title="Listening stopped" />
            )}
            <DetectionBanner
              status={status}
              unreadableRunLength={unreadableRunLength}
              onDetect={() => void detectSettings()}
            />
          </ScrollView>
          {isLandscape && actions}
        </View>
        <View style={styles.fill}>
          <TrafficView
            view={view}
            status={status}
            entries={entries}
            slaves={shownSlaves}
            writes={writes}
            slaveFilter={slaveFilter}
          />
          {slaveFilter === 'all' && unansweredIds.length > 0 && (
            <NoticeLine
              severity="warning"
              title={`${describeSlaves(unansweredIds)}: No response`}
              mainAction={{
                label: 'Show',
                accessibilityLabel: `Show slave ${unansweredIds[0]}`,
                onPress: showUnansweredSlave,
              }}
            />
          )}
        </View>
      </View>
      {!isLandscape && actions}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  split: { flex: 1, flexDirection: 'row-reverse' },
  sidePanel: { width: 310 },
  controls: { gap: 8, padding: 8 },
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: 8 },
});
