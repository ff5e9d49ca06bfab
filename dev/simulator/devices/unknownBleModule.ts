import {
  expandUuid,
  type GattCharacteristic,
} from '../../../src/models/connection/gattCharacteristic';
import type { Clock } from '../../../src/platform/Clock';
import { createNusModule, type BleModule } from './bleModules';

function createCharacteristic(
  serviceUuid: string,
  uuid: string,
  properties: Partial<GattCharacteristic>,
): GattCharacteristic {
  return {
    serviceUUID: expandUuid(serviceUuid),
    uuid: expandUuid(uuid),
    isWritableWithResponse: false,
    isWritableWithoutResponse: false,
    isNotifiable: false,
    isIndicatable: false,
    ...properties,
  };
}

const SERIAL_PAIR = {
  write: createCharacteristic('ae30', 'ae01', { isWritableWithoutResponse: true }),
  notify: createCharacteristic('ae30', 'ae02', { isNotifiable: true }),
};

/** The device name, Service Changed, a battery level and a vendor's configuration. */
const OTHER_CHARACTERISTICS = [
  createCharacteristic('1800', '2a00', { isWritableWithResponse: true }),
  createCharacteristic('1801', '2a05', { isIndicatable: true }),
  createCharacteristic('180f', '2a19', { isNotifiable: true }),
  createCharacteristic(
    '7c1e0001-52b4-4d0a-9f36-b8e1a47c20d5',
    '7c1e0002-52b4-4d0a-9f36-b8e1a47c20d5',
    { isWritableWithResponse: true },
  ),
];

/** Returns a module that answers AT commands through a service that the app does not know. */
export function createUnknownBleModule(clock: Clock): BleModule {
  return {
    ...createNusModule(clock),
    id: 'D2:41:7A:0C:9E:63',
    name: 'Custom UART',
    rssi: -70,
    bleProfile: null,
    unknownLayout: {
      characteristics: [...OTHER_CHARACTERISTICS, SERIAL_PAIR.write, SERIAL_PAIR.notify],
      serialPair: SERIAL_PAIR,
    },
  };
}
