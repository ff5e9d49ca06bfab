import { getTemplateProfile } from '../../../test/helpers/data/profiles';
import { DEFAULT_SERIAL_CONFIG } from '../schema/serialConfig';
import { createNextDraft } from './linkDraft';

const LINK = { ...DEFAULT_SERIAL_CONFIG, baudRate: 9600, framing: 'rtu', slaveId: 1 };

it.each([
  ['repeats the baud rate of a change over USB', false, 9600],
  ['keeps the baud rate of the adapter after a change over BLE', true, 19200],
])('the next draft %s', (_name, isOverBle, expectedBaudRate) => {
  const change = { profileSlaveId: 1, isOverBle, oldLink: LINK, newLink: { ...LINK, slaveId: 11 } };
  const adapterConfig = { ...LINK, baudRate: 19200 };

  const draft = createNextDraft(getTemplateProfile('xy-md02'), change, [change], adapterConfig);

  expect(draft.newLink).toMatchObject({ slaveId: 12, baudRate: expectedBaudRate });
});
