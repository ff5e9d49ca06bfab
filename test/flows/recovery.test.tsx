import { screen } from '@testing-library/react-native';

import { connectUsbAdapter, pressControl, renderApp } from '../helpers/screens/app';

jest.mock('../../src/screens/AboutScreen', () => ({
  AboutScreen: () => {
    throw new Error('injected render error');
  },
}));

it('recovers from a render error with the connection and the saved data intact', async () => {
  await renderApp();
  await connectUsbAdapter();
  await pressControl('Settings');
  await pressControl('Keep screen awake');
  // React reports the error that the boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});

  await pressControl('About Twinlead');
  await pressControl('Back to the app');
  await pressControl('Settings');

  expect(screen.getByText('Connected · USB CH340 · 9600 8N1')).toBeVisible();
  expect(screen.getByRole('switch', { name: 'Keep screen awake' })).toBeChecked();
});
