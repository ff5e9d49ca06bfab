import type { ReactElement } from 'react';

import { useSettings } from '../../context/SettingsContext';
import { MAX_SLAVE_ID } from '../../modbus/pdu/limits';
import { getRegisterCount } from '../../modbus/values/dataTypes';
import { getMultipleWriteFc } from '../../models/profiles/registerDraft';
import {
  BIT_COUNT_RANGE,
  BIT_OFFSET_RANGE,
  isNumericRegister,
  supportsBitField,
  supportsWriting,
} from '../../models/schema/register';
import { getSlaveIdRange } from '../../models/schema/slaveId';
import { AlarmLimitRows } from '../form/AlarmLimitRows';
import { NumberRow, OptionalNumberRow } from '../form/NumberRow';
import { RowGroup } from '../form/RowGroup';
import { Section } from '../form/Section';
import { SwitchRow } from '../form/SwitchRow';
import { TextRow } from '../form/TextRow';
import type { RegisterFormProps } from './RegisterRows';

export function WriteSection({ register, errors, onChange }: RegisterFormProps): ReactElement {
  const multipleWriteFc = getMultipleWriteFc(register);
  const canWrite = supportsWriting(register);
  return (
    <Section icon="pencil-outline" title="Writing">
      <RowGroup>
        <SwitchRow
          label="Writable"
          hint={
            canWrite
              ? 'Lets you change the value from Monitor.'
              : 'Only coils and whole numeric holding registers can be written.'
          }
          value={register.isWritable}
          disabled={!canWrite}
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

interface ReadingProps extends RegisterFormProps {
  profileSlaveId: number;
  valueLabelText: string;
  valueLabelError: string | undefined;
  onChangeValueLabelText: (text: string) => void;
}

export function ReadingSection({
  register,
  errors,
  onChange,
  profileSlaveId,
  valueLabelText,
  valueLabelError,
  onChangeValueLabelText,
}: ReadingProps): ReactElement {
  const allowsReservedIds =
    useSettings().allowReservedSlaveIds || (register.slaveId ?? 0) > MAX_SLAVE_ID;
  return (
    <Section icon="book-open-outline" title="Reading">
      <RowGroup>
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
        {register.dataType !== 'string' && (
          <TextRow
            label="Value labels"
            placeholder={'e.g. 0 = Stopped\n1 = Running'}
            multiline
            value={valueLabelText}
            error={valueLabelError}
            onChangeText={onChangeValueLabelText}
          />
        )}
      </RowGroup>
    </Section>
  );
}
