import { READ_REQUEST } from '../../../test/helpers/data/requests';
import { playTraffic, startListening } from '../../../test/helpers/services/listening';
import { startMonitorServices } from '../../../test/helpers/services/monitoring';
import { createSequence } from '../../../test/helpers/services/polling';
import { getBusConfig } from '../../models/connection/connectionState';
import { renderReport } from '../../models/report/renderReport';
import { EMPTY_REPORT_FORM } from '../../models/report/report';
import { captureReport } from './captureReport';
import { ReportReader } from './ReportReader';

const PRESSURE = { label: 'Pressure', unit: 'bar', alarmLow: 2, alarmHigh: 6 };

function getResult(services) {
  const [{ outcome, reason }] = captureReport(services, services.profile).checks;
  return [outcome, reason];
}

function renderHtml(services, form = EMPTY_REPORT_FORM) {
  return renderReport(captureReport(services, services.profile), form, 'zeroBased');
}

it.each([
  ['inside its limits', PRESSURE, 4, ['pass', null]],
  ['above its limits', PRESSURE, 7, ['fail', 'High']],
  ['below its limits', PRESSURE, 1, ['fail', 'Low']],
  ['that is NaN', { ...PRESSURE, dataType: 'float32' }, [0x7fc0, 0], ['fail', 'Not a number']],
  ['that is infinite', { dataType: 'float32', alarmLow: 207 }, [0x7f80, 0], ['fail', 'Infinite']],
  [
    'that is a sentinel',
    { dataType: 'int32', alarmHigh: 80, sentinelLabels: { '-2147483648': 'No sensor' } },
    [0x8000, 0],
    ['fail', 'No sensor'],
  ],
  ['without limits', {}, 4, ['read', null]],
])('classifies a live reading %s', async (_name, register, words, expectedResult) => {
  const services = await startMonitorServices([register]);
  await services.pollWords(words);
  expect(getResult(services)).toEqual(expectedResult);
});

describe('a failed reading after a good one', () => {
  let services;

  beforeEach(async () => {
    services = await startMonitorServices([PRESSURE]);
    await services.pollWords(4);
    services.slaves[0].isSilent = true;
    await services.pollWords(4);
  });

  it('fails its check', () => {
    expect(getResult(services)).toEqual(['fail', 'No response']);
  });

  it('is rendered without the last good value', () => {
    expect(renderHtml(services)).not.toContain('4 bar');
  });
});

it.each([
  ['a stop', ({ poller }) => poller.stop()],
  ['a pause', ({ lifecycle }) => lifecycle.enterBackground()],
  [
    '6 s in which another sender has blocked the bus',
    ({ platform, requestQueue }) => {
      void requestQueue.send({ ...READ_REQUEST, slaveId: 9 }, { timeoutMs: 7000 });
      return platform.fakeClock.advanceTime(6000);
    },
  ],
])('does not pass a reading after %s', async (_name, interrupt) => {
  const services = await startMonitorServices([PRESSURE]);
  await services.pollWords(4);
  await interrupt(services);
  expect(getResult(services)).toEqual(['unchecked', 'Not live']);
});

it.each([
  ['a disconnection', ({ connection }) => connection.disconnect()],
  ['Listen has taken the bus', ({ sniffer }) => sniffer.start()],
])('does not report its own reading as passed after %s', async (_name, interrupt) => {
  const services = await startMonitorServices([PRESSURE]);
  const { platform, profile } = services;
  const reader = new ReportReader(services);
  await services.pollWords(4);
  await platform.fakeClock.runUntilSettled(reader.readRegisters(profile, profile.registers));

  await platform.fakeClock.runUntilSettled(interrupt(services));

  const { checks } = captureReport(services, profile, undefined, reader.getState().lastRead);
  expect(checks).toMatchObject([{ outcome: 'unchecked', reason: 'Not live' }]);
});

it('does not pass its own reading after a newer polled reading outside the limits has expired', async () => {
  const services = await startMonitorServices([PRESSURE]);
  const { platform, poller, profile } = services;
  const reader = new ReportReader(services);
  await services.pollWords(4);
  await platform.fakeClock.runUntilSettled(reader.readRegisters(profile, profile.registers));
  await services.pollWords(7);

  poller.stop();

  const { checks } = captureReport(services, profile, undefined, reader.getState().lastRead);
  expect(checks).toMatchObject([{ outcome: 'fail', reason: 'High' }]);
});

describe('after a disconnection', () => {
  let services;
  let reader;

  function runUntilSettled(promise) {
    return services.platform.fakeClock.runUntilSettled(promise);
  }

  function setBaudRate(baudRate) {
    const { connection } = services;
    return runUntilSettled(
      connection.setConfig({ ...getBusConfig(connection.getState()), baudRate }),
    );
  }

  function readForReport() {
    return runUntilSettled(reader.readRegisters(services.profile, services.profile.registers));
  }

  async function captureOfflineReport() {
    await runUntilSettled(services.connection.disconnect());
    return captureReport(services, services.profile, undefined, reader.getState().lastRead);
  }

  beforeEach(async () => {
    services = await startMonitorServices([PRESSURE]);
    reader = new ReportReader(services);
    await services.pollWords(4);
  });

  it('reports the serial settings of polled readings that are newer than its own', async () => {
    await readForReport();
    await setBaudRate(19200);
    await services.pollWords(4);

    expect((await captureOfflineReport()).link.serialConfig.baudRate).toBe(19200);
  });

  it('reports the serial settings of its own readings if they are the newest', async () => {
    services.poller.stop();
    await setBaudRate(19200);
    await readForReport();

    expect((await captureOfflineReport()).link.serialConfig.baudRate).toBe(19200);
  });
});

it('does not pass the old value after a write whose read-back is lost', async () => {
  const services = await startMonitorServices([{ ...PRESSURE, isWritable: true }], {
    pollMs: 60000,
  });
  const { platform, profile, registerWriter, requestQueue, slaves } = services;
  await services.pollWords(4);
  requestQueue.on('result', () => (slaves[0].isSilent = true));

  await platform.fakeClock.runUntilSettled(
    registerWriter.writeRegister(profile, profile.registers[0], '9'),
  );

  expect(getResult(services)[0]).not.toBe('pass');
});

it('does not fail a register whose response the listener cannot attribute', async () => {
  const services = await startListening([PRESSURE]);
  await services.startListener();

  const [otherRead, ownRead] = ['01 03 00 01 00 01', '01 03 00 00 00 01'];
  await playTraffic(services.platform, [otherRead, 500, ownRead, '01 03 02 00 04', 500]);

  expect(getResult(services)).toEqual(['unchecked', 'Ambiguous response']);
});

it('passes a read-once reading regardless of its age', async () => {
  const services = await startMonitorServices([{ ...PRESSURE, readMode: 'once' }, 5]);
  await services.pollWords(4);
  await services.platform.fakeClock.advanceTime(30000);
  expect(getResult(services)).toEqual(['pass', null]);
});

it('includes nothing from the polling of another profile', async () => {
  const services = await startMonitorServices([PRESSURE]);
  await services.pollWords(4);
  expect(captureReport(services, { ...services.profile, id: 'copy' })).toMatchObject({
    link: null,
    checks: [{ reason: 'Not read' }],
    statistics: { sentCount: 0 },
  });
});

it('does not report an absence of events after polling has stopped', async () => {
  const services = await startMonitorServices([PRESSURE]);
  await services.pollWords(4);
  services.poller.stop();

  expect(renderHtml(services)).toContain('No events in the latest polling session.');
});

it('escapes HTML in the profile and the form', async () => {
  const text = '<img src=x>';
  const services = await startMonitorServices([{ label: '<b>', unit: text, alarmLow: 1 }], {
    name: text,
  });
  await services.pollWords(4);

  const html = renderHtml(services, {
    site: text,
    technician: text,
    notesByProfileId: { [services.profile.id]: text },
  });

  expect(html).toContain('>&lt;b&gt;</td>');
  expect(html).not.toMatch(/<img|src=|href=|url\(/);
});

it('escapes HTML in the failures, the writes and the events', async () => {
  const text = '<img src=x>';
  const services = await startMonitorServices([
    { label: text, unit: text, alarmHigh: 1, isWritable: true },
  ]);
  const { platform, profile, registerWriter, pollWords } = services;
  await pollWords(4);
  await platform.fakeClock.runUntilSettled(
    registerWriter.writeRegister(profile, profile.registers[0], '5'),
  );
  await pollWords(5);

  const html = renderHtml(services);

  expect(html).toContain('<div class="written">');
  expect(html).toContain('too high');
  expect(html).not.toContain('<img');
});

it('escapes HTML in a group title', async () => {
  const services = await startMonitorServices(
    createSequence(60).map((address) => ({ address, group: address < 30 ? '<b>' : 'Plant' })),
  );

  expect(renderHtml(services)).toContain('>&lt;b&gt;</td>');
});
