import type { ReactElement } from 'react';

import { isIntegerType } from '../../modbus/values/dataTypes';
import {
  DECIMAL_COUNT_RANGE,
  isNumericRegister,
  showsBitPattern,
  type RegisterDef,
} from '../../models/schema/register';
import { OptionalNumberRow } from '../form/NumberRow';
import type { Option } from '../form/options';
import { RowGroup } from '../form/RowGroup';
import { Section } from '../form/Section';
import { SegmentsRow } from '../form/Segments';
import { SwitchRow } from '../form/SwitchRow';
import { TextRow } from '../form/TextRow';
import { LabelsRow } from './LabelsRow';
import type { RegisterFormProps } from './RegisterRows';

const DISPLAY_FORMAT_OPTIONS: Option<RegisterDef['displayFormat']>[] = [
  { value: 'decimal', label: 'Decimal' },
  { value: 'hex', label: 'Hex' },
  { value: 'bits', label: 'Bits' },
];

export function DisplaySection(props: RegisterFormProps): ReactElement {
  const { register, onChange } = props;
  return (
    <Section icon="eye-outline" title="Display">
      <RowGroup>
        {isIntegerType(register.dataType) && (
          <SegmentsRow
            label="Show as"
            value={register.displayFormat}
            options={DISPLAY_FORMAT_OPTIONS}
            onChange={(displayFormat) => onChange({ displayFormat })}
          />
        )}
        {isNumericRegister(register) && !showsBitPattern(register) && (
          <OptionalNumberRow
            label="Decimals"
            placeholder="Auto"
            range={DECIMAL_COUNT_RANGE}
            value={register.decimalCount}
            onChange={(decimalCount) => onChange({ decimalCount })}
          />
        )}
        <LabelsRow {...props} field="bitLabels" />
        <LabelsRow {...props} field="valueLabels" />
      </RowGroup>
    </Section>
  );
}

export function ListingSection({ register, onChange }: RegisterFormProps): ReactElement {
  return (
    <Section icon="format-list-bulleted" title="In Monitor">
      <RowGroup>
        <SwitchRow
          label="Starred"
          hint="Listed first, and read before the others."
          value={register.isStarred}
          onChange={(isStarred) => onChange({ isStarred })}
        />
        <TextRow
          label="Group"
          placeholder="None"
          autoCapitalize="sentences"
          value={register.group}
          onChangeText={(group) => onChange({ group })}
        />
        <TextRow
          label="Description"
          placeholder="None"
          autoCapitalize="sentences"
          multiline
          value={register.description}
          onChangeText={(description) => onChange({ description })}
        />
      </RowGroup>
    </Section>
  );
}
