import isEqual from 'fast-deep-equal';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useRepeater } from '../../hooks/useRepeater';
import { useSendDisabledReason } from '../../hooks/useSendDisabledReason';
import { useStore } from '../../hooks/useStore';
import { isReadOnlyRequest, type ModbusRequest } from '../../modbus/pdu/request';
import type { WriteFormat } from '../../models/builder/writeValues';
import { DEFAULT_REPEAT_INTERVAL_MS } from '../../services/bus/Repeater';
import { STOP_BUTTON } from '../common/buttonPresets';
import { RepeatDialog } from './RepeatDialog';
import { SendBar } from './SendBar';

interface Props {
  /** null while the form is invalid. */
  request: ModbusRequest | null;
  writeFormat: WriteFormat;
  isCompact: boolean;
  /** Called when a single send or a repeat starts. */
  onSend: () => void;
}

/** Send and Repeat. A repeat keeps the request that it started with, so a half-typed value is never sent. */
export function SendActions({ request, writeFormat, isCompact, onSend }: Props): ReactElement {
  const { builderSender, doubleTapFilter } = useServices();
  const { isWaiting } = useStore(builderSender);
  const { repeater, isRepeating, stopMessage } = useRepeater();
  const disabledReason = useSendDisabledReason();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [repeat, setRepeat] = useState({ request, intervalMs: DEFAULT_REPEAT_INTERVAL_MS });

  function prepareSend(): void {
    Keyboard.dismiss();
    repeater.clearStopCause();
    onSend();
  }

  function sendOnce(): void {
    if (request) {
      prepareSend();
      void builderSender.sendOnce(request, writeFormat);
      if (isReadOnlyRequest(request)) {
        doubleTapFilter.allowSecondTap();
      }
    }
  }

  function startRepeat(repeatedRequest: ModbusRequest, intervalMs: number): void {
    prepareSend();
    setRepeat({ request: repeatedRequest, intervalMs });
    repeater.start(builderSender.createRepeatedSend(repeatedRequest, writeFormat), intervalMs);
  }

  const disabled = request === null || disabledReason !== null || isWaiting || isRepeating;
  const repeatHint = `Repeating every ${repeat.intervalMs} ms${isEqual(repeat.request, request) ? '' : ', without your changes'}`;
  return (
    <>
      <SendBar
        request={request}
        isCompact={isCompact}
        hint={isRepeating ? repeatHint : [stopMessage, disabledReason].filter(Boolean).join('\n')}
        sendAction={{
          label: 'Send',
          icon: isWaiting ? 'timer-sand' : 'send',
          disabled,
          onPress: sendOnce,
        }}
        repeatAction={
          isRepeating
            ? { ...STOP_BUTTON, onPress: () => repeater.stop() }
            : {
                label: 'Repeat',
                icon: 'repeat',
                variant: 'outlined',
                disabled,
                onPress: () => setIsDialogOpen(true),
              }
        }
      />
      {isDialogOpen && request && (
        <RepeatDialog
          request={request}
          writeFormat={writeFormat}
          initialIntervalMs={repeat.intervalMs}
          onStart={(intervalMs) => startRepeat(request, intervalMs)}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
