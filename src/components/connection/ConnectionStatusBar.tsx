import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, type TextColor } from '../../constants/colors';
import { layout } from '../../constants/layout';
import { useServices } from '../../context/ServicesContext';
import { useConnection } from '../../hooks/useConnection';
import { useStore } from '../../hooks/useStore';
import { formatSerialConfig } from '../../models/schema/serialConfig';
import type { LockPurpose } from '../../services/bus/RequestQueue';
import type { ConnectionState } from '../../services/connection/connectionState';
import { TRANSPORT_ERROR_TEXT } from '../../services/connection/transportErrorText';
import { AppIcon, type IconName } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { StatusLabel, type StatusLabelProps } from '../common/StatusLabel';
import { RecordingFailureDialog } from '../recording/RecordingFailureDialog';
import { RecordingIndicator } from '../recording/RecordingIndicator';
import { ConnectButton } from './ConnectButton';
import { StatusBarButton } from './StatusBarButton';

const STATE_APPEARANCES: Record<
  ConnectionState['state'],
  { text: string; icon: IconName; color: TextColor }
> = {
  disconnected: { text: 'Disconnected', icon: 'power-plug-off-outline', color: 'textSecondary' },
  connecting: { text: 'Connecting', icon: 'timer-sand', color: 'warning' },
  connected: { text: 'Connected', icon: 'check-circle', color: 'success' },
  error: { text: 'Error', icon: 'alert-circle', color: 'error' },
};

const LOCK_LABELS: Record<LockPurpose, StatusLabelProps> = {
  scan: { text: 'Scanning', icon: 'radar', color: 'warning' },
  listen: { text: 'Listening only', icon: 'ear-hearing', color: 'warning' },
};

function describeLink({ transport, name, config, framing, lastError }: ConnectionState): string {
  if (transport === null) {
    return '';
  }
  const parts = [
    lastError && TRANSPORT_ERROR_TEXT[lastError].title,
    `${transport.toUpperCase()} ${name}`,
    // The no-break space keeps "9600 8N1" on one line.
    transport === 'usb' && formatSerialConfig(config).replace(' ', '\u00A0'),
    framing === 'ascii' && 'ASCII',
  ];
  return parts
    .filter(Boolean)
    .map((part) => ` · ${part}`)
    .join('');
}

export function ConnectionStatusBar(): ReactElement {
  const { requestQueue } = useServices();
  const connectionState = useConnection();
  const lockPurpose = useStore(requestQueue.lockPurpose);
  const navigation = useNavigation();
  const isOnListenScreen = useRoute().name === 'Listen';
  const { text, icon, color } = STATE_APPEARANCES[connectionState.state];
  return (
    <View style={styles.bar}>
      <AppIcon name={icon} color={color} size={18} />
      <AppText aria-live="polite" numberOfLines={3} maxFontSizeMultiplier={1.3} style={styles.text}>
        <AppText variant="strong" color={color}>
          {text}
        </AppText>
        {describeLink(connectionState)}
      </AppText>
      <RecordingIndicator />
      <RecordingFailureDialog />
      {lockPurpose === 'listen' && !isOnListenScreen ? (
        <StatusBarButton
          {...LOCK_LABELS.listen}
          label={LOCK_LABELS.listen.text}
          onPress={() => navigation.navigate('Listen', undefined, { pop: true })}
        />
      ) : (
        lockPurpose && <StatusLabel {...LOCK_LABELS[lockPurpose]} />
      )}
      <ConnectButton />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 32,
    paddingHorizontal: layout.gutter,
    backgroundColor: colors.surfaceVariant,
  },
  text: { flex: 1, lineHeight: 19, marginVertical: 4 },
});
