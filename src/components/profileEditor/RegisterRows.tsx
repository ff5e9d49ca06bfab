import type { ReactElement } from 'react';

import { isBitFunctionCode } from '../../modbus/pdu/request';
import { getRegisterCount, type WordOrder } from '../../modbus/values/dataTypes';
import type { LabelTexts, RegisterErrors } from '../../models/profiles/registerDraft';
import type { LabelField } from '../../models/profiles/registerLabels';
import {
  isNumericRegister,
  showsBitPattern,
  REGISTER_COUNT_RANGE,
  type RegisterDef,
} from '../../models/schema/register';
import { AddressRow } from '../form/AddressRow';
import { NumberRow } from '../form/NumberRow';
import { DATA_TYPE_OPTIONS, TABLE_OPTIONS, WORD_ORDER_OPTIONS } from '../form/options';
import { RowGroup } from '../form/RowGroup';
import { Section } from '../form/Section';
import { SelectRow } from '../form/Select';
import { TextRow } from '../form/TextRow';

export interface RegisterFormProps {
  register: RegisterDef;
  errors: RegisterErrors;
  onChange: (changes: Partial<RegisterDef>) => void;
  labelTexts: LabelTexts;
  onChangeLabelText: (field: LabelField, text: string) => void;
}

const WORD_ORDER_HINTS: Record<WordOrder, string> = {
  AB_CD: 'High word first (big-endian)',
  CD_AB: 'Low word first',
  BA_DC: 'High word first, bytes swapped',
  DC_BA: 'Low word first, bytes swapped (little-endian)',
};

function describeFormula(register: RegisterDef): string {
  if (showsBitPattern(register)) {
    return 'Shown as raw bits, without scale and offset.';
  }
  return register.scaleFactorAddress === null
    ? 'Shown as raw × scale + offset.'
    : 'Shown as raw × 10ⁿ × scale + offset, where n is the scale factor.';
}

/** The fields that every register has. */
export function RegisterRows({
  register,
  errors,
  onChange,
  defaultLabel,
}: RegisterFormProps & { defaultLabel: string }): ReactElement {
  const { fc, dataType } = register;
  const isNumeric = isNumericRegister(register);
  return (
    <>
      <Section icon="map-marker-outline" title="Register">
        <RowGroup>
          <TextRow
            label="Label"
            placeholder={defaultLabel}
            autoCapitalize="sentences"
            value={register.label}
            onChangeText={(label) => onChange({ label })}
          />
          <SelectRow
            label="Function"
            value={fc}
            options={TABLE_OPTIONS}
            onChange={(value) => onChange({ fc: value })}
          />
          <AddressRow
            label="Address"
            fc={fc}
            address={register.address}
            error={errors.address}
            onChange={(address) => onChange({ address })}
            onChangeTable={onChange}
          />
        </RowGroup>
      </Section>
      <Section
        icon="numeric"
        title="Value"
        description={isNumeric ? describeFormula(register) : undefined}
      >
        <RowGroup>
          <SelectRow
            label="Data type"
            value={dataType}
            options={DATA_TYPE_OPTIONS}
            disabled={isBitFunctionCode(fc)}
            onChange={(value) => onChange({ dataType: value })}
          />
          {dataType === 'string' && register.registerCount !== null && (
            <NumberRow
              label="Length"
              unit="registers"
              range={REGISTER_COUNT_RANGE}
              value={register.registerCount}
              onChange={(registerCount) => onChange({ registerCount })}
            />
          )}
          {!isBitFunctionCode(fc) && (
            <SelectRow
              label="Word order"
              hint={
                isNumeric && getRegisterCount(register) > 1
                  ? WORD_ORDER_HINTS[register.wordOrder]
                  : undefined
              }
              value={register.wordOrder}
              options={WORD_ORDER_OPTIONS}
              onChange={(wordOrder) => onChange({ wordOrder })}
            />
          )}
          {isNumeric && (
            <>
              <NumberRow
                label="Scale"
                value={register.scale}
                error={errors.scale}
                onChange={(scale) => onChange({ scale })}
              />
              <NumberRow
                label="Offset"
                value={register.offset}
                onChange={(offset) => onChange({ offset })}
              />
              <TextRow
                label="Unit"
                placeholder="None"
                value={register.unit}
                onChangeText={(unit) => onChange({ unit })}
              />
            </>
          )}
        </RowGroup>
      </Section>
    </>
  );
}
