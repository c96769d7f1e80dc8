// Usage: npm run rates:update -- [--from FILE] [--output FILE]
// Generates the bundled table of official rates from the NBU's API, or from a CSV with `date,currency,rate` columns.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import Papa from 'papaparse';
import { z } from 'zod';
import { createNbuClient } from '@/api/nbu/createNbuClient';
import { listQuarterRanges } from '@/domain/periods';
import { buildRateTable, coversRuleYears, REQUIRED_CURRENCIES } from '@/domain/rates/rateTable';
import { fxRateSchema, type FxRate } from '@/domain/rates/fxRate';
import { RULE_YEARS } from '@/domain/tax/ruleYears';

const TABLE_PATH = path.join(__dirname, '../domain/rates/bundledRates.json');
const REQUEST_TIMEOUT_MS = 60_000;

function readCsvRates(filePath: string): FxRate[] {
  const { data: records } = Papa.parse(readFileSync(filePath, 'utf8'), { header: true, skipEmptyLines: true });
  return records.map((record, index) => {
    const { data: fxRate, error } = fxRateSchema.safeParse(record);
    if (error) throw new Error(`${filePath}, record ${index + 1}: ${z.prettifyError(error)}`);
    return fxRate;
  });
}

async function fetchRuleYearRates(): Promise<FxRate[]> {
  const client = createNbuClient(fetch, REQUEST_TIMEOUT_MS);
  const fxRates: FxRate[] = [];
  for (const range of RULE_YEARS.flatMap(({ year }) => listQuarterRanges(year))) {
    fxRates.push(...(await client.fetchRates(range)));
  }
  return fxRates;
}

async function updateRates(): Promise<void> {
  const { values } = parseArgs({
    options: { from: { type: 'string' }, output: { type: 'string', default: TABLE_PATH } },
  });
  const fxRates = values.from === undefined ? await fetchRuleYearRates() : readCsvRates(values.from);
  if (fxRates.length === 0) throw new Error('the source has no rates');

  const table = buildRateTable(fxRates);
  writeFileSync(values.output, `${JSON.stringify(table)}\n`);
  console.log(`Wrote ${fxRates.length} rates of ${Object.keys(table).length} currencies to ${values.output}`);
  if (!coversRuleYears(table))
    console.warn(`The table lacks days of a rule year for one of ${REQUIRED_CURRENCIES.join(', ')}.`);
}

updateRates().catch((error: Error) => {
  console.error(`The table was not changed: ${error.message}`);
  process.exitCode = 1;
});
