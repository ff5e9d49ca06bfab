import { createMessage } from '../../../test/helpers/data/quickMessages';
import { READ_REQUEST } from '../../../test/helpers/data/requests';

it('rejects a stored payloadHex that is not hex', () => {
  expect(() => createMessage('Bad', [{ payloadHex: '1 3' }])).toThrow('Invalid hex');
});

it('rejects a raw step in a Modbus message', () => {
  expect(() => createMessage('Mixed', [{ modbus: READ_REQUEST }, { text: 'AT' }])).toThrow(
    'A step does not match the kind of its message',
  );
});
