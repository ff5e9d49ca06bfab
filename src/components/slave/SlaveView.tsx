import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { layout } from '../../constants/layout';
import { useServices } from '../../context/ServicesContext';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useRetainedState } from '../../hooks/useRetainedState';
import { useStore } from '../../hooks/useStore';
import { listSlaveIds, type Profile } from '../../models/schema/profile';
import { describeSlaves } from '../../models/text/slaveText';
import { AppText } from '../common/AppText';
import { ToolActions } from '../discovery/ToolActions';
import type { Option } from '../form/options';
import { Segments } from '../form/Segments';
import { FaultSwitches } from './FaultSwitches';
import { RequestList } from './RequestList';
import { SlaveNotices } from './SlaveNotices';
import { SlaveValueList } from './SlaveValueList';

type PaneName = 'values' | 'requests' | 'faults';

const PANE_OPTIONS: Option<PaneName>[] = [
  { value: 'values', label: 'Values' },
  { value: 'requests', label: 'Requests' },
  { value: 'faults', label: 'Faults' },
];

interface Props {
  profile: Profile;
  /** null while the search is closed. */
  query: string | null;
}

export function SlaveView({ profile, query }: Props): ReactElement {
  const { slaveServer } = useServices();
  const { status, profileId } = useStore(slaveServer);
  const isLandscape = useIsLandscape();
  const [pane, setPane] = useRetainedState<PaneName>('pane', 'values');
  if (query !== null) {
    return <SlaveValueList profile={profile} query={query} />;
  }

  const slaveIds = listSlaveIds(profile);
  const slavesText = describeSlaves(slaveIds);
  const showsSlaveIds = slaveIds.length > 0 && slavesText !== profile.name;
  const toolbar = (
    <View style={styles.toolbar}>
      <AppText variant="strong" numberOfLines={2}>
        {showsSlaveIds ? `${profile.name} · ${slavesText}` : profile.name}
      </AppText>
      <Segments label="View" value={pane} options={PANE_OPTIONS} onChange={setPane} />
    </View>
  );
  return (
    <View style={isLandscape ? styles.split : styles.fill}>
      {!isLandscape && toolbar}
      <View style={styles.fill}>
        {pane === 'values' && <SlaveValueList profile={profile} query="" />}
        {pane === 'requests' && <RequestList profile={profile} />}
        {pane === 'faults' && (
          <FaultSwitches isOtherProfileServed={status !== 'stopped' && profileId !== profile.id} />
        )}
      </View>
      <View style={isLandscape ? styles.sidePanel : styles.bottomPanel}>
        <ScrollView>
          {isLandscape && toolbar}
          <SlaveNotices
            profile={profile}
            onShowRequests={pane === 'requests' ? undefined : () => setPane('requests')}
          />
        </ScrollView>
        <ToolActions
          isRunning={status !== 'stopped' && profileId === profile.id}
          startAction={{
            label: 'Start answering',
            disabled: slaveIds.length === 0,
            onPress: () => void slaveServer.start(profile.id),
          }}
          onStop={() => slaveServer.stop()}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  split: { flex: 1, flexDirection: 'row' },
  toolbar: { gap: 8, paddingHorizontal: layout.gutter, paddingVertical: 8 },
  sidePanel: { width: 280 },
  bottomPanel: { maxHeight: '55%' },
});
