import { createMessage } from '../../../test/helpers/data/quickMessages';
import { createMessageDraft, createNewMessageDraft, parseMessageDraft } from './quickMessageDraft';

const MESSAGE = createMessage('Reset', [
  { payloadHex: '01 02', lineEnding: 'cr', delayAfterMs: 500 },
  { text: ' AT ', lineEnding: 'crlf' },
  { text: '', lineEnding: 'lf' },
]);

it('saves an unedited message with the same steps', () => {
  expect(parseMessageDraft(createMessageDraft(MESSAGE)).value.steps).toEqual(MESSAGE.steps);
});

it.each([
  ['invalid hex', { inputMode: 'hex', payloadText: '1 3' }],
  ['no bytes', { payloadText: '', lineEnding: 'none' }],
  ['more than 4096 bytes', { payloadText: 'x'.repeat(4095) }],
  ['an invalid delay', { delayAfterMs: NaN }],
])('reports a step with %s', (_title, fields) => {
  const draft = createMessageDraft(MESSAGE);
  Object.assign(draft.steps[1], fields);

  expect(parseMessageDraft(draft)).toEqual({ error: 'Complete step 2' });
});

it('requires a name', () => {
  expect(parseMessageDraft({ ...createMessageDraft(MESSAGE), name: ' ' })).toEqual({
    error: 'Enter a name',
  });
});

it('rejects more than 100 steps', () => {
  const message = createMessage('Long', Array(101).fill({ text: 'A' }));

  expect(parseMessageDraft(createMessageDraft(message))).toEqual({
    error: 'A message holds at most 100 steps',
  });
});

it('stores the CRC suffix of a Terminal line in the payload', () => {
  const rawPayload = { inputMode: 'hex', text: '010300000001', suffix: 'crc' };

  const { steps } = parseMessageDraft(createNewMessageDraft('Read', { rawPayload })).value;

  expect(steps).toMatchObject([{ payloadHex: '01 03 00 00 00 01 84 0A' }]);
});
