import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View, type ScrollView } from 'react-native';

import { DockedActions } from '../components/common/DockedActions';
import { Screen } from '../components/common/Screen';
import { ScrollContent } from '../components/common/ScrollContent';
import { BlePanel } from '../components/connection/BlePanel';
import { CharacteristicsDialog } from '../components/connection/CharacteristicsDialog';
import { ConnectionErrorBanner } from '../components/connection/ConnectionErrorBanner';
import { UsbPanel } from '../components/connection/UsbPanel';
import type { Option } from '../components/form/options';
import { Segments } from '../components/form/Segments';
import { useServices } from '../context/ServicesContext';
import { useConnectActions } from '../hooks/useConnectActions';
import { useConnection } from '../hooks/useConnection';
import { useLateCancelGuard } from '../hooks/useLateCancelGuard';
import { isConnectionActive } from '../models/connection/connectionState';

type Transport = 'usb' | 'ble';

const TRANSPORT_OPTIONS: Option<Transport>[] = [
  { value: 'usb', label: 'USB' },
  { value: 'ble', label: 'BLE' },
];

export function ConnectScreen(): ReactElement {
  const navigation = useNavigation();
  const { connection, recordingGuard } = useServices();
  const connectionState = useConnection();
  const { state, lastError, transport: lastTransport } = connectionState;
  const isActive = isConnectionActive(connectionState);
  const [transport, setTransport] = useState<Transport>(lastTransport ?? 'usb');
  const [isChoosingCharacteristics, setIsChoosingCharacteristics] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  const { barProps, ignoreLateTaps } = useLateCancelGuard(isActive);
  const { reconnectDevice, confirmDialog } = useConnectActions(handleConnectAttempt);
  const closeConnection = (): void => void connection.disconnect();

  // The error banner is at the top, and the device that failed can be far down the list.
  useEffect(() => {
    if (lastError !== null) {
      scrollRef.current?.scrollTo({ y: 0 });
    }
  }, [lastError]);

  // Another device's row can appear where Cancel or Disconnect was.
  useEffect(() => {
    if (lastError !== null && navigation.isFocused()) {
      ignoreLateTaps();
    }
  }, [lastError, navigation, ignoreLateTaps]);

  function handleConnectAttempt(attempt: Promise<boolean>): void {
    void attempt.then((isConnected) => {
      if (!navigation.isFocused()) {
        return;
      }
      if (isConnected) {
        // Send, Start or a quick message can appear where Cancel was.
        ignoreLateTaps();
        navigation.navigate('Tabs', { screen: 'Terminal' });
      } else {
        setIsChoosingCharacteristics(connection.getState().lastError === 'noSerialService');
      }
    });
  }

  return (
    <Screen title="Connect">
      <ScrollContent ref={scrollRef}>
        {lastError && <ConnectionErrorBanner code={lastError} onRetry={reconnectDevice} />}
        <Segments
          label="Connection type"
          value={transport}
          options={TRANSPORT_OPTIONS}
          onChange={setTransport}
        />
        {transport === 'usb' ? (
          <UsbPanel onConnectAttempt={handleConnectAttempt} />
        ) : (
          <BlePanel onConnectAttempt={handleConnectAttempt} />
        )}
      </ScrollContent>
      {isActive && (
        <View {...barProps}>
          <DockedActions
            actions={[
              {
                label: state === 'connected' ? 'Disconnect' : 'Cancel',
                icon: 'power-plug-off-outline',
                variant: 'outlined',
                color: 'textPrimary',
                onPress:
                  state === 'connected'
                    ? () => recordingGuard.confirmDisconnect(closeConnection)
                    : closeConnection,
              },
            ]}
          />
        </View>
      )}
      {confirmDialog}
      {isChoosingCharacteristics && (
        <CharacteristicsDialog
          onConnectAttempt={handleConnectAttempt}
          onDismiss={() => setIsChoosingCharacteristics(false)}
        />
      )}
    </Screen>
  );
}
