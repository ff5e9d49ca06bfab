import { deepEqual } from 'node:assert/strict';

import {
  array,
  boolean,
  constant,
  constantFrom,
  nat,
  oneof,
  record,
  subarray,
  tuple,
} from 'fast-check';

import {
  ACTIONS,
  createOperationActions,
  denyConsent,
  DISTURBANCES,
  stopOperation,
} from './actions';
import { getHeldResources, getIdleResources, SETTLE_DURATION_MS } from './heldResources';
import { OPERATIONS } from './operations';
import { createStressContext, delayNativeCalls } from './stressContext';

const MAX_STEP_COUNT = 40;
const MAX_REQUEST_DURATION_MS = 6000;

/** Every scenario can use these. */
const COMMON_ACTION_NAMES = ['the background', 'Reconnect', 'answer Send anyway'];

/** The next step comes immediately, within an exchange, within a cycle, or after several. */
const waitMsArbitrary = oneof(constant(0), nat(40), nat(400), nat(3000));

/** Each scenario repeats a few actions. With all of them, it would mostly be disconnected or locked. */
const stepsArbitrary = tuple(
  subarray(OPERATIONS, { minLength: 2, maxLength: 4 }),
  subarray(Object.keys(DISTURBANCES), { minLength: 1, maxLength: 6 }),
).chain(([operations, disturbanceNames]) => {
  const operationNames = operations.flatMap((item) => Object.keys(createOperationActions(item)));
  const nameArbitrary = constantFrom(
    ...operationNames,
    ...disturbanceNames,
    ...COMMON_ACTION_NAMES,
  );
  return array(tuple(nameArbitrary, waitMsArbitrary), { maxLength: MAX_STEP_COUNT, size: 'max' });
});

export const scenarioArbitrary = record(
  { hasEcho: boolean(), nativeCallDurationMs: constantFrom(0, 20), steps: stepsArbitrary },
  { noNullPrototype: true },
);

/** Resolves to true if Monitor shows polling as running, but no request is transmitted. */
async function detectStalledPolling({ countWrites, fakeClock, readingFeed }) {
  const writeCount = countWrites();
  await fakeClock.advanceTime(MAX_REQUEST_DURATION_MS);
  const { status, source } = readingFeed.getState();
  return status === 'running' && source === 'poller' && countWrites() === writeCount;
}

/** Returns true if the adapter is left at a baud rate that only a scan or a search has chosen. */
function hasTrialBaudRate({ connection, serialPort }, steps) {
  const { baudRate } = serialPort.config ?? connection.getState().config;
  return baudRate !== 9600 && !steps.some(([name]) => name === `set ${baudRate} baud`);
}

/** Presses only the buttons that are visible, so that a lock without a visible holder stays. */
async function stopActiveOperations(context) {
  // An operation that waits for the bus lock has no Stop button until the outstanding request ends.
  for (const waitMs of [MAX_REQUEST_DURATION_MS, SETTLE_DURATION_MS]) {
    denyConsent(context);
    for (const operation of OPERATIONS) {
      if (operation.stop && operation.isActive(context)) {
        void stopOperation(context, operation);
      }
    }
    await context.fakeClock.advanceTime(waitMs);
  }
}

/**
 * Runs each step's action and then waits for its time in ms. Rejects unless the WireChecker has
 * found nothing, every action has ended, and the app is idle after Stop.
 */
export async function runScenario({ hasEcho = false, nativeCallDurationMs = 0, steps }) {
  const context = await createStressContext();
  const { fakeClock, wireChecker } = context;
  const idleResources = getIdleResources(context);
  context.bus.faults.hasEcho = hasEcho;
  delayNativeCalls(context, nativeCallDurationMs);

  const pendingSteps = new Set();
  const errors = [];
  for (const step of steps) {
    const [actionName, waitMs] = step;
    pendingSteps.add(step);
    Promise.resolve(ACTIONS[actionName](context)).then(
      () => pendingSteps.delete(step),
      (error) => errors.push(error.stack),
    );
    await fakeClock.advanceTime(waitMs);
    wireChecker.checkLiveValues();
  }
  context.lifecycle.enterForeground();
  context.otherMaster.stopPolling();
  const isPollingStalled = await detectStalledPolling(context);
  await stopActiveOperations(context);

  deepEqual(
    {
      ...(await getHeldResources(context)),
      violations: wireChecker.violations,
      pendingSteps: [...pendingSteps],
      errors,
      isPollingStalled,
      hasTrialBaudRate: hasTrialBaudRate(context, steps),
    },
    {
      ...idleResources,
      violations: [],
      pendingSteps: [],
      errors: [],
      isPollingStalled: false,
      hasTrialBaudRate: false,
    },
  );
  return context;
}
