import { z } from 'zod';

const httpsUrl = z.url({ protocol: /^https$/ });

/** The variables of `.env.example`, which Expo writes into the bundle. */
export const buildSettingsSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: z.string().min(1),
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: z.string().min(1),
  EXPO_PUBLIC_TERMS_URL: httpsUrl,
  EXPO_PUBLIC_PRIVACY_URL: httpsUrl,
});
