import type { ReactElement } from 'react';

import { useSettings } from '../../context/SettingsContext';
import { isReservedSlaveId, parseSlaveId } from '../../models/schema/slaveId';
import { ParsedNumberRow } from './NumberRow';

interface Props {
  /** NaN while the text is invalid. */
  slaveId: number;
  onChange: (slaveId: number) => void;
  canBroadcast?: boolean;
  hint?: string;
  error?: string;
  disabled?: boolean;
}

/** A reserved ID can be typed only when the setting allows it; one that is already stored stays valid. */
export function SlaveIdRow({ slaveId, canBroadcast, ...rowProps }: Props): ReactElement {
  const allowsReservedIds = useSettings().allowReservedSlaveIds || isReservedSlaveId(slaveId);
  return (
    <ParsedNumberRow
      label="Slave ID"
      value={slaveId}
      parseText={(text) => parseSlaveId(text, allowsReservedIds, canBroadcast)}
      {...rowProps}
    />
  );
}
