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

type Transport = 'usb' | 'ble';

const TRANSPORT_OPTIONS: Option<Transport>[] = [
  { value: 'usb', label: 'USB' },
  { value: 'ble', label: 'BLE' },
];

export function ConnectScreen(): ReactElement {
  const navigation = useNavigation();
  const { connection, recordingGuard } = useServices();
  const { state, lastError, transport: lastTransport } = useConnection();
  const [transport, setTransport] = useState<Transport>(lastTransport ?? 'usb');
  const [isChoosingCharacteristics, setIsChoosingCharacteristics] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  const { barProps, trackTask } = useLateCancelGuard();
  const { reconnectDevice, confirmDialog } = useConnectActions(handleConnectAttempt);
  const closeConnection = (): void => void connection.disconnect();

  // The error banner is at the top, and the device that failed can be far down the list.
  useEffect(() => {
    if (lastError !== null) {
      scrollRef.current?.scrollTo({ y: 0 });
    }
  }, [lastError]);

  function handleConnectAttempt(attempt: Promise<boolean>): void {
    const ignoreLateTaps = trackTask();
    void attempt.then((isConnected) => {
      if (!navigation.isFocused()) {
        return;
      }
      const error = connection.getState().lastError;
      if (isConnected || error !== null) {
        // Send, Start, a quick message or another device's row can appear where Cancel was.
        ignoreLateTaps();
      }
      if (isConnected) {
        navigation.navigate('Tabs', { screen: 'Terminal' });
      } else {
        setIsChoosingCharacteristics(error === 'noSerialService');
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
      {(state === 'connected' || state === 'connecting') && (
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
