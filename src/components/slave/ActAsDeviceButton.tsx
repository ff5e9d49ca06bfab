import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { ObservedSlave } from '../../services/discovery/sniffer/TrafficRecord';
import { AppButton } from '../common/AppButton';

/** True if the slave has never answered, or has stopped answering every range. */
function isUnansweredSlave({ responseCount, corruptCount, ranges }: ObservedSlave): boolean {
  return (
    responseCount + corruptCount === 0 ||
    (ranges.length > 0 && ranges.every(({ latestEntry }) => latestEntry.status === 'unanswered'))
  );
}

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
