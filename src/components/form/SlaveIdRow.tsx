import type { ReactElement } from 'react';

import { useSettings } from '../../context/SettingsContext';
import { getSlaveIdRange, isReservedSlaveId } from '../../models/schema/slaveId';
import { parseInteger } from '../../models/text/numberText';
import type { ParseResult } from '../../models/text/parseResult';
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
  const isReserved = isReservedSlaveId(slaveId);
  const range = getSlaveIdRange(useSettings().allowReservedSlaveIds || isReserved, canBroadcast);

  function parseSlaveId(text: string): ParseResult<number> {
    const parsed = parseInteger(text, range);
    const reservedId = parseInteger(text, getSlaveIdRange(true, canBroadcast)).value;
    return parsed.error !== undefined && reservedId !== undefined
      ? { error: `${parsed.error}. To use ${reservedId}, allow it in Settings.` }
      : parsed;
  }

  return (
    <ParsedNumberRow label="Slave ID" value={slaveId} parseText={parseSlaveId} {...rowProps} />
  );
}
