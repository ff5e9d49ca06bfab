import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../components/common/Screen';
import type { Option } from '../components/form/options';
import { QuickMessagePanel } from '../components/quick/QuickMessagePanel';
import type { AutoscrollState } from '../components/terminal/AutoscrollList';
import { FilterBar } from '../components/terminal/FilterBar';
import { FirstSteps } from '../components/terminal/FirstSteps';
import { LogList } from '../components/terminal/LogList';
import { LogToolbar, type LogToolbarProps } from '../components/terminal/LogToolbar';
import { SendPanel } from '../components/terminal/SendPanel';
import { TerminalMenu } from '../components/terminal/TerminalMenu';
import { useServices } from '../context/ServicesContext';
import { useSettings, useSettingsDispatch } from '../context/SettingsContext';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { useIsLandscape } from '../hooks/useIsLandscape';
import { EMPTY_LOG_FILTER, type LogFilter } from '../models/terminal/logFilter';
import type { DisplayMode } from '../models/terminal/logText';

/** Below this content height, as on a phone in landscape or above a keyboard, controls fold away. */
const COMPACT_HEIGHT = 360;

const DISPLAY_MODE_OPTIONS: Option<DisplayMode>[] = [
  { value: 'hex', label: 'Hex' },
  { value: 'ascii', label: 'ASCII' },
  { value: 'both', label: 'Both' },
];

export function TerminalScreen(): ReactElement {
  const { trafficLog } = useServices();
  const settings = useSettings();
  const dispatch = useSettingsDispatch();
  const isLandscape = useIsLandscape();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [isCompact, setIsCompact] = useState(false);
  const [filter, setFilter] = useState<LogFilter | null>(null);
  const [autoscroll, setAutoscroll] = useState<AutoscrollState>('live');

  const toolbar: LogToolbarProps = {
    display: {
      label: 'Display',
      value: settings.displayMode,
      options: DISPLAY_MODE_OPTIONS,
      onChange: (displayMode) => dispatch({ type: 'update', changes: { displayMode } }),
    },
    actions: [
      { label: 'Filter', icon: 'magnify', onPress: () => changeFilter(filter ?? EMPTY_LOG_FILTER) },
      autoscroll === 'live'
        ? { label: 'Pause autoscroll', icon: 'pause', onPress: () => setAutoscroll('paused') }
        : { label: 'Resume autoscroll', icon: 'play', onPress: () => setAutoscroll('live') },
    ],
  };
  const hasTopToolbar = !isCompact && filter === null;
  const hasSideToolbar = isCompact && isLandscape && !isKeyboardVisible;
  const hiddenToolbar = hasTopToolbar || hasSideToolbar ? null : toolbar;

  function changeFilter(nextFilter: LogFilter | null): void {
    setFilter(nextFilter);
    // A new filter scrolls to the newest match, which must not release the frozen rows.
    setAutoscroll(autoscroll === 'scrolled' && nextFilter !== null ? 'paused' : autoscroll);
  }

  function clearLog(): void {
    trafficLog.clear();
    setAutoscroll('live');
  }

  return (
    <Screen
      title="Terminal"
      headerAction={<TerminalMenu hiddenToolbar={hiddenToolbar} onClear={clearLog} />}
    >
      <View
        testID="terminal-panes"
        onLayout={({ nativeEvent: { layout } }) => {
          // A hidden tab reports a height of 0.
          setIsCompact(layout.height > 0 ? layout.height < COMPACT_HEIGHT : isCompact);
        }}
        style={[styles.fill, isLandscape && styles.split]}
      >
        <View style={styles.fill}>
          {hasTopToolbar && <LogToolbar {...toolbar} />}
          {filter && <FilterBar filter={filter} onChange={changeFilter} />}
          <LogList filter={filter} autoscroll={autoscroll} onAutoscrollChange={setAutoscroll} />
          <FirstSteps />
        </View>
        <View style={isLandscape ? styles.sidePane : styles.bottomPane}>
          {hasSideToolbar && <LogToolbar {...toolbar} />}
          <SendPanel isCompact={isCompact} />
          {isLandscape && <QuickMessagePanel />}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  split: { flexDirection: 'row' },
  sidePane: { width: '40%', minWidth: 320 },
  bottomPane: { flexShrink: 1, paddingVertical: 2 },
});
