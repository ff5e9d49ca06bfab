import type { ReactElement } from 'react';

import { useSettings } from '../../context/SettingsContext';
import { MAX_ADDRESS, MAX_SLAVE_ID } from '../../modbus/pdu/limits';
import { getRegisterCount } from '../../modbus/values/dataTypes';
import { getMultipleWriteFc } from '../../models/profiles/registerDraft';
import {
  BIT_COUNT_RANGE,
  BIT_OFFSET_RANGE,
  findReadOnlyReason,
  isNumericRegister,
  supportsBitField,
  type ReadMode,
  type RegisterRole,
} from '../../models/schema/register';
import { getSlaveIdRange } from '../../models/schema/slaveId';
import { AddressRow } from '../form/AddressRow';
import { AlarmLimitRows } from '../form/AlarmLimitRows';
import { NumberRow, OptionalNumberRow } from '../form/NumberRow';
import type { Option } from '../form/options';
import { RowGroup } from '../form/RowGroup';
import { Section } from '../form/Section';
import { SelectRow } from '../form/Select';
import { SwitchRow } from '../form/SwitchRow';
import { LabelsRow } from './LabelsRow';
import type { RegisterFormProps } from './RegisterRows';

const READ_MODE_OPTIONS: Option<ReadMode>[] = [
  { value: 'cycle', label: 'Every cycle' },
  { value: 'once', label: 'Once, at the start' },
  { value: 'never', label: 'Never (write-only)' },
];

const ROLE_OPTIONS: (Option<RegisterRole | null> & { hint?: string })[] = [
  { value: null, label: 'None' },
  { value: 'slaveId', label: 'Slave ID', hint: 'Takes only a valid ID.' },
  { value: 'baudRate', label: 'Baud rate', hint: 'Takes only its value labels, such as 2 = 9600.' },
  { value: 'parity', label: 'Parity', hint: 'Takes only its value labels, such as 1 = 8E1.' },
  { value: 'serialNumber', label: 'Serial number' },
  {
    value: 'command',
    label: 'Command',
    hint: 'Starts an action, and need not read back the same.',
  },
];

export function WriteSection({ register, errors, onChange }: RegisterFormProps): ReactElement {
  const multipleWriteFc = getMultipleWriteFc(register);
  const readOnlyReason = findReadOnlyReason(register);
  return (
    <Section icon="pencil-outline" title="Writing">
      <RowGroup>
        <SwitchRow
          label="Writable"
          hint={`${readOnlyReason ?? 'Lets you change the value from Monitor'}.`}
          value={register.isWritable}
          disabled={readOnlyReason !== null}
          onChange={(isWritable) => onChange({ isWritable })}
        />
        {register.isWritable && isNumericRegister(register) && (
          <>
            <OptionalNumberRow
              label="Minimum"
              unit={register.unit}
              value={register.minValue}
              onChange={(minValue) => onChange({ minValue })}
            />
            <OptionalNumberRow
              label="Maximum"
              unit={register.unit}
              value={register.maxValue}
              error={errors.maxValue}
              onChange={(maxValue) => onChange({ maxValue })}
            />
          </>
        )}
        {register.isWritable && getRegisterCount(register) === 1 && (
          <SwitchRow
            label={`Write with FC${multipleWriteFc}`}
            hint="Some devices accept nothing else, even for one value."
            value={register.writeFc === multipleWriteFc}
            onChange={(isOn) => onChange({ writeFc: isOn ? multipleWriteFc : null })}
          />
        )}
        <SelectRow
          label="Role"
          hint={ROLE_OPTIONS.find(({ value }) => value === register.role)?.hint}
          value={register.role}
          options={ROLE_OPTIONS}
          onChange={(role) => onChange({ role })}
        />
      </RowGroup>
    </Section>
  );
}

export function AlarmSection({ register, errors, onChange }: RegisterFormProps): ReactElement {
  return (
    <Section icon="bell-outline" title="Alarm limits">
      <RowGroup>
        <AlarmLimitRows register={register} highLimitError={errors.alarmHigh} onChange={onChange} />
      </RowGroup>
    </Section>
  );
}

function ScaleFactorRows({ register, errors, onChange }: RegisterFormProps): ReactElement {
  const { fc, address, scaleFactorAddress } = register;
  // SunSpec puts a scale factor after its values.
  const nextAddress = Math.min(address + getRegisterCount(register), MAX_ADDRESS);
  return (
    <>
      <SwitchRow
        label="Scale factor"
        hint="Another register holds a power of ten for this value, as in SunSpec."
        value={scaleFactorAddress !== null}
        onChange={(isOn) => onChange({ scaleFactorAddress: isOn ? nextAddress : null })}
      />
      {scaleFactorAddress !== null && (
        <AddressRow
          label="Scale factor address"
          fc={fc}
          address={scaleFactorAddress}
          error={errors.scaleFactorAddress}
          onChange={(value) => onChange({ scaleFactorAddress: value })}
        />
      )}
    </>
  );
}

export function ReadingSection({
  profileSlaveId,
  ...formProps
}: RegisterFormProps & { profileSlaveId: number }): ReactElement {
  const { register, errors, onChange } = formProps;
  const allowsReservedIds =
    useSettings().allowReservedSlaveIds || (register.slaveId ?? 0) > MAX_SLAVE_ID;
  return (
    <Section icon="book-open-outline" title="Reading">
      <RowGroup>
        <SelectRow
          label="Read"
          value={register.readMode}
          options={READ_MODE_OPTIONS}
          onChange={(readMode) => onChange({ readMode })}
        />
        <OptionalNumberRow
          label="Own slave ID"
          hint="For a register of another device on the same bus."
          placeholder={Number.isNaN(profileSlaveId) ? '' : String(profileSlaveId)}
          range={getSlaveIdRange(allowsReservedIds)}
          value={register.slaveId}
          onChange={(slaveId) => onChange({ slaveId })}
        />
        {supportsBitField(register) && (
          <OptionalNumberRow
            label="First bit"
            hint="Shows only part of the value. Bit 0 is the lowest."
            placeholder="All bits"
            range={BIT_OFFSET_RANGE}
            value={register.bitOffset}
            onChange={(bitOffset) => onChange({ bitOffset })}
          />
        )}
        {register.bitCount !== null && (
          <NumberRow
            label="Number of bits"
            range={BIT_COUNT_RANGE}
            value={register.bitCount}
            error={errors.bitCount}
            onChange={(bitCount) => onChange({ bitCount })}
          />
        )}
        {isNumericRegister(register) && <ScaleFactorRows {...formProps} />}
        <LabelsRow {...formProps} field="sentinelLabels" />
      </RowGroup>
    </Section>
  );
}
