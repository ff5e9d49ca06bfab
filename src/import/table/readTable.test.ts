import { importRow } from '../../../test/helpers/services/import';

it.each([{ Access: 'R/W' }, { Notes: 'Read with FC03' }, { Notes: 'Coil' }, { FC03: 'x' }])(
  'warns about an input register with %j',
  (cells) => {
    expect(importRow(cells, { fc: 4 })).toMatchObject({ warning: { cause: 'section' } });
  },
);

it.each(['Heating coil', 'FC03 or FC04'])(
  'accepts an input register with the remark %s',
  (Notes) => {
    expect(importRow({ Notes }, { fc: 4 }).fc).toBe(4);
  },
);
