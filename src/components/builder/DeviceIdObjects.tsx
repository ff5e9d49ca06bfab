import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DeviceIdObject } from '../../modbus/pdu/deviceIdentification';
import { describeDeviceIdObject } from '../../models/builder/describeDeviceIdObject';
import { AppText } from '../common/AppText';

/** The objects of a device identification, one line each. */
export function DeviceIdObjects({ objects }: { objects: DeviceIdObject[] }): ReactElement {
  return (
    <View style={styles.list}>
      {objects.map(describeDeviceIdObject).map(({ name, text }) => (
        <View key={name} style={styles.line}>
          <AppText variant="hint" color="textSecondary" style={styles.name}>
            {name}
          </AppText>
          <AppText variant="strong" selectable style={styles.text}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6 },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: 12 },
  name: { flex: 1 },
  text: { flex: 2 },
});
