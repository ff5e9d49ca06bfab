import { openBus } from '../../dev/headless/openBus';
import { describeEntryOutcome, describeEntryRequest } from '../../src/models/discovery/trafficText';
import { Sniffer } from '../../src/services/discovery/sniffer/Sniffer';
import { addCleanupStep, runCleanupSteps } from './cleanup';
import { runMbpoll, startPymodbusSlave, startSocatPair } from './processes';

afterEach(runCleanupSteps);

async function startTappedBus() {
  const tap = await startSocatPair();
  addCleanupStep(tap.stopPair);
  const bus = await startSocatPair(tap.slavePath);
  addCleanupStep(bus.stopPair);
  addCleanupStep(await startPymodbusSlave(bus.slavePath));
  const services = await openBus(tap.masterPath, 9600);
  addCleanupStep(() => services.connection.disconnect());
  const sniffer = new Sniffer(services);
  await sniffer.start();
  return { sniffer, masterPath: bus.masterPath };
}

it('pairs every exchange between mbpoll and pymodbus', async () => {
  const exchanges: [string, number[], string][] = [
    ['-t 4 -r 0 -c 2', [], 'Slave 1, read 2 holding registers at 0 | Slave 1, values 253, 65411'],
    ['-t 3 -r 2', [], 'Slave 1, read 1 input register at 2 | Slave 1, value 65535'],
    ['-t 0 -r 0 -c 3', [], 'Slave 1, read 3 coils at 0 | Slave 1, values ON, OFF, ON'],
    ['-t 1 -r 0 -c 2', [], 'Slave 1, read 2 discrete inputs at 0 | Slave 1, values OFF, ON'],
    ['-t 0 -r 20', [1], 'Slave 1, write 1 coil at 20: ON | Slave 1, write confirmed'],
    ['-t 0 -r 21', [0, 1], 'Slave 1, write 2 coils at 21: OFF, ON | Slave 1, write confirmed'],
    ['-t 4 -r 50', [7], 'Slave 1, write 1 holding register at 50: 7 | Slave 1, write confirmed'],
    [
      '-t 4 -r 51',
      [8, 9],
      'Slave 1, write 2 holding registers at 51: 8, 9 | Slave 1, write confirmed',
    ],
    [
      '-t 4 -r 500',
      [],
      'Slave 1, read 1 holding register at 500 | Slave 1, Exception 02, illegal data address',
    ],
    ['-a 9 -t 4 -r 0', [], 'Slave 9, read 1 holding register at 0 | No response'],
    [
      '-t 4 -r 50 -c 125',
      [],
      'Slave 1, read 125 holding registers at 50 | Slave 1, values 7, 8, 9, 0, 0, 0, 0, 0 and 117 more',
    ],
  ];
  const { sniffer, masterPath } = await startTappedBus();
  const allEntriesLogged = new Promise<void>((resolve) => {
    sniffer.subscribe(() => sniffer.getState().entries.length >= exchanges.length && resolve());
  });

  for (const [options, values] of exchanges) {
    await runMbpoll(masterPath, options, values);
  }
  await allEntriesLogged;

  expect(
    sniffer
      .getState()
      .entries.map(
        (entry) => `${describeEntryRequest(entry, 'zeroBased')} | ${describeEntryOutcome(entry)}`,
      ),
  ).toEqual(exchanges.map(([, , expected]) => expected));
});
