import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, type TextColor } from '../../constants/colors';
import { layout } from '../../constants/layout';
import { useServices } from '../../context/ServicesContext';
import { useConnection } from '../../hooks/useConnection';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useStore } from '../../hooks/useStore';
import { formatSerialConfig } from '../../models/serialConfig';
import type { LockPurpose } from '../../services/bus/RequestQueue';
import type { ConnectionState } from '../../services/connection/connectionState';
import { TRANSPORT_ERROR_TEXT } from '../../services/connection/transportErrorText';
import { AppButton } from '../common/AppButton';
import { AppIcon, type IconName } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { StatusLabel, type StatusLabelProps } from '../common/StatusLabel';
import { RecordingIndicator } from '../recording/RecordingIndicator';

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

function describeLink({ transport, name, config, lastError }: ConnectionState): string {
  if (transport === null) {
    return '';
  }
  const parts = [
    lastError && TRANSPORT_ERROR_TEXT[lastError].title,
    `${transport.toUpperCase()} ${name}`,
    transport === 'usb' && formatSerialConfig(config),
  ];
  return parts
    .filter(Boolean)
    .map((part) => ` · ${part}`)
    .join('');
}

export function ConnectionStatusBar(): ReactElement {
  const { connection, requestQueue } = useServices();
  const current = useConnection();
  const lockPurpose = useStore(requestQueue.lockPurpose);
  const { openConnect } = useOpenTab();
  const { text, icon, color } = STATE_APPEARANCES[current.state];
  const canReconnect =
    current.transport !== null && (current.state === 'disconnected' || current.state === 'error');

  async function handleReconnect(): Promise<void> {
    await connection.reconnect();
    // The Connect screen explains each error and has the button that resolves it.
    const { lastError } = connection.getState();
    if (lastError !== null && lastError !== 'deviceNotFound') {
      openConnect();
    }
  }

  return (
    <View style={styles.bar}>
      <AppIcon name={icon} color={color} size={18} />
      <AppText aria-live="polite" numberOfLines={2} style={styles.text}>
        <AppText variant="strong" color={color}>
          {text}
        </AppText>
        {describeLink(current)}
      </AppText>
      <RecordingIndicator />
      {lockPurpose && <StatusLabel {...LOCK_LABELS[lockPurpose]} />}
      {canReconnect && (
        <AppButton
          variant="text"
          label="Reconnect"
          onPress={() => void handleReconnect()}
          style={styles.button}
        />
      )}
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
  button: { marginRight: -10 },
});
