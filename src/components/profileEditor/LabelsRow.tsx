import type { ReactElement } from 'react';

import { usesLabels } from '../../models/profiles/registerDraft';
import type { LabelField } from '../../models/profiles/registerLabels';
import { formatValueLabels } from '../../models/profiles/valueLabelText';
import { TextRow } from '../form/TextRow';
import type { RegisterFormProps } from './RegisterRows';

const ROW_TEXTS: Record<LabelField, { label: string; placeholder: string }> = {
  valueLabels: { label: 'Value labels', placeholder: 'e.g. 0 = Stopped\n1 = Running' },
  bitLabels: { label: 'Bit labels', placeholder: 'e.g. 0 = Ready\n3 = Fault' },
  sentinelLabels: {
    label: 'Codes for “not available”',
    placeholder: 'e.g. 0x8000 = No sensor\n32767 = Over range',
  },
};

/** One of a register's label tables, as text. It renders nothing if the register does not use that table. */
export function LabelsRow({
  field,
  register,
  errors,
  labelTexts,
  onChangeLabelText,
}: RegisterFormProps & { field: LabelField }): ReactElement | null {
  return usesLabels(register, field) ? (
    <TextRow
      {...ROW_TEXTS[field]}
      multiline
      value={labelTexts[field] ?? formatValueLabels(register[field])}
      error={errors[field]}
      onChangeText={(text) => onChangeLabelText(field, text)}
    />
  ) : null;
}
