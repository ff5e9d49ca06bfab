import { createMessage } from '../../../test/quickMessageFixtures';
import { createMessageDraft, parseMessageDraft } from './quickMessageDraft';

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
  ['an invalid delay', { delayAfterMs: NaN }],
])('names a step with %s', (_title, fields) => {
  const draft = createMessageDraft(MESSAGE);
  Object.assign(draft.steps[1], fields);

  expect(parseMessageDraft(draft)).toEqual({ error: 'Complete step 2' });
});

it('requires a name', () => {
  expect(parseMessageDraft({ ...createMessageDraft(MESSAGE), name: ' ' })).toEqual({
    error: 'Enter a name',
  });
});
