import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { useMemo, useState, type ReactElement } from 'react';

import { DockedActions } from '../components/common/DockedActions';
import { Screen } from '../components/common/Screen';
import { DevicePicker } from '../components/templates/DevicePicker';
import { REGISTER_LIMIT_MESSAGE } from '../constants/messages';
import { useShowNotice } from '../context/NoticeContext';
import { useProfiles } from '../context/ProfilesContext';
import { useServices } from '../context/ServicesContext';
import type { DeviceChoice } from '../devices/deviceSearch';
import { suggestAnsweringDevices } from '../devices/suggestAnsweringDevices';
import { useAddProfile } from '../hooks/useAddProfile';
import { applyLocation, extractSlave } from '../models/profiles/busLocation';
import { listSlaveIds, MAX_PROFILE_REGISTER_COUNT, type Profile } from '../models/schema/profile';
import { createProfileForRanges } from '../models/slave/extendProfile';

type Props = StaticScreenProps<{ slaveId: number }>;

/** Chooses the registers with which the phone stands in for a slave that Listen found unanswered. */
export function SlavePickerScreen({ route }: Props): ReactElement {
  const { slaveId } = route.params;
  const navigation = useNavigation();
  const { connection, deviceLibrary, recordingGuard, sniffer } = useServices();
  const profiles = useProfiles();
  const addProfile = useAddProfile();
  const showNotice = useShowNotice();
  const [ranges] = useState(
    () => sniffer.getState().slaves.find((slave) => slave.slaveId === slaveId)?.ranges ?? [],
  );
  const suggestions = useMemo(
    () => ({ title: 'Fits the requests', choices: suggestAnsweringDevices(profiles, ranges) }),
    [profiles, ranges],
  );

  function openProfile(getProfileId: () => string): void {
    recordingGuard.confirmEnd(() => {
      void sniffer.stop();
      navigation.dispatch(StackActions.replace('Slave', { profileId: getProfileId() }));
    });
  }

  function openCopy(source: Profile): void {
    const device = extractSlave(source, listSlaveIds(source)[0]);
    const { transport, config, framing } = connection.getState();
    const location = {
      slaveIds: [slaveId],
      config: transport === 'usb' ? { ...config, framing } : null,
    };
    if (device.registers.length > MAX_PROFILE_REGISTER_COUNT) {
      showNotice(`${REGISTER_LIMIT_MESSAGE}, and these are ${device.registers.length}.`);
    } else {
      openProfile(() => addProfile({ ...applyLocation(device, location), framing }).id);
    }
  }

  function handlePick(choice: DeviceChoice): void {
    if (choice.kind === 'template') {
      openCopy(choice.template.profile);
    } else if (choice.kind === 'map') {
      const { value, error } = deviceLibrary.getState().archive?.readProfile(choice.map) ?? {};
      if (value) {
        openCopy(value);
      } else {
        showNotice(error ?? 'The library has been removed.');
      }
    } else if (isEqual(listSlaveIds(choice.profile), [slaveId])) {
      openProfile(() => choice.profile.id);
    } else {
      const hasSlave = listSlaveIds(choice.profile).includes(slaveId);
      openCopy(hasSlave ? extractSlave(choice.profile, slaveId) : choice.profile);
    }
  }

  const rangesAction = {
    label: 'Use just the requested registers',
    variant: 'outlined' as const,
    onPress: () => openCopy(createProfileForRanges(slaveId, ranges)),
  };
  return (
    <Screen title={`Act as slave ${slaveId}`}>
      <DevicePicker includesProfiles suggestions={suggestions} onPick={handlePick} />
      {ranges.length > 0 && <DockedActions actions={[rangesAction]} />}
    </Screen>
  );
}
