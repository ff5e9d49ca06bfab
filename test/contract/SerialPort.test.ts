import { createFakeTransports } from '../../dev/fakes/createFakeTransports';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { DEFAULT_SERIAL_CONFIG as CONFIG } from '../../src/models/schema/serialConfig';
import { createUsbFixture } from '../native/createUsbFixture';
import { recordEvents } from '../native/recordEvents';
import { CH340 } from '../native/UsbSerialModuleDouble';
import { expectTransportError } from './expectTransportError';

const PORT_EVENTS = ['data', 'detached', 'error'];

function createFakeSubject() {
  const clock = new FakeClock();
  const { serialPort } = createFakeTransports(clock, { slaves: [] });
  return {
    clock,
    serialPort,
    setPermissionDenied: (isDenied) => (serialPort.isPermissionDenied = isDenied),
    rejectBaudRate: (baudRate) => serialPort.unsupportedBaudRates.push(baudRate),
    unplugDevice: () => serialPort.unplugAdapter(),
    replugDevice: () => serialPort.replugAdapter(),
    failRead: () => serialPort.failRead(),
    failWrite: () => serialPort.writes.failNextWrite(),
    receiveBytes: (bytes) => serialPort.receiveBytes(bytes),
    getBaudRate: () => serialPort.config?.baudRate,
    getWrittenBytes: () => serialPort.writes.entries.flatMap(({ bytes }) => [...bytes]),
  };
}

function createNativeSubject() {
  const { clock, serialPort, usb } = createUsbFixture();
  let nativeId = 1002;
  return {
    clock,
    serialPort,
    setPermissionDenied: (isDenied) => (usb.permissionAnswer = !isDenied),
    rejectBaudRate: (baudRate) => usb.unsupportedBaudRates.push(baudRate),
    unplugDevice: () => {
      usb.failRead(nativeId);
      usb.detachDevice(nativeId);
    },
    replugDevice: () => (nativeId = usb.attachDevice(CH340)),
    failRead: () => usb.failRead(nativeId),
    failWrite: () => (usb.isSendFailing = true),
    receiveBytes: (bytes) => usb.receiveBytes(nativeId, bytes),
    getBaudRate: () => usb.openPorts.get(nativeId)?.baudRate,
    getWrittenBytes: () => usb.sends.flatMap(({ bytes }) => bytes),
  };
}

describe.each([
  ['FakeSerialPort', createFakeSubject],
  ['NativeSerialPort', createNativeSubject],
])('%s', (_name, createSubject) => {
  let subject, clock, serialPort, deviceId, events;

  beforeEach(async () => {
    subject = createSubject();
    ({ clock, serialPort } = subject);
    [{ deviceId }] = await serialPort.listDevices();
    events = recordEvents(serialPort, PORT_EVENTS);
  });

  it('lists an attached adapter', async () => {
    expect(await serialPort.listDevices()).toContainEqual({
      deviceId: '1002:0',
      vendorId: 0x1a86,
      productId: 0x7523,
      portIndex: 0,
      portCount: 1,
      driverName: 'Ch34xSerialDriver',
      productName: 'USB Serial',
    });
  });

  it('raises devicesChanged on an unplug and on a replug', async () => {
    const changes = recordEvents(serialPort, ['devicesChanged', 'detached']);
    subject.unplugDevice();
    subject.replugDevice();
    await clock.advanceTime(0);
    expect(changes).toEqual([['devicesChanged'], ['devicesChanged']]);
  });

  it('rejects the old device ID after a replug', async () => {
    subject.unplugDevice();
    subject.replugDevice();
    await expectTransportError(clock, serialPort.open(deviceId, CONFIG), 'deviceNotFound');
  });

  it('rejects a malformed device ID', async () => {
    await expectTransportError(clock, serialPort.open('ttyUSB0', CONFIG), 'deviceNotFound');
  });

  it('opens on a retry after permission was denied', async () => {
    subject.setPermissionDenied(true);
    await expectTransportError(clock, serialPort.open(deviceId, CONFIG), 'usbPermissionDenied');
    subject.setPermissionDenied(false);
    await serialPort.open(deviceId, CONFIG);
    expect(subject.getBaudRate()).toBe(9600);
  });

  it('does not open at a baud rate that the chip rejects', async () => {
    subject.rejectBaudRate(9600);
    await expectTransportError(clock, serialPort.open(deviceId, CONFIG), 'unsupportedConfig');
  });

  it.each([
    ['write', Uint8Array.of(1)],
    ['setConfig', CONFIG],
    ['setControlLines', { dtr: true, rts: true }],
  ])('rejects %s while the port is closed', async (method, argument) => {
    await expectTransportError(clock, serialPort[method](argument), 'notOpen');
  });

  it('accepts close while the port is closed', async () => {
    await expect(serialPort.close()).resolves.toBeUndefined();
  });

  describe('while open', () => {
    beforeEach(() => serialPort.open(deviceId, CONFIG));

    it('writes only the bytes of a view', async () => {
      await serialPort.write(Uint8Array.of(9, 0x00, 0x0a, 0xff, 9).subarray(1, 4));
      expect(subject.getWrittenBytes()).toEqual([0x00, 0x0a, 0xff]);
    });

    it('delivers each chunk in an array that is not reused', () => {
      subject.receiveBytes([0x00, 0xab]);
      subject.receiveBytes([0xff, 0x10]);
      expect(events).toEqual([
        ['data', Uint8Array.of(0x00, 0xab)],
        ['data', Uint8Array.of(0xff, 0x10)],
      ]);
    });

    it('changes the baud rate with setConfig', async () => {
      await serialPort.setConfig({ ...CONFIG, baudRate: 19200 });
      expect(subject.getBaudRate()).toBe(19200);
    });

    it('stays open at the old baud rate when the chip rejects the new one', async () => {
      subject.rejectBaudRate(14400);
      await expectTransportError(
        clock,
        serialPort.setConfig({ ...CONFIG, baudRate: 14400 }),
        'unsupportedConfig',
      );
      expect(subject.getBaudRate()).toBe(9600);
    });

    it('applies the config of a second open', async () => {
      await serialPort.open(deviceId, { ...CONFIG, baudRate: 115200 });
      expect(subject.getBaudRate()).toBe(115200);
    });

    it('rejects a failed write with writeFailed', async () => {
      subject.failWrite();
      await expectTransportError(clock, serialPort.write(Uint8Array.of(1)), 'writeFailed');
    });

    it('raises only detached, once, on an unplug', async () => {
      subject.unplugDevice();
      await clock.advanceTime(5000);
      expect(events).toEqual([['detached']]);
    });

    it('raises only error when a read fails on an attached device', async () => {
      subject.failRead();
      await clock.advanceTime(5000);
      expect(events).toEqual([['error', expect.objectContaining({ code: 'readFailed' })]]);
    });

    it.each(['unplugDevice', 'failRead'])('is closed after %s', async (fault) => {
      subject[fault]();
      await clock.advanceTime(5000);
      await expectTransportError(clock, serialPort.write(Uint8Array.of(1)), 'notOpen');
    });

    it('opens under the new device ID after a replug', async () => {
      subject.unplugDevice();
      subject.replugDevice();
      const [device] = await serialPort.listDevices();
      await serialPort.open(device.deviceId, { ...CONFIG, baudRate: 19200 });
      await clock.advanceTime(5000);
      expect(subject.getBaudRate()).toBe(19200);
    });

    it('raises no port event after close', async () => {
      await serialPort.close();
      subject.receiveBytes([1]);
      subject.unplugDevice();
      await clock.advanceTime(5000);
      expect(events).toEqual([]);
    });
  });
});
