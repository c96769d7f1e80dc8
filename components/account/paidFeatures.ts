import type { IconName } from '../ui/Icon';

export const PAID_FEATURES = ['performance', 'ledger', 'forecast', 'profiles'] as const;

export type PaidFeature = (typeof PAID_FEATURES)[number];

export const PAID_FEATURE_ICONS: Record<PaidFeature, IconName> = {
  performance: 'pie-chart',
  ledger: 'book-open',
  forecast: 'trending-up',
  profiles: 'users',
};
