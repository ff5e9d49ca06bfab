import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { typography } from '../../constants/typography';
import { useRetainedState } from '../../hooks/useRetainedState';
import { useSendDisabledReason } from '../../hooks/useSendDisabledReason';
import { useTerminalInput } from '../../hooks/useTerminalInput';
import { AppIconButton } from '../common/AppIconButton';
import { FieldInput } from '../form/FieldInput';
import { ToggleChip } from '../form/ToggleChip';
import { barStyles } from './barStyles';
import { HistoryMenu } from './HistoryMenu';
import { InputStatus } from './InputStatus';
import { RepeatControls } from './RepeatControls';
import { SendOptionsBar, summarizeSendOptions } from './SendOptionsBar';

interface Props {
  /** Collapses the options into one button. While expanded, they replace header and RepeatControls. */
  isCompact: boolean;
  header: ReactNode;
}

/** The input bar. It is locked during a repeat, so that it always shows what is being sent. */
export function SendPanel({ isCompact, header }: Props): ReactElement {
  const { input, bytes, error, history, changeInput, sendInput, submitInput, stopSend, repeat } =
    useTerminalInput();
  const isRepeating = repeat.isRunning;
  const disabledReason = useSendDisabledReason();
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  const [isRepeatOn, setIsRepeatOn] = useRetainedState('isRepeatOn', false);
  const isSending = isRepeating || stopSend !== null;
  const canSend = disabledReason === null && bytes !== null && !isSending;
  const hasExpandedOptions = isCompact && areOptionsOpen && !isRepeating;

  function toggleRepeat(isOn: boolean): void {
    repeat.stop();
    setIsRepeatOn(isOn);
    setAreOptionsOpen(false);
  }

  return (
    <ScrollView keyboardShouldPersistTaps="always" style={styles.panel}>
      {!hasExpandedOptions && header}
      <View style={barStyles.row}>
        {isCompact && (
          <ToggleChip
            label={summarizeSendOptions(input)}
            accessibilityLabel="Send options"
            value={hasExpandedOptions}
            disabled={isRepeating}
            onChange={(isOpen) => {
              setAreOptionsOpen(isOpen);
              Keyboard.dismiss();
            }}
          />
        )}
        <FieldInput
          label="Message"
          placeholder={input.inputMode === 'hex' ? 'Hex bytes' : 'Text'}
          returnKeyType="send"
          submitBehavior="submit"
          readOnly={isRepeating}
          hasError={error !== undefined}
          value={input.text}
          onChangeText={(text) => changeInput({ text })}
          onSubmitEditing={() => canSend && submitInput()}
          style={[barStyles.input, typography.mono, styles.input]}
        />
        {input.text === '' && history.length > 0 && !isSending && (
          <HistoryMenu history={history} onRecall={changeInput} />
        )}
        {/* Stop does not replace Send, where a tap just after the end would send a line ending. */}
        {stopSend && <AppIconButton isRound icon="stop" label="Stop sending" onPress={stopSend} />}
        <AppIconButton
          isRound
          // The other icon also makes the DoubleTapFilter ignore a slow second tap.
          icon={input.text === '' && bytes !== null ? 'keyboard-return' : 'send'}
          color="action"
          label="Send"
          disabled={!canSend}
          onPress={() => void sendInput()}
        />
      </View>
      <InputStatus
        input={input}
        bytes={bytes}
        error={error}
        disabledReason={disabledReason}
        onConvert={(text) => changeInput({ text })}
      />
      {isRepeatOn && !hasExpandedOptions && <RepeatControls canStart={canSend} repeat={repeat} />}
      {(!isCompact || hasExpandedOptions) && (
        <SendOptionsBar
          input={input}
          disabled={isRepeating}
          onChange={changeInput}
          isRepeatOn={isRepeatOn}
          onRepeatChange={toggleRepeat}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0 },
  input: { fontSize: 15, lineHeight: 22 },
});
