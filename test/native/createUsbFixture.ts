import { FakeAppLifecycle } from '../../dev/fakes/FakeAppLifecycle';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { PhoneClock } from '../../dev/fakes/PhoneClock';
import { NativeSerialPort } from '../../src/platform/native/NativeSerialPort';
import { CH340, UsbSerialModuleDouble } from './UsbSerialModuleDouble';

/** Returns the real adapter over a double that has a CH340 attached as device 1002. */
export function createUsbFixture() {
  const clock = new FakeClock();
  const lifecycle = new FakeAppLifecycle();
  const usb = new UsbSerialModuleDouble();
  usb.attachDevice(CH340);
  const phoneClock = new PhoneClock(clock, lifecycle);
  const serialPort = new NativeSerialPort(usb.nativeModule, usb.eventSource, lifecycle, phoneClock);
  return { clock, lifecycle, usb, serialPort };
}
