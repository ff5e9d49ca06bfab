import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import {
  isUnansweredSlave,
  type ObservedSlave,
} from '../../services/discovery/sniffer/TrafficRecord';
import { AppButton } from '../common/AppButton';

/** Renders nothing for a slave that answers. */
export function ActAsDeviceButton({ slave }: { slave: ObservedSlave }): ReactElement | null {
  const navigation = useNavigation();
  const { slaveId } = slave;
  return isUnansweredSlave(slave) ? (
    <AppButton
      variant="outlined"
      icon="reply"
      label="Act as this device"
      accessibilityLabel={`Act as this device, slave ${slaveId}`}
      onPress={() => navigation.navigate('SlavePicker', { slaveId })}
    />
  ) : null;
}
