import type { ReactElement } from 'react';

import type { RegisterDef } from '../../models/schema/register';
import { OptionalNumberRow } from './NumberRow';

interface Props {
  register: RegisterDef;
  highLimitError: string | undefined;
  onChange: (changes: Partial<Pick<RegisterDef, 'alarmLow' | 'alarmHigh'>>) => void;
}

/** The low and high alarm limits of register, as rows of a RowGroup. */
export function AlarmLimitRows({ register, highLimitError, onChange }: Props): ReactElement {
  return (
    <>
      <OptionalNumberRow
        label="Low limit"
        unit={register.unit}
        value={register.alarmLow}
        onChange={(alarmLow) => onChange({ alarmLow })}
      />
      <OptionalNumberRow
        label="High limit"
        unit={register.unit}
        value={register.alarmHigh}
        error={highLimitError}
        onChange={(alarmHigh) => onChange({ alarmHigh })}
      />
    </>
  );
}
