import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useConnection } from '../../hooks/useConnection';
import { useOpenTab } from '../../hooks/useOpenTab';
import { isRetryableError } from './isRetryableError';
import { StatusBarButton } from './StatusBarButton';

/** While there is no connection: Reconnect if the last device can be retried, otherwise Connect. */
export function ConnectButton(): ReactElement | null {
  const { connection } = useServices();
  const { state, transport, lastError } = useConnection();
  const { openConnect } = useOpenTab();
  const isOnConnectScreen = useRoute().name === 'Connect';

  async function handleReconnect(): Promise<void> {
    await connection.reconnect();
    // The Connect screen explains each error and has the button that resolves it.
    const error = connection.getState().lastError;
    if (error !== null && error !== 'deviceNotFound') {
      openConnect();
    }
  }

  if (state === 'connected' || state === 'connecting') {
    return null;
  }
  if (transport !== null && (lastError === null || isRetryableError(lastError))) {
    return <StatusBarButton label="Reconnect" onPress={() => void handleReconnect()} />;
  }
  return isOnConnectScreen ? null : <StatusBarButton label="Connect" onPress={openConnect} />;
}
