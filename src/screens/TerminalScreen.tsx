import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Screen } from '../components/common/Screen';
import type { Option } from '../components/form/options';
import { QuickMessagePanel } from '../components/quick/QuickMessagePanel';
import { FilterBar } from '../components/terminal/FilterBar';
import { FirstSteps } from '../components/terminal/FirstSteps';
import { LogList } from '../components/terminal/LogList';
import { LogToolbar, type LogToolbarProps } from '../components/terminal/LogToolbar';
import { MacroRow } from '../components/terminal/MacroRow';
import { SendPanel } from '../components/terminal/SendPanel';
import { TerminalMenu } from '../components/terminal/TerminalMenu';
import { useSettings } from '../context/SettingsContext';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { useIsLandscape } from '../hooks/useIsLandscape';
import { useLogView } from '../hooks/useLogView';
import { EMPTY_LOG_FILTER } from '../models/terminal/logFilter';
import type { DisplayMode } from '../models/terminal/logText';

/** Below this content height, as on a phone in landscape or above a keyboard, the controls collapse. */
const COMPACT_HEIGHT = 360;

const DISPLAY_MODE_OPTIONS: Option<DisplayMode>[] = [
  { value: 'hex', label: 'Hex' },
  { value: 'ascii', label: 'ASCII' },
  { value: 'both', label: 'Both' },
];

export function TerminalScreen(): ReactElement {
  const settings = useSettings();
  const isLandscape = useIsLandscape();
  const compactHeight = COMPACT_HEIGHT * Math.max(1, useWindowDimensions().fontScale);
  const isKeyboardVisible = useIsKeyboardVisible();
  const [isCompact, setIsCompact] = useState(false);
  const view = useLogView();
  const { filter, autoscroll, changeFilter } = view;

  const toolbar: LogToolbarProps = {
    display: {
      label: 'Display',
      value: settings.displayMode,
      options: DISPLAY_MODE_OPTIONS,
      onChange: (displayMode) => view.changeDisplay({ displayMode }),
    },
    actions: [
      { label: 'Filter', icon: 'magnify', onPress: () => changeFilter(filter ?? EMPTY_LOG_FILTER) },
      autoscroll.state === 'live'
        ? { label: 'Pause autoscroll', icon: 'pause', onPress: () => autoscroll.setState('paused') }
        : { label: 'Resume autoscroll', icon: 'play', onPress: () => autoscroll.setState('live') },
    ],
  };
  const hasTopToolbar = !isCompact && filter === null;
  const hasSideToolbar = isCompact && isLandscape && !isKeyboardVisible;
  const hiddenToolbar = hasTopToolbar || hasSideToolbar ? null : toolbar;

  return (
    <Screen
      title="Terminal"
      headerAction={<TerminalMenu view={view} hiddenToolbar={hiddenToolbar} />}
    >
      <View
        testID="terminal-panes"
        onLayout={({ nativeEvent: { layout } }) => {
          // A hidden tab reports a height of 0.
          setIsCompact(layout.height > 0 ? layout.height < compactHeight : isCompact);
        }}
        style={[styles.fill, isLandscape && styles.split]}
      >
        <View style={styles.fill}>
          {hasTopToolbar && <LogToolbar {...toolbar} />}
          {filter && <FilterBar filter={filter} onChange={changeFilter} />}
          <LogList view={view} />
          <FirstSteps />
        </View>
        <View style={isLandscape ? styles.sidePane : styles.bottomPane}>
          <SendPanel
            isCompact={isCompact}
            header={isLandscape ? hasSideToolbar && <LogToolbar {...toolbar} /> : <MacroRow />}
          />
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
