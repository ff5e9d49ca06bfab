import type { ModbusRequest } from '../../modbus/pdu/request';
import { wasTransmitted, type ModbusResult } from '../../modbus/pdu/result';
import { describeDeviceIdObject } from '../builder/describeDeviceIdObject';
import type { RequestOutcome } from '../builder/requestOutcome';
import { getStepRequest, type QuickMessage } from '../schema/quickMessage';
import { describeResponse } from '../text/describeRequest';
import { describeOutcome, describeResult, type ResultDescription } from '../text/describeResult';

export interface StepOutcome extends Pick<RequestOutcome, 'result' | 'objects'> {
  /** The request object that was transmitted, if the step is a Modbus frame. */
  request?: ModbusRequest;
}

/** One sending of a quick message. */
export interface QuickRun {
  /** The message as it was when the run started. */
  message: QuickMessage;
  isRunning: boolean;
  /** One per finished or cancelled step, in step order. */
  outcomes: StepOutcome[];
}

export interface QuickRunDescription extends ResultDescription {
  status: 'running' | 'succeeded' | 'stopped' | 'failed';
}

export function isFailedResult(result: ModbusResult): boolean {
  return result.status === 'exception' || 'diagnosis' in result;
}

function countSentSteps({ outcomes }: QuickRun): number {
  return outcomes.filter(({ result }) => wasTransmitted(result)).length;
}

function describeStepResult({ message, outcomes }: QuickRun, index: number): ResultDescription {
  const request = getStepRequest(message.steps[index]);
  const { result } = outcomes[index];
  return request ? describeResult(request, result) : describeOutcome(result);
}

function describeUnsentSteps(run: QuickRun): string | null {
  const firstNumber = countSentSteps(run) + 1;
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
  const advice = [failure?.advice, cancellation?.advice, describeUnsentSteps(run)]
    .filter(Boolean)
    .join(' ');
  if (failure) {
    return { status: 'failed', title: `Step ${failedIndex + 1} failed: ${failure.title}`, advice };
  }
  return cancellation
    ? { status: 'stopped', title: `Stopped, ${countSentSteps(run)} of ${stepCount} sent`, advice }
    : { status: 'succeeded', title: 'Sent', advice: null };
}

/** Returns a line such as "Step 1: Slave 1, value 253" for each step that was answered or failed. */
export function describeStepResponses({ message, outcomes }: QuickRun): string[] {
  return outcomes.flatMap(({ result, objects }, index) => {
    const request = getStepRequest(message.steps[index]);
    const prefix = message.steps.length > 1 ? `Step ${index + 1}: ` : '';
    if (request && result.status === 'ok') {
      const objectTexts = objects.map((object) => describeDeviceIdObject(object).text);
      return prefix + [describeResponse(request, result), ...objectTexts].join(', ');
    }
    return prefix && isFailedResult(result) ? prefix + describeOutcome(result).title : [];
  });
}
