import {
  createService,
  getFullUuid,
  HEART_RATE_LAYOUT,
  NUS_LAYOUT,
  NUS_RX,
  NUS_SERVICE,
  NUS_TX,
} from '../../../test/native/gattLayouts';
import { detectAdvertisedProfile, findSerialService } from './bleModules';

const RN4870_SERVICE = '49535343-fe7d-4ae5-8fa9-9fafd205e455';
const RN4870_RX = '49535343-8841-43f4-a8d4-ecbe34729bb3';
const RN4870_TX = '49535343-1e4d-4bd9-ba61-23c647249616';

const MICROBIT = createService(NUS_SERVICE, { [NUS_RX]: 'indicate', [NUS_TX]: 'write' });
const WRITABLE_FFE1 = createService('ffe0', { ffe2: 'write', ffe1: 'writeNoResponse notify' });
const READ_ONLY_FFE1 = createService('ffe0', { ffe1: 'notify', ffe2: 'write' });
const BLUEDROID = createService('abf0', { abf1: 'write', abf2: 'notify', abf4: 'notify' });
const NIMBLE = createService('abf0', { abf1: 'write notify' });
const ESP_AT = createService('a002', { c304: 'write', c305: 'notify', c306: 'indicate' });
const RN4870 = createService(RN4870_SERVICE, { [RN4870_TX]: 'write notify', [RN4870_RX]: 'write' });
const FFF0 = createService('fff0', { fff1: 'notify', fff2: 'write' });
const SWAPPED_FFF0 = createService('fff0', { fff1: 'write', fff2: 'notify' });
const RENOGY = [...FFF0, ...createService('ffd0', { ffd1: 'write' })];

describe('detectAdvertisedProfile', () => {
  it.each([
    [null, [NUS_SERVICE], 'nus'],
    ['Espruino', [NUS_SERVICE], 'nus'],
    ['ESP32 Logger', [NUS_SERVICE], 'esp32'],
    ['UART Service', [], 'esp32'],
    [null, ['abf0'], 'esp32'],
    ['Boiler', ['ffe0'], 'hm10'],
    ['MLT-BT05', [], 'hm10'],
    ['JDY-08', ['ffe0'], 'jdy08'],
    ['RN4870-1A2B', [], 'rn4870'],
    ['BT-TH-66F94E1C', ['fff0'], 'renogy'],
    [null, ['fff0'], 'fff0'],
    ['ESP32 Beacon', [], null],
    ['Fitness band', ['180d'], null],
  ])('maps name %j with services %j to %j', (name, serviceUuids, expected) => {
    expect(detectAdvertisedProfile(name, serviceUuids.map(getFullUuid))).toBe(expected);
  });
});

describe('findSerialService', () => {
  it.each([
    ['Nordic_UART', NUS_LAYOUT, 'nus', NUS_RX, [NUS_TX]],
    ['BBC micro:bit', MICROBIT, 'nus', NUS_TX, [NUS_RX]],
    ['UART Service', NUS_LAYOUT, 'esp32', NUS_RX, [NUS_TX]],
    ['HMSoft', WRITABLE_FFE1, 'hm10', 'ffe1', ['ffe1']],
    ['BT05', READ_ONLY_FFE1, 'hm10', 'ffe2', ['ffe1']],
    ['JDY-08', WRITABLE_FFE1, 'jdy08', 'ffe1', ['ffe1']],
    ['ESP_SPP_SERVER', BLUEDROID, 'esp32', 'abf1', ['abf2']],
    ['nimble-ble-spp-svr', NIMBLE, 'esp32', 'abf1', ['abf1']],
    ['ESP-AT', ESP_AT, 'esp32', 'c304', ['c305', 'c306']],
    ['RN4870-1A2B', RN4870, 'rn4870', RN4870_RX, [RN4870_TX]],
    ['Solar controller', RENOGY, 'renogy', 'ffd1', ['fff1']],
    ['FFF0 module', FFF0, 'fff0', 'fff2', ['fff1']],
    ['Swapped FFF0 module', SWAPPED_FFF0, 'fff0', 'fff1', ['fff2']],
  ])('selects the characteristics of %s', (name, layout, bleProfile, writeUuid, notifyUuids) => {
    expect(findSerialService(name, layout)).toMatchObject({
      bleProfile,
      writeCharacteristic: { uuid: getFullUuid(writeUuid) },
      notifyCharacteristics: notifyUuids.map((uuid) => ({ uuid: getFullUuid(uuid) })),
    });
  });

  it('never selects the configuration characteristic of a JDY module', () => {
    expect(findSerialService('JDY-08', READ_ONLY_FFE1)).toBeNull();
  });

  it('rejects an unknown service, although it can write and notify', () => {
    expect(findSerialService('HMSoft', HEART_RATE_LAYOUT)).toBeNull();
  });

  it('rejects a known service that cannot notify', () => {
    expect(findSerialService(null, createService('ffe0', { ffe1: 'write' }))).toBeNull();
  });
});
