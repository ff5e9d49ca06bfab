import { CH340 } from '../../../test/native/UsbSerialModuleDouble';
import { UsbDeviceTracker } from './UsbDeviceTracker';

/** Lists CH340 adapters with each array of device IDs in turn, then searches for the first adapter. */
async function findFirstAdapter(...deviceIdLists: string[][]) {
  const listDevices = jest.fn();
  const tracker = new UsbDeviceTracker({ listDevices, on: jest.fn() });
  let firstAdapter;
  for (const deviceIds of deviceIdLists) {
    listDevices.mockResolvedValue(
      deviceIds.map((deviceId) => ({ ...CH340, portIndex: 0, deviceId })),
    );
    await tracker.refreshDevices();
    firstAdapter ??= tracker.getState()[0];
  }
  return tracker.findDevice(firstAdapter);
}

it('finds an adapter that stayed attached beside another', async () => {
  expect(await findFirstAdapter(['3', '4'], ['3'], ['3', '5'])).toMatchObject({
    device: { deviceId: '3' },
  });
});

it('finds the only adapter under a reused device ID', async () => {
  expect(await findFirstAdapter(['2'], [], ['2'])).toMatchObject({ device: { deviceId: '2' } });
});

it.each([[['3']], [['4']], [['3', '4']]])(
  'does not choose among the reused device IDs %j after both adapters were detached',
  async (deviceIds) => {
    expect(await findFirstAdapter(['3', '4'], [], deviceIds)).toEqual({
      errorCode: 'severalDevices',
    });
  },
);

it('does not choose after a hub has detached the other adapter first', async () => {
  expect(await findFirstAdapter(['3', '4'], ['3'], [], ['5'])).toEqual({
    errorCode: 'severalDevices',
  });
});
