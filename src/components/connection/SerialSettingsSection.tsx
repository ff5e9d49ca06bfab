import { useState, type ReactElement } from 'react';

import { useSettings, useSettingsDispatch } from '../../context/SettingsContext';
import {
  getUsbDeviceKey,
  getUsbDeviceName,
  type UsbDevice,
} from '../../models/connection/usbDevice';
import { RowGroup } from '../form/RowGroup';
import { Section } from '../form/Section';
import { SelectRow } from '../form/Select';
import { AdapterSettingsRows } from './AdapterSettingsRows';
import { SerialConfigRows } from './SerialConfigRows';

interface Props {
  attachedDevices: UsbDevice[];
  /** The adapter of the latest connection. It is shown first, and also while none is attached. */
  lastDevice: UsbDevice | null;
}

/** The settings of one named adapter, or the default settings while there is no adapter. */
export function SerialSettingsSection({ attachedDevices, lastDevice }: Props): ReactElement {
  const { defaultConfig } = useSettings();
  const dispatch = useSettingsDispatch();
  const [selectedKey, setSelectedKey] = useState(lastDevice ? getUsbDeviceKey(lastDevice) : '');
  // Adapters of one model share their key and their settings.
  const deviceByKey = new Map(attachedDevices.map((device) => [getUsbDeviceKey(device), device]));
  const options = [...deviceByKey].map(([value, device]) => ({
    value,
    label: getUsbDeviceName(device),
  }));
  const shownDevice = deviceByKey.get(selectedKey) ?? attachedDevices.at(0) ?? lastDevice;
  const ownerName = shownDevice ? `the ${getUsbDeviceName(shownDevice)}` : 'a new adapter';
  return (
    <Section
      icon="tune"
      title="Serial settings"
      description={options.length > 1 ? undefined : `For ${ownerName}`}
    >
      <RowGroup>
        {shownDevice && options.length > 1 && (
          <SelectRow
            label="For adapter"
            value={getUsbDeviceKey(shownDevice)}
            options={options}
            onChange={setSelectedKey}
          />
        )}
        {shownDevice ? (
          // The key closes a menu or dialog that was opened for another adapter.
          <AdapterSettingsRows key={getUsbDeviceKey(shownDevice)} device={shownDevice} />
        ) : (
          <SerialConfigRows
            config={defaultConfig}
            onChange={(config) => dispatch({ type: 'update', changes: { defaultConfig: config } })}
          />
        )}
      </RowGroup>
    </Section>
  );
}
