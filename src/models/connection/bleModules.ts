import type { CharacteristicChoice } from '../schema/settings';
import type { BleProfile } from './bleDevice';
import { canNotify, canWrite, expandUuid, type GattCharacteristic } from './gattCharacteristic';

/** The GATT layout of one kind of serial module. UUIDs are lowercase, of 16 or 128 bits. */
interface BleModule {
  bleProfile: BleProfile;
  serviceUuid: string;
  /** Defaults to serviceUuid. */
  notifyServiceUuid?: string;
  /** The first one that is writable is used. */
  writeUuids: string[];
  /** Every one that notifies or indicates is subscribed. */
  notifyUuids: string[];
  /** The factory name, which identifies a module that does not advertise its service. */
  defaultName?: RegExp;
  /** Limits the row to devices with this name, for which it replaces other rows of its service. */
  variantName?: RegExp;
  /** Data longer than one notification has the ESP-IDF prefix on each fragment. */
  hasFragmentPrefix?: true;
}

const NUS_RX_UUID = '6e400002-b5a3-f393-e0a9-e50e24dcca9e';
const NUS_TX_UUID = '6e400003-b5a3-f393-e0a9-e50e24dcca9e';
const RN4870_TX_UUID = '49535343-1e4d-4bd9-ba61-23c647249616';

const NUS_LAYOUT = {
  serviceUuid: '6e400001-b5a3-f393-e0a9-e50e24dcca9e',
  // The micro:bit swaps the roles of the two characteristics.
  writeUuids: [NUS_RX_UUID, NUS_TX_UUID],
  notifyUuids: [NUS_TX_UUID, NUS_RX_UUID],
};

/** The first matching row wins. */
const BLE_MODULES: BleModule[] = [
  {
    bleProfile: 'esp32', // The Arduino UART example
    ...NUS_LAYOUT,
    defaultName: /^UART Service$/,
    variantName: /ESP|[Ee]sp32|^UART Service$/,
  },
  { bleProfile: 'nus', ...NUS_LAYOUT, defaultName: /^Nordic_UART/ },
  {
    bleProfile: 'jdy08',
    serviceUuid: 'ffe0',
    // FFE2 configures a JDY module and drives its GPIO, so it must never get serial data.
    writeUuids: ['ffe1'],
    notifyUuids: ['ffe1'],
    defaultName: /^JDY-/,
    variantName: /JDY/i,
  },
  {
    bleProfile: 'hm10',
    serviceUuid: 'ffe0',
    writeUuids: ['ffe1', 'ffe2'],
    notifyUuids: ['ffe1'],
    defaultName: /^(HMSoft|(MLT-)?BT05|CC41-A|AT-09)/,
  },
  {
    bleProfile: 'esp32', // ESP-IDF ble_spp_server (Bluedroid)
    serviceUuid: 'abf0',
    writeUuids: ['abf1'],
    notifyUuids: ['abf2'],
    defaultName: /^ESP_SPP_SERVER$/,
    hasFragmentPrefix: true,
  },
  // ESP-IDF spp_server (NimBLE)
  { bleProfile: 'esp32', serviceUuid: 'abf0', writeUuids: ['abf1'], notifyUuids: ['abf1'] },
  // ESP-AT, where AT+BLESPPCFG selects C305 or C306
  { bleProfile: 'esp32', serviceUuid: 'a002', writeUuids: ['c304'], notifyUuids: ['c305', 'c306'] },
  {
    bleProfile: 'rn4870',
    serviceUuid: '49535343-fe7d-4ae5-8fa9-9fafd205e455',
    writeUuids: ['49535343-8841-43f4-a8d4-ecbe34729bb3', RN4870_TX_UUID],
    notifyUuids: [RN4870_TX_UUID],
    defaultName: /^RN487[01]/,
  },
  {
    bleProfile: 'renogy',
    serviceUuid: 'ffd0',
    notifyServiceUuid: 'fff0',
    writeUuids: ['ffd1'],
    notifyUuids: ['fff1'],
    defaultName: /^BT-TH/,
  },
  {
    bleProfile: 'fff0',
    serviceUuid: 'fff0',
    writeUuids: ['fff2', 'fff1'],
    notifyUuids: ['fff1', 'fff2'],
  },
];

export interface SerialService {
  bleProfile: BleProfile;
  writeCharacteristic: GattCharacteristic;
  notifyCharacteristics: GattCharacteristic[];
  hasFragmentPrefix: boolean;
}

/** Returns the module type that an advertisement suggests; only findSerialService confirms it. */
export function detectAdvertisedProfile(
  name: string | null,
  serviceUuids: string[],
): BleProfile | null {
  const modules = listModulesForName(name ?? '');
  const module =
    modules.find(({ defaultName }) => defaultName?.test(name ?? '')) ??
    modules.find(({ serviceUuid }) => serviceUuids.includes(expandUuid(serviceUuid)));
  return module?.bleProfile ?? null;
}

/**
 * Returns null unless the characteristics have both the UUIDs and the properties of choice or, failing
 * that, of a known module.
 */
export function findSerialService(
  name: string | null,
  characteristics: GattCharacteristic[],
  choice?: CharacteristicChoice,
): SerialService | null {
  const selectCharacteristics = (serviceUuid: string, uuids: string[]): GattCharacteristic[] =>
    uuids.flatMap((uuid) =>
      characteristics.filter(
        (characteristic) =>
          characteristic.serviceUUID === expandUuid(serviceUuid) &&
          characteristic.uuid === expandUuid(uuid),
      ),
    );

  const chosenModules = choice ? [createChosenModule(choice)] : [];
  for (const module of [...chosenModules, ...listModulesForName(name ?? '')]) {
    const { bleProfile, serviceUuid, notifyServiceUuid = serviceUuid } = module;
    const writeCharacteristic = selectCharacteristics(serviceUuid, module.writeUuids).find(
      canWrite,
    );
    const notifyCharacteristics = selectCharacteristics(
      notifyServiceUuid,
      module.notifyUuids,
    ).filter(canNotify);
    if (writeCharacteristic && notifyCharacteristics.length > 0) {
      const hasFragmentPrefix = module.hasFragmentPrefix ?? false;
      return { bleProfile, writeCharacteristic, notifyCharacteristics, hasFragmentPrefix };
    }
  }
  return null;
}

function listModulesForName(name: string): BleModule[] {
  const variants = BLE_MODULES.filter(({ variantName }) => variantName?.test(name));
  return BLE_MODULES.filter((module) =>
    module.variantName
      ? variants.includes(module)
      : !variants.some(({ serviceUuid }) => serviceUuid === module.serviceUuid),
  );
}

function createChosenModule({ write, notify }: CharacteristicChoice): BleModule {
  return {
    bleProfile: 'custom',
    serviceUuid: write.serviceUUID,
    notifyServiceUuid: notify.serviceUUID,
    writeUuids: [write.uuid],
    notifyUuids: [notify.uuid],
  };
}
