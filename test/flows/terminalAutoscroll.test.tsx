import { screen } from '@testing-library/react-native';

import { advanceTime, enterText, pressControl, selectOption } from '../helpers/screens/app';
import { openTerminalLog, receiveText, scrollLog } from '../helpers/screens/terminal';

let platform;

beforeEach(async () => {
  platform = await openTerminalLog();
});

it('pauses autoscroll after a scroll, until Newest is tapped', async () => {
  await scrollLog(200);
  await receiveText(platform, 'second\n');
  expect(screen.queryByText(/second/)).toBeNull();

  await pressControl('Go to newest');

  expect(screen.getByText(/second/)).toBeVisible();
});

it('adds no rows after Pause autoscroll', async () => {
  await pressControl('Pause autoscroll');

  await receiveText(platform, 'second\n');

  expect(screen.queryByText(/second/)).toBeNull();
});

it('resumes autoscroll when scrolled back to the newest row', async () => {
  await scrollLog(200);
  await receiveText(platform, 'second\n');

  await scrollLog(0);

  expect(screen.getByText(/second/)).toBeVisible();
});

it('filters the paused rows, even after the log limit has evicted them', async () => {
  await scrollLog(200);
  await receiveText(platform, 'flood\n'.repeat(500));

  await pressControl('Filter');
  await enterText('Filter by text or hex', 'FIRST');
  await scrollLog(0);

  expect(screen.getByText(/first/)).toBeVisible();
  expect(screen.queryByText(/flood|Connected to/)).toBeNull();
});

it('clears a paused log', async () => {
  await pressControl('Pause autoscroll');

  await pressControl('Terminal menu');
  await pressControl('Clear log');
  await pressControl('Clear');

  expect(screen.getByText('No traffic yet')).toBeVisible();
});

it('finds a line that was sent after the pause', async () => {
  await pressControl('Pause autoscroll');
  await enterText('Message', 'ping');
  await pressControl('Send');
  await advanceTime(200);

  await pressControl('Filter');
  await enterText('Filter by text or hex', 'ping');

  expect(screen.getByText(/→ TX ping/)).toBeVisible();
});

it('shows the first traffic of a log that was paused while empty', async () => {
  await selectOption('Terminal menu', 'Clear log');
  await pressControl('Clear');
  await pressControl('Pause autoscroll');

  await receiveText(platform, 'second\n');

  expect(screen.getByText(/second/)).toBeVisible();
});

it('counts the lines that have arrived since the pause', async () => {
  await pressControl('Pause autoscroll');

  await receiveText(platform, 'second\nthird\n');

  expect(screen.getByText('2 new')).toBeVisible();
});

describe('a line that was still arriving at the pause', () => {
  beforeEach(async () => {
    await receiveText(platform, 'Temp: 2');
    await pressControl('Pause autoscroll');
  });

  it('counts as new once it has grown', async () => {
    await receiveText(platform, '5.3\n');

    expect(screen.getByText('1 new')).toBeVisible();
  });

  it('does not count as new if it ends without more bytes', async () => {
    await advanceTime(1000);
    await receiveText(platform, 'second\n');

    expect(screen.getByText('1 new')).toBeVisible();
  });

  it('matches a filter for its later bytes', async () => {
    await receiveText(platform, '5.3\n');

    await pressControl('Filter');
    await enterText('Filter by text or hex', '25.3');

    expect(screen.getByText(/Temp: 25\.3/)).toBeVisible();
  });
});
