import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';

import type { ModbusRequest } from '../../src/modbus/pdu/request';
import type { ModbusResult } from '../../src/modbus/pdu/result';
import { modbusRequestSchema } from '../../src/models/schema/modbusRequest';
import { RESPONSE_TIMEOUT_RANGE_MS } from '../../src/models/schema/profile';
import { DEFAULT_SETTINGS } from '../../src/models/schema/settings';
import {
  describeInputError,
  parseIntegerOption,
  parsePortOptions,
  PORT_OPTIONS,
  printJsonLine,
} from './commandLine';
import { openBus } from './openBus';

/** Sends each line of standard input as a ModbusRequest and prints its result. */
export async function runSendCommand(args: string[]): Promise<void> {
  const { values } = parseArgs({
    args,
    options: {
      ...PORT_OPTIONS,
      timeout: { type: 'string', default: String(DEFAULT_SETTINGS.responseTimeoutMs) },
    },
  });
  const { portPath, baudRate, framing } = parsePortOptions(values);
  const timeoutMs = parseIntegerOption('timeout', values.timeout, RESPONSE_TIMEOUT_RANGE_MS);
  const { connection, requestQueue } = await openBus(portPath, baudRate, framing);
  try {
    let lineNumber = 0;
    for await (const line of createInterface({ input: process.stdin })) {
      lineNumber++;
      if (line.trim() !== '') {
        const result = await requestQueue.send(parseRequest(line, lineNumber), { timeoutMs });
        printJsonLine(formatResult(result));
      }
    }
  } finally {
    process.stdin.destroy();
    await connection.disconnect();
  }
}

function parseRequest(line: string, lineNumber: number): ModbusRequest {
  try {
    return modbusRequestSchema.parse(JSON.parse(line));
  } catch (error) {
    throw new Error(
      `line ${lineNumber} is not a valid ModbusRequest: ${describeInputError(error)}`,
    );
  }
}

function formatResult(result: ModbusResult): object {
  const { status } = result;
  switch (status) {
    case 'ok':
      return result.data.length > 0 ? { status, data: result.data } : { status };
    case 'exception':
      return { status, exceptionCode: result.exceptionCode };
    default:
      return { status };
  }
}
