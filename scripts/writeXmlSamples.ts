import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { encodeWindows1251 } from '@/domain/xml';
import { listFiscalSamples } from './listFiscalSamples';
import { listReturnSamples } from './listReturnSamples';

const [outputDirectory] = process.argv.slice(2);
if (!outputDirectory) {
  console.error('Usage: npm run xml:samples -- DIRECTORY');
  process.exit(2);
}

// Samples of the same period have the same standard file name, so each name starts with its sample's.
const returnFiles = Object.entries(listReturnSamples()).flatMap(([sampleName, files]) =>
  files.map(({ fileName, xml }) => ({ fileName: `${sampleName}.${fileName}`, bytes: encodeWindows1251(xml) })),
);
const files = [...returnFiles, ...listFiscalSamples()];

mkdirSync(outputDirectory, { recursive: true });
for (const { fileName, bytes } of files) writeFileSync(path.join(outputDirectory, fileName), bytes);
console.log(`Wrote ${files.length} files to ${outputDirectory}`);
