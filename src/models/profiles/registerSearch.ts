import type { RegisterDef } from '../schema/register';
import { parseAddress, type AddressNotation } from '../text/address';
import { createTextMatcher } from '../text/textSearch';
import { getQualifiedName } from '../values/registerDisplay';

/**
 * Returns a test for a register whose name, group or description has every word of query, or whose
 * address is query. The address may be in notation, a Modicon reference, or hex with 0x.
 */
export function createRegisterMatcher(
  query: string,
  notation: AddressNotation,
): (register: RegisterDef) => boolean {
  if (query.trim() === '') {
    return () => true;
  }
  const matchesText = createTextMatcher(query);
  const queryNotations: AddressNotation[] = [/0x/i.test(query) ? 'hex' : notation, 'modicon'];
  return (register) => {
    const { fc, address, group, description } = register;
    return (
      matchesText(`${getQualifiedName(register, notation)} ${group} ${description}`) ||
      queryNotations.some((candidate) => parseAddress(query, fc, candidate).value === address)
    );
  };
}
