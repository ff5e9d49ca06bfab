import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';

import { showsBitPattern, type RegisterDef } from '../../models/schema/register';
import {
  acceptsOnlyLabels,
  describeWriteLimits,
  isSingleBit,
} from '../../models/values/writeInput';
import { AppText } from '../common/AppText';
import { FieldError } from '../form/FieldError';
import type { Option } from '../form/options';
import { Segments } from '../form/Segments';
import { Select } from '../form/Select';

interface Props {
  register: RegisterDef;
  /** The labelled values, each as the text that onChangeText receives. */
  choices: Option<string>[];
  initialText: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
}

/** Takes a value in engineering units, by its label, or as OFF or ON. */
export function WriteValueField({
  register,
  choices,
  initialText,
  error,
  onChangeText,
}: Props): ReactElement {
  const [text, setText] = useState(initialText);
  const isHex = showsBitPattern(register);
  const hint = describeWriteLimits(register) ?? (isHex ? 'Start with 0x for hex' : null);

  function changeText(newText: string): void {
    setText(newText);
    onChangeText(newText);
  }

  return (
    <View style={styles.field}>
      {isSingleBit(register) ? (
        <Segments label="Value" value={text} options={choices} onChange={changeText} />
      ) : (
        <>
          {choices.length > 0 && (
            <Select label="Value label" value={text} options={choices} onChange={changeText} />
          )}
          {!acceptsOnlyLabels(register) && (
            <TextInput
              mode="outlined"
              label={register.unit ? `Value (${register.unit})` : 'Value'}
              aria-label="Value"
              value={text}
              onChangeText={changeText}
              error={error !== undefined}
              keyboardType={isHex ? 'visible-password' : 'numeric'}
              autoFocus={choices.length === 0 && !isHex}
              disableFullscreenUI
            />
          )}
        </>
      )}
      <FieldError error={error} />
      {error === undefined && hint !== null && (
        <AppText variant="detail" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
