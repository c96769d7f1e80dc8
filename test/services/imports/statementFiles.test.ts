import * as XLSX from 'xlsx';
import { getInitialChoices, previewImport } from '@/services/imports/previewImport';
import { openStatementFile } from '@/services/imports/statementFiles';
import { createTestEnvironment } from '../../support/environment';

const ROWS = [
  ['Дата', 'Сума', 'Контрагент'],
  ...Array.from({ length: 2000 }, (_, index) => ['05.03.2026', index + 1, `ТОВ Приклад ${index}`]),
];

let environment;
beforeEach(async () => {
  environment = await createTestEnvironment();
  // Every step outlasts a time slice.
  let timeMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (timeMs += 100));
});
afterEach(() => jest.restoreAllMocks());

function buildPickedFile(bookType) {
  const content = XLSX.write(XLSX.utils.book_new(XLSX.utils.aoa_to_sheet(ROWS)), { type: 'buffer', bookType });
  return { name: 'statement.xls', content, close: jest.fn() };
}

function openFile(pickedFile, options = {}) {
  return openStatementFile(environment.dependencies, environment.profile.id, pickedFile, options);
}

function buildHalfwayCancellation() {
  const controller = new AbortController();
  return { signal: controller.signal, onProgress: (fraction) => fraction > 0.5 && controller.abort() };
}

it.each(['xlsx', 'xlml', 'html'])('reports progress through each quarter in turn while %s opens', async (bookType) => {
  const quarters = [];

  await openFile(buildPickedFile(bookType), { onProgress: (fraction) => quarters.push(Math.floor(fraction * 4)) });

  expect(quarters.join('')).toMatch(/^0+1+2+3+4+$/);
});

it('stops opening when cancelled', async () => {
  await expect(openFile(buildPickedFile('xlsx'), buildHalfwayCancellation())).rejects.toMatchObject({
    code: 'imports.errors.cancelled',
  });
});

it('closes a file whose opening is cancelled', async () => {
  const pickedFile = buildPickedFile('xlsx');

  await Promise.allSettled([openFile(pickedFile, buildHalfwayCancellation())]);

  expect(pickedFile.close).toHaveBeenCalledTimes(1);
});

it('stops a preview when cancelled', async () => {
  const file = await openFile(buildPickedFile('xlsx'));

  await expect(
    previewImport(environment.dependencies, file, getInitialChoices(file), buildHalfwayCancellation()),
  ).rejects.toMatchObject({ code: 'imports.errors.cancelled' });
});
