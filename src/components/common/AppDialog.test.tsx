import { render } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { Portal } from 'react-native-paper';

import { createFakePlatform } from '../../../dev/fakes/createFakePlatform';
import { ServicesContext } from '../../context/ServicesContext';
import { createServices } from '../../services/createServices';
import { AppDialog } from './AppDialog';

const services = createServices(createFakePlatform());

function Providers({ children }) {
  return (
    <ServicesContext value={services}>
      <Portal.Host>{children}</Portal.Host>
    </ServicesContext>
  );
}

it('dismisses the keyboard when it opens, and not when it renders again', () => {
  jest.useFakeTimers();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  const { rerender } = render(<AppDialog title="First" onDismiss={jest.fn()} />, {
    wrapper: Providers,
  });
  rerender(<AppDialog title="Second" onDismiss={jest.fn()} />);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
