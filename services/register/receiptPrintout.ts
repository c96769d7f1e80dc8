// The lines of forms ФКЧ-1 and ФКЧ-2 (Ministry of Finance Order 13), which are Ukrainian in every app language.
import { TAX_CABINET_URL } from '@/constants/links';
import { formatKyivTime } from '@/domain/dates';
import { toDecimalString } from '@/domain/money';
import { sumItemCosts } from '@/domain/register/receipts';
import { calculateVatTotals, VAT_LETTERS } from '@/domain/register/totals';
import type { Receipt, ReceiptItem, ReceiptKind, Shift } from '@/domain/register/types';
import { formatDecimal, formatPercent } from '@/utils/format';
import type { PrintLine, Printout } from './printouts';
import type { ReceiptDetails } from './queries';

const TEST_LINE = { text: 'ТЕСТОВИЙ НЕФІСКАЛЬНИЙ ДОКУМЕНТ', isBold: true };

const TITLES: Record<ReceiptKind, string> = {
  sale: 'ФІСКАЛЬНИЙ ЧЕК',
  refund: 'ВИДАТКОВИЙ ЧЕК',
  deposit: 'СЛУЖБОВЕ ВНЕСЕННЯ',
  withdrawal: 'СЛУЖБОВА ВИДАЧА',
};

function formatAmount(amountMinor: number): string {
  return formatDecimal(toDecimalString(amountMinor));
}

function formatHryvnias(amountMinor: number): string {
  return `${formatAmount(amountMinor)} грн`;
}

export function listSellerLines({ register, isTest }: Shift): PrintLine[] {
  return [
    ...(isTest ? [TEST_LINE] : []),
    { text: register.sellerName, isBold: true },
    { text: register.pointName },
    { text: register.pointAddress },
    { text: register.vatNumber ? `ПН ${register.vatNumber}` : `ІД ${register.taxId}` },
  ];
}

function listItemLines({ name, qty, unit, priceMinor, costMinor, vatPercent }: ReceiptItem): PrintLine[] {
  const cost = formatAmount(costMinor);
  return [
    { text: `${formatDecimal(qty)} ${unit} × ${formatAmount(priceMinor)}`, value: '', startsGroup: true },
    { text: name, value: vatPercent === null ? cost : `${cost} ${VAT_LETTERS[vatPercent]}`, isBold: true },
  ];
}

function listPaymentLines({ items, payment, totalMinor, providedMinor }: Receipt): PrintLine[] {
  if (items.length === 0) return [{ text: 'СУМА', value: formatHryvnias(totalMinor), isBold: true }];

  const subtotalMinor = sumItemCosts(items);
  const lines: PrintLine[] = [
    { text: payment === 'cash' ? 'ГОТІВКА' : 'БЕЗГОТІВКОВА', value: formatHryvnias(providedMinor ?? totalMinor) },
  ];
  if (payment === 'card') lines.push({ text: 'Засіб оплати', value: 'Картка' });
  lines.push({ text: 'СУМА', value: formatAmount(subtotalMinor) });
  for (const { letter, percent, vatMinor } of calculateVatTotals(items)) {
    lines.push({ text: `ПДВ ${letter} ${formatPercent(percent)}`, value: formatAmount(vatMinor) });
  }
  if (totalMinor !== subtotalMinor)
    lines.push({ text: 'ЗАОКРУГЛЕННЯ', value: formatAmount(totalMinor - subtotalMinor) });
  lines.push({ text: 'ДО СПЛАТИ', value: formatHryvnias(totalMinor), isBold: true });
  if (providedMinor !== null) lines.push({ text: 'РЕШТА', value: formatHryvnias(providedMinor - totalMinor) });
  return lines;
}

function buildVerificationUrl({ issuedAt, totalMinor, previousHash }: Receipt, fiscalNo: string, shift: Shift): string {
  const query = new URLSearchParams({
    id: fiscalNo,
    date: formatKyivTime(issuedAt, 'yyyyMMdd'),
    time: formatKyivTime(issuedAt, 'HHmmss'),
    fn: shift.register.fiscalNumber,
    sm: toDecimalString(totalMinor),
    ...(previousHash && { mac: previousHash }),
  });
  return `${TAX_CABINET_URL}/cashregs/check?${query}`;
}

/** Undefined while the receipt has no fiscal number, since it is not a receipt that a customer can be given yet. */
export function buildReceiptPrintout({ receipt, shift, refundedSale }: ReceiptDetails): Printout | undefined {
  const { kind, fiscalNo, issuedAt, isIssuedOffline, items, replacedFiscalNos } = receipt;
  if (fiscalNo === null) return undefined;

  const numberLines = [
    { text: `ЧЕК № ${fiscalNo}`, isBold: true },
    { text: formatKyivTime(issuedAt, 'dd.MM.yyyy HH:mm:ss') },
    ...replacedFiscalNos.map((replacedNo) => ({ text: `Замість чека № ${replacedNo}` })),
    ...(refundedSale ? [{ text: `Повернення за чеком № ${refundedSale.fiscalNo}` }] : []),
  ];
  const modeLines = isIssuedOffline
    ? [{ text: 'ОФЛАЙН' }, { text: `Контрольне число ${fiscalNo.split('.').at(-1)}` }]
    : [{ text: 'ОНЛАЙН' }];
  const sections = [listSellerLines(shift), items.flatMap(listItemLines), listPaymentLines(receipt), numberLines];

  return {
    fileName: `receipt-${fiscalNo}.pdf`,
    sections: sections.filter((lines) => lines.length > 0),
    verificationUrl: items.length > 0 ? buildVerificationUrl(receipt, fiscalNo, shift) : undefined,
    footer: [
      ...modeLines,
      { text: `ФН ПРРО ${shift.register.fiscalNumber}` },
      ...(shift.isTest && kind === 'sale' ? [] : [{ text: TITLES[kind], isBold: true }]),
      ...(shift.isTest ? [TEST_LINE] : []),
      { text: 'Лічба' },
    ],
  };
}
