import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../constants/colors';
import { layout } from '../../constants/layout';
import { useServices } from '../../context/ServicesContext';
import { useConnection } from '../../hooks/useConnection';
import { useStore } from '../../hooks/useStore';
import type { LockPurpose } from '../../services/bus/RequestQueue';
import { CONNECTION_ERROR_TEXT } from '../../services/connection/connectionErrorText';
import { AppText } from '../common/AppText';
import { StatusLabel, type StatusLabelProps } from '../common/StatusLabel';
import { RecordingFailureDialog } from '../recording/RecordingFailureDialog';
import { RecordingIndicator } from '../recording/RecordingIndicator';
import { SlaveIndicator } from '../slave/SlaveIndicator';
import { CaptureIndicator } from '../terminal/CaptureIndicator';
import { ConnectButton } from './ConnectButton';
import { ConnectionSummary } from './ConnectionSummary';
import { StatusBarButton } from './StatusBarButton';

const LOCK_LABELS: Record<Exclude<LockPurpose, 'slave'>, StatusLabelProps> = {
  scan: { text: 'Scanning', icon: 'radar', color: 'warning' },
  listen: { text: 'Listening only', icon: 'ear-hearing', color: 'warning' },
};

/** It is on every screen, so no screen needs its own message for a connection that has ended. */
export function ConnectionStatusBar(): ReactElement {
  const { requestQueue } = useServices();
  const { lastError } = useConnection();
  const lockPurpose = useStore(requestQueue.lockPurpose);
  const navigation = useNavigation();
  const routeName = useRoute().name;
  // The Connect screen shows the error in a banner, with its buttons.
  const errorText = lastError && routeName !== 'Connect' && CONNECTION_ERROR_TEXT[lastError];
  return (
    <View style={styles.bar}>
      <View style={styles.row}>
        <ConnectionSummary />
        <CaptureIndicator />
        <SlaveIndicator />
        <RecordingIndicator />
        <RecordingFailureDialog />
        {lockPurpose === 'listen' && routeName !== 'Listen' ? (
          <StatusBarButton
            {...LOCK_LABELS.listen}
            label={LOCK_LABELS.listen.text}
            onPress={() => navigation.navigate('Listen', undefined, { pop: true })}
          />
        ) : (
          lockPurpose && lockPurpose !== 'slave' && <StatusLabel {...LOCK_LABELS[lockPurpose]} />
        )}
        <ConnectButton />
      </View>
      {errorText && (
        <AppText
          variant="detail"
          color="warning"
          aria-live="polite"
          maxFontSizeMultiplier={1.3}
          style={styles.error}
        >
          {`${errorText.title}. ${errorText.advice}`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.surfaceVariant },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingRight: layout.gutter },
  error: { paddingHorizontal: layout.gutter, paddingBottom: 6 },
});
