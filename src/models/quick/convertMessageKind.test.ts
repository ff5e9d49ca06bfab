import { createMessage } from '../../../test/helpers/data/quickMessages';
import { READ_REQUEST, WRITE_REQUEST } from '../../../test/helpers/data/requests';
import { convertMessageKind } from './convertMessageKind';
import { createMessageDraft, parseMessageDraft } from './quickMessageDraft';

function convertSteps(steps) {
  const { draft, lostStepNumbers } = convertMessageKind(
    createMessageDraft(createMessage('Pump', steps)),
    'rtu',
  );
  return { steps: parseMessageDraft(draft, true).value.steps, lostStepNumbers };
}

it.each([
  ['an RTU frame', { payloadHex: '02 05 00 00 FF 00 8C 09' }, { modbus: WRITE_REQUEST }],
  ['an ASCII frame', { text: ':010300000001FB', lineEnding: 'crlf' }, { modbus: READ_REQUEST }],
  ['a request', { modbus: READ_REQUEST }, { payloadHex: '01 03 00 00 00 01 84 0A' }],
])('converts %s and keeps its delay', (_title, step, expectedStep) => {
  expect(convertSteps([{ ...step, delayAfterMs: 500 }])).toMatchObject({
    steps: [{ ...expectedStep, delayAfterMs: 500 }],
    lostStepNumbers: [],
  });
});

it.each([
  ['text', { text: 'AT' }],
  ['a wrong CRC', { payloadHex: '01 03 00 00 00 01 84 0B' }],
  ['a quantity of 0', { payloadHex: '01 03 00 00 00 00 45 CA' }],
])('reports a step with %s as not convertible', (_title, step) => {
  const { lostStepNumbers } = convertSteps([{ payloadHex: '01 03 00 00 00 01 84 0A' }, step]);

  expect(lostStepNumbers).toEqual([2]);
});

it('converts a frame to a custom request if the fields would change its bytes', () => {
  const { steps } = convertSteps([{ payloadHex: '01 0F 00 00 00 04 01 FF 7E D6' }]);

  expect(steps[0].modbus).toEqual({
    slaveId: 1,
    fc: 'custom',
    functionCode: 15,
    data: [0, 0, 0, 4, 1, 0xff],
  });
});
