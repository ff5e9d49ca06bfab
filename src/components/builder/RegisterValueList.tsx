import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '../../constants/layout';
import { getRegisterCount } from '../../modbus/values/dataTypes';
import type { WriteValues } from '../../models/builder/writeValues';
import { splitIntoChunks } from '../../models/lists/itemLists';
import { AppButton } from '../common/AppButton';
import { FieldError } from '../form/FieldError';
import { rowStyles } from '../form/RowGroup';
import { SelectRow } from '../form/Select';
import { RegisterValueRow } from './RegisterValueRow';
import { ValueListDialog } from './ValueListDialog';

/** Bounds the rows that a keystroke re-renders, and the distance to the controls under the list. */
const PAGE_SIZE = 8;

interface Props {
  values: WriteValues;
  address: number;
  maxRegisterCount: number;
  /** An error of the whole list. */
  error: string | undefined;
  onChange: (changes: Partial<WriteValues>) => void;
}

/** A list of typed values, one page at a time. */
export function RegisterValueList({
  values,
  address,
  maxRegisterCount,
  error,
  onChange,
}: Props): ReactElement {
  const { writeFormat, valueTexts } = values;
  const [isEditingText, setIsEditingText] = useState(false);
  const [selectedPageIndex, setSelectedPageIndex] = useState(0);
  const pages = splitIntoChunks([...valueTexts.keys()], PAGE_SIZE);
  const pageIndex = Math.min(selectedPageIndex, pages.length - 1);
  const wordCount = getRegisterCount(writeFormat);
  const maxValueCount = Math.floor(maxRegisterCount / wordCount);

  function spliceValue(index: number, ...texts: string[]): void {
    onChange({
      valueTexts: [...valueTexts.slice(0, index), ...texts, ...valueTexts.slice(index + 1)],
    });
    setSelectedPageIndex(Math.floor(index / PAGE_SIZE));
  }

  return (
    <>
      {pages.length > 1 && (
        <SelectRow
          label="Values shown"
          value={pageIndex}
          options={pages.map((indices, value) => ({
            value,
            label: `${indices[0] + 1}–${indices[0] + indices.length} of ${valueTexts.length}`,
          }))}
          onChange={setSelectedPageIndex}
        />
      )}
      {pages[pageIndex].map((index) => (
        <RegisterValueRow
          // A removal remounts the rows, so that the DoubleTapFilter sees another Remove button.
          key={`${index}/${valueTexts.length}`}
          label={`Value ${index + 1}`}
          address={address + index * wordCount}
          text={valueTexts[index]}
          writeFormat={writeFormat}
          onChangeText={(text) => spliceValue(index, text)}
          onRemove={valueTexts.length > 1 ? () => spliceValue(index) : undefined}
        />
      ))}
      <View style={[rowStyles.divided, styles.footer]}>
        <FieldError error={error} />
        <View style={styles.buttons}>
          <AppButton
            variant="text"
            icon="plus"
            label="Add value"
            disabled={valueTexts.length >= maxValueCount}
            onPress={() => spliceValue(valueTexts.length, '0')}
          />
          <AppButton
            variant="text"
            icon="text"
            label="Edit as text"
            onPress={() => setIsEditingText(true)}
          />
        </View>
      </View>
      {isEditingText && (
        <ValueListDialog
          values={values}
          maxValueCount={maxValueCount}
          onChange={onChange}
          onDismiss={() => setIsEditingText(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: layout.rowPadding, paddingVertical: 4 },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginHorizontal: -10,
  },
});
