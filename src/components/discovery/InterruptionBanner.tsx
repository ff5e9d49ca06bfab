import type { ReactElement } from 'react';

import { useConnection } from '../../hooks/useConnection';
import { CONNECTION_ERROR_TEXT } from '../../models/connection/connectionErrorText';
import type { ButtonAction } from '../common/AppButton';
import { Banner } from '../common/Banner';

interface Props {
  status: string;
  title?: string;
  /** The label of the button that resumes the tool. */
  resumeLabel?: string;
  actions?: ButtonAction[];
}

/** Renders nothing unless status is that of a tool that was interrupted. */
export function InterruptionBanner({
  status,
  title = 'The scan did not finish',
  resumeLabel = 'Start',
  actions,
}: Props): ReactElement | null {
  const { state, lastError } = useConnection();
  const cause = lastError ? CONNECTION_ERROR_TEXT[lastError].title : 'The connection closed';
  const messages: Record<string, string | undefined> = {
    disconnected:
      state === 'connected'
        ? `The connection is back. Tap ${resumeLabel}.`
        : `${cause}. Reconnect, then tap ${resumeLabel}.`,
    background: `The app went to the background. Tap ${resumeLabel} and keep it open.`,
    noResponse: `The device stopped answering, or is busy. Check its power and wiring, then tap ${resumeLabel}.`,
    otherMaster: 'Something else was using the bus. Disconnect it, or use Listen.',
  };
  const message = messages[status];
  return message ? (
    <Banner severity="warning" title={title} message={message} actions={actions} />
  ) : null;
}
