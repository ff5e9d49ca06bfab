import type { ReactElement } from 'react';

import { getSlaveId, type Profile } from '../../models/schema/profile';
import { formatSerialConfig, isSameSerialConfig } from '../../models/schema/serialConfig';
import { FRAMING_NAMES } from '../../models/text/frameText';
import { Banner } from '../common/Banner';

/** Warns if the slaveId, serialConfig or framing of device conflicts with target. */
export function JoinWarnings({
  target,
  device,
}: {
  target: Profile;
  device: Profile;
}): ReactElement {
  const isIdUsed = target.registers.some(
    (register) => getSlaveId(target, register) === device.slaveId,
  );
  return (
    <>
      {isIdUsed && (
        <Banner
          severity="warning"
          message={`${target.name} already reads slave ${device.slaveId}. Each device on a bus needs its own ID.`}
        />
      )}
      {target.serialConfig &&
        device.serialConfig &&
        !isSameSerialConfig(target.serialConfig, device.serialConfig) && (
          <Banner
            severity="warning"
            message={`This device leaves the factory at ${formatSerialConfig(device.serialConfig)}. Set it to ${formatSerialConfig(target.serialConfig)}, like the rest of ${target.name}.`}
          />
        )}
      {target.framing !== device.framing && (
        <Banner
          severity="warning"
          message={`This device leaves the factory in Modbus ${FRAMING_NAMES[device.framing]}. Set it to ${FRAMING_NAMES[target.framing]}, like the rest of ${target.name}.`}
        />
      )}
    </>
  );
}
