import { useState } from 'react';

import { useShowNotice } from '../context/NoticeContext';
import { useServices } from '../context/ServicesContext';
import { useSettings, useSettingsDispatch } from '../context/SettingsContext';
import {
  addToHistory,
  encodeTerminalInput,
  type TerminalInput,
} from '../models/terminal/terminalInput';

interface TerminalInputState {
  input: TerminalInput;
  /** null if the input is invalid or encodes to nothing. */
  bytes: Uint8Array | null;
  error: string | undefined;
  /** Newest first. It is never saved, because commands can hold passwords. */
  history: TerminalInput[];
  changeInput: (changes: Partial<TerminalInput>) => void;
  recordInput: () => void;
  sendInput: () => Promise<void>;
}

/** The Terminal's input field. Its mode and line ending are saved settings. */
export function useTerminalInput(): TerminalInputState {
  const { requestQueue } = useServices();
  const { inputMode, lineEnding } = useSettings();
  const dispatch = useSettingsDispatch();
  const showNotice = useShowNotice();
  const [text, setText] = useState('');
  const [hexSuffix, setHexSuffix] = useState<TerminalInput['hexSuffix']>('none');
  const [history, setHistory] = useState<TerminalInput[]>([]);
  const input = { text, inputMode, lineEnding, hexSuffix };
  const { value, error } = encodeTerminalInput(input);
  const bytes = value?.length ? value : null;

  function changeInput(changes: Partial<TerminalInput>): void {
    const { text: nextText, hexSuffix: nextHexSuffix, ...settings } = { ...input, ...changes };
    setText(nextText);
    setHexSuffix(nextHexSuffix);
    if (settings.inputMode !== inputMode || settings.lineEnding !== lineEnding) {
      dispatch({ type: 'update', changes: settings });
    }
  }

  function recordInput(): void {
    setHistory(addToHistory(history, input));
  }

  async function sendInput(): Promise<void> {
    if (bytes === null) {
      return;
    }
    recordInput();
    setText('');
    const result = await requestQueue.sendRaw(bytes);
    if (result.status === 'cancelled') {
      setText((currentText) => currentText || text);
      showNotice(result.wasTransmitted ? 'Sending was interrupted.' : 'Nothing was sent.');
    }
  }

  return { input, bytes, error, history, changeInput, recordInput, sendInput };
}
