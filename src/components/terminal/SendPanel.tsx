import { useState, type ReactElement } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { typography } from '../../constants/typography';
import { useSendDisabledReason } from '../../hooks/useSendDisabledReason';
import { useTerminalInput } from '../../hooks/useTerminalInput';
import { ActionMenu } from '../common/ActionMenu';
import { AppIconButton } from '../common/AppIconButton';
import { FieldInput } from '../form/FieldInput';
import { barStyles } from './barStyles';
import { InputStatus } from './InputStatus';
import { RepeatControls } from './RepeatControls';
import { SendOptions, summarizeSendOptions } from './SendOptions';
import { ToggleChip } from './ToggleChip';

/** The input bar. If isCompact, its options fold into one button. */
export function SendPanel({ isCompact }: { isCompact: boolean }): ReactElement {
  const { input, bytes, error, history, changeInput, recordInput, sendInput } = useTerminalInput();
  const disabledReason = useSendDisabledReason();
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  const [isRepeatOn, setIsRepeatOn] = useState(false);
  const sendableBytes = disabledReason === null ? bytes : null;
  return (
    <ScrollView keyboardShouldPersistTaps="always" style={styles.panel}>
      <View style={barStyles.row}>
        {isCompact && (
          <ToggleChip
            label={summarizeSendOptions(input)}
            accessibilityLabel="Send options"
            value={areOptionsOpen}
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
          hasError={error !== undefined}
          value={input.text}
          onChangeText={(text) => changeInput({ text })}
          onSubmitEditing={() => void sendInput()}
          style={[barStyles.input, typography.mono, styles.input]}
        />
        <ActionMenu
          actions={history.map((sentInput) => ({
            label: sentInput.text,
            icon: sentInput.inputMode === 'hex' ? 'hexadecimal' : 'format-text',
            onPress: () => changeInput(sentInput),
          }))}
          renderAnchor={(openMenu) =>
            input.text === '' &&
            history.length > 0 && (
              <AppIconButton icon="history" label="Send history" onPress={openMenu} />
            )
          }
        />
        <AppIconButton
          isRound
          icon="send"
          color="action"
          label="Send"
          disabled={sendableBytes === null}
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
      {(!isCompact || areOptionsOpen) && (
        <SendOptions
          input={input}
          onChange={changeInput}
          isRepeatOn={isRepeatOn}
          onRepeatChange={setIsRepeatOn}
        />
      )}
      {isRepeatOn && <RepeatControls bytes={sendableBytes} onStart={recordInput} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0 },
  input: { fontSize: 15, lineHeight: 22 },
});
