import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  connectUsbAdapter,
  enterText,
  openTab,
  pressControl,
  renderApp,
} from '../helpers/screens/app';

it('check 10: two steps with a 500 ms delay show as two TX lines 500 ms apart', async () => {
  const { fakeClock } = await renderApp();
  await connectUsbAdapter();
  await openTab('Quick');
  await pressControl('Add quick message');
  await enterText('Name', 'Wake up');
  await enterText('Payload', 'A1');
  await enterText('Delay after', '500');
  await pressControl('Add step');
  await enterText('Payload', 'B2');
  await pressControl('Save');
  fakeClock.setEpochMs(new Date(2027, 0, 7, 12, 0, 0).getTime());

  await pressControl('Send Wake up');
  await openTab('Terminal');
  await advanceTime(1000);

  expect(screen.getByText('12:00:00.000 → TX A1')).toBeVisible();
  expect(screen.getByText('12:00:00.500 → TX B2')).toBeVisible();
});
