import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../constants/layout';
import { useStableCallback } from '../../hooks/useStableCallback';
import { getRegisterCount } from '../../modbus/dataTypes';
import { MAX_VALUE_COUNT_BY_FC } from '../../modbus/validateRequest';
import type { RequestDraft } from '../../models/requestDraft';
import { writeFormatSchema, type WriteValues } from '../../models/writeValues';
import { AppButton } from '../common/AppButton';
import { FieldError } from '../form/FieldError';
import { WORD_ORDER_OPTIONS } from '../form/options';
import { rowStyles } from '../form/RowGroup';
import { SelectRow } from '../form/Select';
import { RegisterValueRow } from './RegisterValueRow';
import { isWordOrderShown } from './requestOptions';
import { ValueListDialog } from './ValueListDialog';

const WRITE_TYPE_OPTIONS = writeFormatSchema.shape.dataType.options.map((value) => ({
  value,
  label: value,
}));

interface Props {
  fc: 6 | 16 | 23;
  draft: RequestDraft;
  /** An error of the whole list. */
  error: string | undefined;
  onChange: (changes: Partial<WriteValues>) => void;
}

/** The data type and the values of a register write. */
export function RegisterValueRows({ fc, draft, error, onChange }: Props): ReactElement {
  const { address, writeFormat, valueTexts } = draft;
  const [isEditingText, setIsEditingText] = useState(false);
  const replaceValue = useStableCallback((index: number, texts: string[]) =>
    onChange({
      valueTexts: [...valueTexts.slice(0, index), ...texts, ...valueTexts.slice(index + 1)],
    }),
  );
  const isList = fc !== 6;
  const wordCount = getRegisterCount(writeFormat);
  const maxValueCount = Math.floor(MAX_VALUE_COUNT_BY_FC[fc] / wordCount);
  return (
    <>
      <SelectRow
        label="Data type"
        value={writeFormat.dataType}
        options={WRITE_TYPE_OPTIONS}
        error={isList ? undefined : error}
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
      {(isList ? valueTexts : valueTexts.slice(0, 1)).map((text, index) => (
        <RegisterValueRow
          key={index}
          index={index}
          label={isList ? `Value ${index + 1}` : 'Value'}
          address={address + index * wordCount}
          text={text}
          writeFormat={writeFormat}
          isRemovable={isList && valueTexts.length > 1}
          onReplace={replaceValue}
        />
      ))}
      {isList && (
        <View style={[rowStyles.divided, styles.footer]}>
          <FieldError error={error} />
          <View style={styles.buttons}>
            <AppButton
              variant="text"
              icon="plus"
              label="Add value"
              disabled={valueTexts.length >= maxValueCount}
              onPress={() => onChange({ valueTexts: [...valueTexts, '0'] })}
            />
            <AppButton
              variant="text"
              icon="text"
              label="Edit as text"
              onPress={() => setIsEditingText(true)}
            />
          </View>
        </View>
      )}
      {isEditingText && (
        <ValueListDialog
          values={draft}
          maxValueCount={maxValueCount}
          onChange={onChange}
          onDismiss={() => setIsEditingText(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: layout.rowPadding },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginHorizontal: -10,
  },
});
