import { READ_REQUEST, WRITE_REQUEST } from '../../../test/helpers/data/requests';
import { describeResult } from './describeResult';

const ADDRESS_EXCEPTION = { status: 'exception', exceptionCode: 2 };

it('names a read-only address as a cause of exception 02 to a write', () => {
  expect(describeResult(WRITE_REQUEST, ADDRESS_EXCEPTION).advice).toMatch(/is read-only, or/);
});

it('names a missing address as the cause of exception 02 to a read', () => {
  expect(describeResult(READ_REQUEST, ADDRESS_EXCEPTION).advice).toMatch(/nothing at this address/);
});
