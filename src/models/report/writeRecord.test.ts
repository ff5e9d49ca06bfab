import { getTemplateProfile } from '../../../test/helpers/data/profiles';
import { createWriteRecord, labelWriteRecord } from './writeRecord';

it('decodes a write to a serial setting', () => {
  const request = { slaveId: 1, fc: 16, address: 18, quantity: 2, values: [0x4040, 0] };
  const record = createWriteRecord(request, { status: 'ok' }, 0);

  expect(labelWriteRecord(getTemplateProfile('eastron-sdm630'), record).newText).toBe('8N2');
});
