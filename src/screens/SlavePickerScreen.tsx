import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import type { ReactElement } from 'react';

import { DockedActions } from '../components/common/DockedActions';
import { Screen } from '../components/common/Screen';
import { ObservedDevicePicker } from '../components/listen/ObservedDevicePicker';
import { useProfiles } from '../context/ProfilesContext';
import { useServices } from '../context/ServicesContext';
import type { DeviceChoice } from '../devices/deviceSearch';
import { useAddProfile } from '../hooks/useAddProfile';
import { useObservedSlave } from '../hooks/useObservedSlave';
import { containsAllRegisters } from '../models/listen/observedValues';
import { listSlaveIds, type Profile } from '../models/schema/profile';
import { createProfileForRanges } from '../models/slave/extendProfile';

type Props = StaticScreenProps<{ slaveId: number }>;

/** Chooses the registers with which the phone emulates a slave that Listen found unanswered. */
export function SlavePickerScreen({ route }: Props): ReactElement {
  const { slaveId } = route.params;
  const navigation = useNavigation();
  const { recordingGuard, sniffer } = useServices();
  const profiles = useProfiles();
  const addProfile = useAddProfile();
  const { ranges, copyDevice } = useObservedSlave(slaveId);
  const isSingleSlaveProfile = (profile: Profile): boolean =>
    isEqual(listSlaveIds(profile), [slaveId]);

  function openProfile(getProfileId: () => string): void {
    recordingGuard.confirmEnd(() => {
      void sniffer.stop();
      navigation.dispatch(StackActions.replace('Slave', { profileId: getProfileId() }));
    });
  }

  function openCopy(choice: DeviceChoice): void {
    const copy = copyDevice(choice);
    if (copy) {
      // An earlier copy has the values that the user set.
      const earlierCopy = profiles.find(
        (item) => isSingleSlaveProfile(item) && containsAllRegisters(item, copy),
      );
      openProfile(() => (earlierCopy ?? addProfile(copy)).id);
    }
  }

  function handlePick(choice: DeviceChoice): void {
    if (choice.kind === 'profile' && isSingleSlaveProfile(choice.profile)) {
      openProfile(() => choice.profile.id);
    } else {
      openCopy(choice);
    }
  }

  const requestedRanges = [
    ...ranges,
    ...sniffer.getState().writes.filter((write) => write.slaveId === slaveId),
  ];
  const rangesAction = {
    label: 'Use just the requested registers',
    variant: 'outlined' as const,
    onPress: () =>
      openCopy({ kind: 'profile', profile: createProfileForRanges(slaveId, requestedRanges) }),
  };
  return (
    <Screen title={`Act as slave ${slaveId}`}>
      <ObservedDevicePicker ranges={ranges} onPick={handlePick} />
      {requestedRanges.length > 0 && <DockedActions actions={[rangesAction]} />}
    </Screen>
  );
}
