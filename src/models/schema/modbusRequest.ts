import { z } from 'zod';

import {
  READ_FUNCTION_CODES,
  WRITE_FUNCTION_CODES,
  type ModbusRequest,
} from '../../modbus/pdu/request';
import { findRequestError } from '../../modbus/pdu/validateRequest';

const slaveId = z.number();
const address = z.number();
const quantity = z.number();
const values = z.array(z.number());

export const modbusRequestSchema: z.ZodType<ModbusRequest> = z
  .discriminatedUnion('fc', [
    z.object({
      slaveId,
      fc: z.literal(READ_FUNCTION_CODES),
      address,
      quantity,
      values: z.null().default(null),
    }),
    z.object({
      slaveId,
      fc: z.literal(WRITE_FUNCTION_CODES),
      address,
      quantity: quantity.nullable().default(null),
      values,
    }),
    z.object({ slaveId, fc: z.literal(23), address, quantity, writeAddress: address, values }),
    z.object({ slaveId, fc: z.literal(43), readDeviceIdCode: z.number(), objectId: z.number() }),
    z.object({ slaveId, fc: z.literal('custom'), functionCode: z.number(), data: values }),
  ])
  .superRefine((request, context) => {
    const message = findRequestError(request);
    if (message !== null) {
      context.addIssue({ code: 'custom', message });
    }
  });
