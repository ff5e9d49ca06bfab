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
import { DockedActions } from '../common/DockedActions';
import { RepeatDialog } from './RepeatDialog';

interface Props {
  /** null while the form is invalid. */
  request: ModbusRequest | null;
  writeFormat: WriteFormat;
}

/** Send and Repeat. A repeat keeps the request that it started with, so a half-typed value is never sent. */
export function SendActions({ request, writeFormat }: Props): ReactElement {
  const { builderSender, doubleTapFilter } = useServices();
  const { isWaiting } = useStore(builderSender);
  const { repeater, isRepeating } = useRepeater();
  const disabledReason = useSendDisabledReason();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [repeat, setRepeat] = useState({ request, intervalMs: DEFAULT_REPEAT_INTERVAL_MS });

  function sendOnce(): void {
    if (request) {
      Keyboard.dismiss();
      void builderSender.sendOnce(request);
      if (isReadOnlyRequest(request)) {
        doubleTapFilter.allowSecondTap();
      }
    }
  }

  function startRepeat(repeatedRequest: ModbusRequest, intervalMs: number): void {
    Keyboard.dismiss();
    setRepeat({ request: repeatedRequest, intervalMs });
    repeater.start(builderSender.createRepeatedSend(repeatedRequest), intervalMs);
  }

  const disabled = request === null || disabledReason !== null || isWaiting || isRepeating;
  const repeatHint = `Repeating every ${repeat.intervalMs} ms${repeat.request === request ? '' : ', without your changes'}`;
  return (
    <>
      <DockedActions
        hint={isRepeating ? repeatHint : disabledReason}
        actions={[
          { label: 'Send', icon: isWaiting ? 'timer-sand' : 'send', disabled, onPress: sendOnce },
          isRepeating
            ? { ...STOP_BUTTON, onPress: () => repeater.stop() }
            : {
                label: 'Repeat',
                icon: 'repeat',
                variant: 'outlined',
                disabled,
                onPress: () => setIsDialogOpen(true),
              },
        ]}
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
