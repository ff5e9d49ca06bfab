import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { layout } from '../../constants/layout';
import { useSettings } from '../../context/SettingsContext';
import { useConnection } from '../../hooks/useConnection';
import { isConnectionActive, type ConnectionState } from '../../models/connection/connectionState';
import { getDeviceSettings } from '../../models/connection/deviceSettings';
import { formatSerialConfig } from '../../models/schema/serialConfig';
import type { Settings } from '../../models/schema/settings';
import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import type { StatusLabelProps } from '../common/StatusLabel';
import { SerialSettingsDialog } from './SerialSettingsDialog';

/** It is less than a touch target, because the bar is on every screen. Connect has the same settings. */
const MIN_HEIGHT = 32;

const STATE_APPEARANCES: Record<ConnectionState['state'], StatusLabelProps> = {
  disconnected: { text: 'Disconnected', icon: 'power-plug-off-outline', color: 'textSecondary' },
  connecting: { text: 'Connecting', icon: 'timer-sand', color: 'warning' },
  connected: { text: 'Connected', icon: 'check-circle', color: 'success' },
  error: { text: 'Error', icon: 'alert-circle', color: 'error' },
};

/** For a closed adapter, it names the settings that Reconnect will use. */
function describeDevice(connectionState: ConnectionState, settings: Settings): string {
  const { transport, name, usbDevice } = connectionState;
  if (transport === null) {
    return '';
  }
  const { config, framing } =
    usbDevice === null || isConnectionActive(connectionState)
      ? connectionState
      : getDeviceSettings(settings, usbDevice);
  const parts = [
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

interface Props {
  /** Uses smaller text and no settings icon, to leave room for the badges of running jobs. */
  isCompact: boolean;
}

/** The state, device and serial settings in the status bar. A tap opens the serial settings. */
export function ConnectionSummary({ isCompact }: Props): ReactElement {
  const connectionState = useConnection();
  const settings = useSettings();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { state, usbDevice } = connectionState;
  const { text, icon, color } = STATE_APPEARANCES[state];
  const sizeStyle = isCompact && styles.compactText;
  const summary = (
    <View style={styles.summary}>
      <AppIcon name={icon} color={color} size={18} />
      <AppText
        aria-live="polite"
        numberOfLines={3}
        maxFontSizeMultiplier={1.3}
        style={[styles.text, sizeStyle]}
      >
        <AppText variant="strong" color={color} style={sizeStyle}>
          {text}
        </AppText>
        {describeDevice(connectionState, settings)}
      </AppText>
      {state === 'connected' && !isCompact && <AppIcon name="tune" color="action" size={18} />}
    </View>
  );
  return (
    <View style={[styles.fill, isCompact && styles.badgeMargin]}>
      {state === 'connected' || usbDevice !== null ? (
        <TouchableRipple
          role="button"
          accessibilityHint="Opens the serial settings"
          onPress={() => setIsDialogOpen(true)}
        >
          {summary}
        </TouchableRipple>
      ) : (
        summary
      )}
      {isDialogOpen && <SerialSettingsDialog onDismiss={() => setIsDialogOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  badgeMargin: { marginRight: 6 },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: MIN_HEIGHT,
    paddingLeft: layout.gutter,
  },
  text: { flexShrink: 1, lineHeight: 19, marginVertical: 4 },
  compactText: { fontSize: 13, lineHeight: 16 },
});
