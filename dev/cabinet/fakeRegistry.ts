import type { IsoDate } from '@/domain/dates';
import { BUDGET_CODES } from '@/domain/payments/budgetCodes';
import { getTaxRegime } from '@/domain/profiles/getTaxRegime';
import type { Profile } from '@/domain/profiles/types';
import type { TaxKind } from '@/domain/tax/kinds';
import { formatNumericDate } from '@/utils/format';
import { SHOP_OWNER } from '../demo/profiles';
import { TEST_RECIPIENTS } from '../payments/taxPaymentRows';
import type { BalanceScenario } from './serverState';

const TAX_OFFICE = { code: 2650, name: 'ГУ ДПС У М.КИЄВІ' };

/** With Latin `I`, as the real service spells them. */
const PAYMENT_NAMES: Record<TaxKind, string> = {
  singleTax: 'ЄДИНИЙ ПОДАТОК З ФIЗИЧНИХ ОСIБ',
  military: 'ВIЙСЬКОВИЙ ЗБIР',
  esv: 'ЄДИНИЙ ВНЕСОК ДЛЯ ФIЗИЧНИХ ОСIБ - ПIДПРИЄМЦIВ',
};

const SHOP_ACTIVITIES = [{ KVED: '_47.24', KVED_NAME: 'Роздрібна торгівля хлібобулочними виробами', IS_MAIN: 1 }];
const FREELANCE_ACTIVITIES = [
  { KVED: '_62.02', KVED_NAME: 'Консультування з питань інформатизації', IS_MAIN: 0 },
  { KVED: '_62.01', KVED_NAME: "Комп'ютерне програмування", IS_MAIN: 1 },
];

/** The card mirrors the app's profile, so that any profile made in the preview is a registered taxpayer. */
export function buildPayerCard(profile: Profile, today: IsoDate, hasOtherGroup: boolean) {
  const { group, startDate } = getTaxRegime(profile.taxRegimes, today);
  const otherGroup = group === 2 ? 3 : 2;
  return [
    {
      idGroup: 1,
      title: 'Ідентифікаційні дані',
      values: { TIN: profile.taxId, FULL_NAME: profile.name.toUpperCase() },
    },
    {
      idGroup: 2,
      title: 'Реєстраційні дані',
      values: {
        ADRESS: '01001, м. Київ, вул. Вигадана, буд. 1, кв. 2',
        C_STI_MAIN: Number(profile.taxOfficeCode) || TAX_OFFICE.code,
        C_STI_MAIN_NAME: TAX_OFFICE.name,
      },
    },
    {
      idGroup: 6,
      title: 'Єдиний податок',
      values: { GRUP: `${hasOtherGroup ? otherGroup : group} група`, DATA_N: formatNumericDate(startDate) },
    },
    {
      idGroup: 16,
      title: 'Види діяльності',
      values: null,
      listValues: profile.taxId === SHOP_OWNER.taxId ? SHOP_ACTIVITIES : FREELANCE_ACTIVITIES,
    },
  ];
}

/** Amounts are in minor units here and in hryvnias on the wire. */
function buildBalance(assessedMinor: number, paidMinor: number, penaltyMinor = 0) {
  return {
    cSti: TAX_OFFICE.code,
    nameSti: TAX_OFFICE.name,
    narah0: assessedMinor / 100,
    splbd0: paidMinor / 100,
    nedoim0: Math.max(0, assessedMinor - paidMinor) / 100,
    perepl0: Math.max(0, paidMinor - assessedMinor) / 100,
    sldpn0: penaltyMinor / 100 || null,
  };
}

function buildAccount(kind: TaxKind, balance: ReturnType<typeof buildBalance>) {
  const { iban, recipientName, recipientCode } = TEST_RECIPIENTS[kind];
  return {
    ...balance,
    plat1: BUDGET_CODES[kind],
    namePlt: PAYMENT_NAMES[kind],
    budgetAccountIban: iban,
    budgetPayerName: recipientName,
    budgetTin: Number(recipientCode),
  };
}

/** `getPaidMinor` is what the app's statements show as paid this year, so that the demo's figures agree. */
export function buildTaxAccounts(scenario: BalanceScenario, getPaidMinor: (kind: TaxKind) => number) {
  if (scenario === 'empty') return [];
  const [debtMinor, penaltyMinor] = scenario === 'debt' ? [1_250_40, 18_35] : [0, 0];
  const ownAccounts = [
    buildAccount(
      'singleTax',
      buildBalance(getPaidMinor('singleTax') + debtMinor, getPaidMinor('singleTax'), penaltyMinor),
    ),
    buildAccount('military', buildBalance(getPaidMinor('military'), getPaidMinor('military'))),
    buildAccount('esv', buildBalance(0, getPaidMinor('esv'))),
  ];
  const otherAccount = {
    ...buildBalance(340_00, 0),
    plat1: '99000001',
    namePlt: 'АДМIНIСТРАТИВНI ШТРАФИ',
    budgetAccountIban: null,
  };
  return scenario === 'debt' ? [...ownAccounts, otherAccount] : ownAccounts;
}
