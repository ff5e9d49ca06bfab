import { PERIPHERAL_ID } from '../../../test/native/BlePlxModuleDouble';
import { createBleFixture } from '../../../test/native/createBleFixture';
import { createService, getFullUuid } from '../../../test/native/gattLayouts';
import { recordEvents } from '../../../test/native/recordEvents';

async function createConnectedFixture(peripheral) {
  const fixture = await createBleFixture(peripheral);
  await fixture.bleSerial.connect(PERIPHERAL_ID);
  return fixture;
}

describe('scan', () => {
  it.each([
    [30, ['android.permission.ACCESS_FINE_LOCATION']],
    [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
  ])('on API level %i requests %j', async (apiLevel, expectedNames) => {
    const { bleSerial, clock, permissions } = await createBleFixture({ apiLevel });
    await clock.runUntilSettled(bleSerial.scan(10_000));
    expect(permissions.requestedNames).toEqual(expectedNames);
  });

  it('rejects on a phone without BLE', async () => {
    const { bleSerial, ble } = await createBleFixture();
    ble.setState('Unsupported');
    await expect(bleSerial.scan(10_000)).rejects.toMatchObject({ code: 'bluetoothUnsupported' });
  });

  it('rejects with scanFailed and leaves no timer when Android throttles it', async () => {
    const { bleSerial, ble, clock } = await createBleFixture();
    ble.scanErrorCode = 600;
    await expect(bleSerial.scan(10_000)).rejects.toMatchObject({ code: 'scanFailed' });
    expect(clock.getPendingTimerCount()).toBe(0);
  });

  it('runs one unfiltered low-latency native scan when it is started twice', async () => {
    const { bleSerial, ble, clock } = await createBleFixture();
    void bleSerial.scan(10_000);
    await clock.advanceTime(6000);
    void bleSerial.scan(10_000);
    await clock.advanceTime(6000);
    expect(ble.scans).toEqual([{ uuids: null, scanMode: 2 }]);
  });

  it('does not start after a stopScan during the permission request', async () => {
    const { bleSerial } = await createBleFixture();
    const events = recordEvents(bleSerial, ['advertisement']);
    const scan = bleSerial.scan(10_000);
    bleSerial.stopScan();
    await scan;
    expect(events).toEqual([]);
  });

  it('stops in the background', async () => {
    const { bleSerial, ble, clock, lifecycle } = await createBleFixture();
    const scan = bleSerial.scan(10_000);
    await clock.advanceTime(1000);
    lifecycle.enterBackground();
    await scan;
    expect(ble.scans).toEqual([]);
  });

  it('starts only in the foreground', async () => {
    const { bleSerial, ble, clock, lifecycle } = await createBleFixture();
    lifecycle.enterBackground();
    void bleSerial.scan(10_000);
    await clock.advanceTime(60_000);
    expect(ble.scans).toEqual([]);
    lifecycle.enterForeground();
    await clock.advanceTime(1000);
    expect(ble.scans).toHaveLength(1);
  });

  it('reports a device that advertises neither a name nor a service', async () => {
    const { bleSerial, clock } = await createBleFixture({ localName: null, serviceUUIDs: null });
    const events = recordEvents(bleSerial, ['advertisement']);
    await clock.runUntilSettled(bleSerial.scan(10_000));
    expect(events).toEqual([
      ['advertisement', { id: PERIPHERAL_ID, name: null, rssi: -52, bleProfile: null }],
    ]);
  });
});

describe('connect', () => {
  it('identifies the module by its advertised name when Android has no cached name', async () => {
    const { bleSerial, clock } = await createBleFixture({ localName: 'UART Service' });
    await clock.runUntilSettled(bleSerial.scan(10_000));
    expect(await bleSerial.connect(PERIPHERAL_ID)).toBe('esp32');
  });

  it('succeeds after two failures with status 133', async () => {
    const { bleSerial, ble } = await createBleFixture();
    ble.gattErrorCount = 2;
    expect(await bleSerial.connect(PERIPHERAL_ID)).toBe('nus');
  });

  it('rejects after three failures with status 133', async () => {
    const { bleSerial, ble } = await createBleFixture();
    ble.gattErrorCount = 3;
    await expect(bleSerial.connect(PERIPHERAL_ID)).rejects.toMatchObject({ code: 'connectFailed' });
  });

  it('rejects and disconnects when notifications cannot be enabled', async () => {
    const { bleSerial, ble } = await createBleFixture();
    ble.isSubscriptionFailing = true;
    await expect(bleSerial.connect(PERIPHERAL_ID)).rejects.toMatchObject({ code: 'connectFailed' });
    expect(ble.isConnected).toBe(false);
  });

  it('rejects on disconnect without waiting for the native timeout', async () => {
    const { bleSerial, clock } = await createBleFixture();
    const connect = bleSerial.connect('00:11:22:33:44:55');
    await clock.advanceTime(1000);
    void bleSerial.disconnect();
    await expect(clock.runUntilSettled(connect, 0)).rejects.toMatchObject({
      code: 'connectFailed',
    });
  });

  it('connects only for the later of two overlapping calls', async () => {
    const { bleSerial, ble } = await createBleFixture();
    const results = await Promise.allSettled([
      bleSerial.connect(PERIPHERAL_ID),
      bleSerial.connect(PERIPHERAL_ID),
    ]);
    expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
    expect(ble.isConnected).toBe(true);
  });
});

describe('write', () => {
  it.each([
    [23, 45, [20, 20, 5]],
    [185, 255, [182, 73]],
    [247, 244, [244]],
    [517, 255, [244, 11]],
  ])('at MTU %i splits %i bytes into %j', async (mtu, length, expectedLengths) => {
    const { bleSerial, ble } = await createConnectedFixture({ mtu });
    await bleSerial.write(new Uint8Array(length));
    expect(ble.writes.map(({ bytes }) => bytes.length)).toEqual(expectedLengths);
  });

  it('uses 20-byte chunks when the MTU request fails', async () => {
    const { bleSerial, ble } = await createConnectedFixture({ mtu: null });
    await bleSerial.write(new Uint8Array(21));
    expect(ble.writes.map(({ bytes }) => bytes.length)).toEqual([20, 1]);
  });

  it.each([
    ['write', 1, true],
    ['writeNoResponse', 257, false],
    ['write writeNoResponse', 256, false],
    ['write writeNoResponse', 257, true],
  ])(
    'with properties "%s" and %i bytes sets hasResponse to %s',
    async (properties, length, expected) => {
      const characteristics = createService('ffe0', { ffe1: `notify ${properties}` });
      const { bleSerial, ble } = await createConnectedFixture({ characteristics });
      await bleSerial.write(new Uint8Array(length));
      expect(ble.writes[0].hasResponse).toBe(expected);
    },
  );

  it('raises disconnected once, before it rejects, when it is the first to detect a lost link', async () => {
    const { bleSerial, ble } = await createConnectedFixture();
    const events = recordEvents(bleSerial, ['disconnected']);
    ble.isConnected = false;
    await bleSerial.write(Uint8Array.of(1)).catch(({ code }) => events.push([code]));
    ble.dropLink();
    expect(events).toEqual([['disconnected'], ['writeFailed']]);
  });

  it('sends no further chunk after disconnect', async () => {
    const { bleSerial, ble } = await createConnectedFixture({ mtu: 23 });
    const write = bleSerial.write(new Uint8Array(100));
    void bleSerial.disconnect();
    await expect(write).rejects.toMatchObject({ code: 'notOpen' });
    expect(ble.writes).toHaveLength(1);
  });
});

describe('module layouts', () => {
  it('writes to one service of a Renogy module and receives from the other', async () => {
    const { bleSerial, ble } = await createConnectedFixture({
      characteristics: [
        ...createService('ffd0', { ffd1: 'write' }),
        ...createService('fff0', { fff1: 'notify' }),
      ],
    });
    const events = recordEvents(bleSerial, ['data']);
    await bleSerial.write(Uint8Array.of(1));
    ble.sendNotification(getFullUuid('fff1'), [2]);
    expect(ble.writes).toMatchObject([
      { serviceUuid: getFullUuid('ffd0'), uuid: getFullUuid('ffd1') },
    ]);
    expect(events).toEqual([['data', Uint8Array.of(2)]]);
  });

  it.each([
    ['removes the fragment prefix of ESP-IDF', 'abf0', 'abf1', 'abf2', 16],
    ['keeps the same bytes from another module', 'fff0', 'fff2', 'fff1', 20],
  ])('%s', async (_title, serviceUuid, writeUuid, notifyUuid, expectedLength) => {
    const characteristics = createService(serviceUuid, {
      [writeUuid]: 'write',
      [notifyUuid]: 'notify',
    });
    const { bleSerial, ble } = await createConnectedFixture({ characteristics });
    const events = recordEvents(bleSerial, ['data']);
    ble.sendNotification(getFullUuid(notifyUuid), [0x23, 0x23, 2, 1, ...new Uint8Array(16)]);
    expect(events[0][1]).toHaveLength(expectedLength);
  });
});
