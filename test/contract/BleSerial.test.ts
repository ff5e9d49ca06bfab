import { FakeBleSerial } from '../../dev/fakes/FakeBleSerial';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { createNusModule } from '../../dev/simulator/devices/bleModules';
import { createUnknownBleModule } from '../../dev/simulator/devices/unknownBleModule';
import { PERIPHERAL_ID } from '../native/BlePlxModuleDouble';
import { createBleFixture } from '../native/createBleFixture';
import { HEART_RATE_LAYOUT, NUS_TX } from '../native/gattLayouts';
import { recordEvents } from '../native/recordEvents';
import { expectTransportError } from './expectTransportError';

const ABSENT_ID = '00:11:22:33:44:55';
const { unknownLayout: UNKNOWN_LAYOUT } = createUnknownBleModule(new FakeClock());

async function createFakeSubject() {
  const clock = new FakeClock();
  const peripheral = { ...createNusModule(clock), id: PERIPHERAL_ID };
  const bleSerial = new FakeBleSerial(clock, [peripheral]);
  return {
    clock,
    bleSerial,
    denyPermission: () => (bleSerial.isPermissionDenied = true),
    setBluetoothOn: (isOn) => bleSerial.setBluetoothOn(isOn),
    disableLocation: () => (bleSerial.isLocationOff = true),
    removeSerialService: () => (peripheral.service = null),
    setUnknownLayout: () => (peripheral.unknownLayout = UNKNOWN_LAYOUT),
    dropLink: () => bleSerial.dropLink(),
    failWrite: () => bleSerial.writes.failNextWrite(),
    receiveBytes: (bytes) => bleSerial.receiveBytes(bytes),
    isConnected: () => bleSerial.isConnected(),
    getWrittenBytes: () => bleSerial.writes.entries.flatMap(({ bytes }) => [...bytes]),
  };
}

async function createNativeSubject() {
  const { clock, bleSerial, ble, permissions } = await createBleFixture();
  return {
    clock,
    bleSerial,
    denyPermission: () => (permissions.result = 'denied'),
    setBluetoothOn: (isOn) => ble.setState(isOn ? 'PoweredOn' : 'PoweredOff'),
    disableLocation: () => (ble.scanErrorCode = 601),
    removeSerialService: () => (ble.peripheral.characteristics = HEART_RATE_LAYOUT),
    setUnknownLayout: () => (ble.peripheral.characteristics = UNKNOWN_LAYOUT.characteristics),
    dropLink: () => ble.dropLink(),
    failWrite: () => (ble.isWriteFailing = true),
    receiveBytes: (bytes, uuid = NUS_TX) => ble.sendNotification(uuid, bytes),
    isConnected: () => ble.isConnected,
    getWrittenBytes: () => ble.writes.flatMap(({ bytes }) => bytes),
  };
}

describe.each([
  ['FakeBleSerial', createFakeSubject],
  ['NativeBleSerial', createNativeSubject],
])('%s', (_name, createSubject) => {
  let subject, clock, bleSerial, events;

  beforeEach(async () => {
    subject = await createSubject();
    ({ clock, bleSerial } = subject);
    events = recordEvents(bleSerial, ['data', 'disconnected', 'poweredOn']);
  });

  it('reports the name, RSSI and module type of an advertisement', async () => {
    const advertisements = recordEvents(bleSerial, ['advertisement']);
    await clock.runUntilSettled(bleSerial.scan(10_000));
    expect(advertisements[0]).toEqual([
      'advertisement',
      { id: PERIPHERAL_ID, name: 'Nordic_UART', rssi: -52, bleProfile: 'nus' },
    ]);
  });

  it('ends a scan after durationMs', async () => {
    await clock.runUntilSettled(bleSerial.scan(10_000));
    expect(clock.getMonotonicMs()).toBe(10_000);
  });

  it.each(['stopScan', 'connect'])('ends a scan early on %s, leaving no timer', async (method) => {
    const scan = bleSerial.scan(10_000);
    await clock.advanceTime(2000);
    await bleSerial[method](PERIPHERAL_ID);
    await clock.runUntilSettled(scan);
    expect(clock.getMonotonicMs()).toBe(2000);
    expect(clock.getPendingTimerCount()).toBe(0);
  });

  describe.each([
    ['scan', 10_000],
    ['connect', PERIPHERAL_ID],
  ])('%s', (method, argument) => {
    it('rejects when permission is denied', async () => {
      subject.denyPermission();
      await expectTransportError(clock, bleSerial[method](argument), 'bluetoothPermissionDenied');
    });

    it('rejects while Bluetooth is off', async () => {
      subject.setBluetoothOn(false);
      await expectTransportError(clock, bleSerial[method](argument), 'bluetoothOff');
    });
  });

  it('rejects a scan while location is off', async () => {
    subject.disableLocation();
    await expectTransportError(clock, bleSerial.scan(10_000), 'locationOff');
  });

  it('raises poweredOn when Bluetooth is turned on after a rejected scan', async () => {
    subject.setBluetoothOn(false);
    await expectTransportError(clock, bleSerial.scan(10_000), 'bluetoothOff');
    subject.setBluetoothOn(true);
    expect(events).toEqual([['poweredOn']]);
  });

  it('raises poweredOff when Bluetooth is turned off', async () => {
    await clock.runUntilSettled(bleSerial.connect(PERIPHERAL_ID));
    const powerEvents = recordEvents(bleSerial, ['poweredOff']);
    subject.setBluetoothOn(false);
    expect(powerEvents).toContainEqual(['poweredOff']);
  });

  it('rejects a connect to an absent device without raising disconnected', async () => {
    await expectTransportError(clock, bleSerial.connect(ABSENT_ID), 'connectFailed');
    expect(events).toEqual([]);
  });

  it('disconnects from a device with no serial service, having written nothing', async () => {
    subject.removeSerialService();
    await expectTransportError(clock, bleSerial.connect(PERIPHERAL_ID), 'noSerialService');
    await expectTransportError(clock, bleSerial.write(Uint8Array.of(1)), 'notOpen');
    expect(subject.getWrittenBytes()).toEqual([]);
    expect(subject.isConnected()).toBe(false);
  });

  describe('with an unknown layout', () => {
    const { characteristics, serialPair } = UNKNOWN_LAYOUT;

    beforeEach(() => void subject.setUnknownLayout());

    it.each([
      ['no choice', undefined],
      ['a choice that the device lacks', { ...serialPair, write: HEART_RATE_LAYOUT[1] }],
    ])('lists the characteristics for %s', async (_title, choice) => {
      const attempt = clock.runUntilSettled(bleSerial.connect(PERIPHERAL_ID, choice));
      await expect(attempt).rejects.toMatchObject({ code: 'noSerialService', characteristics });
      expect(subject.getWrittenBytes()).toEqual([]);
    });

    it('reports the chosen characteristics as a custom layout', async () => {
      expect(await clock.runUntilSettled(bleSerial.connect(PERIPHERAL_ID, serialPair))).toBe(
        'custom',
      );
    });

    it('exchanges data through the chosen characteristics', async () => {
      await clock.runUntilSettled(bleSerial.connect(PERIPHERAL_ID, serialPair));
      await clock.runUntilSettled(bleSerial.write(Uint8Array.of(1)));
      subject.receiveBytes([2], serialPair.notify.uuid);
      expect(subject.getWrittenBytes()).toEqual([1]);
      expect(events).toEqual([['data', Uint8Array.of(2)]]);
    });
  });

  it('rejects a pending connect on disconnect', async () => {
    const connect = bleSerial.connect(PERIPHERAL_ID);
    void bleSerial.disconnect();
    await expectTransportError(clock, connect, 'connectFailed');
    expect(subject.isConnected()).toBe(false);
  });

  it('rejects a write without a link', async () => {
    await expectTransportError(clock, bleSerial.write(Uint8Array.of(1)), 'notOpen');
  });

  it('accepts disconnect without a link', async () => {
    await expect(bleSerial.disconnect()).resolves.toBeUndefined();
  });

  it('resolves connect to the module type', async () => {
    expect(await bleSerial.connect(PERIPHERAL_ID)).toBe('nus');
  });

  describe('while connected', () => {
    beforeEach(() => bleSerial.connect(PERIPHERAL_ID));

    it('writes a payload longer than the MTU completely and in order', async () => {
      const bytes = Array.from({ length: 600 }, (_, index) => index % 251);
      await bleSerial.write(Uint8Array.from(bytes));
      expect(subject.getWrittenBytes()).toEqual(bytes);
    });

    it('delivers a notification as data', () => {
      subject.receiveBytes([0x00, 0xfb, 0xff, 0x0a]);
      expect(events).toEqual([['data', Uint8Array.of(0x00, 0xfb, 0xff, 0x0a)]]);
    });

    it('delivers a notification once after a second connect', async () => {
      await bleSerial.connect(PERIPHERAL_ID);
      subject.receiveBytes([1]);
      expect(events).toEqual([['data', Uint8Array.of(1)]]);
    });

    it('rejects a failed write with writeFailed', async () => {
      subject.failWrite();
      await expectTransportError(clock, bleSerial.write(Uint8Array.of(1)), 'writeFailed');
    });

    it('raises disconnected once when the link is lost, and does not reconnect', async () => {
      subject.dropLink();
      await clock.advanceTime(60_000);
      expect(events).toEqual([['disconnected']]);
      expect(subject.isConnected()).toBe(false);
    });

    it('rejects a write after the link is lost', async () => {
      subject.dropLink();
      await expectTransportError(clock, bleSerial.write(Uint8Array.of(1)), 'notOpen');
    });

    it('ends the link on disconnect without raising disconnected', async () => {
      await bleSerial.disconnect();
      await clock.advanceTime(0);
      expect(subject.isConnected()).toBe(false);
      expect(events).toEqual([]);
    });
  });
});
