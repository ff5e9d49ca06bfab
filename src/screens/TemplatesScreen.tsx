import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Screen } from '../components/common/Screen';
import { AddDeviceDialog, type DeviceSource } from '../components/templates/AddDeviceDialog';
import { DevicePicker } from '../components/templates/DevicePicker';
import type { DeviceChoice } from '../devices/deviceSearch';
import { useOpenTab } from '../hooks/useOpenTab';
import type { BusLocation } from '../models/profiles/busLocation';
import { listSlaveIds, type Profile } from '../models/schema/profile';

/** With the location of devices that a scan found, the saved profiles are offered too. */
type Props = StaticScreenProps<{ location?: BusLocation; query?: string } | undefined>;

export function TemplatesScreen({ route }: Props): ReactElement {
  const { location, query } = route.params ?? {};
  const navigation = useNavigation();
  const { openMonitor } = useOpenTab();
  const [source, setSource] = useState<DeviceSource | null>(null);

  function includesAllFoundSlaves(profile: Profile): boolean {
    const profileSlaveIds = listSlaveIds(profile);
    return location?.slaveIds.every((slaveId) => profileSlaveIds.includes(slaveId)) ?? false;
  }

  function handlePick(choice: DeviceChoice): void {
    if (choice.kind === 'map') {
      navigation.navigate('Import', { map: choice.map, location });
    } else if (choice.kind === 'template') {
      setSource({ profile: choice.template.profile, template: choice.template });
    } else if (includesAllFoundSlaves(choice.profile)) {
      openMonitor(choice.profile.id);
    } else {
      setSource({ profile: choice.profile });
    }
  }

  return (
    <Screen title={location ? 'Monitor as…' : 'Templates'}>
      <DevicePicker
        includesProfiles={location !== undefined}
        initialQuery={query}
        onPick={handlePick}
      />
      {source && (
        <AddDeviceDialog {...source} location={location} onDismiss={() => setSource(null)} />
      )}
    </Screen>
  );
}
