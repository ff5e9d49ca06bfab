import { createUsbFixture } from '../../../test/native/createUsbFixture';
import { recordEvents } from '../../../test/native/recordEvents';
import { CH340 } from '../../../test/native/UsbSerialModuleDouble';
import { DEFAULT_SERIAL_CONFIG as CONFIG } from '../../models/schema/serialConfig';

const FT2232 = {
  vendorId: 0x0403,
  productId: 0x6010,
  productName: 'Dual RS232',
  driverName: 'FtdiSerialDriver',
  portCount: 2,
};
const KEYBOARD = {
  vendorId: 0x046d,
  productId: 0xc31c,
  productName: null,
  driverName: null,
  portCount: 0,
};

let clock, lifecycle, usb, serialPort, events;

beforeEach(() => {
  ({ clock, lifecycle, usb, serialPort } = createUsbFixture());
  events = recordEvents(serialPort, ['data', 'detached', 'error']);
});

describe('devices', () => {
  it('lists each port of a chip, and an unsupported device once', async () => {
    usb.attachDevice(FT2232);
    usb.attachDevice(KEYBOARD);
    const deviceIds = (await serialPort.listDevices()).map(({ deviceId }) => deviceId);
    expect(deviceIds).toEqual(['1002:0', '1003:0', '1003:1', '1004:0']);
  });

  it('opens the second port of a chip', async () => {
    usb.attachDevice(FT2232);
    await serialPort.open('1003:1', CONFIG);
    expect(usb.openPorts.get(1003).portIndex).toBe(1);
  });

  it('rejects a device with no driver', async () => {
    usb.attachDevice(KEYBOARD);
    await expect(serialPort.open('1003:0', CONFIG)).rejects.toMatchObject({
      code: 'unsupportedDevice',
    });
  });

  describe('after a second device is opened', () => {
    beforeEach(async () => {
      usb.attachDevice(CH340);
      await serialPort.open('1002:0', CONFIG);
      await serialPort.open('1003:0', CONFIG);
    });

    it('has closed the first device', () => {
      expect([...usb.openPorts.keys()]).toEqual([1003]);
    });

    it('ignores data from the first device', () => {
      usb.receiveBytes(1002, [1]);
      expect(events).toEqual([]);
    });
  });

  it('leaves only the port of the later of two overlapping calls open', async () => {
    const results = await Promise.allSettled([
      serialPort.open('1002:0', CONFIG),
      serialPort.open('1002:0', { ...CONFIG, baudRate: 19200 }),
    ]);
    expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
    expect(usb.openPorts.get(1002).baudRate).toBe(19200);
  });
});

describe('parameters', () => {
  it.each([
    ['none', 0],
    ['odd', 1],
    ['even', 2],
  ])('passes parity %s as %i', async (parity, nativeParity) => {
    await serialPort.open('1002:0', { baudRate: 4800, dataBits: 7, parity, stopBits: 2 });
    expect(usb.openPorts.get(1002)).toMatchObject({
      baudRate: 4800,
      dataBits: 7,
      stopBits: 2,
      parity: nativeParity,
    });
  });

  it('adds the wire time at the current config to the write timeout', async () => {
    await serialPort.open('1002:0', CONFIG);
    await serialPort.setConfig({ baudRate: 1200, dataBits: 8, parity: 'even', stopBits: 1 });
    await serialPort.write(new Uint8Array(255));
    expect(usb.sends[0].timeoutMs).toBe(3338);
  });

  it('keeps the previous baud rate if the driver rejects the data bits', async () => {
    usb.unsupportedDataBits = [7];
    await serialPort.open('1002:0', CONFIG);
    await expect(
      serialPort.setConfig({ ...CONFIG, baudRate: 19200, dataBits: 7 }),
    ).rejects.toMatchObject({ code: 'unsupportedConfig' });
    expect(usb.openPorts.get(1002).baudRate).toBe(9600);
  });

  it('asserts DTR before RTS and deasserts it after RTS', async () => {
    await serialPort.open('1002:0', CONFIG);
    await serialPort.setControlLines({ dtr: true, rts: true });
    await serialPort.setControlLines({ dtr: false, rts: false });
    expect(usb.controlLineHistory).toEqual([
      { dtr: true, rts: false },
      { dtr: true, rts: true },
      { dtr: true, rts: false },
      { dtr: false, rts: false },
    ]);
  });
});

describe('while the permission dialog is open', () => {
  let pendingOpen;

  beforeEach(async () => {
    usb.permissionAnswer = null;
    pendingOpen = serialPort.open('1002:0', CONFIG);
    await clock.advanceTime(0);
    lifecycle.enterBackground();
    await clock.advanceTime(60_000);
  });

  it('opens on the broadcast of a grant, while timers are stopped', async () => {
    usb.answerDialog(true);
    await pendingOpen;
    expect(usb.openPorts.has(1002)).toBe(true);
  });

  it('rejects on the broadcast of a denial, while timers are stopped', async () => {
    usb.answerDialog(false);
    await expect(pendingOpen).rejects.toMatchObject({ code: 'usbPermissionDenied' });
  });

  it('opens when Android records the grant after resuming the app', async () => {
    lifecycle.enterForeground();
    await clock.advanceTime(400);
    usb.answerDialog(true);
    await pendingOpen;
    expect(usb.openPorts.has(1002)).toBe(true);
    expect(clock.getPendingTimerCount()).toBe(0);
  });

  it('opens after the return to the foreground if the broadcast of a grant is lost', async () => {
    usb.answerDialog(true, { isBroadcastLost: true });
    lifecycle.enterForeground();
    await clock.runUntilSettled(pendingOpen);
    expect(usb.openPorts.has(1002)).toBe(true);
  });

  it('rejects after the return to the foreground if the broadcast of a denial is lost', async () => {
    usb.answerDialog(false, { isBroadcastLost: true });
    lifecycle.enterForeground();
    await expect(clock.runUntilSettled(pendingOpen)).rejects.toMatchObject({
      code: 'usbPermissionDenied',
    });
  });

  it('rejects with deviceNotFound when an unplug dismisses the dialog', async () => {
    usb.detachDevice(1002);
    usb.answerDialog(false);
    await expect(pendingOpen).rejects.toMatchObject({ code: 'deviceNotFound' });
  });

  it('does not open the port on a grant that follows close', async () => {
    void serialPort.close();
    usb.answerDialog(true);
    await expect(pendingOpen).rejects.toMatchObject({ code: 'openFailed' });
    expect(usb.openPorts.size).toBe(0);
  });

  it('does not prompt again after a grant', async () => {
    usb.answerDialog(true);
    await pendingOpen;
    await serialPort.open('1002:0', CONFIG);
    expect(usb.dialogCount).toBe(1);
  });
});

describe('an unplug', () => {
  beforeEach(() => serialPort.open('1002:0', CONFIG));

  it('is reported as detached when the read fails while Android still lists the device', async () => {
    usb.failRead(1002);
    await clock.advanceTime(300);
    usb.detachDevice(1002);
    await clock.advanceTime(5000);
    expect(events).toEqual([['detached']]);
  });

  it('is reported once when the broadcast precedes the read failure', async () => {
    usb.detachDevice(1002);
    usb.failRead(1002);
    await clock.advanceTime(5000);
    expect(events).toEqual([['detached']]);
  });

  it('is reported in the background, leaving no timer', async () => {
    lifecycle.enterBackground();
    usb.failRead(1002);
    usb.detachDevice(1002);
    await clock.advanceTime(0);
    expect(events).toEqual([['detached']]);
    expect(clock.getPendingTimerCount()).toBe(0);
  });

  it('is reported before the write that it interrupts rejects', async () => {
    usb.isSendFailing = true;
    const write = serialPort.write(Uint8Array.of(1)).catch(({ code }) => events.push([code]));
    await clock.advanceTime(300);
    usb.detachDevice(1002);
    await write;
    expect(events).toEqual([['detached'], ['writeFailed']]);
  });

  it('of another device leaves the port open', async () => {
    usb.detachDevice(usb.attachDevice(KEYBOARD));
    await clock.advanceTime(5000);
    expect(events).toEqual([]);
    expect(usb.openPorts.has(1002)).toBe(true);
  });
});
