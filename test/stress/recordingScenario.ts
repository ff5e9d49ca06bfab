import { array, constantFrom, integer, record } from 'fast-check';

import { SecondMaster } from '../../dev/simulator/SecondMaster';
import { createSimpleSlave } from '../../dev/simulator/simpleSlave';
import { isUnanswered } from '../../src/modbus/pdu/readResult';
import { DEFAULT_SERIAL_CONFIG } from '../../src/models/schema/serialConfig';
import { readRecordingSummary } from '../../src/services/recording/readRecording';
import { buildProfile } from '../helpers/data/profiles';
import { READ_REQUEST } from '../helpers/data/requests';
import { connectServices } from '../helpers/services/connection';
import { runUntilCycleEnd } from '../helpers/services/polling';

const SLAVE_IDS = [1, 2, 3];
const SLAVE_DEVICE_FAILURE = 0x04;
const SUSPENSION_MS = 90_000;

/** Does nothing soon after a miss, when the request queue could not attribute a single response. */
function missFromSecondRead(model, missCount) {
  if (model.requests.slice(-3).every(({ isFault }) => !isFault)) {
    Object.assign(model, { answerCount: 1, missCount });
  }
}

/** Changes the slave, so that its first response after the suspension ends or starts an event. */
function endSuspension(context, model) {
  const endMs = context.clock.getEpochMs();
  context.pauses.push({ startMs: endMs - SUSPENSION_MS, endMs });
  ACTIONS[model.missCount > 0 ? 'toggleSilence' : 'toggleAlarm'](context, model);
}

function editProfile({ savedData: { profiles } }, fields) {
  profiles.setState(profiles.getState().map((profile) => ({ ...profile, ...fields })));
}

/** Each takes the scenario's context and the model of one slave. */
const ACTIONS = {
  toggleSilence: (_context, model) => (model.missCount = model.missCount > 0 ? 0 : Infinity),
  missOneRequest: (_context, model) => (model.missCount = 1),
  missTwoRequests: (_context, model) => (model.missCount = 2),
  missSecondReadTwice: (_context, model) => missFromSecondRead(model, 2),
  startSilenceAtSecondRead: (_context, model) => missFromSecondRead(model, Infinity),
  toggleAlarm: (_context, model) => (model.isInAlarm = !model.isInAlarm),
  answerWithExceptions: (_context, model) => (model.exceptionCount = 5),
  renameProfile: (context) => editProfile(context, { name: 'Chiller' }),
  changeRequestGap: (context) => editProfile(context, { requestGapMs: 20 }),
  changeBaudRate: ({ platform, connection }) =>
    platform.fakeClock.runUntilSettled(
      connection
        .setConfig({ ...DEFAULT_SERIAL_CONFIG, baudRate: 19200 })
        .then(() => connection.setConfig(DEFAULT_SERIAL_CONFIG)),
    ),
  async restartRecording({ platform: { fakeClock, lifecycle }, recorder }) {
    lifecycle.enterForeground();
    recorder.stop();
    await fakeClock.advanceTime(1000);
    recorder.start('zeroBased');
    await fakeClock.advanceTime(0);
    lifecycle.enterBackground();
  },
  async unplugAndReconnect({ platform, connection }) {
    platform.serialPort.unplugAdapter();
    await platform.fakeClock.advanceTime(20_000);
    platform.serialPort.replugAdapter();
    platform.lifecycle.enterForeground();
    await platform.fakeClock.runUntilSettled(connection.reconnect());
    platform.lifecycle.enterBackground();
  },
  /** Android's monotonic time stops while the phone sleeps. */
  suspendPhone(context, model) {
    context.platform.fakeClock.setEpochMs(context.clock.getEpochMs() + SUSPENSION_MS);
    endSuspension(context, model);
  },
  async suspendTimers(context, model) {
    const { fakeClock, foregroundService, lifecycle } = context.platform;
    const { notification } = foregroundService;
    foregroundService.killService();
    await fakeClock.advanceTime(SUSPENSION_MS);
    endSuspension(context, model);
    foregroundService.notification = notification;
    lifecycle.enterForeground();
    lifecycle.enterBackground();
  },
  async runOtherMaster({ platform: { fakeClock, bus }, models, readingFeed, requestQueue }) {
    // A collision can destroy a response that the slave has sent.
    const unsubscribe = requestQueue.on('result', ({ slaveId }, result) => {
      if (isUnanswered(result)) {
        models[slaveId - 1].requests.at(-1).isFault = true;
      }
    });
    const requests = [{ ...READ_REQUEST, slaveId: 37 }];
    const master = new SecondMaster(fakeClock, bus, DEFAULT_SERIAL_CONFIG, requests);
    master.startPolling();
    await fakeClock.advanceTime(10_000);
    master.stopPolling();
    unsubscribe();
    while (readingFeed.getState().status === 'paused') {
      await fakeClock.advanceTime(1000);
    }
  },
};

export const recordingScenarioArbitrary = record({
  pollMs: constantFrom(1000, 2500, 20_000),
  timeoutMs: constantFrom(300, 1000, 3000),
  absentSlaveCount: constantFrom(0, 0, 1, 2),
  steps: array(
    record({
      action: constantFrom(...Object.keys(ACTIONS)),
      slaveIndex: integer({ min: 0, max: SLAVE_IDS.length - 1 }),
      waitMs: integer({ min: 1100, max: 25_000 }),
    }),
    { maxLength: 8 },
  ),
});

/**
 * Returns a slave with the ground truth about it. After answerCount more answers, it ignores missCount
 * requests. requests and alarmReads list { timeMs, isFault } in epoch time.
 */
function createSlaveModel(slaveId, isAbsent) {
  const slave = createSimpleSlave(slaveId);
  const model = {
    slave,
    answerCount: 0,
    missCount: isAbsent ? Infinity : 0,
    exceptionCount: 0,
    isInAlarm: false,
    requests: [],
    alarmReads: [],
  };
  // The bus reads isSilent once for each intact request to the slave.
  Object.defineProperty(slave, 'isSilent', {
    get: () => (model.requests.at(-1).isFault = model.answerCount-- <= 0 && model.missCount-- > 0),
  });
  slave.holdingRegisters.addReadOnly(0, () => {
    model.alarmReads.push({ timeMs: model.requests.at(-1)?.timeMs ?? 0, isFault: model.isInAlarm });
    return [Number(model.isInAlarm)];
  });
  return model;
}

/** Records scenario with the phone locked. Returns the saved recording and the ground truth. */
export async function recordScenario({ pollMs, timeoutMs, absentSlaveCount, steps }) {
  const models = SLAVE_IDS.map((id) =>
    createSlaveModel(id, id > SLAVE_IDS.length - absentSlaveCount),
  );
  const registers = SLAVE_IDS.flatMap((slaveId) => [
    { id: `level${slaveId}`, slaveId, alarmHigh: 0 },
    { slaveId, fc: 4 },
  ]);
  const profile = buildProfile(registers, { pollMs, timeoutMs });
  const slaves = models.map(({ slave }) => slave);
  const services = await connectServices(profile, { slaves, recordsTraffic: false });
  const { clock, platform, readingFeed, recorder, recordingStorage } = services;
  const pauses = [];
  let addressedModel;
  platform.bus.faults.takeNextFault = () =>
    addressedModel.exceptionCount-- > 0 ? { exceptionCode: SLAVE_DEVICE_FAILURE } : {};
  services.requestQueue.on('transmit', ([slaveId]) => {
    addressedModel = models[slaveId - 1];
    addressedModel.requests.push({ timeMs: clock.getEpochMs(), isFault: true });
  });
  readingFeed.on('pause', (reason) => {
    if (reason !== 'suspended') {
      pauses.push({ startMs: clock.getEpochMs() });
    }
  });
  readingFeed.on('resume', () => pauses.forEach((pause) => (pause.endMs ??= clock.getEpochMs())));

  services.poller.start(profile.id);
  await platform.fakeClock.advanceTime(700);
  recorder.start('zeroBased');
  await runUntilCycleEnd(services);
  platform.lifecycle.enterBackground();
  for (const { action, slaveIndex, waitMs } of steps) {
    await ACTIONS[action]({ ...services, models, pauses }, models[slaveIndex]);
    await platform.fakeClock.advanceTime(waitMs);
  }
  await runUntilCycleEnd(services);
  recorder.stop();
  await platform.fakeClock.advanceTime(0);

  const [recording] = await recordingStorage.listRecordings();
  const text = await platform.recordingFiles.readText(recording.name);
  const rows = text
    .split('\r\n')
    .slice(1, -1)
    .map((line) => line.split(','))
    .map(([time, ...cells]) => ({ timeMs: Date.parse(time), isEmpty: cells.join('') === '' }));
  return {
    summary: await readRecordingSummary(platform, recording, {}),
    rows,
    models,
    pauses: pauses.filter(({ endMs }) => endMs),
  };
}
