import { getDefaultControlLines, getUsbDeviceKey, getUsbDeviceName } from './usbDevice';

const CH340 = {
  deviceId: '1002:0',
  vendorId: 0x1a86,
  productId: 0x7523,
  portIndex: 0,
  portCount: 1,
  driverName: 'Ch34xSerialDriver',
};

it('keys a device by vendor, product and port', () => {
  expect(getUsbDeviceKey(CH340)).toBe('usb:1A86:7523:0');
});

it.each([
  ['CH340', {}],
  ['FTDI FT2232 port 2', { vendorId: 0x0403, productId: 0x6010, portIndex: 1, portCount: 2 }],
  ['PL2303', { vendorId: 0x067b, productId: 0x23a3, driverName: 'ProlificSerialDriver' }],
])('identifies the chip %s', (expected, fields) => {
  expect(getUsbDeviceName({ ...CH340, ...fields })).toBe(expected);
});

it.each([
  ['a bridge chip', false, {}],
  ['a CDC bridge chip', false, { productId: 0x55d4, driverName: 'CdcAcmSerialDriver' }],
  ['a Pico', true, { vendorId: 0x2e8a, productId: 0x000a, driverName: 'CdcAcmSerialDriver' }],
])('sets DTR and RTS of %s to %s', (_name, isAsserted, fields) => {
  expect(getDefaultControlLines({ ...CH340, ...fields })).toEqual({
    dtr: isAsserted,
    rts: isAsserted,
  });
});
