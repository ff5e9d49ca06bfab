import { encodeRawStep, type QuickStep } from '../schema/quickMessage';
import { findReservedIdError } from '../schema/slaveId';

export const MAX_STEP_COUNT = 100;
export const STEP_LIMIT_MESSAGE = `A message holds at most ${MAX_STEP_COUNT} steps`;

/**
 * Returns why steps cannot be sent, in the user's words, or null. The schema does not check this,
 * so that a stored message always loads and can be corrected.
 */
export function findStepsError(steps: QuickStep[], allowsReservedIds: boolean): string | null {
  if (steps.length > MAX_STEP_COUNT) {
    return STEP_LIMIT_MESSAGE;
  }
  for (const [index, step] of steps.entries()) {
    const error = step.modbus
      ? findReservedIdError(step.modbus.slaveId, allowsReservedIds)
      : encodeRawStep(step).error;
    if (error !== undefined) {
      return `Step ${index + 1}: ${error}`;
    }
  }
  return null;
}
