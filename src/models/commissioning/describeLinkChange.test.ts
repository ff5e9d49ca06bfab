import { parse } from 'papaparse';

import { DEFAULT_SERIAL_CONFIG } from '../schema/serialConfig';
import { formatLinkChangesCsv } from './describeLinkChange';

it('escapes a formula in the profile name and the serial number of a CSV row', () => {
  const link = { ...DEFAULT_SERIAL_CONFIG, framing: 'rtu', slaveId: 1 };
  const change = {
    ts: 0,
    profileName: '=A1',
    serialNumber: '@SUM(A1)',
    oldLink: link,
    newLink: { ...link, slaveId: 2 },
    writes: [],
    result: 'changed',
  };

  const [row] = parse(formatLinkChangesCsv([change]), { header: true }).data;

  expect(row).toMatchObject({ Profile: "'=A1", 'Serial number': "'@SUM(A1)" });
});
