import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';
import { cardSurface } from '../common/cardStyles';

const TOOLS = [
  { route: 'FindDevices', label: 'Find devices', icon: 'radar' },
  { route: 'ScanRegisters', label: 'Scan registers', icon: 'table-search' },
  { route: 'Listen', label: 'Listen', icon: 'ear-hearing' },
] as const;

export function DiscoveryTools(): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      {TOOLS.map(({ route, label, icon }) => (
        <TouchableRipple
          key={route}
          borderless
          role="button"
          aria-label={label}
          onPress={() => navigation.navigate(route)}
          style={styles.button}
        >
          <View style={styles.content}>
            <AppIcon name={icon} size={20} color="action" />
            <AppText variant="detail" style={styles.label}>
              {label}
            </AppText>
          </View>
        </TouchableRipple>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  button: { ...cardSurface, flex: 1, justifyContent: 'center' },
  content: { alignItems: 'center', gap: 2, paddingHorizontal: 4, paddingVertical: 8 },
  label: { textAlign: 'center' },
});
