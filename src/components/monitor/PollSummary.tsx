import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../constants/layout';
import { useServices } from '../../context/ServicesContext';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useIsListening } from '../../hooks/useIsListening';
import { useLinkStatistics } from '../../hooks/useLinkStatistics';
import { useStore } from '../../hooks/useStore';
import type { PauseReason } from '../../models/events/monitorEvent';
import { listSlaveIds, type Profile } from '../../models/schema/profile';
import { shortenText } from '../../models/text/shortenText';
import { describeSlaves } from '../../models/text/slaveText';
import { AppText } from '../common/AppText';
import { StatusLabel } from '../common/StatusLabel';

/** A name of this length takes about two lines. */
const MAX_NAME_LENGTH = 44;
const MAX_SIDE_PANEL_NAME_LENGTH = 26;

const PAUSE_TEXTS: Partial<Record<PauseReason, string>> = {
  disconnected: 'Paused until you reconnect',
  masterSilent: 'No reads from the master',
};

/** The profile's name, and whether its slaves are polled. children are the buttons beside them. */
export function PollSummary({
  profile,
  children,
}: PropsWithChildren<{ profile: Profile }>): ReactElement {
  const feedState = useStore(useServices().readingFeed);
  const status = feedState.profileId === profile.id ? feedState.status : 'stopped';
  const isListening = useIsListening(profile.id);
  const { cycleMs } = useLinkStatistics(profile.id);
  const maxNameLength = useIsLandscape() ? MAX_SIDE_PANEL_NAME_LENGTH : MAX_NAME_LENGTH;
  const slavesText = useMemo(() => describeSlaves(listSlaveIds(profile)).toLowerCase(), [profile]);
  // The no-break spaces keep the cycle time on one line.
  const cycleText = cycleMs === null ? '' : ` · cycle\u00A0${cycleMs}\u00A0ms`;
  return (
    <View style={styles.heading}>
      <View style={styles.text}>
        <AppText variant="title" role="heading">
          {shortenText(profile.name, maxNameLength)}
        </AppText>
        {status === 'running' && (
          <StatusLabel
            icon={isListening ? 'ear-hearing' : 'sync'}
            color="success"
            text={
              isListening ? `Listening only · ${slavesText}` : `Polling ${slavesText}${cycleText}`
            }
          />
        )}
        {status === 'paused' && feedState.pauseReason && (
          <StatusLabel
            icon="pause"
            color="warning"
            text={PAUSE_TEXTS[feedState.pauseReason] ?? 'Paused'}
          />
        )}
        {status === 'stopped' && (
          <StatusLabel
            icon="sync-off"
            text={`Not ${isListening ? 'listening' : 'polling'} · ${slavesText}`}
          />
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: layout.gutter,
    paddingVertical: 8,
  },
  text: { flex: 1, gap: 2 },
});
