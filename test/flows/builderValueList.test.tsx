import { screen } from '@testing-library/react-native';

import {
  enterText,
  getControl,
  pressControl,
  pressControls,
  rotateScreen,
  selectOption,
} from '../helpers/screens/app';
import { openConnectedBuilder, sendRequest } from '../helpers/screens/builder';

it('edits a pasted list of values row by row', async () => {
  await openConnectedBuilder();
  await selectOption('Function', '16 Write registers');

  await pressControl('Edit as text');
  await enterText('List of values', '10, 11\n12');
  await pressControl('Use 3 values');
  await pressControl('Remove Value 2');
  await pressControl('Add value');

  expect(screen.getByText(/^01 10 00 00 00 03 06 00 0A 00 0C 00 00 .. ..$/)).toBeVisible();
});

it('previews only the start of a long frame in landscape', async () => {
  await openConnectedBuilder();
  await selectOption('Function', '16 Write registers');
  await pressControl('Edit as text');
  await enterText('List of values', '1 2 3 4 5');
  await pressControl('Use 5 values');

  await rotateScreen();

  expect(screen.getByText(/^01 10 00 00 00 05 … .. ..$/)).toBeVisible();
  expect(getControl('Show the whole frame')).toBeVisible();
});

it('keeps the position of an empty value in Edit as text', async () => {
  await openConnectedBuilder();
  await selectOption('Function', '16 Write registers');
  await pressControls('Add value', 'Add value');
  await enterText('Value 2', '');

  await pressControl('Edit as text');

  expect(screen.getByLabelText('List of values')).toHaveDisplayValue('0; ; 0');
  expect(getControl(/^Use \d values$/)).toBeDisabled();
});

it('edits the last of 123 values on its own page', async () => {
  const { serialPort } = await openConnectedBuilder();
  await selectOption('Function', '16 Write registers');
  await pressControl('Edit as text');
  await enterText('List of values', '1 '.repeat(123));
  await pressControl('Use 123 values');

  await selectOption('Values shown', '121–123 of 123');
  await enterText('Value 123', '0xABCD');
  await sendRequest();

  expect(getControl('Add value')).toBeDisabled();
  expect(serialPort.writes.getHexStrings()[0]).toMatch(
    /^01 10 00 00 00 7B F6 (00 01 ){122}AB CD .. ..$/,
  );
});

it('disables Send while the list of coils has an empty cell', async () => {
  await openConnectedBuilder();
  await selectOption('Function', '15 Write coils');

  await enterText('Coils (1 or 0)', '1,,0');

  expect(screen.getByText(/^The list has an empty cell/)).toBeVisible();
  expect(getControl('Send')).toBeDisabled();
});
