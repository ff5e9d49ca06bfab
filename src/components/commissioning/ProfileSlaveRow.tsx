import type { ReactElement } from 'react';

import { createSlaveOptions } from '../form/options';
import { SelectRow } from '../form/Select';

interface Props {
  slaveIds: number[];
  slaveId: number;
  onChange: (slaveId: number) => void;
}

/** Chooses one of a profile's slaves. Renders nothing if there is no choice. */
export function ProfileSlaveRow({ slaveIds, slaveId, onChange }: Props): ReactElement | null {
  const options = createSlaveOptions(slaveIds);
  return options.length > 1 ? (
    <SelectRow label="Device" value={slaveId} options={options} onChange={onChange} />
  ) : null;
}
