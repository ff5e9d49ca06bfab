import type { ReactElement } from 'react';

import { EXCEPTION_FLAG } from '../../modbus/pdu/exceptions';
import { BROADCAST_SLAVE_ID } from '../../modbus/pdu/limits';
import type { DraftErrors, RequestDraft } from '../../models/builder/requestDraft';
import type { Range } from '../../models/schema/range';
import { formatHexNumber } from '../../models/text/hex';
import { AddressRow } from '../form/AddressRow';
import { NumberRow } from '../form/NumberRow';
import { NumberTextRow } from '../form/NumberTextRow';
import type { Option } from '../form/options';
import { SegmentsRow } from '../form/Segments';
import { SelectRow } from '../form/Select';
import { SlaveIdRow } from '../form/SlaveIdRow';
import { TextRow } from '../form/TextRow';
import { HexRow } from './HexRow';
import { RegisterValueRows } from './RegisterValueRows';
import { FUNCTION_OPTIONS } from './requestOptions';

const FUNCTION_CODE_RANGE: Range = { min: 1, max: EXCEPTION_FLAG - 1 };
const OBJECT_ID_RANGE: Range = { min: 0, max: 0xff };

const COIL_OPTIONS: Option<boolean>[] = [
  { value: false, label: 'OFF' },
  { value: true, label: 'ON' },
];

const DEVICE_ID_OPTIONS: Option<number>[] = [
  { value: 1, label: 'Basic' },
  { value: 2, label: 'Regular' },
  { value: 3, label: 'Extended' },
  { value: 4, label: 'One object' },
];

interface Props {
  draft: RequestDraft;
  errors: DraftErrors;
  onChange: (changes: Partial<RequestDraft>) => void;
}

function FunctionRows({ draft, errors, onChange }: Props): ReactElement {
  const { fc } = draft;
  if (fc === 'custom') {
    return (
      <>
        <NumberRow
          label="Function code"
          value={draft.functionCode}
          range={FUNCTION_CODE_RANGE}
          hasHexKeyboard
          hint={
            Number.isNaN(draft.functionCode)
              ? undefined
              : `Decimal ${draft.functionCode} · Hex 0x${formatHexNumber(draft.functionCode, 2)}`
          }
          onChange={(functionCode) => onChange({ functionCode })}
        />
        <HexRow
          label="Data (hex)"
          text={draft.dataHex}
          error={errors.values}
          onChangeText={(dataHex) => onChange({ dataHex })}
        />
      </>
    );
  }
  if (fc === 43) {
    return (
      <>
        <SelectRow
          label="Objects"
          value={draft.readDeviceIdCode}
          options={DEVICE_ID_OPTIONS}
          onChange={(readDeviceIdCode) => onChange({ readDeviceIdCode })}
        />
        <NumberRow
          label="First object"
          value={draft.objectId}
          range={OBJECT_ID_RANGE}
          hasHexKeyboard
          onChange={(objectId) => onChange({ objectId })}
        />
      </>
    );
  }
  const isRead = fc <= 4;
  return (
    <>
      <AddressRow
        label={fc === 23 ? 'Write address' : 'Start address'}
        fc={fc}
        address={draft.address}
        onChange={(address) => onChange({ address })}
        onChangeTable={isRead ? onChange : undefined}
      />
      {fc === 5 && (
        <SegmentsRow
          label="Value"
          value={draft.isCoilOn}
          options={COIL_OPTIONS}
          onChange={(isCoilOn) => onChange({ isCoilOn })}
        />
      )}
      {fc === 15 && (
        <TextRow
          label="Coils (1 or 0)"
          value={draft.coilsText}
          placeholder="1 0 1 1"
          keyboardType="numeric"
          error={errors.values}
          onChangeText={(coilsText) => onChange({ coilsText })}
        />
      )}
      {(fc === 6 || fc === 16 || fc === 23) && (
        <RegisterValueRows fc={fc} draft={draft} error={errors.values} onChange={onChange} />
      )}
      {fc === 23 && (
        <AddressRow
          label="Read address"
          fc={fc}
          address={draft.readAddress}
          onChange={(readAddress) => onChange({ readAddress })}
        />
      )}
      {(isRead || fc === 23) && (
        <NumberTextRow
          label="Quantity"
          text={draft.quantityText}
          error={errors.quantity}
          onChangeText={(quantityText) => onChange({ quantityText })}
        />
      )}
    </>
  );
}

/** The request form, as rows of a RowGroup. The Builder and a quick message's step share it. */
export function RequestRows(props: Props): ReactElement {
  const { draft, errors, onChange } = props;
  return (
    <>
      <SlaveIdRow
        slaveId={draft.slaveId}
        canBroadcast
        error={errors.slaveId}
        hint={
          draft.slaveId === BROADCAST_SLAVE_ID
            ? 'Broadcast: every device acts, and none answers'
            : undefined
        }
        onChange={(slaveId) => onChange({ slaveId })}
      />
      <SelectRow
        label="Function"
        value={draft.fc}
        options={FUNCTION_OPTIONS}
        error={errors.fc}
        onChange={(fc) => onChange({ fc })}
      />
      <FunctionRows {...props} />
    </>
  );
}
