import { render } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { Portal } from 'react-native-paper';

import { AppDialog } from './AppDialog';

it('dismisses the keyboard when it opens, and not when it renders again', () => {
  jest.useFakeTimers();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  const { rerender } = render(<AppDialog title="First" onDismiss={jest.fn()} />, {
    wrapper: Portal.Host,
  });
  rerender(<AppDialog title="Second" onDismiss={jest.fn()} />);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
