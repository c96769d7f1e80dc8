import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { listAppSettingProblems, listFunctionSettingProblems } from '@/scripts/listSettingProblems';

const APP_VARIABLES = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
  EXPO_PUBLIC_TERMS_URL: 'https://lichba.example/terms',
  EXPO_PUBLIC_PRIVACY_URL: 'https://lichba.example/privacy',
};

const FUNCTION_VARIABLES = {
  MAIL_FROM: 'no-reply@lichba.example',
  APP_STORE_BUNDLE_ID: 'app.lichba',
  APP_STORE_APP_ID: '1234567890',
  APP_STORE_KEY_ID: 'key',
  APP_STORE_ISSUER_ID: 'issuer',
  APP_STORE_ROOT_CERTIFICATES: 'MIIC',
  PLAY_PACKAGE_NAME: 'app.lichba',
};

it('accepts complete settings', () => {
  expect([...listAppSettingProblems(APP_VARIABLES), ...listFunctionSettingProblems(FUNCTION_VARIABLES)]).toEqual([]);
});

it.each([
  ['.env.example', listAppSettingProblems],
  ['functions/.env.example', listFunctionSettingProblems],
])('names exactly the variables that %s leaves blank', (filePath, listProblems) => {
  const variables = parseEnv(readFileSync(filePath, 'utf8'));
  const blankNames = Object.keys(variables).filter((name) => !variables[name]);

  expect(listProblems(variables).sort()).toEqual(blankNames.map((name) => `${name} is missing`).sort());
});

it('refuses a terms page without https', () => {
  const variables = { ...APP_VARIABLES, EXPO_PUBLIC_TERMS_URL: 'http://lichba.example/terms' };

  expect(listAppSettingProblems(variables)).toEqual(['EXPO_PUBLIC_TERMS_URL is invalid']);
});

it.each([
  [{ PLAY_API_URL: 'http://127.0.0.1:4000' }, 'PLAY_API_URL must not be set'],
  [{ APP_STORE_BUNDLE_ID: 'com.example' }, 'APP_STORE_BUNDLE_ID must be app.lichba, as in app.json'],
])('refuses %j', (change, expectedProblem) => {
  expect(listFunctionSettingProblems({ ...FUNCTION_VARIABLES, ...change })).toEqual([expectedProblem]);
});
