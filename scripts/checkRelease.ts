// Runs before a store build. Fails on a missing production setting or an incomplete exchange-rate table.
import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { coversRuleYears, loadBundledRateTable, REQUIRED_CURRENCIES } from '@/domain/rates/rateTable';
import { listAppSettingProblems, listFunctionSettingProblems } from './listSettingProblems';

/** The files that Expo reads for a production bundle, lowest priority first. */
const APP_ENV_FILES = ['.env', '.env.production', '.env.local', '.env.production.local'];

function readEnvFiles(filePaths: string[]): Record<string, string> {
  return Object.assign({}, ...filePaths.filter(existsSync).map((filePath) => parseEnv(readFileSync(filePath, 'utf8'))));
}

const appVariables: Record<string, string | undefined> = { ...readEnvFiles(APP_ENV_FILES), ...process.env };
const functionEnvFile = `functions/.env.${appVariables.EXPO_PUBLIC_FIREBASE_PROJECT_ID || '<project ID>'}`;
const functionVariables = readEnvFiles(['functions/.env', functionEnvFile]);

const problems = [
  ...listAppSettingProblems(appVariables).map((problem) => `.env.production: ${problem}`),
  ...listFunctionSettingProblems(functionVariables).map((problem) => `${functionEnvFile}: ${problem}`),
];
if (!coversRuleYears(loadBundledRateTable())) {
  problems.push(
    `Bundled rates of ${REQUIRED_CURRENCIES.join(', ')} do not cover the rule years: run npm run rates:update`,
  );
}

if (problems.length > 0) {
  console.error(['Not ready for release:', ...problems].join('\n  '));
  process.exitCode = 1;
} else {
  console.log('The production settings and the rate table are complete.');
}
