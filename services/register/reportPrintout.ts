import type { TFunction } from 'i18next';
import { formatKyivTime } from '@/domain/dates';
import { getCashTurnover } from '@/domain/register/totals';
import type { TurnoverTotals } from '@/domain/register/types';
import { i18n } from '@/locales/i18n';
import { formatMoney, formatPercent, formatSignedMoney } from '@/utils/format';
import type { Printout } from './printouts';
import type { ShiftReport } from './queries';
import { listSellerLines } from './receiptPrintout';

interface ReportLine {
  text: string;
  value: string;
  isBold?: boolean;
}

function listTurnoverLines(t: TFunction, turnover: TurnoverTotals): ReportLine[] {
  const { receiptCount, totalMinor, roundingMinor, vatTotals } = turnover;
  const countLine = { text: t('register.report.receiptCount'), value: String(receiptCount) };
  if (receiptCount === 0) return [countLine];
  return [
    countLine,
    { text: t('register.payments.cash'), value: formatMoney(getCashTurnover(turnover)) },
    { text: t('register.payments.card'), value: formatMoney(totalMinor - getCashTurnover(turnover)) },
    { text: t('register.total'), value: formatMoney(totalMinor), isBold: true },
    ...vatTotals.map(({ name, letter, percent, vatMinor }) => ({
      text: t('register.report.includedTax', { tax: `${name} ${letter} ${formatPercent(percent)}` }),
      value: formatMoney(vatMinor),
    })),
    ...(roundingMinor === 0 ? [] : [{ text: t('register.report.rounding'), value: formatSignedMoney(-roundingMinor) }]),
  ];
}

export function listReportSections(t: TFunction, { shift, totals, cashMinor }: ShiftReport) {
  const formatTime = (instant: Date) => formatKyivTime(instant, 'dd.MM.yyyy, HH:mm');
  const cashTakingsMinor = getCashTurnover(totals.sales) - getCashTurnover(totals.refunds);
  const cashLines: ReportLine[] = [
    { text: t('register.report.openingCash'), value: formatMoney(shift.openingCashMinor) },
    { text: t('register.report.cashTakings'), value: formatSignedMoney(cashTakingsMinor) },
    { text: t('register.kinds.deposit'), value: formatSignedMoney(totals.depositMinor) },
    { text: t('register.kinds.withdrawal'), value: formatSignedMoney(-totals.withdrawalMinor) },
    { text: t('register.report.cashBalance'), value: formatMoney(cashMinor), isBold: true },
  ];
  const shiftLines: ReportLine[] = [
    { text: t('register.report.openedAt'), value: formatTime(shift.openedAt) },
    ...(shift.closedAt ? [{ text: t('register.report.closedAt'), value: formatTime(shift.closedAt) }] : []),
    { text: t('register.registerNumber'), value: shift.register.fiscalNumber },
  ];
  return [
    { title: t('register.report.sales'), lines: listTurnoverLines(t, totals.sales) },
    { title: t('register.report.refunds'), lines: listTurnoverLines(t, totals.refunds) },
    { title: t('register.report.cash'), lines: cashLines },
    { title: t('register.report.shift'), lines: shiftLines },
  ];
}

/** The Z report once the shift has one, and the X report until then. */
export function buildReportPrintout(report: ShiftReport): Printout {
  const t = i18n.getFixedT('uk');
  const { zNumber } = report.shift;
  return {
    fileName: zNumber ? `z-report-${zNumber}.pdf` : 'x-report.pdf',
    sections: [
      listSellerLines(report.shift),
      ...listReportSections(t, report).map(({ title, lines }) => [{ text: title, isBold: true }, ...lines]),
    ],
    footer: [
      { text: zNumber ? `${t('register.report.z')} № ${zNumber}` : t('register.report.x'), isBold: true },
      { text: t('common.appName') },
    ],
  };
}
