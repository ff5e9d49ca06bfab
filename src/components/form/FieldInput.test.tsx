import { render, screen } from '@testing-library/react-native';

import { FieldInput } from './FieldInput';

it('mounts a new native input when its keyboard type changes', () => {
  render(<FieldInput label="Value" keyboardType="visible-password" />);
  const firstInput = screen.getByLabelText('Value');

  screen.rerender(<FieldInput label="Value" keyboardType="numeric" />);

  expect(screen.getByLabelText('Value') === firstInput).toBe(false);
});

it('stays left-aligned, so that a drag on it scrolls the form', () => {
  render(<FieldInput label="Value" style={{ textAlign: 'center' }} />);

  expect(screen.getByLabelText('Value')).toHaveStyle({ textAlign: 'left' });
});
