import { listSlaveIds, type Profile } from '../../models/schema/profile';
import { formatBusConfig } from '../../models/schema/serialConfig';
import { formatCount } from '../../models/text/countText';
import type { StatusLabelProps } from '../common/StatusLabel';

export function getRegisterCountLabel(registerCount: number): StatusLabelProps {
  return { icon: 'format-list-numbered', text: formatCount(registerCount, 'register') };
}

/** Returns the slave ID, or the slave count if profile has several slaves. */
export function getSlaveLabel(profile: Profile): StatusLabelProps {
  const slaveIds = listSlaveIds(profile);
  return {
    icon: 'lan',
    text:
      slaveIds.length > 1 ? `${slaveIds.length} slaves` : `Slave ${slaveIds[0] ?? profile.slaveId}`,
  };
}

/** Returns null if profile has no serialConfig. */
export function getSerialConfigLabel({ serialConfig, framing }: Profile): StatusLabelProps | null {
  return serialConfig && { icon: 'tune', text: formatBusConfig({ ...serialConfig, framing }) };
}
