import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';

import { describeWriteLimits, getValueChoices } from '../../models/monitor/registerWrite';
import type { RegisterDef } from '../../models/schema/register';
import { AppText } from '../common/AppText';
import { FieldError } from '../form/FieldError';
import { Segments } from '../form/Segments';
import { Select } from '../form/Select';

interface Props {
  register: RegisterDef;
  initialText: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
}

/** Takes a value in engineering units, by its label, or as OFF or ON. */
export function WriteValueField({
  register,
  initialText,
  error,
  onChangeText,
}: Props): ReactElement {
  const [text, setText] = useState(initialText);
  const choices = getValueChoices(register);
  const limitsText = describeWriteLimits(register);

  function changeText(newText: string): void {
    setText(newText);
    onChangeText(newText);
  }

  return (
    <View style={styles.field}>
      {register.dataType === 'bool' ? (
        <Segments label="Value" value={text} options={choices} onChange={changeText} />
      ) : (
        <>
          {choices.length > 0 && (
            <Select label="Value label" value={text} options={choices} onChange={changeText} />
          )}
          <TextInput
            mode="outlined"
            label={register.unit ? `Value (${register.unit})` : 'Value'}
            aria-label="Value"
            value={text}
            onChangeText={changeText}
            error={error !== undefined}
            keyboardType="numeric"
            autoFocus={choices.length === 0}
            disableFullscreenUI
          />
        </>
      )}
      <FieldError error={error} />
      {error === undefined && limitsText !== null && (
        <AppText variant="detail" color="textSecondary">
          {limitsText}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
