import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNumberText } from '../../hooks/useNumberText';
import { useRetainedState } from '../../hooks/useRetainedState';
import type { InputRepeat } from '../../hooks/useTerminalInput';
import { parseInteger } from '../../models/text/numberText';
import { DEFAULT_REPEAT_INTERVAL_MS, REPEAT_INTERVAL_RANGE_MS } from '../../services/bus/Repeater';
import { AppButton } from '../common/AppButton';
import { AppText } from '../common/AppText';
import { START_BUTTON, STOP_BUTTON } from '../common/buttonPresets';
import { FieldError } from '../form/FieldError';
import { FieldInput } from '../form/FieldInput';
import { barStyles } from './barStyles';

interface Props {
  canStart: boolean;
  repeat: InputRepeat;
}

export function RepeatControls({ canStart, repeat }: Props): ReactElement {
  const { isRunning: isRepeating, stopMessage } = repeat;
  // A retained value belongs to the screen, so it also outlasts switching Repeat off.
  const [intervalMs, setIntervalMs] = useRetainedState('intervalMs', DEFAULT_REPEAT_INTERVAL_MS);
  const { text, error, changeText } = useNumberText<number>({
    value: intervalMs,
    onChange: setIntervalMs,
    formatValue: String,
    parseText: (typedText) => parseInteger(typedText, REPEAT_INTERVAL_RANGE_MS),
  });

  return (
    <>
      <View style={barStyles.row}>
        <AppText>Every</AppText>
        <FieldInput
          label="Repeat interval"
          keyboardType="numeric"
          selectTextOnFocus
          readOnly={isRepeating}
          hasError={error !== undefined}
          value={text}
          onChangeText={changeText}
          style={[barStyles.input, styles.interval]}
        />
        <AppText>ms</AppText>
        {isRepeating ? (
          <AppButton {...STOP_BUTTON} onPress={repeat.stop} style={styles.button} />
        ) : (
          <AppButton
            {...START_BUTTON}
            disabled={!canStart || error !== undefined}
            onPress={() => repeat.start(intervalMs)}
            style={styles.button}
          />
        )}
      </View>
      <View style={styles.error}>
        <FieldError error={error} />
        {stopMessage && (
          <AppText variant="detail" color="warning">
            {stopMessage}
          </AppText>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  interval: { marginHorizontal: 4 },
  button: { minWidth: 104, marginLeft: 12 },
  error: { paddingHorizontal: 8 },
});
