import { z } from 'zod';
import { isDateInRange, shiftDays, type DateRange, type IsoDate } from '../dates';
import { requiredTextField, withErrorCode } from '../formFields';
import { isValidCompanyCode, isValidUkrainianIban, normalizeIban } from '../identifiers';
import type { TaxKind } from '../tax/kinds';
import { BUDGET_CODES, findBudgetCodeInName } from './budgetCodes';
import { getBudgetCode, isFormerLevyIban, isTreasuryIban } from './getBudgetCode';
import { toPaymentText } from './toPaymentText';
import type { RecipientAccount, TaxTransfer } from './types';

/** Law 4908-IX moved the military levy to other accounts for these dates. The accounts after them are not known. */
const TEMPORARY_LEVY_RANGE: DateRange = { startDate: '2026-07-01', endDate: '2026-12-31' };
const LEVY_CHANGE_DATES = [TEMPORARY_LEVY_RANGE.startDate, shiftDays(TEMPORARY_LEVY_RANGE.endDate, 1)];

/** The limit of the QR code's recipient field. */
const MAX_NAME_LENGTH = 140;

/**
 * Only a `ready` account is offered for payment. A `closed` one must be replaced, an `expired` one confirmed or
 * replaced, and an `incomplete` one, from a statement without the recipient's code or name, completed.
 */
export type RecipientStatus = 'ready' | 'closed' | 'expired' | 'incomplete';

export interface Recipient extends RecipientAccount {
  status: RecipientStatus;
}

function isClosedAccount(iban: string, today: IsoDate): boolean {
  return isFormerLevyIban(iban) && isDateInRange(today, TEMPORARY_LEVY_RANGE);
}

/** An account of unknown pattern passes: symbols change, and the «єдиний рахунок» serves every tax. */
export function createRecipientSchema(kind: TaxKind, today: IsoDate) {
  const isOwnCode = (budgetCode = BUDGET_CODES[kind]) => budgetCode === BUDGET_CODES[kind];
  return z.object({
    iban: requiredTextField
      .overwrite(normalizeIban)
      .refine(isValidUkrainianIban, withErrorCode('payments.errors.invalidIban'))
      .refine(isTreasuryIban, withErrorCode('payments.errors.notTreasury'))
      .refine((iban) => isOwnCode(getBudgetCode(iban)), withErrorCode('payments.errors.otherTaxAccount'))
      .refine((iban) => !isClosedAccount(iban, today), withErrorCode('payments.errors.closedAccount')),
    recipientCode: requiredTextField
      .overwrite((code) => code.replace(/\s/g, ''))
      .refine(isValidCompanyCode, withErrorCode('payments.errors.invalidRecipientCode')),
    recipientName: z
      .string()
      .overwrite(toPaymentText)
      .min(1, withErrorCode('common.errors.required'))
      .max(MAX_NAME_LENGTH, withErrorCode('payments.errors.nameTooLong'))
      .refine((name) => isOwnCode(findBudgetCodeInName(name)), withErrorCode('payments.errors.otherTaxName')),
  });
}

/** The account of the last payment of `kind` to the Treasury. `payments` are in date order. */
export function learnRecipientAccount(kind: TaxKind, payments: readonly TaxTransfer[]): RecipientAccount | undefined {
  const payment = payments.findLast(
    (candidate) =>
      candidate.kind === kind &&
      candidate.linkedObligationId !== null &&
      isTreasuryIban(candidate.counterpartyIban ?? ''),
  );
  if (!payment?.counterpartyIban) return undefined;
  return {
    kind,
    origin: 'statement',
    date: payment.date,
    iban: payment.counterpartyIban,
    recipientName: toPaymentText(payment.counterparty),
    recipientCode: payment.counterpartyTaxId ?? '',
  };
}

function getRecipientStatus(account: RecipientAccount, today: IsoDate): RecipientStatus {
  if (isClosedAccount(account.iban, today)) return 'closed';
  if (!createRecipientSchema(account.kind, today).safeParse(account).success) return 'incomplete';
  const hasChangedSince = LEVY_CHANGE_DATES.some((changeDate) => account.date < changeDate && changeDate <= today);
  return account.kind === 'military' && hasChangedSince ? 'expired' : 'ready';
}

/** The cabinet's account while it is usable; otherwise the more recent of the saved and the last paid one. */
export function chooseRecipient(
  savedAccount: RecipientAccount | undefined,
  learnedAccount: RecipientAccount | undefined,
  today: IsoDate,
): Recipient | undefined {
  const [saved, learned] = [savedAccount, learnedAccount].map(
    (account) => account && { ...account, status: getRecipientStatus(account, today) },
  );
  if (!saved || !learned) return saved ?? learned;
  if (saved.status === 'ready' && (saved.origin === 'cabinet' || saved.iban === learned.iban)) return saved;
  return learned.date > saved.date ? learned : saved;
}
