import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useConnectActions } from '../../hooks/useConnectActions';
import { useConnection } from '../../hooks/useConnection';
import { useOpenTab } from '../../hooks/useOpenTab';
import { isRetryableError } from '../../models/connection/connectionError';
import { isConnectionActive } from '../../models/connection/connectionState';
import { AppButton } from '../common/AppButton';

/** While there is no connection: Reconnect if the last device can be retried, otherwise Connect. */
export function ConnectButton(): ReactElement | null {
  const navigation = useNavigation();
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
      if (error !== null && error !== 'deviceNotFound' && navigation.isFocused()) {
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
        <AppButton
          variant="text"
          style={styles.button}
          label="Reconnect"
          onPress={reconnectDevice}
        />
        {confirmDialog}
      </>
    );
  }
  return isOnConnectScreen ? null : (
    <AppButton variant="text" style={styles.button} label="Connect" onPress={openConnect} />
  );
}

// The negative margin makes the label end at the status bar's gutter.
const styles = StyleSheet.create({ button: { marginRight: -10 } });
