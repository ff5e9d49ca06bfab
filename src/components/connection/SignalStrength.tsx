import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon, type IconName } from '../common/AppIcon';
import { AppText } from '../common/AppText';

const SIGNAL_LEVELS: { minRssi: number; icon: IconName }[] = [
  { minRssi: -60, icon: 'signal-cellular-3' },
  { minRssi: -75, icon: 'signal-cellular-2' },
  { minRssi: -90, icon: 'signal-cellular-1' },
];

export function SignalStrength({ rssi }: { rssi: number }): ReactElement {
  const icon =
    SIGNAL_LEVELS.find(({ minRssi }) => rssi >= minRssi)?.icon ?? 'signal-cellular-outline';
  return (
    <View style={styles.container}>
      <AppIcon name={icon} size={20} color="accent" />
      <AppText variant="caption" color="textSecondary">{`${rssi} dBm`}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({ container: { minWidth: 56, alignItems: 'center' } });
