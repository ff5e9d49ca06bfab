import { useState, type ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useSettings, useSettingsDispatch } from '../../context/SettingsContext';
import { useConnection } from '../../hooks/useConnection';
import {
  isDataCharacteristic,
  canNotify,
  canWrite,
  isSameCharacteristic,
} from '../../models/connection/gattCharacteristic';
import type { CharacteristicChoice } from '../../models/schema/settings';
import { AppDialog } from '../common/AppDialog';
import { AppText } from '../common/AppText';
import { MessageDialog } from '../common/MessageDialog';
import { CharacteristicList } from './CharacteristicList';

interface Props {
  onConnectAttempt: (attempt: Promise<boolean>) => void;
  onDismiss: () => void;
}

/** Connects to the BLE device that had no known serial service, through characteristics that the user chooses. */
export function CharacteristicsDialog({ onConnectAttempt, onDismiss }: Props): ReactElement {
  const { connection } = useServices();
  const { deviceId, name, framing, characteristics } = useConnection();
  const savedChoice = useSettings().characteristicsByDevice[deviceId];
  const dispatch = useSettingsDispatch();
  const writeOptions = characteristics.filter(isDataCharacteristic).filter(canWrite);
  const notifyOptions = characteristics.filter(isDataCharacteristic).filter(canNotify);
  const [write, setWrite] = useState(
    savedChoice && writeOptions.find((option) => isSameCharacteristic(option, savedChoice.write)),
  );
  const [notify, setNotify] = useState(
    savedChoice && notifyOptions.find((option) => isSameCharacteristic(option, savedChoice.notify)),
  );

  function connectDevice(choice: CharacteristicChoice): Promise<boolean> {
    onDismiss();
    // The old choice must not be used again if this attempt fails. A success saves the new one.
    dispatch({ type: 'deleteCharacteristics', deviceKey: deviceId });
    return connection.connectBle({ id: deviceId, name }, framing, choice);
  }

  if (writeOptions.length === 0 || notifyOptions.length === 0) {
    return (
      <MessageDialog
        title="Not a serial module"
        message={`${name} has no characteristic ${writeOptions.length === 0 ? 'to write to' : 'that notifies'}. Choose another device.`}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <AppDialog
      title="Choose characteristics"
      actions={[
        {
          label: 'Connect',
          disabled: !write || !notify,
          onPress: () => write && notify && onConnectAttempt(connectDevice({ write, notify })),
        },
      ]}
      onDismiss={onDismiss}
    >
      <AppText variant="hint" color="textSecondary">
        {`Twinlead does not know ${name}. Its data sheet names the two that carry serial data. Nothing is sent until you choose.`}
      </AppText>
      <CharacteristicList
        title="Write to"
        characteristics={writeOptions}
        value={write}
        onChange={setWrite}
      />
      <CharacteristicList
        title="Receive from"
        characteristics={notifyOptions}
        value={notify}
        onChange={setNotify}
      />
    </AppDialog>
  );
}
