import { getTemplateProfile } from '../../../test/helpers/data/profiles';
import { DEFAULT_SERIAL_CONFIG } from '../schema/serialConfig';
import { createNextDraft } from './linkDraft';

const LINK = { ...DEFAULT_SERIAL_CONFIG, baudRate: 9600, framing: 'rtu', slaveId: 1 };

it.each([
  [['slaveId'], { slaveId: 12 }],
  [['slaveId', 'baudRate'], { slaveId: 12, baudRate: 19200 }],
])('repeats only the writes of %j in the next draft', (roles, expectedSettings) => {
  const change = {
    profileSlaveId: 1,
    oldLink: LINK,
    newLink: { ...LINK, ...expectedSettings, slaveId: 11 },
    writes: roles.map((role) => ({ role, status: 'written' })),
  };

  const draft = createNextDraft(getTemplateProfile('xy-md02'), change, [change]);

  expect(draft.newSettings).toEqual(expectedSettings);
});
