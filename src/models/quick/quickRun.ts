import { isBitFunctionCode, type ModbusRequest } from '../../modbus/pdu/request';
import { isFailedResult, wasTransmitted } from '../../modbus/pdu/result';
import { describeDeviceIdObject } from '../builder/describeDeviceIdObject';
import { getFormatSuffix, type DisplayFormat } from '../builder/displayFormat';
import type { RecordedOutcome } from '../builder/requestOutcome';
import { formatAllValues, getValueBlock } from '../builder/responseValues';
import { decodeRawStep, getStepRequest, type QuickMessage } from '../schema/quickMessage';
import { formatList } from '../text/countText';
import { describeResponse } from '../text/describeRequest';
import { describeOutcome, describeResult, type ResultDescription } from '../text/describeResult';

export interface StepOutcome extends Pick<RecordedOutcome, 'result' | 'objects' | 'epochMs'> {
  /** The request object that was transmitted, if the step is a Modbus frame. */
  request?: ModbusRequest;
}

/** One sending of a quick message. */
export interface QuickRun extends Pick<RecordedOutcome, 'linkText' | 'profileSettings'> {
  /** The message as it was when the run started. */
  message: QuickMessage;
  isRunning: boolean;
  /** One per finished or cancelled step, in step order. */
  outcomes: StepOutcome[];
}

export interface QuickRunDescription extends ResultDescription {
  status: 'running' | 'succeeded' | 'stopped' | 'failed';
}

/** The outcome of a step that is a Modbus frame. */
interface ModbusStepOutcome extends RecordedOutcome {
  stepIndex: number;
  displayFormat?: DisplayFormat;
}

/** The connection closed during this step. A failed write does not report how much was transmitted. */
function isInterrupted({ result }: StepOutcome): boolean {
  return result.status === 'cancelled' && result.wasTransmitted && result.reason === 'disconnected';
}

/** A raw step can be cancelled between two of its slices. A Modbus frame is always sent whole. */
function isPartlySent(outcome: StepOutcome): boolean {
  const { request, result } = outcome;
  return (
    request === undefined &&
    result.status === 'cancelled' &&
    result.wasTransmitted &&
    !isInterrupted(outcome)
  );
}

function countStartedSteps({ outcomes }: QuickRun): number {
  return outcomes.filter(({ result }) => wasTransmitted(result)).length;
}

function describeStepResult({ message, outcomes }: QuickRun, index: number): ResultDescription {
  const request = getStepRequest(message.steps[index]);
  const { result } = outcomes[index];
  return request ? describeResult(request, result) : describeOutcome(result);
}

function describeUnsentSteps(run: QuickRun): string | null {
  const firstNumber = countStartedSteps(run) + 1;
  const lastNumber = run.message.steps.length;
  if (firstNumber > lastNumber) {
    return null;
  }
  return firstNumber === lastNumber
    ? `Step ${lastNumber} was not sent.`
    : `Steps ${firstNumber} to ${lastNumber} were not sent.`;
}

/** Names the first step that failed, the reason for a stop, and the steps that were not sent. */
export function describeQuickRun(run: QuickRun): QuickRunDescription {
  const stepCount = run.message.steps.length;
  if (run.isRunning) {
    const stepNumber = Math.min(run.outcomes.length + 1, stepCount);
    return { status: 'running', title: `Step ${stepNumber} of ${stepCount}`, advice: null };
  }
  const failedIndex = run.outcomes.findIndex(({ result }) => isFailedResult(result));
  const cancelledIndex = run.outcomes.findIndex(({ result }) => result.status === 'cancelled');
  const [failure, cancellation] = [failedIndex, cancelledIndex].map((index) =>
    index === -1 ? null : describeStepResult(run, index),
  );
  const hasPartialStep = run.outcomes.some(isPartlySent);
  const sentCount = countStartedSteps(run) - Number(hasPartialStep);
  const partialText = hasPartialStep && `Only a part of step ${sentCount + 1} was sent.`;
  const advice = [failure?.advice, cancellation?.advice, partialText, describeUnsentSteps(run)]
    .filter(Boolean)
    .join(' ');
  if (failure) {
    return { status: 'failed', title: `Step ${failedIndex + 1} failed: ${failure.title}`, advice };
  }
  const stoppedTitle = run.outcomes.some(isInterrupted)
    ? `Interrupted in step ${cancelledIndex + 1} of ${stepCount}`
    : `Stopped, ${sentCount} of ${stepCount} sent`;
  return cancellation
    ? { status: 'stopped', title: stoppedTitle, advice }
    : { status: 'succeeded', title: 'Sent', advice: null };
}

export function listModbusOutcomes(run: QuickRun): ModbusStepOutcome[] {
  const { message, outcomes, linkText } = run;
  return outcomes.flatMap((outcome, stepIndex) => {
    const step = message.steps[stepIndex];
    const { writeFormat, displayFormat } = step;
    const rawFrame = decodeRawStep(step);
    const request = step.modbus ?? rawFrame?.request;
    // A raw frame is sent in its own framing, which can differ from that of the connection.
    const framing = rawFrame?.framing ?? run.profileSettings.framing;
    const profileSettings = { ...run.profileSettings, framing };
    return request
      ? { ...outcome, request, linkText, profileSettings, stepIndex, writeFormat, displayFormat }
      : [];
  });
}

/** Returns null unless the outcome holds registers, and its step has a type of its own for them. */
function describeTypedValues(outcome: ModbusStepOutcome): string | null {
  const { displayFormat } = outcome;
  const block = getValueBlock(outcome);
  if (!displayFormat || !block || isBitFunctionCode(block.fc)) {
    return null;
  }
  const texts = formatAllValues(block, displayFormat);
  const suffix = getFormatSuffix(displayFormat);
  return suffix && texts.length > 0
    ? `Slave ${block.slaveId}: ${formatList(texts)}${suffix}`
    : null;
}

/** Returns a line such as "Step 1: Slave 1, value 253" for each step that was answered or failed. */
export function describeStepResponses(run: QuickRun): string[] {
  return listModbusOutcomes(run).flatMap((outcome) => {
    const { request, result, objects, stepIndex } = outcome;
    const prefix = run.message.steps.length > 1 ? `Step ${stepIndex + 1}: ` : '';
    if (result.status === 'ok') {
      const responseText = describeTypedValues(outcome) ?? describeResponse(request, result);
      const objectTexts = objects.map((object) => describeDeviceIdObject(object).text);
      return prefix + [responseText, ...objectTexts].join(', ');
    }
    return prefix && isFailedResult(result) ? prefix + describeOutcome(result).title : [];
  });
}
