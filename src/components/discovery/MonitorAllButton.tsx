import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useApplyFoundConfig } from '../../hooks/useApplyFoundConfig';
import { findCommonLocation } from '../../models/profiles/busLocation';
import { formatBusConfig } from '../../models/schema/serialConfig';
import type { FoundDevice } from '../../services/discovery/deviceScan/deviceScanState';
import { AppButton } from '../common/AppButton';

/** Offers one profile for the found devices that share their serial settings, if several do. */
export function MonitorAllButton({ devices }: { devices: FoundDevice[] }): ReactElement | null {
  const navigation = useNavigation();
  const applyFoundConfig = useApplyFoundConfig();
  const location = findCommonLocation(devices);
  const { slaveIds, config } = location;
  if (slaveIds.length < 2) {
    return null;
  }

  function openPicker(): void {
    void applyFoundConfig(config, () => navigation.navigate('Templates', { location }));
  }

  const label =
    config && devices.some(({ slaveId }) => !slaveIds.includes(slaveId))
      ? `Monitor the ${slaveIds.length} at ${formatBusConfig(config)}`
      : `Monitor all ${slaveIds.length}`;
  return <AppButton variant="outlined" icon="gauge" label={label} onPress={openPicker} />;
}
