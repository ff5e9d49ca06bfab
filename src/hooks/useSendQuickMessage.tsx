import { useState, type ReactNode } from 'react';

import { SendMessageDialog } from '../components/quick/SendMessageDialog';
import { useNoticeActions } from '../context/NoticeContext';
import { useServices } from '../context/ServicesContext';
import { useSettings } from '../context/SettingsContext';
import { findStepsError } from '../models/quick/messageLimits';
import type { QuickMessage } from '../models/schema/quickMessage';
import { useSendDisabledReason } from './useSendDisabledReason';

interface QuickMessageSender {
  /** Sends the message, asks first if it is set to, or shows a notice of why it cannot be sent. */
  sendMessage: (message: QuickMessage) => void;
  /** The caller renders it once, outside any recycled row. */
  confirmDialog: ReactNode;
}

/** Every screen sends quick messages through this hook, so that all apply the same checks. */
export function useSendQuickMessage(): QuickMessageSender {
  const { quickMessageRunner } = useServices();
  const { allowReservedSlaveIds } = useSettings();
  const disabledReason = useSendDisabledReason();
  const { showNotice, dismissNotice } = useNoticeActions();
  const [unconfirmedMessage, setUnconfirmedMessage] = useState<QuickMessage | null>(null);

  function sendMessage(message: QuickMessage): void {
    if (quickMessageRunner.isRunning(message.id)) {
      return;
    }
    dismissNotice();
    const error = disabledReason ?? findStepsError(message.steps, allowReservedSlaveIds);
    if (error !== null) {
      // The earlier result would pass for that of this tap once the notice has gone.
      quickMessageRunner.removeRun(message.id);
      showNotice(error);
    } else if (message.needsConfirmation) {
      setUnconfirmedMessage(message);
    } else {
      void quickMessageRunner.runMessage(message);
    }
  }

  const confirmDialog = unconfirmedMessage && (
    <SendMessageDialog
      message={unconfirmedMessage}
      onConfirm={() => void quickMessageRunner.runMessage(unconfirmedMessage)}
      onDismiss={() => setUnconfirmedMessage(null)}
    />
  );
  return { sendMessage, confirmDialog };
}
