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
  declineToSend,
  DISTURBANCES,
  stopOperation,
} from './actions';
import { getHeldResources, getIdleResources, SETTLE_DURATION_MS } from './heldResources';
import { OPERATIONS } from './operations';
import { createStressContext, delayUsbCalls } from './stressContext';

const MAX_STEP_COUNT = 40;
/** An operation that waits for the bus lock has no Stop button until the outstanding request ends. */
const MAX_LOCK_WAIT_MS = 6000;

const RECOVERY_NAMES = ['Reconnect', 'answer Send anyway'];

/** The next step comes at once, within an exchange, within a cycle, or after several. */
const waitMsArbitrary = oneof(constant(0), nat(40), nat(400), nat(3000));

/** Each scenario repeats a few actions. With all of them, it would mostly be disconnected or locked. */
const stepsArbitrary = tuple(
  subarray(OPERATIONS, { minLength: 2, maxLength: 4 }),
  subarray(Object.keys(DISTURBANCES), { minLength: 1, maxLength: 6 }),
).chain(([operations, disturbanceNames]) => {
  const operationNames = operations.flatMap((item) => Object.keys(createOperationActions(item)));
  const nameArbitrary = constantFrom(...operationNames, ...disturbanceNames, ...RECOVERY_NAMES);
  return array(tuple(nameArbitrary, waitMsArbitrary), { maxLength: MAX_STEP_COUNT, size: 'max' });
});

export const scenarioArbitrary = record(
  { hasEcho: boolean(), usbCallDurationMs: constantFrom(0, 20), steps: stepsArbitrary },
  { noNullPrototype: true },
);

/** Presses only the buttons that are visible, so that a lock without a visible holder stays. */
async function stopActiveOperations(context) {
  context.lifecycle.enterForeground();
  context.otherMaster.stopPolling();
  for (const waitMs of [MAX_LOCK_WAIT_MS, SETTLE_DURATION_MS]) {
    declineToSend(context);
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
export async function runScenario({ hasEcho = false, usbCallDurationMs = 0, steps }) {
  const context = await createStressContext();
  const { fakeClock, wireChecker } = context;
  const idleResources = getIdleResources(context);
  context.bus.faults.hasEcho = hasEcho;
  delayUsbCalls(context, usbCallDurationMs);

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
  await stopActiveOperations(context);

  deepEqual(
    {
      ...(await getHeldResources(context)),
      violations: wireChecker.violations,
      pendingSteps: [...pendingSteps],
      errors,
    },
    { ...idleResources, violations: [], pendingSteps: [], errors: [] },
  );
  return context;
}
