import type { Profile } from '../../models/profile';
import { formatSerialConfig } from '../../models/serialConfig';
import { formatCount } from '../../models/text';
import type { StatusLabelProps } from '../common/StatusLabel';

/** Returns the register count, the slave ID or slave count, and the serial settings if known. */
export function getProfileMetadata({
  registers,
  slaveId,
  serialConfig,
}: Profile): StatusLabelProps[] {
  const slaveIds = [...new Set(registers.map((register) => register.slaveId ?? slaveId))];
  const metadata: StatusLabelProps[] = [
    { icon: 'format-list-numbered', text: formatCount(registers.length, 'register') },
    {
      icon: 'lan',
      text: slaveIds.length > 1 ? `${slaveIds.length} slaves` : `Slave ${slaveIds[0] ?? slaveId}`,
    },
  ];
  return serialConfig
    ? [...metadata, { icon: 'tune', text: formatSerialConfig(serialConfig) }]
    : metadata;
}
