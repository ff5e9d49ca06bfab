import { screen } from '@testing-library/react-native';

import { buildProfile } from '../helpers/data/profiles';
import {
  connectUsbAdapter,
  openTab,
  pressControl,
  pressControls,
  renderApp,
  runAction,
} from '../helpers/screens/app';
import { startMonitor } from '../helpers/screens/monitor';
import { readSavedData } from '../helpers/services/storage';

const EMPTY_TEXT = 'No profiles yet — create one to monitor registers';
const boiler = buildProfile([0, 1]);

it('duplicates a profile under a new name', async () => {
  await renderApp({ profiles: [boiler] });
  await openTab('Profiles');
  await pressControl('Duplicate Boiler');
  expect(screen.getByText('Boiler (2)')).toBeVisible();
  expect(screen.getAllByText('2 registers')).toHaveLength(2);
});

it('shows a profile as paused while its recording waits for the adapter', async () => {
  const { serialPort } = await startMonitor(boiler);
  await pressControls('Record', 'Start recording', 'Back');
  expect(screen.getByText('Polling')).toBeVisible();

  await runAction(() => serialPort.unplugAdapter());

  expect(screen.queryByText('Polling')).toBeNull();
  expect(screen.getByText('Paused')).toBeVisible();
});

describe('the confirmation of a deletion', () => {
  beforeEach(async () => {
    await renderApp({ profiles: [boiler] });
    await pressControls('Profiles tab', 'Delete Boiler');
  });

  it('keeps the profile on Cancel', async () => {
    await pressControl('Cancel');

    expect(screen.getByText('Boiler')).toBeVisible();
    expect(screen.queryByText(EMPTY_TEXT)).toBeNull();
  });

  it('deletes the profile on Delete', async () => {
    await pressControl('Delete');

    expect(screen.getByText(EMPTY_TEXT)).toBeVisible();
  });
});

it('marks the profile that is being polled', async () => {
  await renderApp({ profiles: [boiler] });
  await connectUsbAdapter();
  await openTab('Profiles');
  expect(screen.queryByText('Polling')).toBeNull();
  await pressControl('Monitor Boiler');
  await pressControl(/^Start/);
  await pressControl('Back');
  expect(screen.getByText('Polling')).toBeVisible();
});

it('moves a profile in the list', async () => {
  const profiles = ['Boiler', 'Chiller', 'Pump'].map((name) => ({ ...boiler, id: name, name }));
  const platform = await renderApp({ profiles });
  await openTab('Profiles');

  await pressControl('More for Pump');
  await pressControl('Move to the top');

  const savedProfiles = await readSavedData(platform, 'profiles');
  expect(savedProfiles.map(({ name }) => name)).toEqual(['Pump', 'Boiler', 'Chiller']);
});
