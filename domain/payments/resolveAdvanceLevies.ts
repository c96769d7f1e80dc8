import { sumBy } from '../collections';
import { countDaysBetween, getYear } from '../dates';
import { multiplyAmount } from '../money';
import { isPayrollPayment } from '../payroll/settlePayrolls';
import type { PayrollTaxKind } from '../payroll/types';
import { getTaxRegime } from '../profiles/getTaxRegime';
import type { TaxRegime } from '../profiles/types';
import { getRuleYear, type RuleYear } from '../tax/ruleYears';
import { foldText } from '../text';
import { BOOKING_DELAY_DAY_COUNT, isSameAmount, TOLERANCE_MINOR } from './balance';
import type { TaxPaymentKind } from './budgetCodes';
import { getPayrollTaxKind, getTaxPaymentKind } from './identifyTaxPayment';
import type { TaxTransfer } from './types';

const ADVANCE_PATTERN = /(?:із|з|с) аванс[уа]/;

const hasAdvanceWording = ({ description }: TaxTransfer) => ADVANCE_PATTERN.test(foldText(description));

/** True for a levy that only the words «з авансу» identify as a payroll tax. */
function isAdvanceLevy(payment: TaxTransfer): boolean {
  if (payment.kind !== 'payroll' || !hasAdvanceWording(payment)) return false;
  const description = foldText(payment.description).replace(ADVANCE_PATTERN, '');
  return getTaxPaymentKind({ ...payment, description }, { savedAccounts: [], hasEmployees: true }) === 'military';
}

function isOwnLevyMultiple(amountMinor: number, { militaryFixed }: RuleYear): boolean {
  const monthCount = Math.round(amountMinor / militaryFixed);
  return monthCount > 0 && isSameAmount(amountMinor, monthCount * militaryFixed);
}

function listNearbyPayrollPayments(payment: TaxTransfer, payments: readonly TaxTransfer[]): TaxTransfer[] {
  return payments
    .filter((other) => other !== payment && isPayrollPayment(other))
    .filter(({ date }) => Math.abs(countDaysBetween(date, payment.date)) <= BOOKING_DELAY_DAY_COUNT);
}

function sumPayments(payments: readonly TaxTransfer[], kind: PayrollTaxKind): number {
  return sumBy(payments, (payment) => (getPayrollTaxKind(payment) === kind ? payment.amountMinor : 0));
}

function getAdvanceLevyKind(
  payment: TaxTransfer,
  payments: readonly TaxTransfer[],
  taxRegimes: readonly TaxRegime[],
): TaxPaymentKind {
  const date = payment.period?.startDate ?? payment.date;
  const ruleYear = getRuleYear(getYear(date));
  if (!ruleYear || getTaxRegime(taxRegimes, date).group === 3) return 'payroll';
  if (!isOwnLevyMultiple(payment.amountMinor, ruleYear)) return 'payroll';

  const { militaryPct, incomeTaxPct } = ruleYear.wages;
  const nearbyPayments = listNearbyPayrollPayments(payment, payments);
  const impliedLevyMinor = multiplyAmount(sumPayments(nearbyPayments, 'incomeTax'), militaryPct, incomeTaxPct);
  const paidLevyMinor = sumPayments(nearbyPayments, 'military');
  // Another tax on an advance shows that wages were paid out, but implies no levy amount.
  if (impliedLevyMinor + paidLevyMinor === 0 && nearbyPayments.some(hasAdvanceWording)) return 'unknown';

  if (isSameAmount(paidLevyMinor, impliedLevyMinor)) return 'military';
  if (isSameAmount(payment.amountMinor, impliedLevyMinor)) return 'payroll';
  const unpaidLevyMinor = impliedLevyMinor - paidLevyMinor;
  if (unpaidLevyMinor < 0) return 'military';
  return payment.amountMinor <= unpaidLevyMinor + TOLERANCE_MINOR ? 'payroll' : 'unknown';
}

/**
 * In groups 1-2 «ВЗ з авансу» can be the levy on a wage advance or the proprietor's own monthly advance. Sets the `kind`
 * of such `payments` by their amount and by the income tax, which is withheld from the same wages as a payroll levy.
 */
export function resolveAdvanceLevies(
  payments: readonly TaxTransfer[],
  taxRegimes: readonly TaxRegime[],
): TaxTransfer[] {
  // Each payment sees the earlier results, so that only one of two equal levies is taken for the proprietor's.
  const resolvedPayments = [...payments];
  payments.forEach((payment, index) => {
    const isUnlinked = payment.linkedObligationId === null;
    if (isUnlinked || !isAdvanceLevy(payment)) return;
    resolvedPayments[index] = { ...payment, kind: getAdvanceLevyKind(payment, resolvedPayments, taxRegimes) };
  });
  return resolvedPayments;
}
