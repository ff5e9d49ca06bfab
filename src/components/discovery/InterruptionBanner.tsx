import type { ReactElement } from 'react';

import { Banner } from '../common/Banner';

const MESSAGES: Record<string, string | undefined> = {
  disconnected: 'The connection closed. Reconnect and start again.',
  background: 'The app went to the background. Start again and keep it open.',
  otherMaster: 'Something else was using the bus. Disconnect it, or use Listen.',
};

/** Renders nothing unless status is that of a scan that was interrupted. */
export function InterruptionBanner({ status }: { status: string }): ReactElement | null {
  const message = MESSAGES[status];
  return message ? (
    <Banner severity="warning" title="The scan did not finish" message={message} />
  ) : null;
}
