import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useConnectActions } from '../../hooks/useConnectActions';
import { useConnection } from '../../hooks/useConnection';
import { useOpenTab } from '../../hooks/useOpenTab';
import { isConnectionActive } from '../../services/connection/connectionState';
import { isRetryableError } from './isRetryableError';
import { StatusBarButton } from './StatusBarButton';

/** While there is no connection: Reconnect if the last device can be retried, otherwise Connect. */
export function ConnectButton(): ReactElement | null {
  const { connection } = useServices();
  const connectionState = useConnection();
  const { transport, lastError } = connectionState;
  const { openConnect } = useOpenTab();
  const isOnConnectScreen = useRoute().name === 'Connect';
  const { reconnectDevice, confirmDialog } = useConnectActions(handleAttempt);

  function handleAttempt(attempt: Promise<boolean>): void {
    void attempt.then(() => {
      // The Connect screen explains each error and has the button that resolves it.
      const error = connection.getState().lastError;
      if (error !== null && error !== 'deviceNotFound') {
        openConnect();
      }
    });
  }

  if (isConnectionActive(connectionState)) {
    return null;
  }
  if (transport !== null && (lastError === null || isRetryableError(lastError))) {
    return (
      <>
        <StatusBarButton label="Reconnect" onPress={reconnectDevice} />
        {confirmDialog}
      </>
    );
  }
  return isOnConnectScreen ? null : <StatusBarButton label="Connect" onPress={openConnect} />;
}
