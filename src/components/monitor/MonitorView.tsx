import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../../constants/colors';
import { useShowNotice } from '../../context/NoticeContext';
import { useServices } from '../../context/ServicesContext';
import { useIsMonitored } from '../../hooks/useActiveProfileId';
import { useHideOnScroll } from '../../hooks/useHideOnScroll';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useIsListening } from '../../hooks/useIsListening';
import { useNextFrameValue } from '../../hooks/useNextFrameValue';
import { selectLayout } from '../../models/monitor/monitorItems';
import { EMPTY_REGISTER_FILTER, type RegisterFilter } from '../../models/monitor/registerSections';
import { createSlaveTables } from '../../models/monitor/slaveTables';
import type { Profile } from '../../models/schema/profile';
import type { RegisterDef } from '../../models/schema/register';
import { AppIconButton } from '../common/AppIconButton';
import { FilterChips } from './FilterChips';
import { LayoutMenu } from './LayoutMenu';
import { MonitorNotices } from './MonitorNotices';
import { PollActions } from './PollActions';
import { PollCounters } from './PollCounters';
import { PollSummary } from './PollSummary';
import { ReadingList } from './ReadingList';
import { StatisticsDialog } from './StatisticsDialog';
import { TableColumnsDialog } from './TableColumnsDialog';
import { WriteDialog } from './WriteDialog';

const SIDE_PANEL_WIDTH = 280;
/** A lower window has no room for eight rows beside a notice and the buttons. */
const MIN_TALL_WINDOW_HEIGHT = 700;
/** With larger text, pinned counters would leave the side panel no room for its notices. */
const MAX_PINNED_FONT_SCALE = 1.1;

interface Props {
  profile: Profile;
  /** null while the search is closed. */
  filter: RegisterFilter | null;
  onFilterChange: (filter: RegisterFilter) => void;
}

/** The values, with the notices and buttons under them, or beside them in landscape. */
export function MonitorView({ profile, filter, onFilterChange }: Props): ReactElement {
  const navigation = useNavigation();
  const { poller, readingFeed } = useServices();
  const showNotice = useShowNotice();
  const isLandscape = useIsLandscape();
  const isListening = useIsListening(profile.id);
  const isTypingQuery = useIsKeyboardVisible() && filter !== null;
  const { left, right } = useSafeAreaInsets();
  const window = useWindowDimensions();
  const width = window.width - left - right;
  const deferredFilter = useNextFrameValue(filter);
  const [registerToWrite, setRegisterToWrite] = useState<RegisterDef | null>(null);
  const [editedTableIndex, setEditedTableIndex] = useState<number | null>(null);
  const [isStatisticsOpen, setIsStatisticsOpen] = useState(false);
  const tables = useMemo(() => createSlaveTables(profile), [profile]);
  const monitorLayout = selectLayout(profile, tables.length > 0);
  const isMonitored = useIsMonitored(profile.id);
  const { isHidden: isScrolledDown, handleScroll } = useHideOnScroll();
  const needsRowSpace =
    isMonitored &&
    monitorLayout !== 'cards' &&
    !isLandscape &&
    window.height < MIN_TALL_WINDOW_HEIGHT;

  const openRegister = useCallback(
    ({ id }: RegisterDef) => {
      Keyboard.dismiss();
      navigation.navigate('Register', { profileId: profile.id, registerId: id });
    },
    [navigation, profile.id],
  );

  function refreshReadings(): void {
    if (readingFeed.getActiveId() === profile.id) {
      poller.refreshReadings(profile.id);
    } else {
      showNotice('Start polling to read the values');
    }
  }

  const summary = (
    <PollSummary profile={profile}>
      <LayoutMenu profile={profile} value={monitorLayout} hasTables={tables.length > 0} />
      <AppIconButton
        isRound
        icon="poll"
        label="Link statistics"
        onPress={() => setIsStatisticsOpen(true)}
      />
    </PollSummary>
  );
  const counters = <PollCounters profile={profile} />;
  const areCountersPinned = window.fontScale <= MAX_PINNED_FONT_SCALE;
  const portraitHeader = (
    <>
      {summary}
      {counters}
    </>
  );
  return (
    <View style={[styles.fill, isLandscape && styles.split]}>
      <View style={styles.fill}>
        {filter && !(isLandscape && isTypingQuery) && (
          <FilterChips profile={profile} filter={filter} onChange={onFilterChange} />
        )}
        <ReadingList
          profile={profile}
          monitorLayout={monitorLayout}
          tables={tables}
          filter={deferredFilter}
          width={isLandscape ? width - SIDE_PANEL_WIDTH : width}
          header={isLandscape || filter ? null : portraitHeader}
          onRefresh={isListening ? undefined : refreshReadings}
          onScroll={handleScroll}
          onOpen={openRegister}
          onWrite={isListening ? undefined : setRegisterToWrite}
          onChooseColumns={setEditedTableIndex}
        />
      </View>
      <View
        style={[
          isLandscape ? styles.sidePanel : styles.bottomPanel,
          isTypingQuery && styles.hidden,
        ]}
      >
        <ScrollView>
          <MonitorNotices
            profile={profile}
            onShowSubset={(subset) => onFilterChange({ ...EMPTY_REGISTER_FILTER, subset })}
          />
          {isLandscape && summary}
          {isLandscape && !areCountersPinned && counters}
        </ScrollView>
        {isLandscape && areCountersPinned && counters}
        {!(needsRowSpace && isScrolledDown) && <PollActions profile={profile} />}
      </View>
      {registerToWrite && (
        <WriteDialog
          profile={profile}
          register={registerToWrite}
          onDismiss={() => setRegisterToWrite(null)}
        />
      )}
      {isStatisticsOpen && (
        <StatisticsDialog profile={profile} onDismiss={() => setIsStatisticsOpen(false)} />
      )}
      {editedTableIndex !== null && (
        <TableColumnsDialog
          profile={profile}
          table={tables[editedTableIndex]}
          onDismiss={() => setEditedTableIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  split: { flexDirection: 'row' },
  sidePanel: {
    width: SIDE_PANEL_WIDTH,
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderLeftColor: colors.divider,
  },
  bottomPanel: { maxHeight: '55%' },
  hidden: { display: 'none' },
});
