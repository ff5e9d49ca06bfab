import {
  advanceTime,
  connectUsbAdapter,
  pressControl,
  pressControls,
  renderApp,
} from '../helpers/screens/app';
import { PROFILE, SEQUENCE } from '../stress/stressContext';

it.each([
  ['Repeat', ['Modbus tab', 'Repeat', 'Start']],
  ['a sequence', ['Quick tab', 'Send Sequence']],
  ['polling', ['Profiles tab', 'Monitor Boiler', 'Start polling']],
  ['a register scan', ['Modbus tab', 'Scan registers', 'Start']],
])('keeps the screen on only while %s runs', async (_title, names) => {
  const { display } = await renderApp({ profiles: [PROFILE], quickMessages: [SEQUENCE] });
  await connectUsbAdapter();

  await pressControls(...names);
  await advanceTime(200);
  expect(display.isKeptAwake()).toBe(true);

  await pressControl(/^Stop( Sequence| polling)?$/);
  await advanceTime(2000);
  expect(display.isKeptAwake()).toBe(false);
});
