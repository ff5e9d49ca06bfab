import type { QuickStep } from '../schema/quickMessage';
import type { AddressNotation } from '../text/address';
import { describeRequest } from '../text/describeRequest';

/** Returns what a step sends, such as "01 03", "“AT” + CRLF" or "Slave 1, read 1 coil at 0". */
export function describeQuickStep(
  { modbus, payloadHex, text, lineEnding, writeFormat }: QuickStep,
  notation: AddressNotation,
): string {
  if (modbus) {
    return describeRequest(modbus, notation, writeFormat);
  }
  return (
    (payloadHex ?? `“${text}”`) + (lineEnding === 'none' ? '' : ` + ${lineEnding.toUpperCase()}`)
  );
}
