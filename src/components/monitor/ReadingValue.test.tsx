import { render, screen } from '@testing-library/react-native';

import { ReadingValue } from './ReadingValue';

function renderChange(oldText, newText) {
  render(<ReadingValue text={oldText} unit="W" color="accent" />);
  screen.rerender(<ReadingValue text={newText} unit="W" color="accent" />);
  return screen.getByText(newText);
}

it('reduces the font size of a value that is wider than the card', () => {
  expect(renderChange('981.25', '3281.25')).toHaveStyle({ fontSize: 21 });
});

it('keeps the font size when a value has fewer decimals than the previous one', () => {
  expect(renderChange('3281.25', '3281')).toHaveStyle({ fontSize: 21 });
});

it('restores the maximum font size after a much longer value', () => {
  expect(renderChange('-1.234567e-38', '25.3')).toHaveStyle({ fontSize: 32 });
});
