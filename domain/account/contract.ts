// What the app and the Cloud Functions agree on. functions/ compiles this directory, so it uses no `@/` import.
import { z } from 'zod';

export const FUNCTIONS_REGION = 'europe-central2';
export const SUBSCRIPTION_PRODUCT_ID = 'lichba_plus_annual';
export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

const MAX_EMAIL_LENGTH = 254;
const MAX_RECEIPT_LENGTH = 20_000;

export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).pipe(z.email());

/** `until` is an instant in UTC. */
export const entitlementSchema = z.union([
  z.object({ tier: z.literal('free') }),
  z.object({ tier: z.enum(['trial', 'paid']), until: z.iso.datetime() }),
]);

export type Entitlement = z.infer<typeof entitlementSchema>;

export const FREE_ENTITLEMENT: Entitlement = { tier: 'free' };

/** `receipt` is the App Store's signed transaction or Google Play's purchase token. */
export const storeReceiptSchema = z.object({
  store: z.enum(['appStore', 'googlePlay']),
  receipt: z
    .string()
    .max(MAX_RECEIPT_LENGTH)
    .regex(/^[\w-][\w.-]*$/),
});

export type StoreReceipt = z.infer<typeof storeReceiptSchema>;
export type StoreName = StoreReceipt['store'];

/** The `details` of a callable function's error. */
export const refusalSchema = z.object({
  reason: z.enum([
    'wrongCode',
    'expiredCode',
    'tooManyRequests',
    'mailNotSent',
    'invalidReceipt',
    'foreignPurchase',
    'verificationDelayed',
  ]),
});

export type RefusalReason = z.infer<typeof refusalSchema>['reason'];
