import { useRef, useState } from 'react';

import { useNoticeActions } from '../context/NoticeContext';
import { useServices } from '../context/ServicesContext';
import { useSettings, useSettingsDispatch } from '../context/SettingsContext';
import { splitIntoSlices } from '../models/bus/splitIntoSlices';
import {
  addToHistory,
  getInputPayload,
  type TerminalInput,
} from '../models/terminal/terminalInput';
import { encodeRawPayload, type RawPayload } from '../models/text/rawPayload';
import { CHANGED_CONTROL_TIMEOUT_MS } from '../services/DoubleTapFilter';
import { useRepeater } from './useRepeater';
import { useRetainedState } from './useRetainedState';

export interface InputRepeat {
  isRunning: boolean;
  stopMessage: string | null;
  start: (intervalMs: number) => void;
  stop: () => void;
}

interface TerminalInputState {
  input: TerminalInput;
  /** null if the input is invalid or encodes to nothing. */
  bytes: Uint8Array | null;
  error: string | undefined;
  /** Newest first. It is never saved, because commands can hold passwords. */
  history: RawPayload[];
  changeInput: (changes: Partial<TerminalInput>) => void;
  sendInput: () => Promise<void>;
  /** sendInput for the keyboard's Send key, whose taps the DoubleTapFilter does not receive. */
  submitInput: () => void;
  /** null unless a single send is running that is long enough to be stopped part way. */
  stopSend: (() => void) | null;
  repeat: InputRepeat;
}

/** The Terminal's input field. Its mode and line ending are saved settings. */
export function useTerminalInput(): TerminalInputState {
  const { clock, connection, requestQueue } = useServices();
  const { inputMode, lineEnding } = useSettings();
  const dispatch = useSettingsDispatch();
  const { showNotice, dismissNotice } = useNoticeActions();
  const { repeater, isRepeating, stopMessage } = useRepeater();
  const [text, setText] = useRetainedState('text', '');
  const [hexSuffix, setHexSuffix] = useRetainedState<TerminalInput['hexSuffix']>(
    'hexSuffix',
    'none',
  );
  const [history, setHistory] = useRetainedState<RawPayload[]>('history', []);
  const [sendController, setSendController] = useState<AbortController | null>(null);
  /** When text was last sent, unless the input has changed since. */
  const textSentAtMs = useRef(-Infinity);
  const input = { text, inputMode, lineEnding, hexSuffix };
  const payload = getInputPayload(input);
  const { value, error } = encodeRawPayload(payload);
  const bytes = value?.length ? value : null;

  function changeInput(changes: Partial<TerminalInput>): void {
    const { text: nextText, hexSuffix: nextHexSuffix, ...settings } = { ...input, ...changes };
    textSentAtMs.current = -Infinity;
    setText(nextText);
    setHexSuffix(nextHexSuffix);
    if (settings.inputMode !== inputMode || settings.lineEnding !== lineEnding) {
      dispatch({ type: 'update', changes: settings });
    }
  }

  function recordInput(): void {
    setHistory(addToHistory(history, payload));
  }

  async function sendInput(): Promise<void> {
    if (bytes === null) {
      return;
    }
    dismissNotice();
    recordInput();
    textSentAtMs.current = text === '' ? -Infinity : clock.getMonotonicMs();
    setText('');
    const controller = new AbortController();
    if (splitIntoSlices(bytes, connection.getTiming()).length > 1) {
      setSendController(controller);
    }
    const result = await requestQueue.sendRaw(bytes, { signal: controller.signal });
    setSendController((current) => (current === controller ? null : current));
    if (result.status === 'cancelled') {
      setText((currentText) => currentText || text);
      showNotice(
        result.wasTransmitted
          ? 'Interrupted. The device may have received some or all of it.'
          : 'Nothing was sent.',
      );
    }
  }

  function submitInput(): void {
    if (clock.getMonotonicMs() - textSentAtMs.current > CHANGED_CONTROL_TIMEOUT_MS) {
      void sendInput();
    }
  }

  function startRepeat(intervalMs: number): void {
    if (bytes !== null) {
      dismissNotice();
      recordInput();
      repeater.start((signal) => requestQueue.sendRaw(bytes, { signal }), intervalMs);
    }
  }

  const repeat: InputRepeat = {
    isRunning: isRepeating,
    stopMessage,
    start: startRepeat,
    stop: () => repeater.stop(),
  };
  const stopSend = sendController && ((): void => sendController.abort());
  return { input, bytes, error, history, changeInput, sendInput, submitInput, stopSend, repeat };
}
