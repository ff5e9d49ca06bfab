import type { ReactElement } from 'react';

import { MAX_VALUE_COUNT_BY_FC } from '../../modbus/pdu/validateRequest';
import type { RequestDraft } from '../../models/builder/requestDraft';
import { writeFormatSchema, type WriteValues } from '../../models/builder/writeValues';
import { formatDataType } from '../../models/text/dataTypeText';
import { WORD_ORDER_OPTIONS } from '../form/options';
import { SelectRow } from '../form/Select';
import { RegisterValueList } from './RegisterValueList';
import { RegisterValueRow } from './RegisterValueRow';
import { isWordOrderShown } from './requestOptions';

const WRITE_TYPE_OPTIONS = writeFormatSchema.shape.dataType.options.map((value) => ({
  value,
  label: formatDataType(value),
}));

interface Props {
  fc: 6 | 16 | 23;
  draft: RequestDraft;
  error: string | undefined;
  onChange: (changes: Partial<WriteValues>) => void;
}

/** The data type and the values of a register write. */
export function RegisterValueRows({ fc, draft, error, onChange }: Props): ReactElement {
  const { address, writeFormat, valueTexts } = draft;
  return (
    <>
      <SelectRow
        label="Data type"
        value={writeFormat.dataType}
        options={WRITE_TYPE_OPTIONS}
        error={fc === 6 ? error : undefined}
        onChange={(dataType) => onChange({ writeFormat: { ...writeFormat, dataType } })}
      />
      {isWordOrderShown(writeFormat) && (
        <SelectRow
          label="Byte order"
          value={writeFormat.wordOrder}
          options={WORD_ORDER_OPTIONS}
          onChange={(wordOrder) => onChange({ writeFormat: { ...writeFormat, wordOrder } })}
        />
      )}
      {fc === 6 ? (
        <RegisterValueRow
          label="Value"
          address={address}
          text={valueTexts[0]}
          writeFormat={writeFormat}
          onChangeText={(text) => onChange({ valueTexts: [text, ...valueTexts.slice(1)] })}
        />
      ) : (
        <RegisterValueList
          values={draft}
          address={address}
          maxRegisterCount={MAX_VALUE_COUNT_BY_FC[fc]}
          error={error}
          onChange={onChange}
        />
      )}
    </>
  );
}
