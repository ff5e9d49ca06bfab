import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, connectUsbAdapter, renderApp, runAction } from './app';

export async function receiveText({ serialPort }, text: string) {
  await runAction(() => serialPort.receiveBytes(new TextEncoder().encode(text)));
  await advanceTime(100);
}

export function scrollLog(offset: number) {
  const nativeEvent = {
    contentOffset: { x: 0, y: offset },
    contentSize: { width: 400, height: 2000 },
    layoutMeasurement: { width: 400, height: 600 },
  };
  return runAction(() => fireEvent.scroll(screen.getByLabelText('Log'), { nativeEvent }));
}

/** Opens a connected Terminal whose log holds the line "first", and is limited to 100 lines. */
export async function openTerminalLog() {
  const platform = await renderApp({ settings: { logLimit: 100 } });
  await connectUsbAdapter();
  await receiveText(platform, 'first\n');
  return platform;
}
