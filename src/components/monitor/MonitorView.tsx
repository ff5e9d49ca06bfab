import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors } from '../../constants/colors';
import { layout } from '../../constants/layout';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import type { Profile } from '../../models/schema/profile';
import type { RegisterDef } from '../../models/schema/register';
import { RecordingSavedBanner } from '../recording/RecordingSavedBanner';
import { GapMismatchNotice } from './GapMismatchNotice';
import { PollActions } from './PollActions';
import { PollSummary } from './PollSummary';
import { ProblemPanel } from './ProblemPanel';
import { ReadAcrossGapsOffer } from './ReadAcrossGapsOffer';
import { ReadingGrid } from './ReadingGrid';
import { SerialConfigOffer } from './SerialConfigOffer';
import { WriteDialog } from './WriteDialog';

const SIDE_PANEL_WIDTH = 270;

/** The cards, with the advice and buttons under them, or beside them in landscape. */
export function MonitorView({ profile }: { profile: Profile }): ReactElement {
  const isLandscape = useIsLandscape();
  const { width } = useWindowDimensions();
  const [registerToWrite, setRegisterToWrite] = useState<RegisterDef | null>(null);
  return (
    <View style={[styles.fill, isLandscape && styles.split]}>
      <View style={styles.fill}>
        <ReadingGrid
          profile={profile}
          width={isLandscape ? width - SIDE_PANEL_WIDTH : width}
          onWrite={setRegisterToWrite}
        >
          {!isLandscape && <PollSummary profile={profile} />}
          <SerialConfigOffer profile={profile} />
          <ReadAcrossGapsOffer profile={profile} />
          <GapMismatchNotice profile={profile} />
        </ReadingGrid>
      </View>
      <View style={isLandscape ? styles.sidePanel : styles.bottomPanel}>
        <ScrollView>
          <RecordingSavedBanner />
          <ProblemPanel profileId={profile.id} />
          {isLandscape && (
            <View style={styles.summary}>
              <PollSummary profile={profile} />
            </View>
          )}
        </ScrollView>
        <PollActions profile={profile} />
      </View>
      {registerToWrite && (
        <WriteDialog
          profile={profile}
          register={registerToWrite}
          onDismiss={() => setRegisterToWrite(null)}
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
  bottomPanel: { maxHeight: '42%' },
  summary: { paddingHorizontal: layout.gutter, paddingBottom: 8 },
});
