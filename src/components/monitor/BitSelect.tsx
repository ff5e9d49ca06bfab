import { useMemo, type ReactElement } from 'react';
import type { RegisterDef } from '../../models/schema/register';
import { getBitChoices, type WriteTarget } from '../../models/values/writeInput';
import { Select } from '../form/Select';

interface Props {
  label: string;
  register: RegisterDef;
  /** register itself, or the one-bit field that onChange last received. */
  value: WriteTarget;
  /** It is not called when the user selects value again. */
  onChange: (target: WriteTarget) => void;
}

/** Selects the whole of register or one of its labelled bits. It renders nothing if there are none. */
export function BitSelect({ label, register, value, onChange }: Props): ReactElement | null {
  const bitChoices = useMemo(() => getBitChoices(register), [register]);

  return bitChoices.length === 0 ? null : (
    <Select
      label={label}
      value={value}
      options={[{ value: register, label: 'All bits' }, ...bitChoices]}
      onChange={(target) => target !== value && onChange(target)}
    />
  );
}
