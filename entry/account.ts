import { buildSettingsSchema } from '@/api/firebase/buildSettings';
import { createUsageClient } from '@/api/firebase/usageClient';
import type { Fetch } from '@/api/http';
import { FUNCTIONS_REGION } from '@/domain/account/contract';
import { AppError } from '@/domain/errors';
import { storeBilling } from '@/platform/storeBilling';
import type { AccountDependencies } from '@/services/account/dependencies';
import { SIGNED_OUT_SESSION } from '@/services/account/session';
import type { CoreDependencies } from '@/services/dependencies';

function throwNotConfigured(): never {
  throw new AppError('account.errors.notConfigured', 'getAccountClient: the build lacks the variables of .env.example');
}

export function createAccountDependencies({ cache }: CoreDependencies, fetch: Fetch): AccountDependencies {
  const localDependencies = { accountState: { session: SIGNED_OUT_SESSION }, storeBilling };
  // Expo substitutes a variable only where its full name is written out.
  const { data: settings } = buildSettingsSchema.safeParse({
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_TERMS_URL: process.env.EXPO_PUBLIC_TERMS_URL,
    EXPO_PUBLIC_PRIVACY_URL: process.env.EXPO_PUBLIC_PRIVACY_URL,
  });
  if (!settings) return { ...localDependencies, getAccountClient: throwNotConfigured };

  const { EXPO_PUBLIC_FIREBASE_API_KEY: apiKey, EXPO_PUBLIC_FIREBASE_PROJECT_ID: projectId } = settings;
  return {
    ...localDependencies,
    getAccountClient() {
      const { getFirebaseClient } = require('./firebaseClient') as typeof import('./firebaseClient');
      return getFirebaseClient({ apiKey, projectId }, cache);
    },
    usageClient: createUsageClient(fetch, `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net`),
    legalLinks: { termsUrl: settings.EXPO_PUBLIC_TERMS_URL, privacyUrl: settings.EXPO_PUBLIC_PRIVACY_URL },
  };
}
