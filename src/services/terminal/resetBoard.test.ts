import { createFakePlatform } from '../../../dev/fakes/createFakePlatform';
import { createUsbFixture } from '../../../test/native/createUsbFixture';
import { DEFAULT_SERIAL_CONFIG } from '../../models/schema/serialConfig';
import { Connection } from '../connection/Connection';
import { resetBoard } from './resetBoard';

/** Returns every state of the lines since the port was opened. The real adapter sets one line at a time. */
async function recordReset(controlLines) {
  const { clock, lifecycle, usb, serialPort } = createUsbFixture();
  const connection = new Connection({ ...createFakePlatform(), serialPort });
  const [device] = await serialPort.listDevices();
  await connection.connectUsb(device, DEFAULT_SERIAL_CONFIG, controlLines);
  const startIndex = usb.controlLineHistory.length - 1;

  void resetBoard({ clock, lifecycle, connection });
  await clock.advanceTime(1000);

  return { history: usb.controlLineHistory, startIndex };
}

/** Follows table 33.3-2 of the ESP32-S3 Technical Reference Manual. */
function findBootMode(history) {
  let hasDownloadFlag = false;
  let bootMode = null;
  for (const { dtr, rts } of history) {
    if (!rts) {
      hasDownloadFlag = dtr;
    } else if (!dtr) {
      bootMode = hasDownloadFlag ? 'download' : 'flash';
    }
  }
  return bootMode;
}

describe.each([
  { dtr: false, rts: false },
  { dtr: true, rts: false },
  { dtr: true, rts: true },
])('from %j', (controlLines) => {
  it('boots an ESP32 with native USB from flash', async () => {
    const { history } = await recordReset(controlLines);

    expect(findBootMode(history)).toBe('flash');
  });

  it('asserts DTR once, which resets an Arduino', async () => {
    const { history, startIndex } = await recordReset(controlLines);

    const risingEdges = history.filter(
      ({ dtr }, index) => index > startIndex && dtr && !history[index - 1].dtr,
    );
    expect(risingEdges).toHaveLength(1);
  });
});
