import { useState } from 'react';

import { REGISTER_LIMIT_MESSAGE } from '../constants/messages';
import { useShowNotice } from '../context/NoticeContext';
import { useProfiles } from '../context/ProfilesContext';
import { useServices } from '../context/ServicesContext';
import type { DeviceChoice } from '../devices/deviceSearch';
import { extractMatchingSlave } from '../devices/trafficScore';
import type { ObservedRange } from '../models/discovery/busTraffic';
import { updateAutomaticName } from '../models/profiles/automaticName';
import { applyLocation } from '../models/profiles/busLocation';
import { findOverlappingRegisters } from '../models/profiles/registerOverlap';
import { MAX_PROFILE_REGISTER_COUNT, type Profile } from '../models/schema/profile';
import type { ParseResult } from '../models/text/parseResult';

interface ObservedSlaveTools {
  /** What the master had read from the slave when the screen opened. */
  ranges: ObservedRange[];
  /**
   * Returns an unsaved profile of choice for this slave, or shows why there is none. A map above
   * the register limit keeps only the registers in ranges.
   */
  copyDevice: (choice: DeviceChoice) => Profile | null;
}

/** Serves the screens on which the user chooses a profile for a slave in Listen's traffic. */
export function useObservedSlave(slaveId: number): ObservedSlaveTools {
  const { deviceLibrary, sniffer } = useServices();
  const profiles = useProfiles();
  const showNotice = useShowNotice();
  const [ranges] = useState(
    () => sniffer.getState().slaves.find((slave) => slave.slaveId === slaveId)?.ranges ?? [],
  );

  function readSource(choice: DeviceChoice): ParseResult<Profile> {
    if (choice.kind === 'map') {
      return (
        deviceLibrary.getState().archive?.readProfile(choice.map) ?? {
          error: 'The library has been removed.',
        }
      );
    }
    return { value: choice.kind === 'template' ? choice.template.profile : choice.profile };
  }

  function copyDevice(choice: DeviceChoice): Profile | null {
    const { value: source, error } = readSource(choice);
    if (error !== undefined) {
      showNotice(error);
      return null;
    }
    const slave = extractMatchingSlave(source, slaveId, ranges);
    if (slave === null) {
      showNotice(
        `${source.name} has several devices that this could be. Choose a template, or a profile of one device.`,
      );
      return null;
    }
    const { serialConfig, framing } = sniffer.getState().trafficSettings;
    const device = applyLocation(
      { ...slave, framing },
      { slaveIds: [slaveId], config: serialConfig && { ...serialConfig, framing } },
    );
    const copy = updateAutomaticName(source, device, profiles);
    if (copy.registers.length <= MAX_PROFILE_REGISTER_COUNT) {
      return copy;
    }
    const registers = [
      ...new Set(ranges.flatMap((range) => findOverlappingRegisters(copy, range))),
    ];
    if (registers.length === 0 || registers.length > MAX_PROFILE_REGISTER_COUNT) {
      showNotice(`${REGISTER_LIMIT_MESSAGE}, and these are ${copy.registers.length}.`);
      return null;
    }
    return { ...copy, registers };
  }

  return { ranges, copyDevice };
}
