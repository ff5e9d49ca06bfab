import { z } from 'zod';

import { createFiles } from '../../../test/helpers/services/storage';
import { DurableFile } from './DurableFile';

const CONTENT_TYPE = {
  part: { key: 'profiles', scope: 'item' },
  schema: z.object({ name: z.string() }),
};
const OLD_TEXT = '{"version":2,"name":"Old"}';
/** A save over an existing file is one write, two deletes and two renames. */
const SAVE_OPERATION_NUMBERS = [1, 2, 3, 4, 5];

async function createFile(texts = { 'a.json': OLD_TEXT }) {
  const files = await createFiles(texts);
  const file = new DurableFile(files, 'a.json', CONTENT_TYPE);
  const loadAfterRestart = () => new DurableFile(files, 'a.json', CONTENT_TYPE).load();

  async function crashInSave(operationNumber: number) {
    files.crashAtOperation(operationNumber);
    expect(await file.save({ name: 'New' })).toMatchObject([{ cause: 'writeError' }]);
    files.recoverFromCrash();
  }

  return { files, file, loadAfterRestart, crashInSave };
}

const OLD_OR_NEW_RESULT = { content: { name: expect.stringMatching(/^(Old|New)$/) }, problems: [] };

it('leaves only the new file after a save', async () => {
  const { files, file } = await createFile();

  await file.save({ name: 'New' });

  expect(files.getTexts()).toEqual({ 'a.json': '{"version":2,"name":"New"}' });
});

describe.each(SAVE_OPERATION_NUMBERS)('after a crash at operation %d of a save', (firstNumber) => {
  it('has the old or the new content', async () => {
    const { crashInSave, loadAfterRestart } = await createFile();

    await crashInSave(firstNumber);

    expect(await loadAfterRestart()).toEqual(OLD_OR_NEW_RESULT);
  });

  it.each(SAVE_OPERATION_NUMBERS)(
    'survives a second crash at operation %d',
    async (secondNumber) => {
      const { files, file, crashInSave, loadAfterRestart } = await createFile();
      await crashInSave(firstNumber);

      files.crashAtOperation(secondNumber);
      await file.save({ name: 'New' });
      files.recoverFromCrash();

      expect(await loadAfterRestart()).toEqual(OLD_OR_NEW_RESULT);
    },
  );
});

it.each([
  ['the disk is full', { isDiskFull: true }, 'New'],
  ['the written copy does not read back', { truncatesSilently: true }, 'New'],
  ['the new content is invalid', {}, 5],
])('keeps the old file if %s', async (_description, faults, name) => {
  const { files, file } = await createFile();
  Object.assign(files, faults);

  expect(await file.save({ name })).toMatchObject([{ cause: 'writeError' }]);
  expect(files.getTexts()).toEqual({ 'a.json': OLD_TEXT });
});

it.each([
  ['truncated', '{"version":2,"name":"Old",'],
  ['invalid', '{"version":2,"name":5}'],
  ['empty', ''],
])('renames a file that is %s to an unused .bak name', async (_description, text) => {
  const { files, file } = await createFile({ 'a.json': text, 'a.json.bak': 'an earlier backup' });

  expect(await file.load()).toMatchObject({
    content: null,
    problems: [{ cause: 'damaged', backupName: 'a.json.2.bak' }],
  });
  expect(files.getTexts()).toEqual({ 'a.json.bak': 'an earlier backup', 'a.json.2.bak': text });
});

it.each([
  ['readError', 'a.json', OLD_TEXT],
  ['readError', 'a.json.tmp', OLD_TEXT],
  ['newerVersion', 'a.json', '{"version":3,"title":"Later"}'],
])('never renames, writes or deletes after a %s in %s', async (cause, name, text) => {
  const { files, file } = await createFile({ [name]: text });
  if (cause === 'readError') {
    files.unreadableNames.add(name);
  }
  expect((await file.load()).problems).toMatchObject([{ cause }]);
  files.unreadableNames.clear();

  expect(await file.save({ name: 'New' })).toMatchObject([{ cause }]);
  expect(await file.delete()).toMatchObject([{ cause }]);
  expect(files.getTexts()).toEqual({ [name]: text });
});

it('does not load a copy from an interrupted save after a deletion', async () => {
  const { file, loadAfterRestart } = await createFile({
    'a.json': OLD_TEXT,
    'a.json.tmp': OLD_TEXT,
    'a.json.prev': OLD_TEXT,
  });

  await file.delete();

  expect(await loadAfterRestart()).toEqual({ content: null, problems: [] });
});
