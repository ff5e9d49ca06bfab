import type { ReactElement } from 'react';

import type { BusLocation } from '../../models/profiles/busLocation';
import { listSlaveIds, type Profile } from '../../models/schema/profile';
import { formatSerialConfig, isSameSerialConfig } from '../../models/schema/serialConfig';
import { FRAMING_NAMES } from '../../models/text/frameText';
import { describeSlaves } from '../../models/text/slaveText';
import { Banner } from '../common/Banner';

interface Props {
  target: Profile;
  device: Profile;
  location: BusLocation;
}

/** Warns if the slave IDs, serial settings or framing of device at location conflict with target. */
export function JoinWarnings({ target, device, location }: Props): ReactElement {
  const usedIds = listSlaveIds(target).filter((slaveId) => location.slaveIds.includes(slaveId));
  const serialConfig = location.config ?? device.serialConfig;
  const { framing } = location.config ?? device;
  return (
    <>
      {usedIds.length > 0 && (
        <Banner
          severity="warning"
          message={`${target.name} already reads ${describeSlaves(usedIds).toLowerCase()}. Each device on a bus needs its own ID.`}
        />
      )}
      {target.serialConfig &&
        serialConfig &&
        !isSameSerialConfig(target.serialConfig, serialConfig) && (
          <Banner
            severity="warning"
            message={`This device is expected at ${formatSerialConfig(serialConfig)}. Set it to ${formatSerialConfig(target.serialConfig)}, like the rest of ${target.name}.`}
          />
        )}
      {target.framing !== framing && (
        <Banner
          severity="warning"
          message={`This device is expected in Modbus ${FRAMING_NAMES[framing]}. Set it to ${FRAMING_NAMES[target.framing]}, like the rest of ${target.name}.`}
        />
      )}
    </>
  );
}
