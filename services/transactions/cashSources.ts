const CASH_PROVIDERS = ['manual', 'register'] as const;

export type CashProvider = (typeof CASH_PROVIDERS)[number];

/** A profile has at most one source for each cash provider. */
export function getCashSourceId(profileId: string, provider: CashProvider): string {
  return `${provider}:${profileId}`;
}

export function listCashSourceIds(profileId: string): string[] {
  return CASH_PROVIDERS.map((provider) => getCashSourceId(profileId, provider));
}
