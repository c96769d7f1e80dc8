import type { BankProvider } from '@/domain/banks/types';
import { FREELANCER, SHOP_OWNER } from '../../demo/profiles';
import { buildIban } from './parties';
import type { CustomerName, FakeAccount, Party } from './types';

export const CUSTOMERS = { freelancer: FREELANCER, shop: SHOP_OWNER };

/** The first four digits of an account number give its kind. */
const KINDS_BY_PREFIX: Record<string, FakeAccount['kind']> = { 2603: 'distribution', 2620: 'personal' };

function buildAccount(
  provider: BankProvider,
  customerName: CustomerName,
  id: string,
  accountNumber: string,
  currency = 'UAH',
): FakeAccount & { provider: BankProvider } {
  const kind = KINDS_BY_PREFIX[accountNumber.slice(0, 4)] ?? 'business';
  return { provider, customerName, id, iban: buildIban(provider, accountNumber), currency, kind };
}

export const ACCOUNTS = {
  freelancerMonobankUah: buildAccount('monobank', 'freelancer', 'fopUahAccount01', '26009999000002'),
  freelancerMonobankUsd: buildAccount('monobank', 'freelancer', 'fopUsdAccount01', '26009999000006', 'USD'),
  freelancerMonobankCard: buildAccount('monobank', 'freelancer', 'blackAccount01', '26209999000003'),
  // PrivatBank gives the currencies of one account the same IBAN.
  freelancerPrivatBankUah: buildAccount('privatbank', 'freelancer', 'privatUah', '26009999000001'),
  freelancerPrivatBankUsd: buildAccount('privatbank', 'freelancer', 'privatUsd', '26009999000001', 'USD'),
  freelancerDistribution: buildAccount('privatbank', 'freelancer', 'privat2603', '26039999007001', 'USD'),
  freelancerNovaPay: buildAccount('novapay', 'freelancer', '7', '67329999000012'),
  shopPrivatBank: buildAccount('privatbank', 'shop', 'privatShop', '26009999007002'),
  shopNovaPay: buildAccount('novapay', 'shop', '8', '67329999007003'),
};

/** The holder of `account` as the other side of a transfer. */
export function getHolder({ customerName, iban }: Pick<FakeAccount, 'customerName' | 'iban'>): Party {
  const { name, taxId } = CUSTOMERS[customerName];
  return { name, taxId, iban };
}

/** Any profile but the shop owner's uses the freelancer's accounts. */
export function getCustomerName(taxId: string): CustomerName {
  return taxId === SHOP_OWNER.taxId ? 'shop' : 'freelancer';
}
