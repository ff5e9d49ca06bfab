import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen } from '../components/common/Screen';
import { ObservedDevicePicker } from '../components/listen/ObservedDevicePicker';
import { useShowNotice } from '../context/NoticeContext';
import { useProfiles } from '../context/ProfilesContext';
import { useServices } from '../context/ServicesContext';
import type { DeviceChoice } from '../devices/deviceSearch';
import { useAddProfile } from '../hooks/useAddProfile';
import { useListenActions } from '../hooks/useListenActions';
import { useObservedSlave } from '../hooks/useObservedSlave';
import { useListenDisabledReason } from '../hooks/useSendDisabledReason';
import { containsAllRegisters } from '../models/listen/observedValues';
import { listSlaveIds } from '../models/schema/profile';

type Props = StaticScreenProps<{ slaveId: number }>;

/** Chooses the profile through which Monitor shows what another master reads from a slave. */
export function ShowAsScreen({ route }: Props): ReactElement {
  const { slaveId } = route.params;
  const { recordingGuard } = useServices();
  const profiles = useProfiles();
  const addProfile = useAddProfile();
  const { listenInMonitor } = useListenActions();
  const { ranges, copyDevice } = useObservedSlave(slaveId);
  const disabledReason = useListenDisabledReason();
  const showNotice = useShowNotice();

  function handlePick(choice: DeviceChoice): void {
    if (disabledReason !== null) {
      showNotice(`${disabledReason}.`);
      return;
    }
    if (choice.kind === 'profile' && listSlaveIds(choice.profile).includes(slaveId)) {
      listenInMonitor(choice.profile.id);
      return;
    }
    const copy = copyDevice(choice);
    const earlierCopy = copy && profiles.find((profile) => containsAllRegisters(profile, copy));
    if (earlierCopy) {
      listenInMonitor(earlierCopy.id);
    } else if (copy) {
      recordingGuard.confirmEnd(() => listenInMonitor(addProfile(copy).id));
    }
  }

  return (
    <Screen title={`Show slave ${slaveId} as…`}>
      <ObservedDevicePicker ranges={ranges} onPick={handlePick} />
    </Screen>
  );
}
