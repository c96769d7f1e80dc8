/** Everything that the usage statistics can say. The app and the intake function share this list. */
export const USAGE_EVENT_NAMES = [
  'onboardingCompleted',
  'fileImported',
  'bankConnected',
  'transactionClassified',
  'payOpened',
  'filingSubmitted',
  'receiptIssued',
  'ledgerExported',
  'paywallOpened',
  'subscriptionStarted',
] as const;

export type UsageEventName = (typeof USAGE_EVENT_NAMES)[number];

export interface UsageEvent {
  name: UsageEventName;
  analyticsOn: boolean;
}
