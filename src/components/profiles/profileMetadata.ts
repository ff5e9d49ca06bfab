import type { Profile } from '../../models/schema/profile';
import { formatBusConfig } from '../../models/schema/serialConfig';
import { formatCount } from '../../models/text/countText';
import type { StatusLabelProps } from '../common/StatusLabel';

export function getRegisterCountLabel({ registers }: Profile): StatusLabelProps {
  return { icon: 'format-list-numbered', text: formatCount(registers.length, 'register') };
}

/** Returns the slave ID, or the slave count if profile has several slaves. */
export function getSlaveLabel({ registers, slaveId }: Profile): StatusLabelProps {
  const slaveIds = [...new Set(registers.map((register) => register.slaveId ?? slaveId))];
  return {
    icon: 'lan',
    text: slaveIds.length > 1 ? `${slaveIds.length} slaves` : `Slave ${slaveIds[0] ?? slaveId}`,
  };
}

/** Returns null if profile has no serialConfig. */
export function getSerialConfigLabel({ serialConfig, framing }: Profile): StatusLabelProps | null {
  return serialConfig && { icon: 'tune', text: formatBusConfig({ ...serialConfig, framing }) };
}
