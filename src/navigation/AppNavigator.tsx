import { useNavigationContainerRef } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { BackgroundProblemDialog } from '../components/background/BackgroundProblemDialog';
import { OtherMasterDialog } from '../components/connection/OtherMasterDialog';
import { EndRecordingDialog } from '../components/recording/EndRecordingDialog';
import { InterruptedRecordingDialog } from '../components/recording/InterruptedRecordingDialog';
import { RecordingFailureDialog } from '../components/recording/RecordingFailureDialog';
import { CaptureFailureDialog } from '../components/terminal/CaptureFailureDialog';
import { navigationTheme } from '../constants/theme';
import { useNoticeActions } from '../context/NoticeContext';
import { useServices } from '../context/ServicesContext';
import { Navigation } from './Navigation';

/** Starts on the screens that were open before Android recreated the activity, if it did. */
export function AppNavigator(): ReactElement {
  const { retainedScreens } = useServices();
  const { dismissAfterNavigation } = useNoticeActions();
  const [initialState] = useState(() => retainedScreens.getRouteTree());
  const navigationRef = useNavigationContainerRef();
  return (
    // The header and the tab bar extend behind the system bars at the other two edges.
    <SafeAreaView edges={['left', 'right']} style={styles.fill}>
      <Navigation
        ref={navigationRef}
        theme={navigationTheme}
        initialState={initialState}
        onStateChange={(state) => {
          retainedScreens.setRouteTree(state);
          dismissAfterNavigation();
        }}
      />
      <OtherMasterDialog onOpenListen={() => navigationRef.navigate('Listen')} />
      <BackgroundProblemDialog />
      <CaptureFailureDialog />
      <RecordingFailureDialog />
      <EndRecordingDialog />
      <InterruptedRecordingDialog onOpenRecordings={() => navigationRef.navigate('Recordings')} />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
