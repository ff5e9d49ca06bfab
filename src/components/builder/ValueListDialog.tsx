import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { joinValueList, splitValueList } from '../../models/builder/valueList';
import type { WriteValues } from '../../models/builder/writeValues';
import { formatCount } from '../../models/text/countText';
import { formatDataType } from '../../models/text/dataTypeText';
import { AppDialog } from '../common/AppDialog';
import { AppText } from '../common/AppText';
import { FieldError } from '../form/FieldError';
import { FieldInput } from '../form/FieldInput';

interface Props {
  values: WriteValues;
  maxValueCount: number;
  onChange: (changes: Partial<WriteValues>) => void;
  onDismiss: () => void;
}

/** Edits or pastes a whole list of values at once. */
export function ValueListDialog({
  values,
  maxValueCount,
  onChange,
  onDismiss,
}: Props): ReactElement {
  const initialText = joinValueList(values.valueTexts);
  const [text, setText] = useState(initialText);
  const { value: valueTexts = [], error: listError } = splitValueList(text, values.writeFormat);
  const error =
    valueTexts.length > maxValueCount
      ? `The maximum is ${maxValueCount} values; this list has ${valueTexts.length}`
      : listError;

  function applyValues(): void {
    onChange({ valueTexts });
    onDismiss();
  }

  return (
    <AppDialog
      title="Values"
      onDismiss={onDismiss}
      actions={[
        {
          label: `Use ${formatCount(valueTexts.length, 'value')}`,
          disabled: error !== undefined,
          onPress: applyValues,
        },
      ]}
    >
      <AppText variant="hint" color="textSecondary">
        {`Type or paste ${formatDataType(values.writeFormat.dataType)} values, with spaces or line breaks between them.`}
      </AppText>
      <FieldInput
        label="List of values"
        defaultValue={initialText}
        hasError={error !== undefined}
        multiline
        onChangeText={setText}
        style={styles.input}
      />
      <FieldError error={error} />
    </AppDialog>
  );
}

const styles = StyleSheet.create({ input: { height: 120, textAlignVertical: 'top' } });
