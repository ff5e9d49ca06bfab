import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useNumberText } from '../../hooks/useNumberText';
import { useRepeater } from '../../hooks/useRepeater';
import { parseInteger } from '../../models/text/numberText';
import { DEFAULT_REPEAT_INTERVAL_MS, REPEAT_INTERVAL_RANGE_MS } from '../../services/bus/Repeater';
import { AppButton } from '../common/AppButton';
import { AppText } from '../common/AppText';
import { START_BUTTON, STOP_BUTTON } from '../common/buttonPresets';
import { FieldError } from '../form/FieldError';
import { FieldInput } from '../form/FieldInput';
import { barStyles } from './barStyles';

interface Props {
  /** What Start repeats; null if nothing can be sent. A later change does not affect a running repeat. */
  bytes: Uint8Array | null;
  onStart: () => void;
}

/** Unmounting it stops the repeat. */
export function RepeatControls({ bytes, onStart }: Props): ReactElement {
  const { requestQueue } = useServices();
  const { repeater, isRepeating, stopMessage } = useRepeater();
  const [intervalMs, setIntervalMs] = useState(DEFAULT_REPEAT_INTERVAL_MS);
  const { text, error, changeText } = useNumberText<number>({
    value: intervalMs,
    onChange: setIntervalMs,
    formatValue: String,
    parseText: (typedText) => parseInteger(typedText, REPEAT_INTERVAL_RANGE_MS),
  });

  function startRepeat(): void {
    if (bytes !== null) {
      onStart();
      repeater.start((signal) => requestQueue.sendRaw(bytes, { signal }), intervalMs);
    }
  }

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
          <AppButton {...STOP_BUTTON} onPress={() => repeater.stop()} style={styles.button} />
        ) : (
          <AppButton
            {...START_BUTTON}
            disabled={bytes === null || error !== undefined}
            onPress={startRepeat}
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
