import { zipSync } from 'fflate';
import { readTable } from '@/domain/statements/readTable';
import { completeTask } from '@/domain/task';
import { matchImportError, readCells } from './support';

function createTrackedSource(text) {
  const bytes = Buffer.from(text);
  return {
    length: bytes.length,
    maxEndOffset: 0,
    slice(startOffset, endOffset) {
      this.maxEndOffset = Math.max(this.maxEndOffset, endOffset);
      return bytes.subarray(startOffset, endOffset);
    },
  };
}

it.each(['Client', 'Клієнт'])('pauses while it opens a long CSV file of payments from %s', (name) => {
  const source = createTrackedSource(`01.02.2026;1,00;${name}\n`.repeat(50_000));

  readTable(source).next();

  expect(source.maxEndOffset).toBeLessThan(source.length / 10);
});

it('refuses a CSV file above the row limit before reading all of it', () => {
  const source = createTrackedSource('01.02.2026;1;Я\n'.repeat(600_000));

  expect(() => completeTask(readTable(source))).toThrow(matchImportError('tooManyRows'));
  expect(source.maxEndOffset).toBeLessThan(source.length / 2);
});

it('refuses an ODS workbook above 20 MB unpacked', () => {
  const bytes = zipSync({ 'content.xml': new Uint8Array(21 * 1024 * 1024) }, { level: 1 });

  expect(() => readCells(bytes)).toThrow(matchImportError('workbookTooLarge'));
});
