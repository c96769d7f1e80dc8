import { eraseAllData } from '@/services/eraseAllData';
import { createProfile } from '@/services/profiles/profiles';
import { updateSettings } from '@/services/settings';
import type { DevEnvironment } from '../environment';
import { FREELANCER, SHOP_OWNER } from './profiles';

export const DEMO_NAMES = ['empty', 'freelancer', 'shop'] as const;

export type DemoName = (typeof DEMO_NAMES)[number];

/** Resolves to the id of the demo's profile. */
export async function loadDemo({ dependencies }: DevEnvironment, name: DemoName): Promise<string> {
  await eraseAllData(dependencies);
  updateSettings(dependencies, { analyticsOn: false });
  const isShop = name === 'shop';
  return createProfile(dependencies, isShop ? SHOP_OWNER : FREELANCER, { group: isShop ? 2 : 3, vatPayer: false }).id;
}
