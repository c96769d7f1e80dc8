import type { BankProvider } from '@/domain/banks/types';
import { shiftDays } from '@/domain/dates';
import { getWorkingDayOnOrBefore } from '@/domain/tax/deadlines';
import { isTaxKind } from '@/domain/tax/kinds';
import type { CalculatedObligation } from '@/domain/tax/types';
import { eraseAllData } from '@/services/eraseAllData';
import { saveFilingDetails } from '@/services/filings/filingDetails';
import { getToday } from '@/services/getToday';
import { markObligation } from '@/services/payments/corrections';
import { createProfile } from '@/services/profiles/profiles';
import { updateSettings } from '@/services/settings';
import { getCalculatedObligations } from '@/services/tax/taxInputs';
import { connectDemoBank } from '../banks/connectDemoBank';
import type { DevEnvironment } from '../environment';
import { buildTaxPaymentRow, TEST_RECIPIENTS } from '../payments/taxPaymentRows';
import { setUpDemoRegister } from '../register/setUpDemoRegister';
import { addDemoEmployees, FREELANCER_FILING_DETAILS, SHOP_FILING_DETAILS } from '../reports/demoData';
import { FREELANCER, SHOP_OWNER } from './profiles';

export const DEMO_NAMES = ['empty', 'freelancer', 'shop'] as const;

export type DemoName = (typeof DEMO_NAMES)[number];

type CustomerName = Exclude<DemoName, 'empty'>;

const DEMO_BANKS: Record<CustomerName, BankProvider> = { freelancer: 'monobank', shop: 'privatbank' };

function getSettlementDate({ safePaymentDate }: CalculatedObligation) {
  return getWorkingDayOnOrBefore(shiftDays(safePaymentDate, -2));
}

/** Pays through the bank, or marks as filed, every obligation that is already past due. */
async function settlePastObligations(environment: DevEnvironment, profileId: string, customerName: CustomerName) {
  const { dependencies, banks } = environment;
  const provider = DEMO_BANKS[customerName];
  const today = getToday(dependencies);
  const pastObligations = getCalculatedObligations(dependencies, profileId).filter(({ dueDate }) => dueDate < today);

  const operations = pastObligations.flatMap((obligation) => {
    if (!isTaxKind(obligation.kind) || obligation.amountMinor <= 0) return [];
    const { date, amountMinor, description } = buildTaxPaymentRow(obligation, getSettlementDate(obligation));
    const { recipientName: name, recipientCode: taxId, iban } = TEST_RECIPIENTS[obligation.kind];
    return {
      id: obligation.id,
      customerName,
      date,
      amountMinor,
      counterparty: { name, taxId, iban },
      purpose: description,
    };
  });
  banks[provider].addOperations(operations);
  await connectDemoBank(environment, profileId, provider);

  for (const obligation of pastObligations.filter(({ kind }) => !isTaxKind(kind))) {
    markObligation(dependencies, profileId, obligation.id, getSettlementDate(obligation));
  }
}

/** Replaces all data with a demo, built through the app's own services. Resolves to the id of its profile. */
export async function loadDemo(environment: DevEnvironment, name: DemoName): Promise<string> {
  const { dependencies } = environment;
  await eraseAllData(dependencies);
  updateSettings(dependencies, { analyticsOn: false });
  const isShop = name === 'shop';
  const { id: profileId } = createProfile(dependencies, isShop ? SHOP_OWNER : FREELANCER, {
    group: isShop ? 2 : 3,
    vatPayer: false,
  });
  if (name === 'empty') return profileId;

  await connectDemoBank(environment, profileId, DEMO_BANKS[name]);
  await settlePastObligations(environment, profileId, name);
  saveFilingDetails(dependencies, profileId, isShop ? SHOP_FILING_DETAILS : FREELANCER_FILING_DETAILS);
  if (isShop) {
    addDemoEmployees(dependencies, profileId);
    await setUpDemoRegister(environment, profileId);
  }
  return profileId;
}
