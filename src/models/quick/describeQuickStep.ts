import type { QuickStep } from '../schema/quickMessage';
import type { AddressNotation } from '../text/address';
import { describeRequest } from '../text/describeRequest';
import { shortenText } from '../text/shortenText';

const MAX_PAYLOAD_TEXT_LENGTH = 70;

/** Returns what a step sends, such as "01 03", "“AT” + CRLF" or "Slave 1, read 1 coil at 0". */
export function describeQuickStep(
  { modbus, payloadHex, text, lineEnding, writeFormat }: QuickStep,
  notation: AddressNotation,
): string {
  if (modbus) {
    return describeRequest(modbus, notation, writeFormat);
  }
  return (
    shortenText(payloadHex ?? `“${text}”`, MAX_PAYLOAD_TEXT_LENGTH) +
    (lineEnding === 'none' ? '' : ` + ${lineEnding.toUpperCase()}`)
  );
}
