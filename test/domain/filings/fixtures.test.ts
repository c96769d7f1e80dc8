import { readdirSync } from 'node:fs';
import path from 'node:path';
import { decodeWindows1251 } from '@/domain/xml';
import { listReturnSamples } from '@/scripts/listReturnSamples';
import { readFixture } from '../../support/environment';

const FIXTURE_DIRECTORY = path.join(__dirname, '../../fixtures/returns');

function readReturnFixture(sampleName) {
  return readdirSync(path.join(FIXTURE_DIRECTORY, sampleName))
    .sort()
    .map((fileName) => ({
      fileName,
      xml: decodeWindows1251(readFixture(`returns/${sampleName}/${fileName}`)).replace(/\r?\n/g, ''),
    }));
}

it.each(readdirSync(FIXTURE_DIRECTORY))('generates the files of %s, apart from line breaks', (sampleName) => {
  expect(listReturnSamples()[sampleName]).toEqual(readReturnFixture(sampleName));
});
