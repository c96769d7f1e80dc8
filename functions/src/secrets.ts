import { defineSecret } from 'firebase-functions/params';

/** `smtps://user:password@host:465` */
export const smtpUrl = defineSecret('SMTP_URL');

/** Keys the hashes of codes and addresses. A plain hash of six digits could be reversed by trying them all. */
export const signInHashKey = defineSecret('SIGN_IN_HASH_KEY');

/** The text of the In-App Purchase key's `.p8` file. */
export const appStorePrivateKey = defineSecret('APP_STORE_PRIVATE_KEY');
