import type { z } from 'zod';
import { buildSettingsSchema } from '@/api/firebase/buildSettings';
import appConfig from '@/app.json';
import { settingsSchema } from '@/functions/src/settings';

type Variables = Record<string, string | undefined>;

/** The emulator sets these to reach the fake stores. Their defaults are the production values. */
const STORE_OVERRIDES = [
  'APP_STORE_API_URL',
  'APP_STORE_SANDBOX_API_URL',
  'APP_STORE_REVOCATION_CHECKS',
  'PLAY_API_URL',
];

const APP_IDENTIFIERS = {
  APP_STORE_BUNDLE_ID: appConfig.expo.ios.bundleIdentifier,
  PLAY_PACKAGE_NAME: appConfig.expo.android.package,
};

function listSchemaProblems(schema: z.ZodType, variables: Variables): string[] {
  const names = schema.safeParse(variables).error?.issues.map(({ path }) => String(path[0])) ?? [];
  return [...new Set(names)].map((name) => `${name} is ${variables[name] ? 'invalid' : 'missing'}`);
}

export function listAppSettingProblems(variables: Variables): string[] {
  return listSchemaProblems(buildSettingsSchema, variables);
}

export function listFunctionSettingProblems(variables: Variables): string[] {
  return [
    ...listSchemaProblems(settingsSchema, variables),
    ...STORE_OVERRIDES.filter((name) => variables[name]).map((name) => `${name} must not be set`),
    ...Object.entries(APP_IDENTIFIERS)
      .filter(([name, identifier]) => variables[name] && variables[name] !== identifier)
      .map(([name, identifier]) => `${name} must be ${identifier}, as in app.json`),
  ];
}
