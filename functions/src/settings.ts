import { z } from 'zod';

const requiredText = z.string().min(1);

/** The variables of `functions/.env.example`, and the service addresses, whose defaults are the production ones. */
export const settingsSchema = z.object({
  MAIL_FROM: requiredText,
  APP_STORE_BUNDLE_ID: requiredText,
  APP_STORE_APP_ID: z.string().regex(/^\d+$/).transform(Number),
  APP_STORE_KEY_ID: requiredText,
  APP_STORE_ISSUER_ID: requiredText,
  APP_STORE_ROOT_CERTIFICATES: requiredText.transform((list) =>
    list.split(',').map((der) => Buffer.from(der, 'base64')),
  ),
  APP_STORE_REVOCATION_CHECKS: z.stringbool().default(true),
  APP_STORE_API_URL: z.url().default('https://api.storekit.apple.com'),
  APP_STORE_SANDBOX_API_URL: z.url().default('https://api.storekit-sandbox.apple.com'),
  PLAY_PACKAGE_NAME: requiredText,
  PLAY_API_URL: z.url().default('https://androidpublisher.googleapis.com'),
  /** Without it, the functions' own service account calls Google Play. */
  PLAY_CREDENTIALS_FILE: requiredText.optional(),
});

/** Read during a call: the variables are not set while the CLI loads the code for deployment. */
export function getSettings() {
  return settingsSchema.parse(process.env);
}
